import assert from 'node:assert/strict';
import { test } from 'node:test';
import { later, MINUTE, SECOND } from '#domain/time.js';
import { refused } from '../support/client.js';
import { inboxOf, outcomesOf, serverForFile, types } from '../support/suite.js';
import { createWorld, quote } from '../support/world.js';

const server = serverForFile();

test('opening bids show no rank and no amount until the auction is live', async () => {
  const world = await createWorld(server);
  const [a, b] = world.transporters;
  const auction = await world.auction({ auctionMinutes: 10 });
  const socket = await b.connect();
  await quote(a, auction, '61234');
  await quote(a, auction, '50000');
  await quote(b, auction, '51000');
  assert.equal((await world.detail(auction, b)).myRank, null);
  assert.doesNotMatch(JSON.stringify(await world.detail(auction)), /ranking|amountTotal/);
  assert.ok(!types(socket.events).includes('rank.updated'));

  server.clock.set(auction.auctionStartsAt);
  assert.equal((await socket.next('rank.updated')).rank, 2);
  assert.equal((await world.detail(auction)).ranking[0].amountTotal, '50000.00');
  assert.doesNotMatch(JSON.stringify(await world.director.all('/audit')), /61234\.00/);
});

test('nothing that a bidder is sent before the start, or at it, tells how busy its rivals were', async () => {
  const world = await createWorld(server);
  const [rival, watcher] = world.transporters;
  const auction = await world.auction({ auctionMinutes: 1 });
  const socket = await watcher.connect();
  for (const amount of ['53000', '52000', '51000']) await quote(rival, auction, amount);
  server.clock.set(later(auction.closesAt, -110 * SECOND));
  await quote(rival, auction, '50000');
  assert.equal((await socket.next('auction.extended')).version, 0);
  assert.equal((await world.detail(auction, watcher)).version, 0);
  server.clock.set(auction.auctionStartsAt);
  assert.equal((await world.detail(auction, watcher)).version, 1);
});

test('a bid must fall by the least step, which is 100 unless the shipper sets another', async () => {
  const world = await createWorld(server);
  const [a] = world.transporters;
  for (const [minStep, shown, highest] of [
    [undefined, '100.00', '49900.00'],
    ['₹1,000', '1000.00', '49000.00'],
  ]) {
    const auction = await world.auction({ minStep });
    assert.equal((await world.detail(auction, a)).minStep, shown);
    await quote(a, auction, '50000');
    const tooLittle = (Number(highest) + 0.01).toFixed(2);
    await refused(quote(a, auction, tooLittle), 'step_too_small', {
      status: 409,
      params: { highest },
    });
    await quote(a, auction, highest);
  }
});

test('the low-quote question comes at the line, and again only on a much larger drop', async () => {
  const world = await createWorld(server);
  for (let count = 0; count < 3; count += 1) await world.awarded(['60000']);
  const [a] = world.transporters;
  const auction = await world.auction();
  await quote(a, auction, '42000');
  await refused(quote(a, auction, '41500'), 'low_quote');
  await quote(a, auction, '41500', { confirmLow: true });
  for (let total = 41000; total >= 34000; total -= 1000) await quote(a, auction, total);
  await refused(quote(a, auction, '3350'), 'low_quote');
  await refused(quote(a, auction, '33000'), 'low_quote');

  const { myQuote } = await world.detail(auction, a);
  await world.director.post(`/quotes/${myQuote.id}/set-aside`, { reason: 'typo' });
  await refused(quote(a, auction, '40000'), 'low_quote');
});

test('a bid must be lower than the last, binds the bidder, and moves both ranks', async () => {
  const world = await createWorld(server);
  const [a, b] = world.transporters;
  const auction = await world.auction();
  await quote(a, auction, '50000');
  const second = await quote(b, auction, '50500');
  const [leader, rival, shipper] = await Promise.all(
    [a, b, world.director].map((one) => one.connect()),
  );
  await refused(quote(b, auction, '50500'), 'not_lower');
  await refused(b.post(`/requests/${auction.id}/withdraw`), 'bid_is_binding');
  await refused(b.post(`/requests/${auction.id}/decline`, { reason: 'other' }), 'bid_is_binding');

  const lower = await quote(b, auction, '49500');
  assert.equal((await rival.next('rank.updated', ({ rank }) => rank === 1)).myQuote.id, lower.id);
  await leader.next('rank.updated', ({ rank }) => rank === 2);
  await shipper.next('rank.updated', ({ ranking }) => ranking[0].amountTotal === '49500.00');
  assert.doesNotMatch(JSON.stringify(leader.events), /49500\.00|Roadlines B/);

  await refused(
    world.director.post(`/quotes/${second.id}/set-aside`, { reason: 'typo' }),
    'quote_not_active',
  );
  await world.director.post(`/quotes/${lower.id}/set-aside`, { reason: 'typo' });
  await rival.next('rank.updated', ({ rank }) => rank === null);
  assert.equal((await quote(b, auction, '55000')).status, 'active');
});

