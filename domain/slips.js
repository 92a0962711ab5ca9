import Big from 'big.js';
import { priceOf, toMoney } from './money.js';
import { BASES } from './quoting.js';

// A rough hire, in rupees. It only has to tell one basis from another, which differ tenfold or more.
const HIRE = { toTurnUp: 1500, perKm: 12, perTonneKm: 2 };
const TIMES_BELOW = 3;
const TIMES_ABOVE = 8;

/** How many times too low or too high a quote is for the request; 1 if it could be meant. */
function misfitOf(quote, { weightKg, distanceKm }) {
  const usual = HIRE.toTurnUp + distanceKm * (HIRE.perKm + (HIRE.perTonneKm * weightKg) / 1000);
  const total = Number(priceOf(quote, weightKg).amountTotal);
  return Math.max(1, usual / TIMES_BELOW / total, total / TIMES_ABOVE / usual);
}

/** The same figure on another basis, 550 for 5.50 without its point, or 45 for 45,000. */
const otherReadings = ({ basis, amount }) => [
  ...BASES.map((other) => ({ basis: other, amount })),
  ...(basis === 'kg' && Number(amount) >= 100
    ? [{ basis, amount: toMoney(new Big(amount).div(100)) }]
    : []),
  { basis: 'truck', amount: toMoney(new Big(amount).times(1000)) },
];

/** What a quote that does not fit the request's weight and distance probably meant; else null. */
export function likelySlip(quote, request) {
  const closer = (best, other) =>
    misfitOf(other, request) < misfitOf(best, request) ? other : best;
  const meant = otherReadings(quote).reduce(closer, quote);
  return meant === quote ? null : meant;
}
