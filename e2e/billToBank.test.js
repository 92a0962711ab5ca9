import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { DAY, instantOn } from '#domain/time.js';
import { pdfText } from '../server/test/access/support/pdfText.js';
import { adjust, SAMPLE_BILLING } from '../server/test/support/accounts.js';
import { playWorkedExample } from '../server/test/support/workedExample.js';
import { createWorld, quote } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { chooseFile, fileSavedBy, linkOpenedBy } from './support/outside.js';

const { server, open } = await startApp();

const savedBy = async (phone, button) => readFile(await (await fileSavedBy(phone, button)).path());

async function seeAll(phone, texts) {
  for (const text of texts) await phone.see(text);
}

test('24 loads are billed in three taps, paid in five, and arrive as one row', async () => {
  server.clock.set(instantOn('2027-07-01'));
  const world = await createWorld(server, { transporters: 1 });
  const requests = [];
  for (let n = 0; n < 24; n += 1) requests.push(await world.delivered(['10000']));
  server.clock.advance(16 * DAY);
  const transporter = await open('/money', { as: world.transporters[0] });
  await transporter.tap('Make a bill');
  await transporter.tap(/^Sample Mills.*24 loads/);
  assert.match(
    pdfText(await savedBy(transporter, 'Bill ₹2,40,000')),
    /27-28\/0001.*Two lakh forty thousand/s,
  );

  const director = await open('/payments', { as: world.director });
  await director.tap('Record a transfer');
  await director.tap(/^Sample Roadlines A.*₹2,40,000 due/);
  await director.type('TDS to withhold', '2');
  await director.type('Reference', 'UTR 4471');
  await director.see('Send ₹2,35,200');

  // A colleague pays on one of them meanwhile, and then the reply is lost.
  await world.pay(requests[0], '4000');
  await director.tap('Record');
  await seeAll(director, [
    'Load #1001 has changed meanwhile: ₹6,000 is owed now',
    'Send ₹2,31,280',
  ]);
  await director.loseNextReply('/transfers');
  await director.tap('Record');
  await director.see("Couldn't reach the server");
  await director.tap('Record');
  await director.see('TDS at 2%');
  assert.equal((await world.director.all('/transfers')).length, 1);

  await transporter.page.goto('/notifications');
  await transporter.tap(/Sample Mills recorded a transfer.*₹2,31,280/);
  await seeAll(transporter, ['UTR 4471', '−₹4,720', '#1002 Vapi → Indore']);
  await transporter.tap('Not received');
  await transporter.tap('Tell the shipper');
  await director.see('Marked as not received');

  await director.tap('Correct');
  await director.tap('₹6,000 on #1001: change');
  await director.type('Amount', '6001');
  await director.tap('Done');
  await director.see('This is more than is owed.');
  await director.type('Amount', '1000');
  await director.tap('Done');
  await director.type('Reason', 'The bank sent less');
  await director.see('Send ₹2,26,380');
  await director.tap('Record');
  await transporter.see('Corrected by Sample Director: The bank sent less');
  assert.equal((await world.transporters[0].get('/money')).owed, '5000.00');
});

test("the worked example reads the same on both sides' screens, and its reminder goes by bill", async () => {
  const { mills, me, issued } = await playWorkedExample(server, 2028);
  const director = await open('/payments', { as: mills.director });
  await director.see('₹27,253.50');
  await director.tap('Transfers');
  await seeAll(director, ['₹3,92,000', '₹4,18,708.50', 'Undone by Sample Director: It bounced']);

  const transporter = await open(`/money/${mills.director.companyId}`, { as: me });
  await transporter.see(/^Due, .* days$/);
  await transporter.tap('Remind');
  const link = await linkOpenedBy(transporter, 'Send on WhatsApp');
  assert.match(
    link.searchParams.get('text'),
    /₹27,253.50 is overdue.*\n\nBill 28-29\/0001 · 1 load · ₹27,253.50\n\n/,
  );
  assert.match(pdfText(await savedBy(transporter, 'Send the statement')), /₹27,253.50/);
  await transporter.tap('Close');
  await transporter.tap('Paid');
  await seeAll(transporter, ['₹3,92,000', 'TDS ₹8,000', 'UTR 2']);
  for (const phone of [director, transporter]) {
    await phone.page.goto(`/bills/${issued.id}`);
    await seeAll(phone, ['₹4,41,253.50', '₹4,27,253.50', '₹27,253.50 owed']);
  }

  await transporter.page.goto('/earnings');
  await seeAll(transporter, ['₹6,90,142.38', '₹1,76,092.38', 'Jul to Sep', '₹1,001']);
  await transporter.tap('Statement');
  assert.match(pdfText(await savedBy(transporter, 'Get statement')), /₹6,90,142.38.*₹1,76,092.38/s);
});

test('a weighbridge claim with its slip is accepted in part, and a deduction is objected to', async () => {
  const world = await createWorld(server);
  const [me] = world.transporters;
  const request = await world.publish();
  const { id: quoteId } = await quote(me, request, '5000', { basis: 'tonne' });
  await world.close(request);
  await world.director.post(`/requests/${request.id}/award`, { quoteId });
  await adjust(world, request, 'shortage', '-1200');
  const transporter = await open(`/requests/${request.id}`, { as: me });
  await transporter.see(/₹48,800/);
  await transporter.tap('Claim extra');
  await transporter.tap('Weighbridge');
  await transporter.type('Weighed quantity (kg)', '10,300');
  await transporter.see('One thousand five hundred rupees');
  await transporter.type('Reason', 'Slip attached');
  await transporter.tap('Add a paper');
  await chooseFile(transporter, 'Choose a file');
  await transporter.control('Delete').waitFor();
  await transporter.tap('Send');
  await transporter.see('Awaits an answer');

  const director = await open('/payments', { as: world.director });
  await director.tap('Claims 1');
  await director.tap(/Claim: Weighbridge/);
  await director.control('Its paper').waitFor();
  await director.tap('Answer');
  await director.see('Weighed 10,300 kg');
  await director.type('Amount', '1000');
  await director.tap('Send');
  await seeAll(transporter, ['₹1,000 accepted', '₹49,800']);

  await transporter.tap('Object');
  await transporter.type('Reason', 'The POD is clean');
  await transporter.tap('Send');
  await director.tap('Answer');
  await director.tap('Refuse');
  await director.tap('Send');
  await director.see('Give a reason.');
  await director.type('Reason', 'Three bags were short');
  await director.tap('Send');
  await transporter.see('Refused · Three bags were short');
});

test('details for bills name a wrong GSTIN, and keep what was typed', async () => {
  const [me] = (await createWorld(server)).transporters;
  const phone = await open('/profile', { as: me });
  await phone.tap('Details for bills');
  await phone.type('Address', SAMPLE_BILLING.address);
  await phone.type('GSTIN', '24aaaaa0000a1z9');
  await phone.type('Account number', '0000 1234 5678');
  await phone.tap('Save');
  await seeAll(phone, ['A letter or digit of this GSTIN is wrong', 'Fill this in.']);
  await phone.type('GSTIN', '24 aaaaa 0000 a1z8');
  await phone.type('IFSC', 'samp0000001');
  await phone.tap('Save');
  await phone.see('Details saved');
  const { gstin, bank } = await me.get('/billing');
  assert.deepEqual(
    [gstin, bank],
    [SAMPLE_BILLING.gstin, { ...SAMPLE_BILLING.bank, accountName: null }],
  );
});
