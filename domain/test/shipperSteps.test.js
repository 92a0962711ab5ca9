import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doubtAboutDeadline } from '../requests.js';
import { stepsOn } from '../shipperSteps.js';
import { HOUR, later, MINUTE } from '../time.js';

const NOW = '2027-01-06T06:00:00.000Z';
const owing = (due, owed) => ({ award: { ledger: { due, owed } } });

const NEXT_STEPS = [
  // The request, then the Director's next step and that of Staff.
  [{ state: 'draft', publishedAt: null }, 'publish', undefined],
  [{ state: 'open' }, 'share', 'share'],
  [{ state: 'open', live: true }, 'watch', 'watch'],
  [{ state: 'closed', quoteCount: 2 }, 'award', undefined],
  [{ state: 'closed', quoteCount: 0, canReopen: true }, 'reopen', undefined],
  [{ state: 'closed', quoteCount: 0, canReopen: false }, 'repeat', undefined],
  [{ state: 'awarded' }, 'call', 'call'],
  [{ state: 'in_transit', ...owing('35000.00', '50000.00') }, 'pay', 'track'],
  [{ state: 'in_transit', ...owing('0.00', '15000.00') }, 'track', 'track'],
  [{ state: 'delivered', ...owing('0.00', '15000.00') }, 'pay', undefined],
  [{ state: 'delivered', ...owing('0.00', '0.00') }, 'repeat', undefined],
  [{ state: 'cancelled' }, 'repeat', undefined],
];

test('each state has one next step for each role', () => {
  for (const [facts, ...expected] of NEXT_STEPS) {
    const request = { publishedAt: NOW, ...facts };
    const next = ['director', 'staff'].map((role) => stepsOn(request, { role })[0]);
    assert.deepEqual(next, expected, JSON.stringify(facts));
  }
});

test('Staff are never offered a change, even with price access', () => {
  const staff = { role: 'staff', canSeePrices: true };
  const offered = NEXT_STEPS.flatMap(([request]) => stepsOn(request, staff));
  assert.deepEqual([...new Set(offered)].sort(), ['call', 'share', 'track', 'watch']);
});

test('a deadline is doubted when it is very near, or after the load date in India', () => {
  const doubt = (ms) =>
    doubtAboutDeadline({ deadline: later(NOW, ms), loadDate: '2027-01-06' }, NOW);
  assert.deepEqual([29 * MINUTE, 30 * MINUTE, 12 * HOUR, 13 * HOUR].map(doubt), [
    'near',
    null,
    null,
    'afterLoading',
  ]);
});
