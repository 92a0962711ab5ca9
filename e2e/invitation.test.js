import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, later } from '#domain/time.js';
import { join } from '../server/test/support/people.js';
import { createWorld, quote } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { inviterOn, loseQuoteReply, quotesOf, sendQuote } from './support/quoting.js';

const { server, open } = await startApp();
const invited = inviterOn(server, open);

test('50,000 for 10,000 kg shows 5.00 a kg, and can be changed, withdrawn and declined', async () => {
  const { world, request, phone } = await invited();
  await phone.type('Your price', '50000');
  await phone.see('= ₹5.00/kg');
  await phone.see('Fifty thousand rupees · advance ₹35,000');

  await phone.untilLive();
  const other = await world.publish();
  const [banner, basis] = [phone.control('Open'), phone.control('Per kg')];
  const { y, height } = await banner.boundingBox();
  assert.ok(y + height < (await basis.boundingBox()).y, 'news never covers the price');

  await world.director.post(`/requests/${other.id}/cancel`);
  await phone.doubleTap('Send quote');
  await phone.see(/Received \d\d:\d\d/);

  await phone.tap('Change quote');
  await phone.tap('Per kg');
  await phone.type('Your price', '4.85');
  await phone.see('= ₹48,500');
  await phone.tap('Send quote');
  await phone.tap('Withdraw');
  await phone.see('Withdraw ₹48,500?');
  await phone.tap('Withdraw');
  await phone.see('You withdrew ₹48,500.');
  assert.deepEqual(await quotesOf(world, request), [
    ['50000.00', 'replaced'],
    ['48500.00', 'withdrawn'],
  ]);

  await phone.tap("Can't do");
  await phone.tap('No truck');
  await phone.see('Reason: No truck');
  assert.equal((await world.detail(request)).invitees[0].decline.reason, 'no_truck');
  await phone.tap('Quote after all');
  await phone.field('Your price').waitFor();
});

test('"Not sent" keeps the amount, and Retry sends it once', async () => {
  const { world, request, phone } = await invited();
  await phone.field('Your price').waitFor();
  await phone.goOffline();
  await sendQuote(phone, '50000');
  await phone.see('Not sent: ₹50,000');
  assert.equal(await phone.field('Your price').inputValue(), '50000');
  await phone.goOnline();
  await phone.tap('Retry');
  await phone.see(/Received/);

  await phone.tap('Change quote');
  await loseQuoteReply(phone, request);
  await sendQuote(phone, '49000');
  await phone.see('Not confirmed: ₹49,000');
  await phone.tap('Retry');
  await phone.see(/Received/);
  assert.deepEqual(await quotesOf(world, request), [
    ['50000.00', 'replaced'],
    ['49000.00', 'active'],
  ]);
});

test('a price typed on an old copy of the load is not sent until the change has been seen', async () => {
  const { world, request, phone } = await invited();
  await phone.type('Your price', '50000');
  const reads = `**/api/requests/${request.id}*`;
  await phone.context.route(reads, (route) => route.abort());
  await world.director.patch(`/requests/${request.id}`, { weightKg: 20000 });
  await phone.tap('Send quote');
  await phone.see('The shipper has changed this load.');
  assert.deepEqual(await quotesOf(world, request), []);

  await phone.context.unroute(reads);
  await phone.returnToApp();
  await phone.see('Changed: weight');
  await phone.see('= ₹2.50/kg');
  await sendQuote(phone, '90000');
  await phone.see(/Received/);
});

test('twenty invitations take a tap each, in Hindi, by the tonne once that has been chosen', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [me] = world.transporters;
  const requests = [];
  for (let count = 1; count <= 23; count += 1) {
    requests.push(
      await world.publish({ weightKg: 18000, deadline: later(world.now(), count * HOUR) }),
    );
  }
  const phone = await open('/jobs', { as: me, language: 'hi' });
  await phone
    .control(/भाड़ा बताएँ/)
    .first()
    .waitFor();
  await phone.page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  const isAt = (position) => phone.see(new RegExp(`^23 में से ${position}$`));

  await phone.control(new RegExp(`#${requests[0].number}`)).click();
  await phone.field('आपका भाड़ा').click();
  for (let position = 1; position <= 20; position += 1) {
    await isAt(position);
    await phone.page.keyboard.type(position === 1 ? '2601/टन' : String(2600 + position));
    await phone.tap('भेजें और अगला');
  }
  await isAt(21);
  assert.equal(await phone.page.evaluate(() => window.taps), 22);
  assert.deepEqual(await quotesOf(world, requests[19]), [['47160.00', 'active']]);

  await phone.screenshot('quote-after-quote');
  await phone.tap('बाद में');
  await isAt(22);
  await phone.tap('मना करें');
  await phone.tap('गाड़ी नहीं है');
  await isAt(23);
  await phone.tap(/पिछली बार/);
  await phone.tap('भाड़ा भेजें');
  await phone.see('भाड़ा बदलें');
  assert.equal((await world.detail(requests[22], me)).myQuote.basis, 'tonne');
  assert.deepEqual(await quotesOf(world, requests[20]), []);
});

test("a colleague's quote is named, keeps what is being typed, and is replaced only after asking", async () => {
  const { world, request, phone } = await invited();
  const colleague = await join(server, world.transporters[0], 'transporter', {
    name: 'Sample Munim',
  });
  await phone.type('Your price', '50000');
  await phone.untilLive();
  await quote(colleague, request, '52000');
  await phone.see('₹52,000 stands');
  await phone.tap('Send quote');
  await phone.see('Sample Munim has sent ₹52,000');
  await phone.tap('Send ₹50,000');
  await phone.see(/^Received [\d:]+$/);
  await quote(colleague, request, '51000');
  await phone.see('sent by Sample Munim');
});
