import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR, later } from '#domain/time.js';
import { join } from '../server/test/support/people.js';
import { createWorld, quote } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { giveRouteAHistory, loseQuoteReply, quotesOf, sendQuote } from './support/quoting.js';

const { server, open } = await startApp();

async function invited(prepare) {
  const world = await createWorld(server);
  await prepare?.(world);
  const request = await world.publish();
  const phone = await open(`/requests/${request.id}`, { as: world.transporters[0] });
  return { world, request, phone };
}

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

test('the field reads amounts as people type them, and explains those it cannot', async () => {
  const { world, request, phone } = await invited();
  for (const [typed, words] of [
    ['50,000', 'Fifty thousand rupees ·'],
    ['50000.5', 'Fifty thousand rupees and fifty paise'],
    [' 50 000 ', 'Fifty thousand rupees ·'],
    ['₹1,25,000/-', 'One lakh twenty-five thousand rupees'],
    ['Rs. 48500', 'Forty-eight thousand five hundred rupees'],
    ['125,000', 'One lakh twenty-five thousand rupees'],
    ['४५०००', 'Forty-five thousand rupees'],
    ['1.2 lakh', 'One lakh twenty thousand rupees'],
    ['45k', 'Forty-five thousand rupees'],
    ['45 हज़ार', 'Forty-five thousand rupees'],
  ]) {
    await phone.type('Your price', typed);
    await phone.see(words);
  }
  for (const [typed, cause] of [
    ['45000+toll', 'with toll and other charges included'],
    ['-500', "can't be below zero"],
    ['0', "can't be zero"],
    ['', 'Fill this in'],
    ['5,50', 'Did you mean 5.50?'],
    ['50.000', 'Did you mean 50,000?'],
  ]) {
    await sendQuote(phone, typed);
    await phone.see(cause);
  }
  await phone.tap('Use 50,000');
  await phone.see('= ₹5.00/kg');

  await phone.tap('Per kg');
  await sendQuote(phone, '1.565');
  await phone.tap('Use ₹1,565/tonne');
  await phone.see('= ₹15,650');

  await phone.tap('Whole truck');
  await phone.type('Your price', '1500/ton');
  await phone.see('= ₹15,000');
  await sendQuote(phone, '3500');
  await phone.see('Did you mean ₹3,500/tonne (₹35,000)?');
  await phone.tap('Change to ₹3,500/tonne');
  await phone.see('= ₹35,000');
  await phone.tap('Whole truck');

  await sendQuote(phone, '45');
  await phone.tap('Change to ₹45,000');
  await phone.see('= ₹4.50/kg');
  await phone.tap('Per kg');
  await sendQuote(phone, '50000');
  await phone.tap('Change to ₹50,000');
  assert.deepEqual(await quotesOf(world, request), []);
  await phone.tap('Send quote');
  await phone.see(/Received/);
  assert.deepEqual(await quotesOf(world, request), [['50000.00', 'active']]);
});

test('3.50 a kg against a median of 6.00 asks first, and cancelling sends nothing', async () => {
  const { world, request, phone } = await invited(giveRouteAHistory);
  await phone.tap('Per kg');
  await sendQuote(phone, '3.50');
  await phone.see('This is far below the usual rate');
  await phone.tap('Cancel');
  assert.equal(await phone.field('Your price').inputValue(), '3.50');
  assert.deepEqual(await quotesOf(world, request), []);

  await phone.tap('Send quote');
  await phone.tap('Send ₹35,000');
  await phone.see(/Received/);
  assert.deepEqual(await quotesOf(world, request), [['35000.00', 'active']]);
});

