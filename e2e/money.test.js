import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { DAY, instantOn } from '#domain/time.js';
import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { fileSavedBy, linkOpenedBy } from './support/outside.js';

const { server, open } = await startApp();

const isCrossedOut = (locator) =>
  locator.evaluate((text) => getComputedStyle(text).textDecorationLine === 'line-through');

async function addPayment(phone, amount) {
  await phone.tap('Add payment');
  await phone.type('Amount', amount);
  await phone.tap('Save');
}

test('a payment of 20,000 corrected to 25,000 is crossed out with who and why, and the transporter is told', async () => {
  const world = await createWorld(server);
  const request = await world.delivered(['60000']);
  const transporter = await open('/money', { as: world.transporters[0] });
  const director = await open(`/requests/${request.id}`, { as: world.director });
  await transporter.see('₹60,000 owed');
  await transporter.untilLive();

  await addPayment(director, '20,000');
  await transporter.see('₹40,000 owed');
  await director.tap('Correct ₹20,000');
  await director.type('Amount', '25000');
  await director.type('Reason', 'Typed the wrong amount');
  await director.tap('Save');
  await transporter.see('₹35,000 owed');
  await director.see('₹35,000');

  await transporter.tap('Paid');
  for (const phone of [director, transporter]) {
    await phone.see('Corrected by Sample Director: Typed the wrong amount');
    assert.equal(await isCrossedOut(phone.text(/^₹20,000$/)), true);
    assert.equal(await isCrossedOut(phone.text(/^₹25,000$/).last()), false);
  }
  await transporter.tap(/^Notifications/);
  await transporter.tap(/Payment corrected.*25,000/);
  await transporter.see('Total freight');
  assert.match(transporter.page.url(), new RegExp(request.id));
});

test('an overpayment asks first and is stored once though its reply is lost; undoing and deducting follow', async () => {
  const world = await createWorld(server);
  const request = await world.delivered(['50000']);
  const phone = await open(`/requests/${request.id}`, { as: world.director });
  const payments = async () => (await world.detail(request)).payments;

  await addPayment(phone, '500000');
  await phone.see('You entered ₹5,00,000, and ₹50,000 is owed.');
  assert.deepEqual(await payments(), []);
  await phone.loseNextReply(`/requests/${request.id}/payments`);
  await phone.tap('Record anyway');
  await phone.see("Couldn't reach the server");
  await phone.tap('Save');
  await phone.see('To be returned');
  await phone.tap('Undo ₹5,00,000');
  assert.equal((await payments()).length, 1);
  await phone.tap('Entered on the wrong load');
  await phone.see('Undone by Sample Director: Entered on the wrong load');

  await phone.tap('Adjust freight');
  await phone.tap('Shortage');
  await phone.type('Amount', '1200');
  await phone.type('Reason', 'Three bags short');
  await phone.tap('Save');
  await phone.see('₹48,800');
  assert.equal((await world.detail(request)).owed, '48800.00');
});

test('a payment before loading starts at the advance, its slips are asked about, and a refund is dated', async () => {
  const world = await createWorld(server);
  const request = await world.awarded(['50000']);
  const phone = await open(`/requests/${request.id}`, { as: world.director });
  await phone.tap('Add payment');
  await phone.see('Sample Roadlines A · #1001 Vapi → Indore');
  assert.equal(await phone.field('Amount').inputValue(), '35,000');
  await world.pay(request, '35000', { reference: 'UTR 7' });
  await phone.type('Reference', 'utr7');
  await phone.type('Paid on', '2007-01-06');
  await phone.tap('Save');
  for (const question of ['Check the date', 'Already recorded?', 'More than is owed']) {
    await phone.see(question);
    await phone.tap('Record anyway');
  }
  await phone.see('To be returned');

  await phone.tap('Record refund');
  await phone.tap('Save');
  await phone.see('−₹20,000');
  await phone.see('Paid in full');
});

test('a transporter reminds a late shipper, takes its statement and reads its earnings, in Hindi', async () => {
  // Mid-year, so that the 20 days end in the same financial year.
  server.clock.set(instantOn('2027-07-01'));
  const world = await createWorld(server);
  await world.pay(await world.delivered(['50000']), '500', { method: 'tds' });
  server.clock.advance(20 * DAY);
  const phone = await open('/money', { as: world.transporters[0], language: 'hi' });
  await phone.tap(/₹49,500 की तारीख निकल गई.*Sample Mills.*20 दिन/);
  await phone.see('₹50,000 में से ₹500 जमा');

  await phone.tap('याद दिलाएँ');
  const link = await linkOpenedBy(phone, 'व्हाट्सऐप पर भेजें');
  assert.equal(link.pathname, world.director.user.phone.replace('+', '/'));
  assert.match(link.searchParams.get('text'), /Sample Roadlines A के ₹49,500.*#1001 वापी → इंदौर/s);

  await phone.tap('बंद करें');
  await phone.tap('स्टेटमेंट');
  await phone.tap('CSV (Excel)');
  const file = await fileSavedBy(phone, 'स्टेटमेंट निकालें');
  assert.match(file.suggestedFilename(), /^statement_Sample-Mills_/);
  assert.match(await readFile(await file.path(), 'utf8'), /कुल बाकी,,,,49500\.00\r\n$/);

  await phone.tap('वापस');
  await phone.tap('कमाई');
  await phone.page.getByRole('button', { name: /₹50 हज़ार/ }).click();
  await phone.see('₹500 TDS मिलाकर');
  await phone.see('1 काम · ₹49,500 लेना है');
});
