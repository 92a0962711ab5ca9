import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, DAY, instantOn } from '#domain/time.js';
import {
  amountsOf,
  only,
  refund,
  secondShipper,
  statementLines,
  transfer,
  voidPayment,
} from '../support/accounts.js';
import { refused } from '../support/client.js';
import { addDispatcher, addStaff } from '../support/people.js';
import { outcomesOf, serverForFile, tasksOf, types } from '../support/suite.js';
import { createWorld } from '../support/world.js';

const server = serverForFile();

const owedOn = (world, requests) =>
  Promise.all(requests.map(async (one) => (await world.detail(one)).owed));
const lineOn = ({ id }, amount, extra) => ({ requestId: id, amount, ...extra });
const undo = ({ director }, { id }, replacement) =>
  director.post(`/transfers/${id}/void`, { reason: 'Sample reason', replacement });
const moneyNews = async (client) =>
  (await client.all('/notifications')).filter(({ type }) => /^(payment|transfer)_/.test(type));

/** Of three loads at ₹10,000, the first has nothing due and the others their advance of ₹7,000. */
async function threeJobs() {
  const world = await createWorld(server);
  const requests = [];
  for (const state of ['awarded', 'inTransit', 'delivered'])
    requests.push(await world[state](['10000']));
  return { world, requests, me: world.transporters[0] };
}

test('with no lines, a transfer pays what is due in order of load number, and then the rest', async () => {
  const { world, requests, me } = await threeJobs();
  const socket = await me.connect();
  const first = await transfer(world, '9,000');
  await socket.next('payment.changed', ({ requestId }) => requestId === requests[2].id);
  assert.deepEqual(
    first.lines.map(({ number, amount }) => [number, amount]),
    [
      [1002, '7000.00'],
      [1003, '2000.00'],
    ],
  );

  const second = await transfer(world, '16025', { tdsPct: '2 %', reference: 'UTR 1' });
  assert.deepEqual(only(second, 'amount tds net'), {
    amount: '16025.00',
    tds: '321.00',
    net: '15704.00',
  });
  assert.deepEqual(await owedOn(world, requests), ['0.00', '1975.00', '3000.00']);
  await refused(transfer(world, '4975.01'), 'overpayment', { params: { owed: '4975.00' } });

  const { items } = await me.get('/money');
  assert.deepEqual(
    items.map((row) => [row.transferId, row.net, row.reference, row.lineCount]),
    [
      [second.id, '15704.00', 'UTR 1', 3],
      [first.id, '9000.00', null, 2],
    ],
  );
  assert.deepEqual(
    (await moneyNews(me)).map(({ type, params }) => [type, params.amount]),
    [
      ['transfer_recorded', '15704.00'],
      ['transfer_recorded', '9000.00'],
    ],
  );
  const choices = await world.director.get(`/transfer-choices?transporterId=${me.companyId}`);
  assert.equal(choices.tdsPct, 2);
  assert.deepEqual(
    choices.items.map(({ number }) => number),
    [1003, 1002],
  );
});

test('a bad line is named, and nothing of its transfer is stored', async () => {
  const { world, requests, me } = await threeJobs();
  const [a, b] = requests;
  const strangers = await (await secondShipper(server, world)).awarded(['10000']);
  const unawarded = await world.closed();
  const withSecond = (line, amount = '300') =>
    transfer(world, amount, { lines: [lineOn(a, '100'), line] });
  const field = 'lines.1.requestId';

  await refused(withSecond(lineOn(b, '10000.01'), '10100.01'), 'overpayment', {
    field: 'lines.1.amount',
    params: { number: 1002, owed: '10000.00' },
  });
  await refused(withSecond(lineOn(strangers, '200')), 'not_found', { field });
  await refused(withSecond(lineOn(unawarded, '200')), 'other_transporter', {
    field,
    params: { number: 1004 },
  });
  await refused(withSecond(lineOn(a, '200')), 'listed_twice', { field });
  await refused(withSecond(lineOn(b, '201')), 'lines_do_not_add_up', {
    params: { total: '301.00' },
  });
  await refused(withSecond(lineOn(b, '200', { owed: '9000' })), 'owed_changed');
  await refused(transfer(world, '100', { paidOn: addDays(world.today(), 1) }), 'future_date');
  await refused(transfer(world, '100', { paidOn: '2007-01-06' }), 'early_payment');
  await refused(transfer(world, '100', { tdsPct: '100' }), 'too_large', { field: 'tdsPct' });
  assert.deepEqual(await owedOn(world, requests), ['10000.00', '10000.00', '10000.00']);
  assert.deepEqual(await me.all('/transfers'), []);

  await transfer(world, '100', { reference: 'UTR 9' });
  await refused(transfer(world, '100', { reference: 'utr9' }), 'duplicate_payment');
  await transfer(world, '100', { reference: 'utr9', confirmDuplicate: true });
});

