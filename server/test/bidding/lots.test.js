import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertSound } from '../faults/support.js';
import { refused } from '../support/client.js';
import { awardTrucks, closedLot, requestsOf } from '../support/lots.js';
import { inboxOf, outcomesOf, serverForFile, tasksOf, types } from '../support/suite.js';
import { createWorld, dispatch, quote, report } from '../support/world.js';

const server = serverForFile();

const OFFERS = [
  ['48000', 3],
  ['50000', 4],
  ['52000', 5],
];
const reason = 'Sample reason';
const threeBidders = () => createWorld(server, { transporters: 3 });
const sound = () => assertSound(server.db, server.config.dataDir);
const outcomesIn = async (transporter) =>
  (await transporter.all('/bids')).map((bid) => bid.outcome);

test('until the opening, five trucks are one request, one invitation and one quote', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [transporter] = world.transporters;
  const lot = await world.publish({ truckCount: '5' });
  assert.equal((await world.director.all('/requests')).length, 1);
  assert.deepEqual(types(await transporter.all('/notifications')), ['invited']);
  assert.equal((await transporter.all('/jobs')).length, 1);

  await refused(quote(transporter, lot, '50000', { truckCount: 6 }), 'too_many_trucks');
  await quote(transporter, lot, '50000', { truckCount: 3 });
  assert.equal((await quote(transporter, lot, '49000')).truckCount, 3);
  assert.equal((await world.detail(lot)).invitees[0].quote.truckCount, undefined);

  await world.director.patch(`/requests/${lot.id}`, { truckCount: 2 });
  await world.close(lot);
  assert.equal((await world.detail(lot)).ranking[0].spareCount, 2);
  await refused(world.auction({ truckCount: 2 }), 'one_truck_per_auction', { field: 'truckCount' });
});

test('an award down the ranking makes one job a truck, and tells each side only its own', async () => {
  const world = await threeBidders();
  const [a, b, c] = world.transporters;
  const lot = await closedLot(world, 5, OFFERS);
  await refused(awardTrucks(world, lot, [4, 1]), 'no_truck_to_spare');
  await refused(awardTrucks(world, lot, [3, 3]), 'too_many_trucks');
  await refused(awardTrucks(world, lot, [2, 3]), 'reason_required');
  await awardTrucks(world, lot, [3, 2]);

  const requests = await requestsOf(world, lot);
  assert.deepEqual(
    requests.map(({ number, state, owed }) => [number - lot.number, state, owed]),
    ['50000.00', '48000.00', '48000.00', '48000.00', '50000.00'].map((owed, at) => [
      at,
      'awarded',
      owed,
    ]),
  );
  assert.deepEqual(await outcomesIn(a), ['won', 'won', 'won']);
  assert.deepEqual(await outcomesIn(b), ['won', 'won']);
  assert.deepEqual(await outcomesIn(c), ['lost']);
  assert.equal((await a.get('/money')).owed, '144000.00');
  assert.deepEqual(types(await inboxOf(a, lot)), ['invited']);

  const seen = await Promise.all(world.transporters.map((one) => world.detail(lot, one)));
  assert.deepEqual(
    seen.map(({ outcome, linkedRequests }) => [outcome, linkedRequests.length]),
    [
      ['allotted', 3],
      ['won', 1],
      ['lost', 0],
    ],
  );
  assert.deepEqual([seen[1].myRank, seen[2].myRank], [2, 3]);
  assert.equal((await inboxOf(c, lot)).at(-1).params.rank, 3);
  await refused(world.detail(requests[1], b), 'not_found');

  await dispatch(a, requests[1]);
  await report(a, requests[1], 'loaded');
  assert.deepEqual(
    (await requestsOf(world, lot)).map(({ state }) => state),
    ['awarded', 'in_transit', 'awarded', 'awarded', 'awarded'],
  );
  await sound();
});

test('a rival still in the running can tell nothing of a partial award', async () => {
  const world = await threeBidders();
  const [a, , c] = world.transporters;
  const lot = await closedLot(world, 5, OFFERS);
  const allOf = (one) =>
    Promise.all([world.detail(lot, one), ...['/bids', '/requests', '/notifications'].map(one.all)]);
  const before = await allOf(c);
  const socket = await c.connect();
  assert.equal((await awardTrucks(world, lot, [3])).unawardedCount, 2);
  assert.deepEqual(await allOf(c), before);

  await world.director.post(`/requests/${lot.id}/cancel`);
  await socket.next('request.changed');
  assert.equal(socket.events.filter(({ type }) => type === 'request.changed').length, 1);
  assert.deepEqual(await outcomesIn(a), ['won', 'won', 'won']);
  assert.deepEqual(types(await inboxOf(a, lot)), ['invited']);
});

test('a truck that is backed out of goes to those with one to spare, once', async () => {
  const world = await threeBidders();
  const [a, b, c] = world.transporters;
  const lot = await closedLot(world, 5, [
    ['48000', 3],
    ['50000', 3],
    ['52000', 1],
  ]);
  await awardTrucks(world, lot, [3, 2]);
  const [, first, second] = await requestsOf(world, lot);
  for (const { id } of [first, second]) await a.post(`/requests/${id}/back-out`, { reason });

  const free = await Promise.all([first, second].map((request) => world.detail(request)));
  assert.deepEqual(
    free[0].ranking.map((row) => row.transporterCompanyId),
    [b.companyId, c.companyId],
  );
  assert.deepEqual(types(await inboxOf(c, first)), ['quote_active_again']);
  const awardTo = (request, index) =>
    world.director.post(`/requests/${request.id}/award`, {
      quoteId: request.ranking[index].quoteId,
    });
  assert.deepEqual(await outcomesOf(free.map((request) => awardTo(request, 0))), {
    succeeded: 1,
    codes: ['no_truck_to_spare'],
  });

  const left = (await requestsOf(world, lot)).find(({ state }) => state === 'closed');
  await awardTo(left, 1);
  assert.deepEqual(types(await tasksOf(c, left)), ['confirm']);
  await sound();
});

