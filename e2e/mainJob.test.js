import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR } from '#domain/time.js';
import { startApp } from './support/app.js';
import { pageText } from './support/page.js';
import { fillTheRest } from './support/requestForm.js';
import { signUp } from './support/signIn.js';

const { server, open } = await startApp();

const TRANSPORTERS = [
  { number: '+919811100002', companyName: 'Sample Roadlines', price: '52,000' },
  { number: '+919811100003', companyName: 'Sample Carriers', price: '48500' },
];

async function invite(director, number) {
  await director.tap('Invite someone new');
  await director.type('Their mobile number', number);
  await director.tap('Create invitation');
  const code = await director.text(/^[A-Z0-9]+-[A-Z0-9]+$/).innerText();
  // The browser's back button closes the sheet, and leaves the form beneath it as it was.
  await director.page.goBack();
  await director.seeNo(code);
  return code;
}

async function describeLoad(director) {
  await director.type('Pickup', 'Plot 12, GIDC, Vapi');
  await director.see('Vapi, Gujarat');
  await director.tap('Consignee: Choose');
  await director.tap('Add a consignee');
  await director.type('Consignee name', 'Sample Traders');
  await director.type('Delivery address', 'Godown 4, Indore');
  await director.see('Indore, Madhya Pradesh');
  await director.tap('Save');
  await director.control('Consignee: Sample Traders').waitFor();
  await director.tap('Product: Choose');
  await director.tap('Add a product');
  await director.type('Product name', 'Cotton');
  await director.tap('Save');
  await director.control('Product: Cotton').waitFor();
}

async function sendQuote(phone, price) {
  await phone.tap('Notifications (1)');
  await phone.see('New invitation to quote');
  await phone.tap('Back');
  await phone.tap(/Vapi → Indore.*Send quote/);
  await phone.type('Your price', price);
  await phone.tap('Send quote');
  await phone.see(/Received/);
  await phone.tap('Back');
}

test('from an empty database: invitation, sealed quotes, award and bid history', async () => {
  const director = await open('/');
  await signUp(director, server, {
    number: '+919811100001',
    name: 'Sample Director',
    companyName: 'Sample Mills',
  });
  await director.tap('Create a request');
  await describeLoad(director);

  await director.see('You have no transporters yet.');
  const phones = [];
  for (const { number, companyName } of TRANSPORTERS) {
    const inviteCode = await invite(director, number);
    const phone = await open('/');
    await signUp(phone, server, { number, name: 'Sample Owner', companyName, inviteCode });
    phones.push(phone);
  }
  await director.control(/^Transporters: .*Sample Carriers/).waitFor();
  await director.see('2 transporters will be invited.');
  await fillTheRest(director, { invitesAll: false });
  await director.tap('Publish');
  await director.see('No quotes yet');

  await Promise.all(phones.map((phone, index) => sendQuote(phone, TRANSPORTERS[index].price)));
  await director.see('2 quotes in');
  assert.doesNotMatch(await pageText(director), /₹/);

  server.clock.advance(3 * HOUR);
  await director.tap(/^Award the lowest.*Sample Carriers · ₹48,500/);
  await director.tap('Award');
  await director.see('Winner');
  await director.see('₹3,500 more');

  const [loser, winner] = phones;
  await winner.see('Confirm the job');
  await winner.tap('Bids');
  await winner.control(/Won.*Vapi → Indore.*₹48,500/).waitFor();
  await loser.tap('Bids');
  await loser.control(/Not won.*Vapi → Indore.*₹52,000/).waitFor();
  assert.doesNotMatch(await pageText(loser), /48,500|Sample Carriers/);
});
