import assert from 'node:assert/strict';
import fc from 'fast-check';
import { compare } from '../money.js';
import { rankQuotes } from '../ranking.js';
import { always, anyAmount } from './support/tables.js';

const STATUSES = ['active', 'replaced', 'set_aside', 'withdrawn', 'won', 'lost'];

// A few fixed totals among the random ones make ties, and neighbours of different lengths, common.
const anyTotal = fc.oneof(anyAmount, fc.constantFrom('99000.00', '100000.00', '99999.99'));
const anyQuotes = fc
  .array(fc.record({ amountTotal: anyTotal, status: fc.constantFrom(...STATUSES) }))
  .map((quotes) => quotes.map((quote, reachedTurn) => ({ ...quote, reachedTurn })));

always('the lowest total ranks first, and the earliest among equals', anyQuotes, (quotes) => {
  const ranked = rankQuotes(quotes);
  ranked.slice(1).forEach((quote, index) => {
    const above = ranked[index];
    assert.ok(
      (compare(above.amountTotal, quote.amountTotal) || above.reachedTurn - quote.reachedTurn) < 0,
    );
  });
});

always(
  'exactly the quotes that stand are ranked, in whatever order they come',
  anyQuotes,
  (quotes) => {
    const standing = quotes.filter(({ status }) => ['active', 'won', 'lost'].includes(status));
    assert.deepEqual(new Set(rankQuotes(quotes)), new Set(standing));
    assert.deepEqual(rankQuotes(quotes.toReversed()), rankQuotes(quotes));
  },
);