test('a dialog that is answered after the close sends nothing, and says so', async () => {
  const { world, request, phone } = await invited(giveRouteAHistory);
  await sendQuote(phone, '35000');
  await phone.see('This is far below the usual rate');
  await world.close(request);
  await phone.tap('Send ₹35,000');
  await phone.see('Missed');
  await phone.see('Not sent: ₹35,000');
  await phone.see('Quoting has closed for this load.');
  assert.deepEqual(await quotesOf(world, request), []);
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
  const reads = `**/api/requests/${request.id}`;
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

test('a quote set aside as a typo leaves the ranking; its owner sees why and quotes again', async () => {
  const world = await createWorld(server);
  const request = await world.closed(['5000', '52000']);
  const [director, phone] = await Promise.all([
    open(`/requests/${request.id}`, { as: world.director }),
    open('/jobs', { as: world.transporters[0] }),
  ]);
  await director.tap(/Set aside.*Sample Roadlines A/);
  await director.tap(/typo/i);
  const ranking = director.page.getByRole('list', { name: 'Ranking' }).getByRole('listitem');
  await ranking.filter({ hasText: 'Sample Roadlines A' }).waitFor({ state: 'detached' });
  await ranking.filter({ hasText: /#1.*Sample Roadlines B/ }).waitFor();

  await phone.tap(/Quote again/);
  await phone.see(/Reason: .*typo/i);
  await sendQuote(phone, '50000');
  await phone.see('Waiting for the award');
  await ranking.filter({ hasText: /#1.*Sample Roadlines A.*₹50,000/ }).waitFor();
});

test('the invitation fits 360 × 640 in both languages, with long names and every line', async () => {
  const long = (words) => `${words} `.repeat(20).slice(0, 119).trim();
  const world = await createWorld(server, { companyName: long('Sample Spinning and Weaving') });
  const route = {
    pickup: { text: long('Plot 12, Industrial Estate'), placeId: 'thiruvananthapuram-kl' },
    drop: { text: long('Godown 4'), placeId: 'visakhapatnam-ap' },
  };
  const earlier = await world.delivered(['148000'], { ...route, weightKg: 12500 });
  await world.pay(earlier, '148000');
  await world.delivered(['182000'], { terms: { advancePct: 0, balanceDays: 0 } });
  server.clock.advance(3 * DAY);
  const expectedDelivery = later(world.now(), 2.5 * DAY);
  await world.inTransit(['90000'], { drop: route.pickup, expectedDelivery });
  await world.publish({ deadline: later(world.now(), 2 * DAY) });
  const product = await world.director.post('/products', { name: long('Combed cotton yarn') });
  const request = await world.publish({
    ...route,
    productId: product.id,
    truckType: '32 ft multi-axle container',
    deadline: later(world.now(), 1.5 * DAY),
    instructions: long('Tarpaulin needed. No night driving.'),
    terms: { advancePct: 70, balanceDays: 120, note: long('Balance after the signed LR.') },
  });
  const [as] = world.transporters;

  async function assertFits(phone, name) {
    await phone.screenshot(`invitation-${name}`);
    const hiddenHeights = await phone.page.evaluate(() =>
      [document.documentElement, ...document.querySelectorAll('div')]
        .filter((box) => !box.parentElement || getComputedStyle(box).overflowY === 'auto')
        .map((box) => box.scrollHeight - box.clientHeight),
    );
    assert.equal(Math.max(...hiddenHeights), 0, name);
  }

  const phones = {};
  for (const [language, label, words] of [
    ['en', 'Your price', 'One lakh seventy-seven'],
    ['hi', 'आपका भाड़ा', 'एक लाख सतहत्तर'],
  ]) {
    const phone = await open(`/requests/${request.id}`, { as, language });
    await phone.see('₹1,48,000');
    await phone.see('₹1,82,000');
    await phone.see(/MH 12 AB/);
    await phone.untilLive();
    await assertFits(phone, `empty-${language}`);
    await phone.type(label, '177777');
    await phone.see(words);
    await assertFits(phone, `new-${language}`);
    phones[language] = { phone, label };
  }

  const { id } = await quote(as, request, '17777');
  for (const [language, { phone }] of Object.entries(phones)) {
    await phone.see('₹17,777');
    await assertFits(phone, `received-${language}`);
  }

  await world.director.post(`/quotes/${id}/set-aside`, { reason: long('A digit is missing.') });
  for (const [language, { phone, label }] of Object.entries(phones)) {
    await phone.see('A digit is missing.');
    await phone.type(label, '177777');
    await assertFits(phone, `set-aside-${language}`);
  }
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

test("the Director's offer is accepted in one tap, and shows in the ranking", async () => {
  const world = await createWorld(server);
  const request = await world.closed(['50000', '52000']);
  const [director, phone] = await Promise.all([
    open(`/requests/${request.id}`, { as: world.director }),
    open('/jobs', { as: world.transporters[1] }),
  ]);
  await director.tap('Offer less to Sample Roadlines B');
  await director.type('Your offer', '49,000');
  await director.screenshot('offer-sheet');
  await director.tap('Send offer');
  await director.see('Offered ₹49,000: waiting for an answer');
  await director.screenshot('offer-waiting');

  await phone.tap(/Answer offer/);
  await phone.see('Your quote of ₹52,000 stands');
  await phone.screenshot('offer');
  await phone.tap('Accept ₹49,000');
  await phone.see('You accepted the offer of ₹49,000.');
  await director.see('Accepted an offer');
});
