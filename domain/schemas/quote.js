import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { ensure } from '../errors.js';
import { compare, subtract } from '../money.js';
import { BASES, DECLINE_REASONS } from '../quoting.js';
import { basisTypedIn, parseQuoteAmount } from '../typed/amount.js';
import * as field from './fields.js';

const withAmountRead = (weightKg) =>
  field.refusing(
    (price) => ({
      ...price,
      amount: parseQuoteAmount(price.amount, { basis: price.basis, weightKg }),
    }),
    ['amount'],
  );

/** With the request's weight, a rate with too many places is answered with what it makes a tonne. */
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
    .transform(withAmountRead(weightKg));

/** In the app, a unit typed beside the figure moves the form to that basis. */
export const quoteFormSchemaFor = (weightKg) =>
  z.preprocess(
    (quote) => ({ ...quote, basis: basisTypedIn(quote.amount) ?? quote.basis }),
    quoteSchemaFor(weightKg),
  );

export const autoBidSchema = z.object({ floor: field.amount, step: field.amount });

/** The server takes a floor that leaves no room for a step; the app points it out. */
export const autoBidFormSchemaFor = (bidTotal) =>
  autoBidSchema.transform(
    field.refusing(
      (autoBid) => {
        const limit = subtract(bidTotal, autoBid.step);
        ensure(compare(autoBid.floor, limit) <= 0, 'too_large', { params: { limit } });
        return autoBid;
      },
      ['floor'],
    ),
  );

export const offerSchema = z
  .object({ basis: z.enum(BASES).default('truck'), amount: field.typedValue })
  .transform(withAmountRead());

/** `amountTotal` is the offer that the sender had in view. */
export const offerAnswerSchema = z.object({ accept: field.flag, amountTotal: field.amount });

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
