import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#domain/time.js';
import { claim } from '../support/accounts.js';
import { addStaff } from '../support/people.js';
import { serverForFile } from '../support/suite.js';
import { createWorld, dispatch, quote, report } from '../support/world.js';

const server = serverForFile();

async function deskOf(client) {
  const { items, needCounts } = await client.get('/requests?need=any');
  return {
    counts: Object.fromEntries(needCounts.map(({ kind, count }) => [kind, count])),
    needs: Object.fromEntries(items.map(({ number, needs }) => [number, needs.toSorted()])),
  };
}

test('a request needs the shipper at each step where it waits, and at no other', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const {
    director,
    transporters: [winner],
  } = world;
  const needsNow = async () => (await director.get('/requests')).items[0].needs.toSorted();
  const request = await world.publish();
  const { id: quoteId } = await quote(winner, request, '50000');
  assert.deepEqual(await deskOf(director), { counts: { any: 0 }, needs: {} });

  await world.close(request);
  assert.deepEqual(await needsNow(), ['award']);
  await director.post(`/requests/${request.id}/award`, { quoteId });
  assert.deepEqual(await needsNow(), ['confirmation']);
  await dispatch(winner, request);
  assert.deepEqual(await needsNow(), []);
  server.clock.advance(2 * DAY);
  assert.deepEqual(await needsNow(), ['truck']);
  await report(winner, request, 'loaded');
  assert.deepEqual(await needsNow(), ['payment']);
  await world.pay(request, '35000');
  assert.deepEqual(await needsNow(), []);
  server.clock.advance(5 * DAY);
  assert.deepEqual(await needsNow(), ['late']);
  await report(winner, request, 'reached');
  assert.deepEqual(await needsNow(), []);

  const claims = [await claim(winner, request, '2000'), await claim(winner, request, '500')];
  assert.deepEqual(await deskOf(director), {
    counts: { any: 1, claim: 1 },
    needs: { [request.number]: ['claim'] },
  });
  for (const { id } of claims) await director.post(`/claims/${id}/answer`, { accept: true });
  assert.deepEqual(await needsNow(), []);
});

test('needs are counted and filtered by kind, and Staff get none about money or awards', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const { director } = world;
  const staff = await addStaff(server, director);
  const onTheRoad = await world.inTransit();
  server.clock.advance(7 * DAY);
  const [unconfirmed, toAward] = [await world.awarded(), await world.closed()];

  assert.deepEqual(await deskOf(director), {
    counts: { any: 3, award: 1, confirmation: 1, late: 1, payment: 1 },
    needs: {
      [onTheRoad.number]: ['late', 'payment'],
      [unconfirmed.number]: ['confirmation'],
      [toAward.number]: ['award'],
    },
  });
  assert.deepEqual(await deskOf(staff), {
    counts: { any: 2, confirmation: 1, late: 1 },
    needs: { [onTheRoad.number]: ['late'], [unconfirmed.number]: ['confirmation'] },
  });
  assert.equal((await director.get('/requests?need=payment')).count, 1);
  assert.equal((await staff.get('/requests?need=payment')).count, 0);
});

test("the ranking comes with the route's usual rate and each bidder's record with this shipper", async () => {
  const world = await createWorld(server);
  const {
    director,
    transporters: [first, second],
  } = world;
  await world.delivered(['40000']);
  const late = await world.inTransit(['60000']);
  server.clock.advance(9 * DAY);
  await report(first, late, 'reached');
  const dropped = await world.awarded(['10000']);
  await first.post(`/requests/${dropped.id}/back-out`, { reason: 'Sample reason' });

  const request = await world.closed(['50000', '51000'], { weightKg: 20000 });
  const { usualRate, bidders } = await world.detail(request);
  assert.deepEqual(usualRate, { amountTotal: '100000.00', ratePerTonne: '5000.00', loadCount: 2 });
  const recordOf = ({ companyId }) => {
    const bidder = bidders.find((one) => one.transporterCompanyId === companyId);
    return [bidder.onTimeCount, bidder.deliveredCount, bidder.backOutCount, bidder.contactPhone];
  };
  assert.deepEqual(recordOf(first), [1, 2, 1, first.user.phone]);
  assert.deepEqual(recordOf(second), [0, 0, 0, second.user.phone]);

  const forStaff = await world.detail(request, await addStaff(server, director));
  assert.deepEqual([forStaff.usualRate, forStaff.bidders], [undefined, bidders]);
  const forBidder = await world.detail(request, first);
  assert.deepEqual([forBidder.usualRate, forBidder.bidders], [undefined, undefined]);
});

test('bidders who open an auction at once are each seen once, and told the rank that the shipper sees', async () => {
  const world = await createWorld(server, { transporters: 6 });
  const auction = await world.auction();
  const openAll = () => Promise.all(world.transporters.map((one) => world.detail(auction, one)));
  await Promise.all([openAll(), openAll()]);
  const log = await world.director.all(`/audit?requestId=${auction.id}`);
  const seenBy = log.filter(({ action }) => action === 'invitation.seen').map((e) => e.actorId);
  assert.deepEqual(seenBy.sort(), world.transporters.map(({ user }) => user.id).sort());

  for (const [at, amount] of ['100000', '99000', '9000', '99000', '100000'].entries()) {
    await quote(world.transporters[4 - at], auction, amount);
  }
  const ranks = (await openAll()).map(({ myRank, bidderCount }) => [myRank, bidderCount]);
  assert.deepEqual(
    ranks,
    [5, 3, 1, 2, 4, null].map((rank) => [rank, 5]),
  );
});
