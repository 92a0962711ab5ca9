import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { leastAutoStep, playAutoBids } from '../autoBid.js';
import { compare, subtract, toMoney } from '../money.js';
import { rankQuotes } from '../ranking.js';
import { always } from './support/tables.js';

/** Each owner in turn taps "Lower by", seeing only whether it is first, until nobody can. */
function tapByTap(ranking) {
  const bids = ranking.map((bid, index) => ({ ...bid, status: 'active', reachedTurn: index }));
  let turn = bids.length;
  const isFirst = (bid) => rankQuotes(bids)[0] === bid;
  const afterTap = ({ amountTotal, autoBid }) => subtract(amountTotal, autoBid.step);
  const canTap = (bid) =>
    bid.autoBid && !isFirst(bid) && compare(afterTap(bid), bid.autoBid.floor) >= 0;
  while (bids.some(canTap)) {
    for (const bid of bids) {
      while (canTap(bid))
        Object.assign(bid, { amountTotal: afterTap(bid), reachedTurn: (turn += 1) });
    }
  }
  return rankQuotes(bids);
}

/** The ranking once each bidder's one last bid has been stored, in the order given. */
function stored(ranking, { bids }) {
  const quotes = ranking.map((entry, index) => {
    const moved = bids.findIndex((bid) => bid.entry === entry);
    const reached =
      moved < 0 ? { reachedTurn: index } : { ...bids[moved], reachedTurn: ranking.length + moved };
    return { ...entry, status: 'active', ...reached };
  });
  return rankQuotes(quotes);
}

// Coarse amounts, so that ties are common.
const fifties = (min, max) => fc.integer({ min, max }).map((count) => toMoney(count * 50.05));
const anyRanking = fc
  .array(
    fc.record({
      amountTotal: fifties(30, 50),
      autoBid: fc.option(fc.record({ floor: fifties(15, 45), step: fifties(1, 4) }), { freq: 4 }),
    }),
    { minLength: 1, maxLength: 6 },
  )
  .map((bids) => bids.sort((a, b) => compare(a.amountTotal, b.amountTotal)))
  .map((bids) => bids.map((bid, name) => ({ ...bid, name })));

const inShort = (ranking) => ranking.map(({ name, amountTotal }) => [name, amountTotal]);

always('auto-bids end where tapping by hand would, ties included', anyRanking, (ranking) => {
  const played = playAutoBids(ranking);
  const byHand = tapByTap(ranking);
  assert.deepEqual(inShort(stored(ranking, played)), inShort(byHand));
  const namesOf = (entries) => entries.map(({ name }) => name).sort();
  assert.deepEqual(
    namesOf(played.atFloor),
    namesOf(byHand.slice(1).filter(({ autoBid }) => autoBid)),
  );
  assert.equal(new Set(played.bids.map(({ entry }) => entry)).size, played.bids.length);
});

test('a step must reach the floor in 100,000 taps, which bounds the longest fight', () => {
  const step = leastAutoStep('100000000.00', '1.00');
  assert.equal(step, '1000.00');
  const bidder = () => ({ amountTotal: '100000000.00', autoBid: { floor: '1.00', step } });
  const { bids } = playAutoBids([bidder(), bidder()]);
  assert.deepEqual(
    bids.map(({ amountTotal }) => amountTotal),
    ['1000.00', '1000.00'],
  );
});
