import * as z from 'zod';
import { TRANSFER_METHODS } from '../ledger.js';
import { LIMITS } from '../limits.js';
import { compare } from '../money.js';
import { parsePercent } from '../typed/number.js';
import * as field from './fields.js';
import { answers, paidBy } from './payment.js';

const MOST_TDS_PCT = 99;

export const tdsPct = field.optional(field.typed(parsePercent).pipe(z.number().max(MOST_TDS_PCT)));

const line = z.object({
  requestId: field.id,
  awardId: field.optional(field.id),
  amount: field.amount,
  /** What the sender saw owed. If a payment has moved it since, nothing is stored. */
  owed: field.optional(field.amount),
});

/** What is typed of a transfer beside its lines. */
export const transferDetails = z.object({ ...paidBy(TRANSFER_METHODS), tdsPct });

export const correctionFormSchema = transferDetails.extend({ reason: field.reason });

export const lineFormSchemaFor = (owed) =>
  z.object({
    amount: field.amount.pipe(
      z.string().refine((amount) => compare(amount, owed) <= 0, 'overpayment'),
    ),
  });

const entry = transferDetails.extend({
  amount: field.amount,
  lines: field.optional(z.array(line).min(1).max(LIMITS.linesPerRecord)),
});

export const transferSchema = entry.extend({ transporterId: field.id, ...answers });

export const voidTransferSchema = z.object({
  reason: field.reason,
  replacement: field.optional(entry),
  ...answers,
});

/** Whom to pay: a transporter, a bill, or a transfer that is being corrected. */
export const transferChoiceSchema = z.object({
  transporterId: field.optional(field.id),
  billId: field.optional(field.id),
  replacesId: field.optional(field.id),
});
