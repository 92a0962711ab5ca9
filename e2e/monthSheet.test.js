import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMonths, DAY, instantOn, monthOf } from '#domain/time.js';
import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

const { server, open } = await startApp();

test('the month prompt appears once, and a new sheet leaves the debt in Payments', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const nextMonth = instantOn(`${addMonths(monthOf(world.now()), 1)}-01`, '09:00');
  server.clock.set(nextMonth);
  server.clock.advance(-10 * DAY);
  await world.pay(await world.delivered(['50000']), '20000');
  server.clock.set(nextMonth);

  const phone = await open('/requests', { as: world.director, monthPrompt: true });
  await phone.page
    .getByRole('dialog', { name: /^A new month/ })
    .getByText('₹30,000')
    .waitFor();
  await phone.tap('Start a new sheet');
  await phone.see('This month has a new sheet');

  const again = await open('/requests', { as: world.director, monthPrompt: true });
  await again.see('Vapi → Indore');
  await again.untilLive();
  assert.equal(await again.text('A new month').count(), 0);
  await again.tap(/Payments/);
  await again.see('Unpaid for 10 days');
  await again.tap(/Month sheet/);
  await again.see('₹30,000 more is owed on earlier loads');

  await again.tap('Back');
  await again.tap('Record payment for #1001');
  await again.type('Amount', '30,000');
  await again.tap('Save');
  await again.see('Nothing is unpaid');
  await again.see('All settled');
});
