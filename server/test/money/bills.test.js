import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantOn } from '#domain/time.js';
import { pdfText } from '../access/support/pdfText.js';
import {
  adjust,
  answer,
  bill,
  claim,
  only,
  SAMPLE_BILLING,
  secondShipper,
  transfer,
} from '../support/accounts.js';
import { refused } from '../support/client.js';
import { addStaff, join } from '../support/people.js';
import { inboxOf, outcomesOf, serverForFile } from '../support/suite.js';
import { createWorld, dispatch, paperForm, quote, report } from '../support/world.js';

const server = serverForFile();

const printed = async (viewer, { id }) =>
  pdfText(await viewer.get(`/bills/${id}/file`)).replace(/\s+/g, ' ');
const cancel = (me, { id }) => me.post(`/bills/${id}/cancel`, { reason: 'Wrong LR' });
const bankNews = async (client) =>
  (await client.all('/notifications')).filter(({ type }) => type === 'bank_changed');

async function deliveredAt(world, basis, amount, weightKg) {
  const [me] = world.transporters;
  const request = await world.publish({ weightKg });
  const { id: quoteId } = await quote(me, request, amount, { basis, confirmLow: true });
  await world.close(request);
  await world.director.post(`/requests/${request.id}/award`, { quoteId });
  await dispatch(me, request);
  for (const status of ['loaded', 'reached']) await report(me, request, status);
  return request;
}

test('a bill prints both parties, each load and the totals, and never changes', async () => {
  server.clock.set(instantOn('2031-01-08', '09:00'));
  const world = await createWorld(server);
  const {
    director,
    transporters: [me],
  } = world;
  await me.put('/billing', { ...SAMPLE_BILLING, gstin: '24 aaaaa 0000 a1z8' });
  await director.put('/billing', { address: 'Sample Estate, Indore', gstin: '23BBBBB1111B1ZV' });
  const request = await deliveredAt(world, 'tonne', '1565', 9250);
  await me.post(
    `/requests/${request.id}/documents`,
    paperForm({ kind: 'lr', lrNumber: 'LR-4471' }),
  );
  await adjust(world, request, 'shortage', '-476');
  await world.pay(request, '10000');
  const issued = await bill(me, [request]);
  assert.equal(issued.number, '30-31/0001');

  const text = await printed(director, issued);
  const { award } = await world.detail(request);
  const expected =
    `Bill 30-31/0001|08-01-2031|Sample Roadlines A|${SAMPLE_BILLING.address}|24AAAAA0000A1Z8|PAN: AAAAA0000A|
    Sample Mills|Sample Estate, Indore|23BBBBB1111B1ZV|000012345678|SAMP0000001|LR-4471|${award.truckNumber}|
    Vapi to Indore|Sample Traders|Cotton|9.25 t at ₹1,565 a tonne|14,476.25|Shortage -476.00|14,000.25|
    ₹10,000|₹4,000.25|Fourteen thousand rupees and twenty-five paise only|
    GST is payable by the recipient under reverse charge`.split(/\|\s*/);
  assert.deepEqual(
    expected.filter((part) => !text.includes(part)),
    [],
    text,
  );
  assert.deepEqual(only(award, 'billId billNumber'), {
    billId: issued.id,
    billNumber: issued.number,
  });

  await adjust(world, request, 'detention', '900');
  await world.pay(request, '1000');
  await me.put('/billing', { address: 'Moved' });
  assert.equal(await printed(me, issued), text);
  assert.deepEqual(only(await me.get(`/bills/${issued.id}`), 'isOutdated owed'), {
    isOutdated: true,
    owed: '3900.25',
  });

  await cancel(me, issued);
  await refused(cancel(me, issued), 'bill_cancelled');
  assert.match(await printed(director, issued), /CANCELLED on 08-01-2031: Wrong LR/);
  assert.deepEqual(only(await bill(me, [request]), 'number total'), {
    number: '30-31/0002',
    total: '14900.25',
  });
});

