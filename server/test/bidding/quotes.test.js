import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY, dayOf, HOUR, later, MINUTE } from '#domain/time.js';
import { statementLines } from '../support/accounts.js';
import { refused } from '../support/client.js';
import { join } from '../support/people.js';
import { inboxOf, outcomesOf, serverForFile, tasksOf, types } from '../support/suite.js';
import { createWorld, quote } from '../support/world.js';

const server = serverForFile();

const setAside = (world, { id }) =>
  world.director.post(`/quotes/${id}/set-aside`, { reason: 'typo' });
const award = (world, request, { id }, reason) =>
  world.director.post(`/requests/${request.id}/award`, { quoteId: id, reason });
const order = async (world, request) =>
  (await world.detail(request)).ranking
    .map(({ transporterName }) => transporterName.at(-1))
    .join('');

test('the typed figure rules and the other is derived, half up', async () => {
  const world = await createWorld(server);
  const request = await world.publish({ weightKg: 9000 });
  const price = async (amount, basis) => {
    const { amountTotal, ratePerKg } = await quote(world.transporters[0], request, amount, {
      basis,
    });
    return [amountTotal, ratePerKg];
  };
  assert.deepEqual(await price('₹50,000/-', 'truck'), ['50000.00', '5.56']);
  assert.deepEqual(await price('५.५६', 'kg'), ['50040.00', '5.56']);
  assert.deepEqual(await price(45, 'truck'), ['45.00', '0.01']);
  await refused(price('50.000', 'truck'), 'number_unclear', { field: 'amount' });
  await refused(price('50000', 'kg'), 'amount_too_large', { field: 'amount' });
});

test('a rate per tonne is kept as typed, in the ranking, the history and the statement', async () => {
  const world = await createWorld(server);
  const [me, rival] = world.transporters;
  const request = await world.publish({ weightKg: 9250 });
  const figuresOf = ({ basis, amountTotal, ratePerTonne }) => [basis, amountTotal, ratePerTonne];
  const asTyped = ['tonne', '14476.25', '1565.00'];
  await refused(quote(me, request, '1565/ton'), 'amount_is_per_weight');
  const mine = await quote(me, request, '156.5/qtl', { basis: 'tonne' });
  await quote(rival, request, '18500');
  await world.close(request);
  const { ranking } = await world.detail(request);
  assert.deepEqual(ranking.map(figuresOf), [asTyped, ['truck', '18500.00', '2000.00']]);

  await world.director.post(`/requests/${request.id}/award`, { quoteId: mine.id });
  assert.deepEqual((await me.all('/bids')).map(figuresOf), [asTyped]);
  assert.match((await statementLines(me, world.director))[1], /9\.25 t at ₹1,565 a tonne/);
});

test('a quote replaces only the one that its sender had in view, and names who sent it', async () => {
  const world = await createWorld(server);
  const [me] = world.transporters;
  const colleague = await join(server, me, 'transporter', { name: 'Sample Colleague' });
  const request = await world.publish();
  const first = await quote(colleague, request, '55000', { replacesId: null });
  await refused(quote(me, request, '40000', { replacesId: null }), 'changed_meanwhile', {
    status: 409,
  });
  const { myQuote } = await world.detail(request, me);
  assert.deepEqual([myQuote.amountTotal, myQuote.createdByName], ['55000.00', 'Sample Colleague']);

  await quote(me, request, '54000', { replacesId: first.id });
  await refused(quote(colleague, request, '53000', { replacesId: first.id }), 'changed_meanwhile');
  await quote(colleague, request, '53000');
});

test("an invitation names the transporter's own truck that unloads near the pickup in time", async () => {
  const world = await createWorld(server);
  const [me, rival] = world.transporters;
  const at = (placeId) => ({ text: 'Gate 1', placeId });
  const trip = await world.inTransit(['50000'], { pickup: at('indore-mp'), drop: at('valsad-gj') });
  const { award, expectedDelivery } = await world.detail(trip);
  const unloadsOn = dayOf(expectedDelivery);
  const truckFor = async (days, changes, who = me) =>
    (
      await world.detail(
        await world.publish({ loadDate: addDays(unloadsOn, days), ...changes }),
        who,
      )
    ).returnTruck;

  const truck = await truckFor(1);
  assert.deepEqual(
    [truck.truckNumber, truck.drop.town, truck.unloadsOn],
    [award.truckNumber, 'Valsad', unloadsOn],
  );
  const others = [
    truckFor(4),
    truckFor(-2),
    truckFor(1, { pickup: at('pune-mh') }),
    truckFor(1, {}, rival),
  ];
  assert.deepEqual(await Promise.all(others), [null, null, null, null]);
});

test('of equal totals, whoever reached it first ranks first, even after sending it again', async () => {
  const world = await createWorld(server, { transporters: 3 });
  const [a, b, c] = world.transporters;
  const request = await world.publish();
  for (const [who, amount] of [
    [c, '1,20,000'],
    [a, '1,00,000'],
    [b, '99,000'],
    [c, '99,000'],
    [b, '99,000'],
  ]) {
    await quote(who, request, amount);
  }
  await world.close(request);
  assert.equal(await order(world, request), 'BCA');
  assert.deepEqual(
    (await world.detail(request, c)).myQuotes.map(({ status }) => status),
    ['replaced', 'active'],
  );
  assert.doesNotMatch(JSON.stringify(await world.director.all('/audit')), /120000\.00/);
  await refused(quote(a, request, '90,000'), 'quoting_closed');
});

