import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, later } from '#domain/time.js';
import { createWorld, quote } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

const { server, open } = await startApp();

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
