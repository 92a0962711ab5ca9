import assert from 'node:assert/strict';
import { test } from 'node:test';

import { AUCTION_EXTENSION } from '#domain/quoting.js';
import { later, MINUTE, msBetween } from '#domain/time.js';
import { eventually } from '../support/processes.js';
import { createWorld } from '../support/world.js';
import {
  assertSound,
  assertStored,
  bidOf,
  followRank,
  insist,
  sized,
  startServers,
  storedRanks,
} from './support.js';

const BIDDERS = sized(10, 20);
const BIDS = sized(200, 1000);

/** Every bidder bids as fast as it is answered. `onAnswer(count)` moves the clock under them. */
async function bidAway(bidders, request, onAnswer) {
  const [taken, late] = [[], []];
  async function keepBidding(bidder, seat) {
    for (let count = 0; count < BIDS / BIDDERS; count += 1) {
      const bid = bidOf(900_000 - count * 7 - ((count * seat) % 7));
      const { status, body } = await insist(bidder, `/requests/${request.id}/quotes`, bid);
      if (status >= 300) assert.equal(body.error.code, 'quoting_closed');
      else assert.ok(!late.includes(bidder), 'A bid was taken after one was refused as late');
      if (status < 300) taken.push(body);
      else late.push(bidder);
      onAnswer(taken.length + late.length);
    }
  }
  await Promise.all(bidders.map(keepBidding));
  assert.ok(taken.length > 0 && late.length > 0);
  return taken;
}

async function setUp(t) {
  const { server, via } = await startServers(t);
  const world = await createWorld(server, { transporters: BIDDERS });
  return { server, world, bidders: world.transporters.map(via) };
}

test(`${BIDS} sealed quotes race the deadline`, async (t) => {
  const { server, world, bidders } = await setUp(t);
  const request = await world.publish();
  const taken = await bidAway(bidders, request, (count) => {
    if (count === BIDS / 2) server.clock.set(later(request.deadline, -5));
    if (count === BIDS - 2 * BIDDERS) server.clock.advance(5);
  });

  await assertStored(server.db, 'quotes', request, taken);
  const { state, ranking } = await world.detail(request);
  const lastOfEach = new Map(taken.map((one) => [one.transporterCompanyId, one.id]));
  assert.equal(state, 'closed');
  assert.deepEqual(new Set(ranking.map(({ quoteId }) => quoteId)), new Set(lastOfEach.values()));
  await assertSound(server.db, server.config.dataDir);
});

test(`${BIDS} auction bids race the extensions and the close`, async (t) => {
  const { server, world, bidders } = await setUp(t);
  const auction = await world.auction({ minStep: '1' });
  const screens = bidders.map((bidder) => followRank(t, bidder, auction));
  // A minute on at every few answers draws the bids into the last two minutes, again and again.
  const taken = await bidAway(bidders, auction, (count) => {
    if (count === 2 * BIDDERS) server.clock.set(later(auction.deadline, -3 * MINUTE));
    if (count > 2 * BIDDERS && count % (2 * BIDDERS) === 0) server.clock.advance(MINUTE);
    if (count === BIDS * 0.8) server.clock.advance(10 * MINUTE);
  });

  const inTimeOrder = taken.map(({ createdAt }) => createdAt).sort();
  const expectedEnd = inTimeOrder.reduce((end, at) => {
    assert.ok(at < end);
    return msBetween(at, end) <= AUCTION_EXTENSION ? later(end, AUCTION_EXTENSION) : end;
  }, auction.deadline);
  const { state, auctionEndsAt } = await world.detail(auction);
  assert.deepEqual([state, auctionEndsAt], ['closed', expectedEnd]);
  assert.ok(expectedEnd > auction.deadline);

  await assertStored(server.db, 'quotes', auction, taken);
  const ranks = await storedRanks(server.db, auction, bidders);
  await eventually(() =>
    assert.deepEqual(
      screens.map(({ rank }) => rank),
      ranks,
    ),
  );
  await assertSound(server.db, server.config.dataDir);
});
