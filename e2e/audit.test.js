import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWorld, quote } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

const { server, open } = await startApp();

test('the audit log updates live, keeps sealed amounts back, filters and opens the request', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const awarded = await world.awarded(['50000']);
  const phone = await open('/audit', { as: world.director });
  await phone.see('awarded the load to Sample Roadlines A for ₹50,000');
  await phone.untilLive();

  await quote(world.transporters[0], await world.publish(), '61234');
  await phone.see('Sample Roadlines A sent a quote');
  assert.equal(await phone.text('61,234').count(), 0);
  await world.pay(awarded, '20000');
  await phone.see('Sample Director recorded ₹20,000 paid to Sample Roadlines A');

  await phone.tap('Quotes');
  await phone.seeNo('₹20,000');
  await phone.type('Request number', '#1001');
  await phone.see('Sample Roadlines A quoted ₹50,000');
  await phone.seeNo('sent a quote');
  await phone.tap(/^Filter by person/);
  await phone.tap('Person: Anyone');
  await phone.tap(/^Sample Director/);
  await phone.tap('Show');
  await phone.see('Nothing matches');
  await phone.tap('All');
  await phone.tap(/recorded ₹20,000/);
  await phone.page.waitForURL(`**/requests/${awarded.id}`);
});
