const RANKED_STATUSES = new Set(['active', 'won', 'lost']);

export const isRanked = (quote) => RANKED_STATUSES.has(quote?.status);

// Totals are positive with two places, so the shorter is the lower and equal lengths compare as text.
export function lowestFirst(a, b) {
  if (a.amountTotal === b.amountTotal) return a.reachedTurn - b.reachedTurn;
  return a.amountTotal.length - b.amountTotal.length || (a.amountTotal < b.amountTotal ? -1 : 1);
}

/** Lowest total first; of equal totals, whoever reached that total first. */
export const rankQuotes = (quotes) => quotes.filter(isRanked).sort(lowestFirst);

/** The place that transporters are told of. An accepted offer never moves it, so no rival learns of one. */
export const standingOf = (quote) =>
  quote.turnBeforeOffer
    ? { amountTotal: quote.revisedFrom, reachedTurn: quote.turnBeforeOffer }
    : quote;

/** Sending the same total again keeps the place that it had among equals. */
export const reachedTurnOf = ({ amountTotal, turn }, previous) =>
  previous?.status === 'active' && previous.amountTotal === amountTotal
    ? previous.reachedTurn
    : turn;

/** Passing over the lowest, or taking a quote revised after the opening, must be explained. */
export const awardNeedsReason = ({ rank, revised, isLowestAnyway }) =>
  rank !== 1 || (revised && !isLowestAnyway);
