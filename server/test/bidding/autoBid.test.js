import assert from 'node:assert/strict';
import { test } from 'node:test';
import { later, MINUTE } from '#domain/time.js';
import { refused } from '../support/client.js';
import { join } from '../support/people.js';
import { freePort } from '../support/postgresCluster.js';
import { afterTest, createStorage, eventually } from '../support/processes.js';
import { startTestServer } from '../support/server.js';
import { inboxOf, serverForFile, types } from '../support/suite.js';
import { createWorld, quote } from '../support/world.js';

const server = serverForFile();

/** A has bid 50,000 and B 50,200. */
async function twoBidders(changes, on = server) {
  const world = await createWorld(on);
  const [a, b] = world.transporters;
  const auction = await world.auction(changes);
  await quote(a, auction, '50000');
  await quote(b, auction, '50200');
  const path = `/requests/${auction.id}/auto-bid`;
  const turnOn = (who, floor, step = '500') => who.put(path, { floor, step });
  const bidsOf = async (who) =>
    (await world.detail(auction, who)).myQuotes.map(({ amountTotal }) => Number(amountTotal));
  const stateOf = async (who) => (await world.detail(auction, who)).autoBid?.state;
  return { world, a, b, auction, path, turnOn, bidsOf, stateOf };
}

test('it lowers by whole steps until it is first, never against itself, and says when it reaches its floor', async () => {
  const { a, b, auction, turnOn, bidsOf, stateOf } = await twoBidders();
  await turnOn(a, '₹47,300');
  assert.deepEqual(await bidsOf(a), [50000]);
  await quote(b, auction, '49000');
  assert.deepEqual(await bidsOf(a), [50000, 48500]);
  await quote(a, auction, '48400');
  assert.equal(await stateOf(a), 'on');

  await quote(b, auction, '40000');
  assert.deepEqual(await bidsOf(a), [50000, 48500, 48400, 47400]);
  assert.equal(await stateOf(a), 'at_floor');
  await quote(b, auction, '39000');
  const told = types(await inboxOf(a, auction)).filter((type) => type.startsWith('auto_bid'));
  assert.deepEqual(told, ['auto_bid_at_floor']);
});

test('two settle at once, with one bid each and one extension', async () => {
  const { world, a, b, auction, turnOn, bidsOf } = await twoBidders();
  await turnOn(a, '42000');
  server.clock.set(later(auction.closesAt, -MINUTE));
  assert.equal((await turnOn(b, '45000', '1000')).state, 'at_floor');
  assert.deepEqual(
    [await bidsOf(a), await bidsOf(b)],
    [
      [50000, 45000],
      [50200, 45200],
    ],
  );
  assert.equal((await world.detail(auction)).closesAt, later(auction.closesAt, 2 * MINUTE));
});

test('it waits for the start, and goes on after the server has been restarted', async (t) => {
  const storage = await createStorage(t);
  const env = { PORT: String(await freePort()) };
  const first = await startTestServer({ storage, env });
  afterTest(t, first.close);
  const { a, b, auction, turnOn, bidsOf } = await twoBidders({ auctionMinutes: 10 }, first);
  await turnOn(b, '45000');
  assert.deepEqual(await bidsOf(b), [50200]);
  await first.stop();

  // The start passed while it was down, so only the stored setting can make this bid.
  const second = await startTestServer({ storage, env, startsAt: auction.auctionStartsAt });
  afterTest(t, second.close);
  await eventually(async () => assert.deepEqual(await bidsOf(b), [50200, 49700]));
  await quote(a, auction, '49000');
  assert.deepEqual(await bidsOf(b), [50200, 49700, 48700]);
});

test('it stops at a set-aside, a change to the load, its owner leaving, or when turned off', async () => {
  const ways = {
    async setAside({ world, a, auction }) {
      const { myQuote } = await world.detail(auction, a);
      await world.director.post(`/quotes/${myQuote.id}/set-aside`, { reason: 'typo' });
      await quote(a, auction, '50000');
    },
    change: ({ world, auction }) =>
      world.director.patch(`/requests/${auction.id}`, { instructions: 'By night' }),
    leaving: ({ a }, owner) => a.delete(`/team/${owner.user.id}`),
    turnedOff: ({ a, path }) => a.delete(path),
  };
  for (const [way, stop] of Object.entries(ways)) {
    const scene = await twoBidders();
    const { a, b, auction, turnOn, bidsOf, stateOf } = scene;
    const owner = await join(server, a, 'transporter');
    await turnOn(owner, '40000');
    await stop(scene, owner);
    await quote(b, auction, '49000');
    assert.equal((await bidsOf(a)).at(-1), 50000, way);
    assert.equal(await stateOf(a), way === 'turnedOff' ? undefined : 'stopped', way);
  }
});

test('it needs a bid in an open auction, and a step of at least the smallest', async () => {
  const { world, a, auction, turnOn } = await twoBidders({ minStep: '1000' });
  await refused(turnOn(a, '40000', '999'), 'step_too_small', { field: 'step' });
  await refused(turnOn(a, '0', '1000'), 'amount_zero', { field: 'floor' });
  const sealed = await world.publish();
  await quote(a, sealed, '50000');
  for (const { id } of [sealed, await world.auction()]) {
    await refused(a.put(`/requests/${id}/auto-bid`, { floor: '40000', step: '500' }), 'bid_first');
  }
  await world.close(auction);
  await refused(turnOn(a, '40000', '1000'), 'quoting_closed');
});

test('the shipper and a rival are sent the same as if its owner had tapped', async () => {
  async function seenByOthers(isAutomatic) {
    const { world, a, b, auction, path, turnOn } = await twoBidders();
    const { director } = world;
    const socket = await director.connect();
    if (isAutomatic) await turnOn(a, '41234');
    if (isAutomatic) await a.delete(path);
    await (isAutomatic ? turnOn(b, '41234') : quote(b, auction, '49700'));
    await socket.next('rank.updated', ({ ranking }) => ranking[0].amountTotal === '49700.00');
    const seen = [
      socket.events,
      await world.detail(auction),
      await world.detail(auction, a),
      await director.all('/audit'),
      await director.all('/notifications'),
      await inboxOf(a, auction),
    ];
    // The two worlds differ only in their ids, phones, times and running numbers.
    const varies = /[\da-f]{8}-[\da-f-]{27}|\d{4}-\d\d-\d\d[^"]*|\+91\d+|"seq":\d+/g;
    return JSON.stringify(seen).replace(varies, '').split(',');
  }
  assert.deepEqual(await seenByOthers(true), await seenByOthers(false));
});
