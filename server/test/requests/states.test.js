import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR, later } from '#domain/time.js';
import { findFaults } from '../../check/index.js';
import { serverForFile } from '../support/suite.js';
import { createWorld, dispatch, quote, report } from '../support/world.js';

const server = serverForFile();

/** Written out from the rules, apart from the code that enforces them. */
const MAY_BECOME = {
  open: ['closed', 'cancelled'],
  closed: ['awarded', 'open', 'cancelled'],
  awarded: ['in_transit', 'delivered', 'closed', 'cancelled'],
  in_transit: ['delivered', 'awarded'],
  delivered: ['in_transit', 'awarded'],
  cancelled: [],
};

const reason = { reason: 'Sample reason' };
const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';

// Each step is tried whatever the state: the server must refuse the ones that make no sense.
const STEPS = {
  quote: ({ who, seen }, n) => quote(who, seen, 60000 - n * 100, { confirmLow: true }),
  withdraw: ({ who, path }) => who.post(`${path}/withdraw`),
  decline: ({ who, path }) => who.post(`${path}/decline`, { reason: 'no_truck' }),
  reweigh: ({ director, path }, n) => director.patch(path, { weightKg: 9000 + n }),
  extend: ({ director, path, world }) =>
    director.patch(path, { deadline: later(world.now(), 2 * HOUR) }),
  close: ({ seen }) => seen.state === 'open' && server.clock.set(seen.closesAt),
  setAside: ({ director, quoteId }) => director.post(`/quotes/${quoteId}/set-aside`, reason),
  award: ({ director, path, quoteId }) => director.post(`${path}/award`, { quoteId, ...reason }),
  takeBack: ({ director, path }) => director.post(`${path}/take-back`, reason),
  backOut: ({ who, path }) => who.post(`${path}/back-out`, reason),
  load: ({ who, seen }) => dispatch(who, seen).then(() => report(who, seen, 'loaded')),
  reach: ({ who, seen }) => report(who, seen, 'reached'),
  deliver: ({ director, path }) => director.post(`${path}/deliver`, reason),
  undo({ director, seen }) {
    const last = seen.tripEvents.findLast(({ undoneAt }) => !undoneAt);
    return director.post(`/trip-events/${last?.id ?? NO_SUCH_ID}/undo`, reason);
  },
  pay: ({ world, seen }, n) => world.pay(seen, 1000 + n, { confirmOver: true }),
  cancel: ({ director, path }) => director.post(`${path}/cancel`),
};

const stepsAmong = (names, length) =>
  fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(1), fc.nat(99)), {
    minLength: length,
    maxLength: length,
  });

// Steps are drawn in phases, so that most runs get deep into a request's life.
const anyLife = fc
  .tuple(
    stepsAmong(
      ['quote', 'quote', 'quote', 'withdraw', 'decline', 'reweigh', 'setAside', 'award'],
      5,
    ),
    stepsAmong(['close'], 1),
    stepsAmong(['award', 'award', 'setAside', 'quote', 'extend', 'backOut'], 3),
    stepsAmong(['load', 'load', 'reach', 'undo', 'pay', 'deliver', 'takeBack', 'award'], 4),
    stepsAmong(Object.keys(STEPS), 4),
  )
  .map((phases) => phases.flat());

async function assertConsistent(world, seen) {
  const hasWinner = ['awarded', 'in_transit', 'delivered'].includes(seen.state);
  const views = await Promise.all(world.transporters.map((one) => world.detail(seen, one)));
  const outcomes = views.map(({ outcome }) => outcome);
  assert.equal(outcomes.filter((outcome) => outcome === 'won').length, hasWinner ? 1 : 0);
  assert.equal(Boolean(seen.awardedQuoteId), hasWinner);
  if (hasWinner || seen.state === 'cancelled') assert.ok(!outcomes.includes('open'));
  if (seen.state === 'cancelled')
    assert.deepEqual(
      views.flatMap(({ tasks }) => tasks),
      [],
    );
  if (seen.mode === 'sealed' && seen.state === 'open') assert.equal(seen.ranking, undefined);
  if (seen.ranking) assert.equal(seen.quoteCount, seen.ranking.length);
}

test('any sequence of actions moves a request only along its states, and keeps the data sound', async () => {
  const world = await createWorld(server);
  const reached = new Set();

  async function live(mode, steps) {
    let seen = await world.detail(await world.publish({ mode }));
    for (const [name, index, n] of steps) {
      const quoteId = seen.invitees[index].quote?.id ?? NO_SUCH_ID;
      const scene = {
        ...world,
        world,
        seen,
        quoteId,
        who: world.transporters[index],
        path: `/requests/${seen.id}`,
      };
      await Promise.resolve(STEPS[name](scene, n)).catch((error) =>
        assert.ok(error.status < 500, error),
      );
      const { state: before } = seen;
      seen = await world.detail(seen);
      assert.ok(
        [before, ...MAY_BECOME[before]].includes(seen.state),
        `${name}: ${before} to ${seen.state}`,
      );
      if (seen.state !== before) await assertConsistent(world, seen);
      reached.add(seen.state);
    }
    await assertConsistent(world, seen);
  }

  await fc.assert(fc.asyncProperty(fc.constantFrom('sealed', 'auction'), anyLife, live), {
    seed: 2027,
    numRuns: 30,
  });
  assert.deepEqual([...reached].sort(), Object.keys(MAY_BECOME).sort());
  const results = await findFaults(server.db, server.config.dataDir);
  assert.deepEqual(
    results.filter(({ faults }) => faults.length > 0),
    [],
  );
});