test('each bid in the last two minutes adds two, and a refused one adds nothing', async () => {
  const world = await createWorld(server);
  const [a, b] = world.transporters;
  const auction = await world.auction();
  const watcher = await b.connect();
  const endsAt = async () => (await world.detail(auction)).auctionEndsAt;
  await quote(a, auction, '50000');
  assert.equal(await endsAt(), auction.deadline);

  for (const [round, amount] of [
    [1, '49000'],
    [2, '48000'],
  ]) {
    server.clock.set(later(await endsAt(), -MINUTE));
    await refused(quote(a, auction, '60000'), 'not_lower');
    await quote(a, auction, amount);
    assert.equal(
      (await watcher.next('auction.extended')).auctionEndsAt,
      later(auction.deadline, round * 2 * MINUTE),
    );
  }

  const end = await endsAt();
  server.clock.set(later(end, SECOND));
  await refused(quote(a, auction, '47000'), 'quoting_closed');
  const { state, auctionEndsAt, closedAt } = await world.detail(auction);
  assert.deepEqual([state, auctionEndsAt, closedAt], ['closed', end, end]);
});

test('a bad bid fails alone, and a fight for first place sends one notice', async () => {
  const world = await createWorld(server, { transporters: 6 });
  const [a, b] = world.transporters;
  const auction = await world.auction();
  await Promise.all(world.transporters.map((one, index) => quote(one, auction, 60000 + index)));
  const bids = world.transporters.map((one, index) =>
    quote(one, auction, index === 3 ? 70000 : 59000 + index),
  );
  assert.deepEqual(await outcomesOf(bids), { succeeded: 5, codes: ['not_lower'] });

  for (let total = 58000; total > 50000; total -= 2000) {
    await quote(b, auction, total);
    await quote(a, auction, total - 1000);
  }
  assert.deepEqual(types(await inboxOf(a, auction)), ['invited', 'outbid']);
  assert.equal((await inboxOf(world.director, auction)).length, 6);
});

test('a bid that the database itself refuses does not fail those beside it', async (t) => {
  const world = await createWorld(server, { transporters: 4 });
  const auction = await world.auction();
  await server.db.query('alter table quotes add constraint planted check (amount_total <> 66666)');
  t.after(() => server.db.query('alter table quotes drop constraint planted'));
  const bids = world.transporters.map((one, index) => quote(one, auction, 66664 + index));
  assert.deepEqual(await outcomesOf(bids), { succeeded: 3, codes: ['internal'] });
  assert.equal((await world.detail(auction)).quoteCount, 3);
  assert.doesNotMatch(server.logs.join(), /66666\.00/);
});

test('a ranking too long for one database message still arrives whole', async () => {
  const world = await createWorld(server, { transporters: 30 });
  const auction = await world.auction();
  const socket = await world.director.connect();
  await Promise.all(world.transporters.map((one, index) => quote(one, auction, 60000 - index)));
  const { ranking } = await socket.next('rank.updated', ({ bidderCount }) => bidderCount === 30);
  assert.deepEqual(ranking, (await world.detail(auction)).ranking);
});

test('a company that is renamed during an auction is shown by its new name', async () => {
  const world = await createWorld(server);
  const [a, b] = world.transporters;
  const auction = await world.auction();
  const socket = await world.director.connect();
  await quote(a, auction, '50000');
  await a.patch('/me', { companyName: 'Sample Carriers' });
  await quote(b, auction, '51000');
  const { ranking } = await socket.next('rank.updated', ({ bidderCount }) => bidderCount === 2);
  assert.equal(ranking[0].transporterName, 'Sample Carriers');

  await world.director.patch('/me', { companyName: 'Sample Spinners' });
  await quote(b, auction, '49000');
  assert.equal((await inboxOf(a, auction)).at(-1).params.companyName, 'Sample Spinners');
});
