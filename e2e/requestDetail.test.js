import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addStaff } from '../server/test/support/people.js';
import { createWorld, quote } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { linkOpenedBy } from './support/outside.js';
import { pageText } from './support/page.js';
import { pick, takeStep } from './support/requestForm.js';

const { server, open } = await startApp();

const openRequest = (request, as) => open(`/requests/${request.id}`, { as });

async function rankingOn({ page }) {
  const list = page.getByRole('list', { name: 'Ranking' });
  await list.waitFor();
  const rows = await list.getByRole('listitem').allInnerTexts();
  return rows.map((row) => row.match(/Roadlines (\w)/)[1]).join('');
}

test('before the deadline the Director sees the count and no amounts; after it, the ranking', async () => {
  const world = await createWorld(server, { transporters: 4 });
  const [a, b, c] = world.transporters;
  const request = await world.publish();
  const director = await openRequest(request, world.director);
  await director.untilLive();
  await world.detail(request, c);
  await quote(a, request, '51234');
  await quote(b, request, '48765');
  for (const words of ['2 quotes in', 'Sealed until', /^Seen /, 'Not opened']) {
    await director.see(words);
  }
  assert.doesNotMatch(await pageText(director), /₹|51,234|48,765/);

  const chat = await linkOpenedBy(director, 'Share on WhatsApp');
  const message = chat.searchParams.get('text');
  assert.ok(message.endsWith(`${server.url}/requests/${request.id}`), message);
  assert.doesNotMatch(message, /₹|%/);

  await world.close(request);
  assert.equal(await rankingOn(director), 'BA');
  await director.see('₹48,765');
  await director.see('₹2,469 more');
});

test('an award shows the winner and the next two, and Staff without prices see no amount', async () => {
  const world = await createWorld(server, { transporters: 4 });
  const clerk = await addStaff(server, world.director);
  const accountant = await addStaff(server, world.director, {
    canSeePrices: true,
    name: 'Sample Accountant',
  });
  const request = await world.closed(['47111', '48222', '49333', '51444']);
  await world.detail(request, accountant);
  await world.detail(request, clerk);

  const director = await openRequest(request, world.director);
  await director.tap('Award to Sample Roadlines B');
  await director.see('₹48,222 is not the lowest: Sample Roadlines A quoted ₹47,111.');
  await director.tap('More reliable');
  await director.see('Why this quote: More reliable');
  assert.equal(await rankingOn(director), 'BAC');
  await director.see('Who has seen the prices');
  await director.see('Sample Accountant');
  assert.doesNotMatch(await pageText(director), /Sample Staff/);
  await world.pay(request, '20555');

  const staff = await open('/requests', { as: clerk });
  await staff.tap(/Vapi → Indore.*Due/);
  assert.equal(await rankingOn(staff), 'BAC');
  const everything = (await pageText(staff)) + (await staff.storedText());
  assert.doesNotMatch(everything, /₹|47,111|48,222|"48222|20,555|More reliable|seen the prices/);
  assert.equal(await staff.control(/New request|More actions|Set aside|payment/).count(), 0);
});

test('a quote revised after a set-aside shows both amounts, and is awarded with a reason', async () => {
  const world = await createWorld(server);
  const request = await world.closed(['4800', '50000']);
  const director = await openRequest(request, world.director);
  await director.tap('Set aside the quote of Sample Roadlines A');
  await director.tap('Looks like a typo');
  await director.see('May send one new quote until');
  assert.equal(await rankingOn(director), 'B');
  await director.doubleTap(/^Award the lowest.*Roadlines B/);
  await director.see(/Sample Roadlines A has until .* to send a new quote/);
  await director.tap('Close');

  await quote(world.transporters[0], request, '48000');
  await director.see('Revised after opening · was ₹4,800');
  await director.tap(/^Award the lowest/);
  await director.see('changed from ₹4,800 to ₹48,000');
  await director.tap('The first quote was a typo');
  await director.see('Has yet to confirm the job');

  await takeStep(director, 'Take back the award');
  await director.tap('Awarded by mistake');
  await director.see('Award taken back from Sample Roadlines A');
  assert.equal(await rankingOn(director), 'B');
});

test('closed with no quotes: the reasons, a new deadline, more invitees, then cancelling', async () => {
  const world = await createWorld(server);
  const [a] = world.transporters;
  const request = await world.publish({ invitedIds: [a.companyId] });
  await a.post(`/requests/${request.id}/decline`, { reason: 'no_truck' });
  await world.close(request);

  const director = await openRequest(request, world.director);
  await director.see('Declined: No truck');
  await director.tap('Set a new deadline');
  await director.tap('In 4 h');
  await director.tap('Save');
  await director.see('No quotes yet');

  await takeStep(director, 'Invite more transporters');
  await pick(director, 'Transporters', /^Sample Roadlines B/);
  await director.tap('Done');
  await director.tap('Invite them');
  await director.see('Invited (2)');

  await takeStep(director, 'Cancel the request');
  await director.tap('The goods are not ready');
  await director.see('Reason: The goods are not ready');
  await director.control('Repeat this load').waitFor();
});

test('an award that was taken back, or backed out of, is not shown as a withdrawn quote', async () => {
  const world = await createWorld(server);
  const request = await world.awarded(['50000', '52000']);
  const path = `/requests/${request.id}`;
  await world.director.post(`${path}/take-back`, { reason: 'No truck came' });
  await world.director.post(`${path}/award`, { quoteId: request.quotes[1].id });
  await world.transporters[1].post(`${path}/back-out`, { reason: 'No truck' });

  const director = await openRequest(request, world.director);
  await director.see('Also invited (1)');
  assert.match(await pageText(director), /Roadlines A\s+Taken back\s.*Roadlines B\s+Backed out/s);
});

test('many invitees are counted, and listed only when asked for', async () => {
  const world = await createWorld(server, { transporters: 8 });
  const request = await world.publish();
  await quote(world.transporters[0], request, '50000');
  await world.detail(request, world.transporters[1]);

  const director = await openRequest(request, world.director);
  await director.see('1 quoted · 1 seen, no quote · 6 not opened');
  assert.doesNotMatch(await pageText(director), /Roadlines/);
  await director.tap('Show all 8');
  await director.see('Sample Roadlines H');
});
