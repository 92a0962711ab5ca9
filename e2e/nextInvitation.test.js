import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';

import { HOUR, later } from '#domain/time.js';
import { eventually } from '../server/test/support/processes.js';
import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { quotesOf, sendQuote } from './support/quoting.js';

const { server, open } = await startApp();

/** The first of three invitations, once the phone holds them all. */
async function firstOfThree() {
  const world = await createWorld(server, { transporters: 1 });
  const requests = [];
  for (const hours of [1, 2, 3])
    requests.push(await world.publish({ deadline: later(server.clock.now(), hours * HOUR) }));
  const phone = await open('/jobs', { as: world.transporters[0] });
  await phone.page.waitForFunction(
    (ids) => ids.every((id) => localStorage.serverData?.includes(`/requests/${id}`)),
    requests.map(({ id }) => id),
  );
  await phone
    .control(/Send quote$/)
    .first()
    .click();
  await phone.see('1 of 3');
  return { world, requests, phone };
}

/** Keeps this request's quotes on their way until the function that it gives is called. */
async function holdQuotes(phone, request) {
  const signal = new EventTarget();
  const released = once(signal, 'release');
  await phone.context.route(`**/api/requests/${request.id}/quotes`, async (route) => {
    await released;
    await route.fallback();
  });
  return () => signal.dispatchEvent(new Event('release'));
}

const untilNextIsDrawn = ({ page }) => page.getByText('2 of 3').waitFor({ state: 'attached' });

test('the next invitation is out of sight, and not seen, until the quote is received', async () => {
  const { world, requests, phone } = await firstOfThree();
  const [first, second] = requests;
  const seenAt = async () => (await world.detail(second)).invitees[0].seenAt;
  const release = await holdQuotes(phone, first);
  await sendQuote(phone, '50000', 'Send and next');
  await untilNextIsDrawn(phone);
  assert.equal(await phone.text('2 of 3').count(), 0);
  assert.equal(await phone.field('Your price').inputValue(), '50000');
  assert.equal(await seenAt(), null);

  release();
  await phone.see('2 of 3');
  const focused = phone.field('Your price').and(phone.page.locator(':focus'));
  assert.equal(await focused.inputValue(), '');
  await phone.page.waitForURL(`**/requests/${second.id}`);
  await eventually(async () => assert.ok(await seenAt()));
  assert.deepEqual(await quotesOf(world, first), [['50000.00', 'active']]);
  assert.deepEqual(await quotesOf(world, second), []);
});

test('the next invitation starts on the basis just used with its shipper', async () => {
  const { world, requests, phone } = await firstOfThree();
  await untilNextIsDrawn(phone);
  await phone.tap('Per tonne');
  await sendQuote(phone, '5000', 'Send and next');
  await phone.see('2 of 3');
  await sendQuote(phone, '4800', 'Send and next');
  await phone.see('3 of 3');
  assert.deepEqual(await quotesOf(world, requests[1]), [['48000.00', 'active']]);
});

test('a quote that is not sent keeps its invitation in view, and Retry goes on', async () => {
  const { world, requests, phone } = await firstOfThree();
  await phone.goOffline();
  await sendQuote(phone, '50000', 'Send and next');
  await phone.see('Not sent: ₹50,000');
  await phone.see('1 of 3');
  assert.equal(await phone.field('Your price').inputValue(), '50000');

  await phone.goOnline();
  await phone.tap('Retry');
  await phone.see('2 of 3');
  assert.deepEqual(await quotesOf(world, requests[0]), [['50000.00', 'active']]);
});

test('a load that changes while it waits out of sight is shown as it now is', async () => {
  const { world, requests, phone } = await firstOfThree();
  const release = await holdQuotes(phone, requests[0]);
  await sendQuote(phone, '50000', 'Send and next');
  await untilNextIsDrawn(phone);
  await world.director.patch(`/requests/${requests[1].id}`, { weightKg: 12500 });
  release();
  await phone.see('2 of 3');
  await phone.type('Your price', '50000');
  await phone.see('= ₹4.00/kg');
});

test('a price typed for one load is never offered for another', async () => {
  const { world, requests, phone } = await firstOfThree();
  await phone.type('Your price', '50000');
  await phone.tap('Skip');
  await phone.tap('Discard');
  await phone.see('2 of 3');
  assert.equal(await phone.field('Your price').inputValue(), '');

  await phone.page.waitForURL(`**/requests/${requests[1].id}`);
  await phone.type('Your price', '51000');
  await phone.untilLive();
  const other = await world.publish();
  await phone.tap('Open');
  await phone.see(`#${other.number}`);
  assert.equal(await phone.field('Your price').inputValue(), '');
});
