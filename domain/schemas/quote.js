import * as z from 'zod';
import { BASES, DECLINE_REASONS } from '../quoting.js';
import { basisTypedIn, parseQuoteAmount } from '../typed/amount.js';
import * as field from './fields.js';

/** With the load's weight, a rate with too many places is answered with what it makes a tonne. */
export const quoteSchemaFor = (weightKg) =>
  z
    .object({
      basis: z.enum(BASES),
      amount: field.typedValue,
      confirmLow: field.flag.optional(),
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
    ({ basis, amount }) => ({ basis: basisTypedIn(amount) ?? basis, amount }),
    quoteSchemaFor(weightKg),
  );

export const declineSchema = z.object({ reason: z.enum(DECLINE_REASONS), note: field.note });
export const awardSchema = z.object({
  quoteId: field.id,
  reason: field.note,
  /** Taken only if the request's own has passed. It is then today unless given. */
  loadDate: field.optional(field.day),
});
