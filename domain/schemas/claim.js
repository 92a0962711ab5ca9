import * as z from 'zod';
import { ADJUSTMENT_KINDS } from '../ledger.js';
import { parseWeight } from '../typed/weight.js';
import * as field from './fields.js';

export const weighedKg = field.optional(field.typed(parseWeight));

export const claimSchema = z.object({
  kind: z.enum(ADJUSTMENT_KINDS),
  /** It may be left out where `weighedKg` works it out. */
  amount: field.optional(field.amount),
  reason: field.reason,
  weighedKg,
  documentId: field.optional(field.id),
  /** The deduction that it objects to. */
  deductionId: field.optional(field.id),
  awardId: field.optional(field.id),
});

/** With no `amount`, all that was claimed is accepted. */
export const answerSchema = z
  .object({ accept: field.flag, amount: field.optional(field.amount), reason: field.note })
  .refine(({ accept, reason }) => accept || reason, { error: 'reason_required', path: ['reason'] });

// The form keeps what was typed as the amount while it shows a refusal.
export const answerFormSchema = z.preprocess(
  (answer) => ({ ...answer, amount: answer.accept ? answer.amount : undefined }),
  answerSchema.refine(({ accept, amount }) => !accept || amount, {
    error: 'required',
    path: ['amount'],
  }),
);