test('a transfer is undone or corrected as a whole, and never line by line', async () => {
  const { world, requests, me } = await threeJobs();
  const sent = await transfer(world, '30000', { tdsPct: 1, reference: 'UTR 1' });
  assert.deepEqual(await tasksOf(me, requests[2]), []);
  await refused(voidPayment(world, sent.lines[0], 'typo'), 'part_of_transfer');
  await refused(undo(world, sent, { amount: '30001', paidOn: world.today() }), 'overpayment');
  assert.deepEqual(await owedOn(world, requests), ['0.00', '0.00', '0.00']);
  const choices = await world.director.get(`/transfer-choices?replacesId=${sent.id}`);
  assert.deepEqual(
    choices.items.map(({ suggested }) => suggested),
    ['10000.00', '10000.00', '10000.00'],
  );

  const lines = [lineOn(requests[2], '10000', { owed: '10000' })];
  const { replacement } = await undo(world, sent, {
    amount: '10000',
    paidOn: world.today(),
    lines,
  });
  assert.deepEqual(only(replacement, 'net reference replacesId'), {
    net: '9900.00',
    reference: 'UTR 1',
    replacesId: sent.id,
  });
  assert.deepEqual(await owedOn(world, requests), ['10000.00', '10000.00', '0.00']);
  await refused(undo(world, sent), 'already_voided');

  const back = await refund(world, requests[2], '1');
  await refused(undo(world, replacement), 'refund_stands', { params: { number: 1003 } });
  await voidPayment(world, back, 'typo');
  await undo(world, replacement);
  assert.deepEqual(await owedOn(world, requests), ['10000.00', '10000.00', '10000.00']);
  const rows = (await me.all('/money')).filter(({ transferId }) => transferId);
  assert.deepEqual(
    rows.map(({ state, corrected }) => [state, corrected]),
    [
      ['voided', false],
      ['voided', true],
    ],
  );
});

test('of transfers and a payment at the same moment, none pays what another has', async () => {
  const { world, requests } = await threeJobs();
  const lines = requests.map((request) => lineOn(request, '10000'));
  const race = await outcomesOf([
    transfer(world, '30000'),
    world.pay(requests[1], '10000'),
    transfer(world, '30000', { lines: lines.toReversed() }),
    transfer(world, '30000', { lines }),
  ]);
  assert.deepEqual(race, { succeeded: 1, codes: ['overpayment'] });
  assert.ok((await owedOn(world, requests)).every((owed) => !owed.startsWith('-')));
});

test('"not received" tells the Director alone, and changes no figure until it is settled', async () => {
  const { world, me } = await threeJobs();
  const { director } = world;
  const [staff, dispatcher] = [await addStaff(server, director), await addDispatcher(server, me)];
  const sent = await transfer(world, '14000');
  const flagged = async () =>
    (await director.get('/payments/totals')).missingTransfers.map(({ id }) => id);
  const path = `/transfers/${sent.id}/not-received`;

  await me.post(path);
  await me.post(path);
  assert.deepEqual([await flagged(), (await me.get('/money')).owed], [[sent.id], '16000.00']);
  await me.delete(path);
  assert.deepEqual(await flagged(), []);
  await me.post(path);
  await undo(world, sent);
  assert.deepEqual([await flagged(), (await me.get('/money')).owed], [[], '30000.00']);
  await refused(me.post(path), 'already_voided');
  assert.deepEqual(types(await moneyNews(director)), [
    'transfer_not_received',
    'transfer_received',
    'transfer_not_received',
  ]);
  assert.deepEqual([await moneyNews(staff), await moneyNews(dispatcher)], [[], []]);
});

