import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantOn } from '#domain/time.js';
import { only, secondShipper } from '../support/accounts.js';
import { refused } from '../support/client.js';
import { serverForFile } from '../support/suite.js';
import { createWorld, quote } from '../support/world.js';

const server = serverForFile();

const TO_MUMBAI = { drop: { placeId: 'mumbai-mh' } };
const found = async (transporter, query) =>
  (await transporter.all(`/bids?${new URLSearchParams(query)}`)).map(({ requestId }) => requestId);
const ids = (...requests) => requests.map(({ id }) => id);

test('every invitation is listed, newest first, with its outcome and reason', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const { director, transporters } = world;
  const [me] = transporters;
  const act = (who, request, action, body) => who.post(`/requests/${request.id}/${action}`, body);

  await world.closed([]);
  await world.awarded(['41000']);
  await act(me, await world.awarded(['42000']), 'back-out', { reason: 'Breakdown' });
  await act(director, await world.awarded(['43000']), 'take-back', { reason: 'Wrong load' });
  const { quotes } = await world.closed(['4400']);
  await director.post(`/quotes/${quotes[0].id}/set-aside`, { reason: 'typo' });
  await act(director, await world.publish(), 'cancel', { reason: 'Private to the shipper' });
  await act(me, await world.publish(), 'decline', { reason: 'no_truck' });
  const withdrawn = await world.publish();
  await quote(me, withdrawn, '45000');
  await act(me, withdrawn, 'withdraw');
  await world.publish();

  const { items, count } = await me.get('/bids');
  const reasonOf = (bid) => bid.endReason ?? bid.declineReason ?? bid.quotes[0]?.setAsideReason;
  assert.equal(count, 9);
  assert.deepEqual(
    items.map((bid) => [bid.outcome, bid.amountTotal, reasonOf(bid) ?? null]),
    [
      ['open', null, null],
      ['withdrawn', '45000.00', null],
      ['declined', null, 'no_truck'],
      ['cancelled', null, null],
      ['set_aside', '4400.00', 'typo'],
      ['taken_back', '43000.00', 'Wrong load'],
      ['backed_out', '42000.00', 'Breakdown'],
      ['won', '41000.00', null],
      ['missed', null, null],
    ],
  );
});

test('a loser sees its own rank and amount, and nothing of the winner', async () => {
  const world = await createWorld(server);
  const [winner, loser] = world.transporters;
  await world.delivered(['47311', '52000']);
  const page = await loser.get('/bids');
  assert.deepEqual(only(page.items[0], 'outcome finalRank amountTotal ratePerKg'), {
    outcome: 'lost',
    finalRank: 2,
    amountTotal: '52000.00',
    ratePerKg: '5.20',
  });
  for (const secret of ['47311.00', '"4.73"', winner.companyId, 'Roadlines A', 'delivered']) {
    assert.ok(!JSON.stringify(page).includes(secret), secret);
  }
});

test('a bid carries its last quotes in order, and how many were sent', async () => {
  const world = await createWorld(server);
  const [me, rival] = world.transporters;
  const auction = await world.auction();
  for (const thousands of [56, 55, 54, 53, 52, 51]) await quote(me, auction, `${thousands}000`);
  await quote(rival, auction, '50000');
  const [bid] = (await me.get('/bids')).items;
  assert.deepEqual([bid.amountTotal, bid.quotesSent], ['51000.00', 6]);
  assert.deepEqual(
    bid.quotes.map(({ amountTotal }) => amountTotal),
    ['54000.00', '53000.00', '52000.00', '51000.00'],
  );
});

test('pages neither repeat nor skip a bid when an invitation arrives between them', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [me] = world.transporters;
  for (let made = 0; made < 4; made += 1) await world.publish();
  const first = await me.get('/bids?limit=2');
  await world.publish();
  const second = await me.get(`/bids?limit=2&cursor=${first.nextCursor}`);
  const numbers = [...first.items, ...second.items].map(({ number }) => number);
  assert.deepEqual(numbers, [1004, 1003, 1002, 1001]);
  assert.deepEqual([second.nextCursor, second.recentWinRate], [null, undefined]);
  await refused(me.get('/bids?cursor=abc'), 'invalid', { field: 'cursor' });
});

test('search finds a town in either language or by its old name, a shipper or a number', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [me] = world.transporters;
  const other = await secondShipper(server, world, 'नमूना Agro 100%');
  const indore = await world.publish();
  const mumbai = await world.publish(TO_MUMBAI);
  const agro = await other.publish();
  const searches = [
    ['indo', [agro, indore]],
    ['इंदौर', [agro, indore]],
    ['मुंबई', [mumbai]],
    ['Bombay', [mumbai]],
    ['sample mills', [mumbai, indore]],
    ['नमूना', [agro]],
    ['100%', [agro]],
    ['%', []],
    ['#1002', [mumbai]],
    ['१००२', [mumbai]],
    ['1001', [agro, indore]],
    ['99999999999999999999', []],
    ["'; --", []],
  ];
  for (const [q, requests] of searches)
    assert.deepEqual(await found(me, { q }), ids(...requests), q);
});

