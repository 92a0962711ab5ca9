import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { BASES, DECLINE_REASONS } from '../quoting.js';
import { basisTypedIn, parseQuoteAmount } from '../typed/amount.js';
import * as field from './fields.js';

/** With the load's weight, a rate with too many places is answered with what it makes a tonne. */
export const quoteSchemaFor = (weightKg) =>
  z
    .object({
      basis: z.enum(BASES),
      amount: field.typedValue,
      truckCount: field.optional(field.wholeNumber(1, LIMITS.trucksPerRequest)),
      confirmLow: field.flag.optional(),
      replacesId: field.id.nullable().optional(),
      pricedOn: z.string().optional(),
    })
    .transform(
      field.refusing(
        (quote) => ({
          ...quote,
          amount: parseQuoteAmount(quote.amount, { basis: quote.basis, weightKg }),
        }),
        ['amount'],
      ),
    );

/** In the app, a unit typed beside the figure moves the form to that basis. */
export const quoteFormSchemaFor = (weightKg) =>
  z.preprocess(
    (quote) => ({ ...quote, basis: basisTypedIn(quote.amount) ?? quote.basis }),
    quoteSchemaFor(weightKg),
  );

export const declineSchema = z.object({ reason: z.enum(DECLINE_REASONS), note: field.note });
export const awardSchema = z.object({
  quoteId: field.id,
  reason: field.note,
  /** Taken only if the request's own has passed. It is then today unless given. */
  loadDate: field.optional(field.day),
});

const awardLine = z.object({
  quoteId: field.id,
  truckCount: field.wholeNumber(1, LIMITS.trucksPerRequest),
});

export const trucksAwardSchema = awardSchema.omit({ quoteId: true }).extend({
  lines: z.array(awardLine).min(1).max(LIMITS.trucksPerRequest),
  /** As the sender saw it, so that two Directors do not each award the same trucks. */
  unawardedCount: field.optional(z.int()),
});
