import Big from 'big.js';
import { LIMITS } from './limits.js';
import { subtract, toMoney } from './money.js';

// Whole paise are exact as numbers, and a long fight must not hold up other bids.
const paiseOf = (amount) => new Big(amount).times(100).toNumber();
const rupeesOf = (paise) => toMoney(new Big(paise).div(100));

/** The smallest step that reaches the floor within the limit on taps. */
export const leastAutoStep = (total, floor) =>
  new Big(subtract(total, floor)).div(LIMITS.autoBidTaps).round(2, Big.roundUp).toFixed(2);

/**
 * Plays out the auto-bids on a ranking of `{ amountTotal, autoBid? }`, best first. Each in turn taps
 * "Lower by" its step until it is first or the next tap would pass its floor, until none can move.
 * Gives the `bids` that they end on, `{ entry, amountTotal }` in the order that they were reached,
 * and the entries that are `atFloor`: behind, with no tap left.
 */
export function playAutoBids(ranking) {
  const bidders = ranking.map((entry) => ({ entry, total: paiseOf(entry.amountTotal) }));
  const inPlay = bidders.filter(({ entry }) => entry.autoBid);
  for (const bidder of inPlay) {
    const { floor, step } = bidder.entry.autoBid;
    Object.assign(bidder, { floor: paiseOf(floor), step: paiseOf(step) });
  }
  const atFloor = [];
  let [leader] = bidders;

  for (let turn = 1; inPlay.some((bidder) => bidder !== leader); turn += 1) {
    const bidder = inPlay.shift();
    if (bidder !== leader) {
      const tapsLeft = Math.max(0, Math.floor((bidder.total - bidder.floor) / bidder.step));
      // An equal total ranks behind the one that was there first.
      const tapsToLead = Math.floor((bidder.total - leader.total) / bidder.step) + 1;
      bidder.total -= Math.min(tapsLeft, tapsToLead) * bidder.step;
      if (tapsLeft > 0) bidder.movedAt = turn;
      if (tapsToLead <= tapsLeft) leader = bidder;
    }
    if (bidder === leader) inPlay.push(bidder);
    else atFloor.push(bidder.entry);
  }

  const moved = bidders.filter(({ movedAt }) => movedAt).sort((a, b) => a.movedAt - b.movedAt);
  return {
    bids: moved.map(({ entry, total }) => ({ entry, amountTotal: rupeesOf(total) })),
    atFloor,
  };
}
