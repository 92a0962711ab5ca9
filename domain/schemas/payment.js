import * as z from 'zod';
import { ADJUSTMENT_KINDS, PAYMENT_METHODS } from '../ledger.js';
import { LIMITS } from '../limits.js';
import { negate } from '../money.js';
import { SHEET_CHOICES } from '../monthSheet.js';
import { parseAmount } from '../typed/amount.js';
import * as field from './fields.js';

/** Left out, it means the request's latest award, or for a refund the one that was overpaid. */
const awardId = field.optional(field.id);

export const paidBy = (methods) => ({
  paidOn: field.day,
  method: field.optional(z.enum(methods)),
  reference: field.textUpTo(LIMITS.nameLength).nullish(),
});

/** To the questions `duplicate_payment` and `early_payment`. */
export const answers = {
  confirmDuplicate: field.flag.optional(),
  confirmEarly: field.flag.optional(),
};
const paymentAnswers = { ...answers, confirmOver: field.flag.optional() };

const entry = z.object({ amount: field.amount, ...paidBy(PAYMENT_METHODS), ...paymentAnswers });

export const paymentSchema = entry.extend({ awardId });

export const voidSchema = z.object({
  reason: field.reason,
  replacement: field.optional(entry),
  ...paymentAnswers,
});

export const refundSchema = entry
  .pick({ amount: true, paidOn: true, confirmEarly: true })
  .extend({ reason: field.note, awardId });

/** A negative amount lowers the cost. */
export const adjustmentSchema = z.object({
  kind: z.enum(ADJUSTMENT_KINDS),
  amount: field.typed((value) => parseAmount(value, { allowNegative: true })),
  reason: field.reason,
  awardId,
});

export const ADJUSTMENT_DIRECTIONS = ['add', 'deduct'];

// A phone's number pad has no minus, so in the app the sign is a choice of its own.
export const adjustmentFormSchema = adjustmentSchema
  .extend({ amount: field.amount, direction: z.enum(ADJUSTMENT_DIRECTIONS) })
  .transform(({ direction, amount, ...rest }) => ({
    ...rest,
    amount: direction === 'add' ? amount : negate(amount),
  }));

export const PAYMENT_LISTS = ['unpaid', 'overdue', 'paid'];

export const paymentFilterSchema = field.page.extend({
  show: field.optional(z.enum(PAYMENT_LISTS)),
  transporterId: field.optional(field.id),
});

export const sheetChoiceSchema = z.object({ choice: z.enum(SHEET_CHOICES) });
