import * as z from 'zod';
import { SHEET_CHOICES } from '../monthSheet.js';
import * as field from './fields.js';

export const PAYMENT_LISTS = ['unpaid', 'overdue', 'paid'];

export const paymentFilterSchema = field.page.extend({
  show: field.optional(z.enum(PAYMENT_LISTS)),
  transporterId: field.optional(field.id),
});

export const sheetChoiceSchema = z.object({ choice: z.enum(SHEET_CHOICES) });

/** How many months to cover, ending with this one. */
export const analyticsFilterSchema = z.object({ months: field.wholeNumber(1, 36).default(12) });