test('a repeated reference and amount, and a day before the load, are asked about', async () => {
  const world = await createWorld(server);
  const request = await world.awarded();
  const first = await world.pay(request, '5000', { reference: 'UTR-77' });
  await refused(world.pay(request, '5,000', { reference: ' utr 77' }), 'duplicate_payment', {
    field: 'reference',
  });
  await voidPayment(world, first, 'Wrong day', '5000');
  await world.pay(request, '5000', { reference: 'UTR-77', confirmDuplicate: true });
  await world.pay(request, '4000', { reference: 'UTR-77' });
  for (const reference of ['', '', ' ']) await world.pay(request, '1000', { reference });
  await refused(world.pay(request, '1000', { paidOn: '2007-01-06' }), 'early_payment', {
    field: 'paidOn',
  });
  await world.pay(request, '1000', { paidOn: '2007-01-06', confirmEarly: true });
  assert.equal((await world.detail(request)).owed, '32000.00');
});

test('a transfer that repeats a payment, whole or as one of its lines, is asked about', async () => {
  const world = await createWorld(server);
  const [first, second] = [await world.awarded(), await world.awarded()];
  const reference = 'UTR-78';
  await world.pay(first, '5000', { reference });
  const send = (amounts, extra) => {
    const lines = [first, second].map(({ id }, at) => ({ requestId: id, amount: amounts[at] }));
    return transfer(world, amounts[0] + amounts[1], { reference, lines, ...extra });
  };
  await refused(send([2000, 3000]), 'duplicate_payment', { field: 'reference' });
  await refused(send([5000, 3000]), 'duplicate_payment');
  await send([3000, 5000]);
  await send([2000, 3000], { confirmDuplicate: true });
});

test('a refund is an entry on its own day, so an earlier statement stays as it was', async () => {
  server.clock.set(instantOn('2040-03-20'));
  const world = await createWorld(server);
  const [me] = world.transporters;
  const request = await world.awarded(['50000', '51000']);
  const advance = await world.pay(request, '35000');
  await me.post(`/requests/${request.id}/back-out`, { reason: 'No truck' });
  await world.director.post(`/requests/${request.id}/award`, { quoteId: request.quotes[1].id });
  const march = () => statementLines(me, world.director, 'from=2040-03-01&to=2040-03-31');
  const before = await march();

  server.clock.advance(20 * DAY);
  await refused(refund(world, request, '35000.01'), 'refund_above_paid', {
    params: { paid: '35000.00' },
  });
  const back = await refund(world, request, '30000', { reason: 'Advance returned' });
  assert.deepEqual(only(back, 'amount method payeeCompanyId'), {
    amount: '-30000.00',
    method: 'refund',
    payeeCompanyId: me.companyId,
  });
  assert.equal((await me.get('/money')).toReturn, '5000.00');
  await refused(voidPayment(world, advance, 'typo'), 'refund_stands');
  await voidPayment(world, back, 'All of it came', '35000');

  assert.deepEqual(await march(), before);
  assert.deepEqual((await statementLines(me, world.director)).map(amountsOf), [
    ['', '', '-35000.00'],
    ['', '', '-35000.00'],
    ['', '-35000.00', '0.00'],
    ['', '', '0.00'],
  ]);
  assert.equal((await world.detail(request)).owed, '51000.00');
});

test('how a shipper pays counts the jobs that it has left overdue, and dues go by age', async () => {
  const world = await createWorld(server);
  const [me] = world.transporters;
  const record = async () => (await world.detail(await world.publish(), me)).daysToPay;
  const [paid] = [await world.delivered(['10000']), await world.delivered(['20000'])];
  server.clock.advance(9 * DAY);
  await world.pay(paid, '10000');
  assert.deepEqual(await record(), { days: 9, jobs: 1, overdue: '14000.00' });

  server.clock.advance(60 * DAY);
  await world.inTransit(['1000']);
  assert.deepEqual(await record(), { days: 39, jobs: 2, overdue: '20000.00' });
  const ages = { notDue: '300.00', upTo30: '700.00', upTo60: '6000.00', older: '14000.00' };
  assert.deepEqual((await me.get('/money')).ages, ages);
});
