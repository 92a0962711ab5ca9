import * as z from 'zod';
import { LIMITS } from '../limits.js';
import {
  parseAccountNumber,
  parseBillNumber,
  parseGstin,
  parseIfsc,
  parsePan,
} from '../typed/billing.js';
import * as field from './fields.js';

/** Left out, it stays as it is. Null or blank clears it. */
const clearable = (schema) =>
  field
    .optional(schema)
    .transform((value) => value ?? null)
    .optional();

const bankSchema = z.object({
  accountName: field.optional(field.name),
  // As a JSON number it would have lost its leading zeros, or its last digits.
  accountNumber: z.string().transform(field.refusing(parseAccountNumber)),
  ifsc: field.typed(parseIfsc),
});

export const billingSchema = z.object({
  address: clearable(field.textUpTo(LIMITS.addressLength)),
  pan: clearable(field.typed(parsePan)),
  gstin: clearable(field.typed(parseGstin)),
  bank: clearable(bankSchema),
  revision: field.revision,
});

const isEmpty = (bank) => Object.values(bank).every((text) => !text.trim());

/** In the app's form, an account whose fields are all blank is no account. */
export const billingFormSchema = billingSchema.extend({
  bank: z.preprocess((bank) => (isEmpty(bank) ? null : bank), bankSchema.nullable()),
});

export const billSchema = z.object({
  requestIds: field.idsUpTo(LIMITS.linesPerRecord).pipe(z.array(z.string()).min(1)),
  /** Left out, it is the one after the last bill's. */
  number: field.optional(field.typed(parseBillNumber)),
});

export const billChoiceSchema = z.object({ shipperId: field.optional(field.id) });

export const billFileSchema = z.object({ language: field.optional(field.language) });
