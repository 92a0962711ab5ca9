import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { closeAfterOutages, EVER, outagesBetween } from '../outage.js';
import { later, SECOND } from '../time.js';

const at = (seconds) => later('2027-01-06T12:00:00.000Z', seconds * SECOND);
const span = ([from, to]) => ({ from: at(from), to: at(to) });
const request = { deadline: at(0), publishedAt: at(-3600) };

test('outages are the gaps that no process covered', () => {
  const spans = [
    [50, 60],
    [0, 30],
    [10, 20],
    [25, 40],
  ].map(span);
  assert.deepEqual(outagesBetween(spans), [{ from: EVER, to: at(0) }, span([40, 50])]);
});

for (const [name, outages, close] of [
  ['a moment at the close', [[-1, 1]], 601],
  ['a minute exactly', [[-100, -40]], 0],
  ['over a minute', [[-101, -40]], 560],
  [
    'two that add up',
    [
      [-200, -160],
      [-100, -70],
    ],
    530,
  ],
  ['a long one that ended over four minutes before', [[-3000, -241]], 0],
  ['one after the close', [[0, 900]], 0],
  [
    'a second over the new close',
    [
      [-1, 1],
      [500, 700],
    ],
    1300,
  ],
]) {
  test(`${name} puts the close at ${close} s`, () => {
    assert.equal(closeAfterOutages(request, outages.map(span)), at(close));
  });
}

test('a close never moves earlier, and moves only once for the same outages', () => {
  const instants = fc.uniqueArray(fc.integer({ min: -900, max: 1800 }), { maxLength: 10 });
  fc.assert(
    fc.property(instants, (seconds) => {
      seconds.sort((a, b) => a - b);
      const outages = seconds.flatMap((to, n) => (n % 2 ? [span([seconds[n - 1], to])] : []));
      const deadline = closeAfterOutages(request, outages);
      assert.ok(deadline >= request.deadline);
      assert.equal(closeAfterOutages({ ...request, deadline }, outages), deadline);
    }),
    { seed: 1 },
  );
});