test('a sealed quote can be withdrawn, and a decline taken back, until the deadline', async () => {
  const world = await createWorld(server);
  const [transporter] = world.transporters;
  const request = await world.publish();
  const path = `/requests/${request.id}`;
  const outcome = async () => (await world.detail(request, transporter)).outcome;

  await quote(transporter, request, '50000');
  await transporter.post(`${path}/withdraw`);
  assert.equal(await outcome(), 'withdrawn');
  await quote(transporter, request, '50000');
  await transporter.post(`${path}/decline`, { reason: 'date_clash' });
  const seen = await world.detail(request);
  assert.deepEqual(
    [await outcome(), seen.quoteCount, seen.invitees[0].decline.reason],
    ['declined', 0, 'date_clash'],
  );
  await transporter.delete(`${path}/decline`);
  await quote(transporter, request, '50000');
  await world.close(request);
  await refused(transporter.post(`${path}/withdraw`), 'quoting_closed');
});

test('after the close, a set-aside allows one revised quote, which needs a reason to win', async () => {
  const world = await createWorld(server);
  const [a] = world.transporters;
  const request = await world.closed(['5000', '52000']);
  await setAside(world, request.quotes[0]);
  assert.equal(await order(world, request), 'B');
  const { myQuote, quoteUntil } = await world.detail(request, a);
  assert.equal(myQuote.setAsideReason, 'typo');
  assert.equal((await tasksOf(a, request))[0].dueAt, quoteUntil);

  const revised = await quote(a, request, '50000');
  await refused(quote(a, request, '49000'), 'quoting_closed');
  const [first] = (await world.detail(request)).ranking;
  assert.deepEqual([first.revisedFrom, first.amountTotal], ['5000.00', '50000.00']);
  await refused(award(world, request, revised), 'reason_required');
  await setAside(world, revised);
  await refused(quote(a, request, '48000'), 'quoting_closed');
});

test('the chance to quote again ends after two hours, or at the award', async () => {
  const world = await createWorld(server);
  const [a] = world.transporters;
  const awarded = await world.closed(['5000', '52000']);
  await setAside(world, awarded.quotes[0]);
  await award(world, awarded, awarded.quotes[1]);
  await refused(quote(a, awarded, '50000'), 'quoting_closed');

  const lapsed = await world.closed(['5000', '52000']);
  await setAside(world, lapsed.quotes[0]);
  server.clock.advance(2 * HOUR);
  await refused(quote(a, lapsed, '50000'), 'quoting_closed');
  assert.deepEqual([await tasksOf(a, awarded), await tasksOf(a, lapsed)], [[], []]);
});

test('there is one winner under a race, and only among this request’s quotes', async () => {
  const world = await createWorld(server);
  const other = await world.closed();
  const request = await world.closed(['50000', '52000']);
  await refused(award(world, request, other.quotes[0]), 'quote_not_active');
  await refused(award(world, request, request.quotes[1]), 'reason_required');
  const race = request.quotes.map((one) => award(world, request, one, 'Sample reason'));
  assert.deepEqual(await outcomesOf(race), { succeeded: 1, codes: ['already_awarded'] });
});

test('a back-out puts the lost quotes back, and its advance never counts toward the next winner', async () => {
  const world = await createWorld(server);
  const [a, b] = world.transporters;
  const request = await world.awarded(['50000', '52000']);
  await world.pay(request, '10000');
  await a.post(`/requests/${request.id}/back-out`, { reason: 'Truck broke down' });
  assert.equal(await order(world, request), 'B');
  assert.deepEqual(types(await inboxOf(b, request)), ['invited', 'lost', 'quote_active_again']);

  assert.equal((await award(world, request, request.quotes[1])).owed, '52000.00');
  const left = await world.detail(request, a);
  assert.deepEqual(
    [left.outcome, left.purchaseCost, left.award.ledger.toReturn],
    ['backed_out', '0.00', '10000.00'],
  );
  assert.doesNotMatch(JSON.stringify(left), /52000\.00|Roadlines B/);
  assert.doesNotMatch(JSON.stringify(await world.detail(request, b)), /10000\.00|broke down/);
});

async function worldWithMedianOfSix() {
  const world = await createWorld(server);
  for (const total of ['55000', '60000', '90000']) await world.awarded([total]);
  return world;
}

test('at a median of 6.00, 4.19 asks first and stores nothing, and 4.20 does not', async () => {
  const world = await worldWithMedianOfSix();
  const [a] = world.transporters;
  const request = await world.publish();
  const perKg = (amount, to = request, confirmLow) =>
    quote(a, to, amount, { basis: 'kg', confirmLow });

  await refused(perKg('4.19'), 'low_quote', { status: 409, params: { compared: true } });
  assert.equal((await world.detail(request, a)).myQuote, null);
  await perKg('4.20');
  await perKg('3.50', request, true);
  const { pickup, drop } = world.form();
  await perKg('1', await world.publish({ pickup: drop, drop: pickup }));
  server.clock.advance(91 * DAY);
  await perKg('1', await world.publish());
});

test('nobody can search for the median', async () => {
  const world = await worldWithMedianOfSix();
  const [a] = world.transporters;
  const plain = { params: { compared: false } };

  const sealed = await world.publish();
  for (const total of [70000, 70000, 65000, 60000, 55000, 50000]) await quote(a, sealed, total);
  await refused(quote(a, sealed, 90000), 'low_quote', plain);
  await refused(quote(a, sealed, 10000), 'low_quote', plain);

  const auction = await world.auction({ deadline: later(world.now(), 30 * MINUTE) });
  for (let total = 70000; total > 60000; total -= 1000) await quote(a, auction, total);
  for (let total = 10000; total < 15000; total += 1000) {
    await refused(quote(a, auction, total), 'low_quote', { params: { compared: true } });
  }
  await refused(quote(a, auction, 60000), 'low_quote', plain);
});