test('filters by outcome, shipper and Indian days combine', async () => {
  server.clock.set(instantOn('2027-03-31', '21:50'));
  const world = await createWorld(server, { transporters: 1 });
  const [me] = world.transporters;
  const other = await secondShipper(server, world);
  const march = await world.awarded();
  server.clock.set(instantOn('2027-04-01', '00:10'));
  const april = await other.awarded();
  const open = await world.publish();
  const shipperId = world.director.companyId;

  assert.deepEqual(await found(me, { outcome: 'won' }), ids(april, march));
  assert.deepEqual(await found(me, { shipperId }), ids(open, march));
  assert.deepEqual(await found(me, { to: '2027-03-31' }), ids(march));
  assert.deepEqual(await found(me, { from: '2027-04-01', to: '2027-04-01' }), ids(open, april));
  assert.deepEqual(await found(me, { from: '2027-04-01', outcome: 'won', shipperId }), []);
  assert.equal((await me.get('/bids?outcome=won')).count, 2);
  await refused(me.get('/bids?from=2027-04-02&to=2027-04-01'), 'period_reversed', { field: 'to' });
  await refused(me.get('/bids?outcome=best'), 'invalid', { field: 'outcome' });
});

test('the win rate counts won against not won, overall and by route', async () => {
  const world = await createWorld(server);
  const [me, rival] = world.transporters;
  const other = await secondShipper(server, world);
  await world.awarded(['50000', '51000']);
  await other.awarded(['50000'], TO_MUMBAI);
  const lost = await world.closed(['52000', '51000']);
  await world.director.post(`/requests/${lost.id}/award`, { quoteId: lost.quotes[1].id });
  await world.closed(['52000']);

  const rates = await me.get('/win-rates');
  assert.deepEqual(only(rates, 'won decided'), { won: 2, decided: 3 });
  assert.deepEqual(
    rates.routes.map(({ drop, won, decided }) => [drop.town, won, decided]),
    [
      ['Indore', 1, 2],
      ['Mumbai', 1, 1],
    ],
  );
  assert.deepEqual((await me.get('/bids')).recentWinRate, { won: 2, decided: 3 });
  assert.equal((await me.get(`/win-rates?shipperId=${other.director.companyId}`)).decided, 1);
  assert.deepEqual(only(await rival.get('/win-rates'), 'won decided'), { won: 1, decided: 2 });
});

test("a route gives the company's own quotes, wins, ranks and winning rates, month by month", async () => {
  server.clock.set(instantOn('2028-01-31', '20:00'));
  const world = await createWorld(server);
  const [me, rival] = world.transporters;
  const lose = async (amount) => {
    const { id, quotes } = await world.closed([amount, '40111']);
    await world.director.post(`/requests/${id}/award`, { quoteId: quotes[1].id });
  };
  const first = await world.awarded(['54000']);
  await lose('60000');
  server.clock.set(instantOn('2028-02-01', '00:10'));
  await world.awarded(['90000'], { weightKg: 18000 });
  await world.awarded(['52000']);
  await lose('57000');
  const slip = await world.closed(['520']);
  await world.director.post(`/quotes/${slip.quotes[0].id}/set-aside`, { reason: 'typo' });
  await world.awarded(['30000'], {
    pickup: { placeId: 'indore-mp' },
    drop: { placeId: 'vapi-gj' },
  });

  const route = await me.get(`/requests/${first.id}/route`);
  const FIGURES = 'quoteCount won decided averageRank averageWon lowestWon highestWon lastWon';
  const figuresOf = (row) => Object.values(only(row, FIGURES));
  assert.deepEqual(figuresOf(route.overall), [
    5,
    3,
    5,
    1.4,
    '5200.00',
    '5000.00',
    '5400.00',
    '5200.00',
  ]);
  assert.deepEqual(
    route.months.map((row) => [row.month, row.averageQuoted, ...figuresOf(row).slice(0, 5)]),
    [
      ['2028-01', '5700.00', 2, 1, 2, 1.5, '5400.00'],
      ['2028-02', '5300.00', 3, 2, 3, 1.3, '5100.00'],
    ],
  );
  assert.deepEqual(
    route.items.map(({ finalRank }) => finalRank),
    [null, 2, 1, 1, 2, 1],
  );
  const { routes } = await me.get('/win-rates');
  assert.deepEqual(figuresOf(routes[0]), figuresOf(route.overall));
  assert.doesNotMatch(JSON.stringify([route, routes]), /4011\.10|40111\./);
  assert.equal((await rival.get(`/requests/${first.id}/route`)).overall.lastWon, '4011.10');
  assert.equal((await me.get(`/requests/${first.id}/route?to=2028-01-31`)).overall.quoteCount, 2);
});