test("a bill takes one shipper's delivered loads, each once, and a refusal uses no number", async () => {
  const world = await createWorld(server);
  const [me, rival] = world.transporters;
  const other = await secondShipper(server, world);
  const [first, second, theirs] = [
    await world.delivered(),
    await world.delivered(),
    await other.delivered(),
  ];
  const onTheRoad = await world.inTransit();
  await refused(bill(me, [first, theirs]), 'other_shipper', {
    field: 'requestIds',
    params: { number: 1001 },
  });
  await refused(bill(me, [first, onTheRoad]), 'not_delivered', { params: { number: 1003 } });
  await refused(bill(rival, [first]), 'not_found');
  await refused(bill(me, []), 'required');

  const race = await outcomesOf([bill(me, [first]), bill(me, [first]), bill(me, [theirs])]);
  assert.deepEqual(race, { succeeded: 2, codes: ['already_billed'] });
  assert.deepEqual(
    (await me.all('/bills')).map(({ number }) => number.slice(-1)),
    ['2', '1'],
  );
  const offered = await me.get(`/bill-choices?shipperId=${world.director.companyId}`);
  assert.deepEqual(
    offered.items.map(({ requestId }) => requestId),
    [second.id],
  );
  const [withoutDetails] = await world.director.all('/bills');
  assert.match(await printed(me, withoutDetails), /Address: _+ GSTIN: _+ PAN: _+/);
});

test('numbers continue an own series without gaps, and start again each financial year', async () => {
  server.clock.set(instantOn('2032-03-31', '09:00'));
  const world = await createWorld(server);
  const [me] = world.transporters;
  const request = await world.delivered();
  async function numberOf(number) {
    const issued = await bill(me, [request], { number });
    await cancel(me, issued);
    return issued.number;
  }
  assert.deepEqual(
    [await numberOf('srl/31-32/ 099'), await numberOf()],
    ['SRL/31-32/099', 'SRL/31-32/100'],
  );
  for (const number of ['SRL/31-32/102', 'SRL/31-32/100', 'SRL/31-32/99']) {
    await refused(numberOf(number), 'bill_number_gap', { params: { suggestion: 'SRL/31-32/101' } });
  }
  await refused(numberOf('SAMPLE/2031-32/001'), 'bill_number_not_understood', { field: 'number' });
  server.clock.set(instantOn('2032-04-01'));
  assert.equal(await numberOf(), 'SRL/32-33/001');
});

test("the bank account is the founder's to change, and a change is pointed out to the shipper", async () => {
  const world = await createWorld(server);
  const {
    director,
    transporters: [me],
  } = world;
  const colleague = await join(server, me, 'transporter');
  const staff = await addStaff(server, director);
  const bank = { ...SAMPLE_BILLING.bank, accountNumber: '999912345678' };
  await refused(me.put('/billing', { gstin: '24AAAAA0000A1Z9' }), 'gstin_mistyped', {
    field: 'gstin',
  });
  await refused(me.put('/billing', { bank: { ...bank, ifsc: 'SAMP1' } }), 'ifsc_not_understood', {
    field: 'bank.ifsc',
  });
  await refused(me.put('/billing', { ...SAMPLE_BILLING, pan: 'BBBBB1111B' }), 'pan_not_of_gstin');
  assert.equal((await me.get('/billing')).revision, 0);

  await me.put('/billing', SAMPLE_BILLING);
  await refused(colleague.put('/billing', { bank }), 'forbidden', { field: 'bank' });
  await refused(colleague.put('/billing', { bank: null }), 'forbidden');
  await refused(colleague.put('/billing', { address: 'Stale', revision: 0 }), 'changed_meanwhile');
  const moved = await colleague.put('/billing', { address: 'Moved', gstin: '' });
  assert.deepEqual(only(moved, 'gstin bank'), { gstin: null, bank: SAMPLE_BILLING.bank });
  assert.doesNotMatch(
    await printed(director, await bill(me, [await world.delivered()])),
    /differs/,
  );
  assert.deepEqual(await bankNews(director), []);

  await me.put('/billing', { bank });
  assert.deepEqual([(await bankNews(director)).length, await bankNews(staff)], [1, []]);
  const load = await world.delivered();
  const warning = await bill(me, [load]);
  assert.match(await printed(director, warning), /differs from the last bill/);
  // Cancelling that bill does not make the warning go away.
  await cancel(me, warning);
  assert.match(await printed(director, await bill(me, [load])), /differs from the last bill/);
  assert.doesNotMatch(
    await printed(director, await bill(me, [await world.delivered()])),
    /differs/,
  );
  const choices = () => director.get(`/transfer-choices?transporterId=${me.companyId}`);
  assert.ok((await choices()).bankChangedAt);
  await transfer(world, '100');
  assert.deepEqual(only(await choices(), 'bank bankChangedAt'), { bank, bankChangedAt: null });
});

