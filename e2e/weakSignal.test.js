import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createWorld, quote } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { quotesOf, sendQuote } from './support/quoting.js';

const { server, open } = await startApp();

async function invited(path) {
  const world = await createWorld(server);
  const request = await world.publish();
  const phone = await open(path ?? `/requests/${request.id}`, { as: world.transporters[0] });
  await phone.untilLive();
  /** Runs `handle(route)` in place of the next quote's call. */
  const onQuote = (handle) =>
    phone.context.route(`**/api/requests/${request.id}/quotes`, handle, { times: 1 });
  return { world, request, phone, onQuote };
}

test('a quote whose reply is lost is not confirmed, and a second one waits for its fate', async () => {
  const { world, request, phone, onQuote } = await invited('/jobs');
  await phone.tap(/Vapi → Indore/);
  await phone.field('Your price').waitFor();
  await onQuote(async (route) => {
    await phone.goOffline();
    await route.fetch();
    await route.abort('connectionreset');
  });
  await sendQuote(phone, '41000');
  await phone.see('Not confirmed: ₹41,000');
  await phone.see('It may have reached the shipper.');

  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.tap(/Not confirmed/);
  assert.equal(await phone.field('Your price').inputValue(), '41,000');

  await sendQuote(phone, '51000');
  await phone.see('₹41,000 is not confirmed; ₹51,000 was not sent');
  await phone.screenshot('quote-unconfirmed');
  await phone.goOnline();
  await phone.see('₹41,000 was received; ₹51,000 was not sent');
  assert.equal(await phone.field('Your price').inputValue(), '51000');
  assert.deepEqual(await quotesOf(world, request), [['41000.00', 'active']]);

  await phone.tap('Retry');
  await phone.see(/Received \d/);
  assert.deepEqual((await quotesOf(world, request)).at(-1), ['51000.00', 'active']);
});

test('a call that timed out cannot replace the quote that was sent after it', async () => {
  const { world, request, phone, onQuote } = await invited();
  let late;
  await onQuote((route) => {
    late = route.request();
    return route.abort('timedout');
  });
  await sendQuote(phone, '40000');
  await phone.see('Not confirmed: ₹40,000');
  await sendQuote(phone, '55000');
  await phone.see(/Received \d/);

  assert.equal(late.postDataJSON().replacesId, null);
  assert.equal((await phone.context.request.fetch(late)).status(), 409);
  assert.deepEqual(await quotesOf(world, request), [['55000.00', 'active']]);
});

test('a slow send cannot be cancelled, and ends on the amount that is stored', async () => {
  const { world, request, phone, onQuote } = await invited();
  await quote(world.transporters[0], request, '50000');
  await phone.tap('Change quote');
  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  await onQuote(hold);
  await sendQuote(phone, '48000');
  const route = await held;
  await phone.control('Cancel').and(phone.page.locator('[aria-disabled="true"]')).waitFor();
  await route.continue();
  await phone.see(/Received \d/);
  await phone.see('₹48,000');
});

test('after a lost reply, a changed payment in a reopened sheet is not recorded twice', async () => {
  const world = await createWorld(server);
  const request = await world.delivered();
  const phone = await open(`/requests/${request.id}`, { as: world.director });
  async function record(amount) {
    await phone.tap('Record payment');
    await phone.type('Amount', amount);
    await phone.page.keyboard.press('Tab');
    await phone.tap(/^(Save|Record payment)$/);
  }
  await phone.loseNextReply(`/requests/${request.id}/payments`);
  await record('20000');
  await phone.see('this is not confirmed');
  await phone.page.reload();
  await record('21000');
  await phone.see('Your earlier try did arrive, and is saved.');
  const { payments } = await world.detail(request);
  assert.deepEqual(
    payments.map(({ amount }) => amount),
    ['20000.00'],
  );
});