test('two Directors who award the same trucks at once award them once', async () => {
  const world = await threeBidders();
  const lot = await closedLot(world, 5, OFFERS);
  const twice = [1, 2].map(() => awardTrucks(world, lot, [1], { unawardedCount: 5 }));
  const [outcomes] = await Promise.all([outcomesOf(twice), world.publish(), world.publish()]);
  assert.deepEqual(outcomes, { succeeded: 1, codes: ['changed_meanwhile'] });
  assert.equal(new Set((await world.director.all('/requests')).map((r) => r.number)).size, 4);
});

test("a lot is one sample of the route's usual rate", async () => {
  const world = await threeBidders();
  const sendLow = async () => quote(world.transporters[0], await world.publish(), '20000');
  await awardTrucks(world, await closedLot(world, 5, OFFERS), [3, 2]);
  await world.awarded(['50000']);
  await sendLow();
  await world.awarded(['50000']);
  await refused(sendLow(), 'low_quote');
});

// Each step is tried on any of the lot's requests, whatever its state.
const STEPS = {
  awardSome: ({ director, path, rows }, n) =>
    director.post(`${path}/award-trucks`, {
      lines: rows.slice(n % 2).map(({ quoteId }) => ({ quoteId, truckCount: 1 + (n % 3 === 0) })),
      reason,
    }),
  awardOne: ({ director, path, row }) =>
    director.post(`${path}/award`, { quoteId: row?.quoteId, reason }),
  setAside: ({ director, row }) => director.post(`/quotes/${row?.quoteId}/set-aside`, { reason }),
  revise: ({ who, seen }, n) => quote(who, seen, 47000 + n, { confirmLow: true }),
  async agreeLess({ director, path, row, bidder }, n) {
    const offer = { basis: 'truck', amount: `${46000 - n}` };
    const { amountTotal } = await director.put(`/quotes/${row?.quoteId}/offer`, offer);
    return bidder.post(`${path}/answer-offer`, { accept: true, amountTotal });
  },
  takeBack: ({ director, path }) => director.post(`${path}/take-back`, { reason }),
  backOut: ({ winner, path }) => winner?.post(`${path}/back-out`, { reason }),
  load: ({ winner, seen }) =>
    winner && dispatch(winner, seen).then(() => report(winner, seen, 'loaded')),
  cancel: ({ director, path }) => director.post(`${path}/cancel`),
};

const stepsAmong = (names, length) =>
  fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(99)), {
    minLength: length,
    maxLength: length,
  });

const anyLife = fc
  .tuple(
    stepsAmong(['awardSome', 'awardSome', 'awardOne', 'setAside'], 3),
    stepsAmong([...Object.keys(STEPS), 'backOut', 'awardOne', 'awardOne'], 9),
  )
  .map((phases) => phases.flat());

const holderOf = ({ awardedQuoteId, award }) => awardedQuoteId && award.transporterCompanyId;

test('whatever is done to a lot, no truck is lost or doubled and nobody gets more than it offered', async () => {
  const world = await threeBidders();
  const { transporters } = world;
  const succeeded = new Set();

  async function live(truckCount, offered, steps) {
    const offers = offered.map((count, at) => [
      `${48000 + at * 1000}`,
      Math.min(count, truckCount),
    ]);
    const lot = await closedLot(world, truckCount, offers);
    let requests = await requestsOf(world, lot);
    for (const [name, n] of steps) {
      const closed = requests.filter(({ state }) => state === 'closed');
      const among = /^(award|revise|agree)/.test(name) && closed.length > 0 ? closed : requests;
      const seen = among[n % among.length];
      const rows = [...seen.ranking, ...seen.takenBack];
      const row = rows[n % rows.length];
      const scene = {
        ...{ director: world.director, path: `/requests/${seen.id}`, seen, rows },
        row,
        bidder: transporters.find(({ companyId }) => companyId === row?.transporterCompanyId),
        who: transporters[
          Math.max(
            0,
            seen.invitees.findIndex((one) => one.requoteUntil),
          )
        ],
        winner: transporters.find(({ companyId }) => companyId === holderOf(seen)),
      };
      await Promise.resolve(STEPS[name](scene, n)).then(
        (done) => done && succeeded.add(name),
        (error) => assert.ok(error.status < 500, error),
      );

      requests = await requestsOf(world, lot);
      const trucks = requests.map((one) => (holderOf(one) ? 1 : one.unawardedCount));
      assert.equal(
        trucks.reduce((a, b) => a + b),
        truckCount,
      );
      for (const [at, { companyId }] of transporters.entries()) {
        assert.ok(requests.filter((one) => holderOf(one) === companyId).length <= offers[at][1]);
      }
    }
    for (const transporter of transporters) {
      const held = requests.filter((one) => holderOf(one) === transporter.companyId);
      const { linkedRequests } = await world.detail(lot, transporter);
      assert.deepEqual(
        linkedRequests.map(({ requestId }) => requestId),
        held.map(({ id }) => id).filter((id) => id !== lot.id),
      );
    }
  }

  const offered = fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 3, maxLength: 3 });
  await fc.assert(fc.asyncProperty(fc.integer({ min: 2, max: 5 }), offered, anyLife, live), {
    seed: 2027,
    numRuns: 20,
  });
  assert.deepEqual([...succeeded].sort(), Object.keys(STEPS).sort());
  await sound();
});
