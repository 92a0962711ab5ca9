import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMonths, DAY, instantOn, monthOf } from '../domain/time.js';
import { addStaff } from '../server/test/support/people.js';
import { createWorld, quote } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

const { server, open } = await startApp();

test('check 12: merging a duplicate consignee moves its requests to the keeper, and is logged', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const phone = await open('/masters', { as: await addStaff(server, world.director) });
  await phone.tap('Add consignee');
  await phone.type('Consignee name', 'M/s. SAMPLE Traders');
  await phone.see('Already in your list?');
  await phone.tap('Save');
  await phone.see('Likely duplicates');
  const { items } = await world.director.get('/consignees');
  const duplicate = items.find(({ id }) => id !== world.consignee.id);
  await world.publish({ consigneeId: duplicate.id });
  await world.publish({ consigneeId: duplicate.id, publish: false });

  await phone.tap(/and M\/s\. SAMPLE Traders/);
  await phone.control('Keep: Sample Traders').waitFor();
  await phone.tap('Merge');
  await phone.tap('Merge for good');
  await phone.see('2 requests moved to Sample Traders');
  await phone.seeNo('M/s. SAMPLE Traders');
  const requests = await world.director.all('/requests');
  assert.deepEqual(
    requests.map(({ consigneeId }) => consigneeId),
    [world.consignee.id, world.consignee.id],
  );

  await phone.page.goto('/audit');
  await phone.see('Sample Staff merged the consignee M/s. SAMPLE Traders into Sample Traders');
});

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

test('analytics show spend and rates only with price access', async () => {
  const world = await createWorld(server);
  await world.delivered(['50000', '52000']);
  const director = await open('/analytics', { as: world.director });
  await director.see('₹50,000');
  await director.see('₹5.00/kg');

  const staff = await open('/analytics', { as: await addStaff(server, world.director) });
  await staff.see('1 of 1 delivery');
  await staff.see('Quotes per request');
  assert.equal(await staff.text(/₹|spend|rate/i).count(), 0);
});
