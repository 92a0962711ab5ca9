import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fateOf } from '#domain/outcome.js';
import { stepsOn } from '#domain/shipperSteps.js';
import { addDays, DAY, endOfDay, HOUR, later } from '#domain/time.js';
import { findFaults } from '../../check/index.js';
import { only } from '../support/accounts.js';
import { refused } from '../support/client.js';
import { addStaff } from '../support/people.js';
import { inboxOf, serverForFile, tasksOf, types } from '../support/suite.js';
import { createWorld, quote } from '../support/world.js';

const server = serverForFile();

const reason = 'Sample reason';
const act = (who, request, action, body) => who.post(`/requests/${request.id}/${action}`, body);
const latestBid = async (transporter) => (await transporter.get('/bids')).items[0];
const setAside = ({ director }, { id }) => director.post(`/quotes/${id}/set-aside`, { reason });

async function fateSeenBy(transporter, request) {
  const { myQuote, outcome } = await transporter.get(`/requests/${request.id}`);
  return fateOf(myQuote, { isLatest: true, outcome });
}

test('Bids shows no amount for a quote that a change of load or a decline made void', async () => {
  const world = await createWorld(server, { transporters: 3 });
  const [standing, aside, withdrawn] = world.transporters;
  const request = await world.publish();
  const quotes = await Promise.all(world.transporters.map((one) => quote(one, request, '50000')));
  await setAside(world, quotes[1]);
  await act(withdrawn, request, 'withdraw');
  await world.director.patch(`/requests/${request.id}`, { weightKg: 18000 });
  for (const transporter of [standing, aside, withdrawn]) {
    assert.deepEqual(only(await latestBid(transporter), 'outcome amountTotal ratePerKg'), {
      outcome: 'open',
      amountTotal: null,
      ratePerKg: null,
    });
  }

  await quote(standing, request, '90000');
  assert.equal((await latestBid(standing)).ratePerKg, '5.00');
  await act(standing, request, 'decline', { reason: 'no_truck' });
  assert.equal((await latestBid(standing)).amountTotal, null);
});

test('a cancelled load has no winner, and transporters get its cause but not the typed reason', async () => {
  const world = await createWorld(server);
  const [winner, other] = world.transporters;
  const cancel = { cause: 'notReady', reason: 'Another offered 41234' };
  const awarded = await world.awarded(['50000']);
  assert.equal((await world.detail(awarded)).transporterName, 'Sample Roadlines A');
  await act(world.director, awarded, 'cancel', cancel);
  const open = await world.publish();
  await quote(other, open, '50000');
  await act(world.director, open, 'cancel', cancel);

  for (const [transporter, request] of [
    [winner, awarded],
    [other, open],
  ]) {
    assert.equal(await fateSeenBy(transporter, request), 'cancelled');
    const seen = [
      await world.detail(request, transporter),
      (await transporter.all('/bids')).find(({ requestId }) => requestId === request.id),
      (await inboxOf(transporter, request)).at(-1).params,
    ];
    for (const record of seen) assert.equal(record.cancelCause, 'notReady');
    assert.doesNotMatch(JSON.stringify(seen), /Another offered/);
  }
  const forStaff = await world.detail(awarded, await addStaff(server, world.director));
  assert.deepEqual([forStaff.cancelCause, forStaff.cancelReason], ['notReady', undefined]);
  const { awardedQuoteId, cancelReason } = await world.detail(awarded);
  assert.deepEqual([awardedQuoteId, cancelReason], [undefined, cancel.reason]);
});

test('the only quote can be awarded again after a take-back, but not after a back-out', async () => {
  const world = await createWorld(server);
  const { director, transporters } = world;
  const request = await world.awarded(['50000']);
  const quoteId = request.quotes[0].id;
  await act(director, request, 'take-back', { reason });
  const seen = await world.detail(request);
  assert.equal(stepsOn(seen, director.user)[0], 'awardAgain');
  assert.deepEqual(only(seen.takenBack[0], 'quoteId rank'), { quoteId, rank: 1 });
  assert.equal(await fateSeenBy(transporters[0], request), 'taken_back');

  assert.equal((await act(director, request, 'award', { quoteId })).owed, '50000.00');
  assert.deepEqual(types(await tasksOf(transporters[0], request)), ['confirm']);
  assert.equal((await latestBid(transporters[0])).outcome, 'won');

  await act(transporters[0], request, 'back-out', { reason });
  await refused(act(director, request, 'award', { quoteId }), 'quote_not_active');
  const results = await findFaults(server.db, server.config.dataDir);
  assert.deepEqual(
    results.flatMap(({ faults }) => faults),
    [],
  );
});

