import { isNegative, negate, priceOf, subtract, sum, typedFigureOf, ZERO } from './money.js';

export const CLAIM_KINDS = ['detention', 'unloading', 'weighbridge', 'other'];

/** Whether the award was made on that quote, and the quote was per tonne or per kg. */
export const isPricedByWeight = (award, quote) =>
  quote?.id === award.quoteId && quote.basis !== 'truck';

/** The freight of the weighed quantity, less what was agreed, and what weighing has changed or asks for already. */
export function weighbridgeDifference({ amount, quote, adjustments, claims }, weighedKg) {
  const { amountTotal } = priceOf({ basis: quote.basis, amount: typedFigureOf(quote) }, weighedKg);
  const open = claims.filter(({ state }) => state === 'open');
  const earlier = [...adjustments, ...open].filter(({ kind }) => kind === 'weighbridge');
  return subtract(amountTotal, sum([amount, ...earlier.map((one) => one.amount)]));
}

const isDeduction = ({ kind, amount }) => kind !== 'award_ended' && isNegative(amount);

/** How much of an adjustment can still be objected to: not what is asked back or given back already. */
export function openToObjection(adjustment, claims) {
  if (!isDeduction(adjustment)) return ZERO;
  const taken = claims
    .filter(({ deductionId }) => deductionId === adjustment.id)
    .map((claim) => (claim.state === 'open' ? claim.amount : (claim.acceptedAmount ?? ZERO)));
  return subtract(negate(adjustment.amount), sum(taken));
}