test('a claim is accepted in whole or part, refused with a reason, or taken back', async () => {
  const world = await createWorld(server);
  const {
    director,
    transporters: [me],
  } = world;
  const request = await world.delivered();
  const paper = await me.post(`/requests/${request.id}/documents`, paperForm({ kind: 'other' }));
  await refused(claim(me, await world.awarded(), '1', { documentId: paper.id }), 'not_found', {
    field: 'documentId',
  });
  const claims = [await claim(me, request, '3000', { documentId: paper.id })];
  for (const amount of ['800', '500', '9'])
    claims.push(await claim(me, request, amount, { kind: 'unloading' }));
  assert.deepEqual(await director.all('/claims'), await me.all('/claims'));
  assert.equal((await me.get('/money')).openClaimCount, 4);
  assert.equal((await world.detail(request)).owed, '50000.00');

  await refused(answer(world, claims[0], { accept: true, amount: '3000.01' }), 'above_claim');
  await refused(answer(world, claims[2], { accept: false }), 'reason_required', {
    field: 'reason',
  });
  await answer(world, claims[0], { accept: true, amount: '2000', reason: 'One day was yours' });
  const twice = await outcomesOf([1, 2].map(() => answer(world, claims[1], { accept: true })));
  assert.deepEqual(twice, { succeeded: 1, codes: ['claim_closed'] });
  await answer(world, claims[2], { accept: false, reason: 'Paid in cash' });
  await me.post(`/claims/${claims[3].id}/withdraw`);

  const seen = await world.detail(request, me);
  assert.deepEqual(
    seen.claims.map(({ state }) => state),
    ['accepted', 'accepted', 'refused', 'withdrawn'],
  );
  assert.deepEqual(
    seen.adjustments.map(({ kind, amount }) => [kind, amount]),
    [
      ['detention', '2000.00'],
      ['unloading', '800.00'],
    ],
  );
  assert.deepEqual([seen.owed, await director.all('/claims')], ['52800.00', []]);
  const told = (await inboxOf(me, request))
    .slice(-3)
    .map(({ type, params }) => [type, params.amount]);
  assert.deepEqual(told, [
    ['claim_accepted', '2000.00'],
    ['claim_accepted', '800.00'],
    ['claim_refused', '500.00'],
  ]);
});

test('the weighed quantity works a claim out, at the rate that was typed', async () => {
  const world = await createWorld(server);
  const [me] = world.transporters;
  const weighed = (request, weighedKg) =>
    claim(me, request, undefined, { kind: 'weighbridge', weighedKg });
  const byTonne = await deliveredAt(world, 'tonne', '1565', 9250);
  const first = await weighed(byTonne, '9.4 t');
  assert.deepEqual(only(first, 'amount weighedKg'), { amount: '234.75', weighedKg: 9400 });
  // The same kilos cannot be asked for twice, before the answer or after it.
  await refused(weighed(byTonne, 9400), 'weighed_no_more', { field: 'weighedKg' });
  await answer(world, first, { accept: true });
  await refused(weighed(byTonne, 9400), 'weighed_no_more', { field: 'weighedKg' });
  const second = await weighed(byTonne, 9500);
  assert.deepEqual([second.amount, (await weighed(byTonne, 9600)).amount], ['156.50', '156.50']);
  assert.equal(
    (await weighed(await deliveredAt(world, 'kg', '5.55', 9000), '9,120')).amount,
    '666.00',
  );
  await refused(weighed(await world.delivered(), 11000), 'required', { field: 'amount' });
});

test('an objection asks back no more than was deducted', async () => {
  const world = await createWorld(server);
  const [me] = world.transporters;
  const request = await world.delivered();
  const object = ({ id }, amount) =>
    claim(me, request, amount, { kind: 'shortage', deductionId: id });
  const deduction = await adjust(world, request, 'shortage', '-1000');
  await refused(object(await adjust(world, request, 'detention', '500'), '1'), 'above_deduction');
  const objection = await object(deduction, '1000');
  await refused(object(deduction, '1'), 'above_deduction', { params: { most: '0.00' } });
  await answer(world, objection, { accept: true, amount: '400' });
  await refused(object(deduction, '601'), 'above_deduction', { params: { most: '600.00' } });
  assert.equal((await world.detail(request)).owed, '49900.00');
});