test('awarding a taken-back quote over a lower one takes a reason', async () => {
  const world = await createWorld(server);
  const request = await world.awarded(['52000', '50000']);
  const quoteId = request.quotes[0].id;
  await act(world.director, request, 'take-back', { reason });
  await refused(act(world.director, request, 'award', { quoteId }), 'reason_required');
  assert.equal((await world.detail(request)).quoteCount, 1);
  await act(world.director, request, 'award', { quoteId, reason });
  const bids = await Promise.all(world.transporters.map(latestBid));
  assert.deepEqual(
    bids.map(({ outcome, finalRank }) => `${outcome} ${finalRank}`),
    ['won 2', 'lost 1'],
  );
});

test('a closed request says why it has no quote, alike in the list and on its screen', async () => {
  const world = await createWorld(server);
  await world.closed([]);
  await setAside(world, (await world.closed()).quotes[0]);
  await act(world.director, await world.awarded(), 'take-back', { reason });
  await act(world.transporters[0], await world.awarded(), 'back-out', { reason });

  const { items } = await world.director.get('/requests');
  const details = await Promise.all(items.map((request) => world.detail(request)));
  for (const requests of [items, details]) {
    assert.deepEqual(
      requests.map(({ whyNoQuote }) => whyNoQuote),
      ['backed_out', 'taken_back', 'none_left', 'none_sent'],
    );
  }
  assert.doesNotMatch(JSON.stringify(await world.transporters[1].get('/requests')), /whyNoQuote/);
});

test('reopening asks again one who declined, and extending does not', async () => {
  const world = await createWorld(server);
  const [decliner] = world.transporters;
  const request = await world.publish();
  const extend = (hours) =>
    world.director.patch(`/requests/${request.id}`, { deadline: later(world.now(), hours * HOUR) });
  await act(decliner, request, 'decline', { reason: 'no_truck' });
  await extend(2);
  assert.deepEqual(await tasksOf(decliner, request), []);
  await world.close(request);
  await extend(3);
  assert.deepEqual(types(await tasksOf(decliner, request)), ['quote']);
});

test('an award after the load date moves both dates, so the job starts on time', async () => {
  const world = await createWorld(server);
  const { director, transporters } = world;
  const request = await world.awarded(['50000', '51000']);
  await act(director, request, 'take-back', { reason });
  server.clock.advance(10 * DAY);
  const award = (index, loadDate) =>
    act(director, request, 'award', { quoteId: request.quotes[index].id, loadDate });
  await refused(award(1, request.loadDate), 'load_date_passed', { field: 'loadDate' });

  const tomorrow = addDays(world.today(), 1);
  assert.deepEqual(only(await award(1, tomorrow), 'loadDate expectedDelivery latenessHours'), {
    loadDate: tomorrow,
    expectedDelivery: later(request.expectedDelivery, 9 * DAY),
    latenessHours: 0,
  });
  await act(transporters[1], request, 'confirm');
  assert.equal((await tasksOf(transporters[1], request))[0].dueAt, endOfDay(tomorrow));
  const won = (await inboxOf(transporters[1], request)).at(-1);
  assert.deepEqual(won.params.changed, ['loadDate', 'expectedDelivery']);

  await act(transporters[1], request, 'back-out', { reason });
  server.clock.advance(5 * DAY);
  assert.equal((await award(0)).loadDate, world.today());
});

test('a set-aside transporter is told when the award ends its chance', async () => {
  const world = await createWorld(server);
  const [slipped] = world.transporters;
  const request = await world.closed(['5000', '51000']);
  await setAside(world, request.quotes[0]);
  await act(world.director, request, 'award', { quoteId: request.quotes[1].id });
  assert.deepEqual(types(await inboxOf(slipped, request)).slice(-2), [
    'set_aside',
    'requote_ended',
  ]);
  assert.deepEqual(await tasksOf(slipped, request), []);
});

test('papers are no longer tasks once the job is paid in full, until that is undone', async () => {
  const world = await createWorld(server);
  const papersOwed = async () => (await tasksOf(world.transporters[0], request)).length;
  const request = await world.delivered(['50000']);
  await world.pay(request, '49999');
  assert.equal(await papersOwed(), 2);
  const last = await world.pay(request, '1');
  assert.equal(await papersOwed(), 0);
  await world.director.post(`/payments/${last.id}/void`, { reason });
  assert.equal(await papersOwed(), 2);
});
