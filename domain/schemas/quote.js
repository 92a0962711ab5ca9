import * as z from 'zod';
import { BASES, DECLINE_REASONS } from '../quoting.js';
import { parseQuoteAmount } from '../typed/amount.js';
import * as field from './fields.js';

/** With the load's weight, a rate with too many places is answered with the total that it makes. */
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

export const declineSchema = z.object({ reason: z.enum(DECLINE_REASONS), note: field.note });
export const awardSchema = z.object({ quoteId: field.id, reason: field.note });
