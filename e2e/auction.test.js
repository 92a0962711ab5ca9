import assert from 'node:assert/strict';
import { test } from 'node:test';

import { later, MINUTE, SECOND } from '#domain/time.js';
import { createWorld, quote } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { leaveTime, loseQuoteReply, quotesOf, sendQuote } from './support/quoting.js';

const { server, open } = await startApp();

const AMBER = 'rgb(180, 83, 9)';
const RED = 'rgb(198, 40, 40)';

/** The phone's owner has bid 48,500 and is second to a rival's 48,000. */
async function secondOfTwo({ msLeft } = {}) {
  const world = await createWorld(server);
  const [bidder, rival] = world.transporters;
  const request = await world.auction();
  await quote(bidder, request, '48500');
  await quote(rival, request, '48000');
  if (msLeft) leaveTime(server, request, msLeft);
  const phone = await open(`/requests/${request.id}`, { as: bidder });
  await seeRank(phone, 'You are #2 of 2');
  return { world, request, rival, phone };
}

const seeRank = (phone, name) => phone.page.getByRole('status', { name }).waitFor();

const clockColour = (phone, face) =>
  phone.page
    .getByRole('timer')
    .getByText(face)
    .evaluate((text) => getComputedStyle(text).color);

test('at 4 minutes the clock is amber, and Lower by 1,000 moves the rank on both devices', async () => {
  const { world, request, phone } = await secondOfTwo({ msLeft: 4 * MINUTE });
  const director = await open(`/requests/${request.id}/auction`, { as: world.director });
  const row = (words) => director.page.getByRole('listitem').filter({ hasText: words }).waitFor();
  await row(/#1.*Sample Roadlines B/);
  await director.untilLive();
  assert.equal(await clockColour(phone, /^[2-4]:\d\d$/), AMBER);
  assert.equal(await clockColour(director, /^[2-4]:\d\d$/), AMBER);

  const calls = [];
  phone.page.on('request', (call) =>
    calls.push(`${call.method()} ${new URL(call.url()).pathname}`),
  );
  await phone.control('Lower by 1,000 to ₹47,500').dblclick();
  await seeRank(phone, 'You are #1 of 2');
  await row(/#1.*Sample Roadlines A.*₹47,500/);
  await phone.control('Lower by 1,000 to ₹46,500').click({ trial: true });
  assert.deepEqual(
    calls.filter((call) => call.includes(request.id)),
    [`POST /api/requests/${request.id}/quotes`],
  );
});

test('a first bid is typed below the terms; a late one extends the end for everyone', async () => {
  const world = await createWorld(server);
  const request = await world.auction({ auctionMinutes: 30 });
  const phone = await open(`/requests/${request.id}`, { as: world.transporters[0] });
  await phone.see('70% at loading');
  await sendQuote(phone, '50000', 'Send bid');
  await phone.see('You will see your rank then.');

  leaveTime(server, request, 110 * SECOND);
  await phone.returnToApp();
  await seeRank(phone, 'You are #1 of 1');
  await phone.tap('Other amount');
  await sendQuote(phone, '51000', 'Send bid');
  await phone.see('A new bid must be lower than your last one.');
  await sendQuote(phone, '49,250', 'Send bid');
  await phone.see('Time extended');
  await phone.control('Lower by 500 to ₹48,750').waitFor();
  assert.equal((await world.detail(request)).closesAt, later(request.closesAt, 2 * MINUTE));

  await world.close(request);
  await phone.returnToApp();
  await phone.see('Your rank at the close: #1 of 1');
});

test('a price being typed survives the start, and a change to the load is read before bidding on', async () => {
  const world = await createWorld(server);
  const [bidder] = world.transporters;
  const request = await world.auction({ auctionMinutes: 30, minStep: '1000' });
  await quote(bidder, request, '50000');
  const phone = await open(`/requests/${request.id}`, { as: bidder });
  await phone.tap('Lower your bid');
  await phone.see('Each later bid must fall by ₹1,000 or more');
  await phone.type('Your price', '49500');
  server.clock.set(request.auctionStartsAt);
  await phone.returnToApp();
  await phone.see(`#${request.number} · Live`);
  await phone.tap('Send bid');
  await phone.see('Bid ₹49,000 or less in all.');
  await sendQuote(phone, '49000', 'Send bid');
  await phone.control('Lower by 4,000 to ₹45,000').waitFor();

  await world.director.patch(`/requests/${request.id}`, { instructions: 'Load at night only' });
  await phone.see('Changed: instructions · Load at night only');
  await phone.screenshot('auction-changed');
  assert.equal(await phone.control(/^Lower by/).count(), 0);
  await phone.tap('Seen: go on bidding');
  await phone.control('Lower by 1,000 to ₹48,000').waitFor();
});

test('a bid being typed outlasts a change to the load, and one that ends the standing bid', async () => {
  const { world, request, phone } = await secondOfTwo();
  const change = (changes) => world.director.patch(`/requests/${request.id}`, changes);
  const sheet = phone.page.getByRole('dialog');
  await phone.tap('Other amount');
  await phone.type('Your price', '46,750');
  await change({ instructions: 'Load at night only' });
  await sheet.getByText('Load at night only').waitFor();
  await change({ weightKg: 11000 });
  await sheet.getByText(/Changed:.*weight/).waitFor();
  await sheet.getByText('= ₹4.25/kg').waitFor();
  await phone.screenshot('auction-typed-through-change');

  await phone.tap('Send bid');
  await sheet.waitFor({ state: 'detached' });
  const { myQuote } = await world.detail(request, world.transporters[0]);
  assert.deepEqual([myQuote.amountTotal, myQuote.status], ['46750.00', 'active']);
});

test('auto-bid takes first place, holds it with the app closed, and says when it cannot', async () => {
  const { world, request, rival, phone } = await secondOfTwo();
  await phone.tap('Auto-bid');
  await phone.type('Your floor, for the whole truck', '4,500');
  await phone.tap('Start auto-bid');
  await phone.see('Go as low as ₹4,500?');
  await phone.tap('Cancel');
  await phone.type('Your floor, for the whole truck', '45,000');
  await phone.screenshot('auto-bid-sheet');
  await phone.tap('Start auto-bid');
  await seeRank(phone, 'You are #1 of 2');
  await phone.see('Auto-bid is on, down to ₹45,000');
  await phone.screenshot('auto-bid-on');

  await phone.goOffline();
  await quote(rival, request, '46100');
  assert.deepEqual((await quotesOf(world, request)).at(-1), ['46000.00', 'active']);
  await quote(rival, request, '44000');
  await phone.goOnline();
  await phone.see('Auto-bid has reached your floor of ₹45,000');
  await phone.control('Lower by 500 to ₹44,500').waitFor();
});

test('Retry after a lost reply never lowers twice', async () => {
  const { world, request, phone } = await secondOfTwo();
  await loseQuoteReply(phone, request);
  await phone.tap('Lower by 1,000 to ₹47,500');
  await phone.see('Not confirmed: ₹47,500');
  await phone.tap('Retry');
  await phone.control('Lower by 1,000 to ₹46,500').waitFor();
  await phone.seeNo('Not confirmed');
  assert.deepEqual(await quotesOf(world, request), [
    ['48500.00', 'replaced'],
    ['47500.00', 'active'],
  ]);
});

test('a screen locked at 4:00 for 3:30 wakes to 0:30 in red, with no signal', async () => {
  const { request, phone } = await secondOfTwo();
  leaveTime(server, request, 4 * MINUTE);
  await phone.returnToApp();
  await phone.see('Ending soon');
  await phone.goOffline();
  await seeRank(phone, 'You were #2 of 2');

  // While a phone sleeps its wall clock runs on, and its timers stand still.
  await phone.page.evaluate((asleep) => {
    const { now } = Date;
    Date.now = () => now() + asleep;
    document.dispatchEvent(new Event('visibilitychange'));
  }, 3.5 * MINUTE);
  assert.equal(await clockColour(phone, /^0:([0-2]\d|30)$/), RED);
});

test('when the socket dies silently, the rank is right again on return', async () => {
  const { request, rival, phone } = await secondOfTwo();
  await phone.tap('Lower by 1,000 to ₹47,500');
  await seeRank(phone, 'You are #1 of 2');
  phone.silenceSockets();
  await quote(rival, request, '47000');
  await phone.returnToApp();
  await seeRank(phone, 'You are #2 of 2');
});
