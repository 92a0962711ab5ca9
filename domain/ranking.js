const RANKED_STATUSES = new Set(['active', 'won', 'lost']);

export const isRanked = (quote) => RANKED_STATUSES.has(quote?.status);

// Totals are positive with two places, so the shorter is the lower and equal lengths compare as text.
export function lowestFirst(a, b) {
  if (a.amountTotal === b.amountTotal) return a.reachedTurn - b.reachedTurn;
  return a.amountTotal.length - b.amountTotal.length || (a.amountTotal < b.amountTotal ? -1 : 1);
}

/** Lowest total first; of equal totals, whoever reached that total first. */
export const rankQuotes = (quotes) => quotes.filter(isRanked).sort(lowestFirst);

/** Sending the same total again keeps the place that it had among equals. */
export const reachedTurnOf = ({ amountTotal, turn }, previous) =>
  previous?.status === 'active' && previous.amountTotal === amountTotal
    ? previous.reachedTurn
    : turn;

/** Passing over the lowest, or taking a quote revised after the opening, must be explained. */
export const awardNeedsReason = ({ rank, revised }) => rank !== 1 || revised;
