import * as z from 'zod';
import { COST_PARTS, MARGIN_GROUPS } from '../jobCost.js';
import { OUTCOMES } from '../outcome.js';
import { JOB_KINDS } from '../tasks.js';
import * as field from './fields.js';

export const STATEMENT_FORMATS = ['pdf', 'csv'];

const days = { from: field.optional(field.day), to: field.optional(field.day) };
const inOrder = (schema) =>
  schema.refine(({ from, to }) => !from || !to || from <= to, {
    error: 'period_reversed',
    path: ['to'],
  });

const shipperId = field.optional(field.id);
const partyId = field.optional(field.id);

/** The app's filter of a list, by one company or person and a period. */
export const filterFormSchema = inOrder(z.object({ ...days, partyId }));

export const winRateFilterSchema = inOrder(z.object({ ...days, shipperId }));

export const bidFilterSchema = inOrder(
  field.page.extend({
    ...days,
    shipperId,
    q: field.search,
    outcome: field.optional(z.enum(OUTCOMES)),
  }),
);

/** `overduePapers=last` keeps a pile of old papers from filling the first page. */
export const jobFilterSchema = field.page.extend({
  kind: field.optional(z.enum(Object.keys(JOB_KINDS))),
  q: field.search,
  overduePapers: field.optional(z.enum(['last'])),
});

export const moneyFilterSchema = field.page.extend({ shipperId });

/** A list that both sides read, with all the companies of the other side or with one. */
export const partyFilterSchema = field.page.extend({ partyId });

/** `year` is the one in whose April a financial year begins. A `month` overrules it. */
export const earningsFilterSchema = z.object({
  year: field.optional(field.wholeNumber(2000, 2999)),
  month: field.optional(field.month),
});

export const marginFilterSchema = field.page.extend({
  ...earningsFilterSchema.shape,
  by: field.optional(z.enum(MARGIN_GROUPS)),
});

/** A part that is left out stays as it is, and one that is sent empty is cleared. */
export const jobCostSchema = z.object({
  ...Object.fromEntries(COST_PARTS.map((part) => [part, field.optional(field.amount)])),
  revision: field.revision,
});

export const routeFilterSchema = inOrder(field.page.extend({ ...days, shipperId }));

export const statementSchema = inOrder(
  z.object({
    ...days,
    format: field.optional(z.enum(STATEMENT_FORMATS)),
    language: field.optional(field.language),
  }),
);

export const exportSchema = statementSchema.safeExtend({ partyId });

export const STATEMENT_KINDS = ['account', 'loads', 'payments'];

/** The app's form for all three. An account is always with one company. */
export const statementFormSchema = exportSchema
  .safeExtend({ what: z.enum(STATEMENT_KINDS) })
  .refine((form) => form.what !== 'account' || form.partyId, {
    error: 'required',
    path: ['partyId'],
  });
