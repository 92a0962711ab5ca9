import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addStaff } from '../support/people.js';
import { serverForFile } from '../support/suite.js';
import { createWorld, quote } from '../support/world.js';

const server = serverForFile();

test('the Director sees who has looked at prices, by whichever screen', async () => {
  const world = await createWorld(server);
  const { director } = world;
  const reader = await addStaff(server, director, { canSeePrices: true, name: 'Sample Reader' });
  const blind = await addStaff(server, director);
  const request = await world.publish();
  const { id: quoteId } = await quote(world.transporters[0], request, '50000');
  const viewers = async () => (await world.detail(request)).priceViewers.map(({ name }) => name);

  await world.detail(request, reader);
  assert.deepEqual(await viewers(), []);
  await world.close(request);
  await world.detail(request, blind);
  await reader.get('/audit');
  await director.post(`/requests/${request.id}/award`, { quoteId });
  assert.deepEqual(await viewers(), ['Sample Reader', 'Sample Director']);
  assert.equal((await world.detail(request, reader)).priceViewers, undefined);
});

test('a card that shows no amount is not a look at the prices', async () => {
  const world = await createWorld(server);
  const reader = await addStaff(server, world.director, {
    name: 'Sample Reader',
    canSeePrices: true,
  });
  const request = await world.publish();
  const { id: quoteId } = await quote(world.transporters[0], request, '50000');
  await world.close(request);
  await world.director.post(`/requests/${request.id}/award`, { quoteId });
  await world.director.post(`/requests/${request.id}/take-back`, { reason: 'Wrong transporter' });

  const { items } = await reader.get('/requests');
  assert.equal(items[0].purchaseCost, undefined);
  const { priceViewers } = await world.detail(request);
  assert.deepEqual(
    priceViewers.map(({ name }) => name),
    ['Sample Director'],
  );
});

test('counting the bell is no look at the price in its newest news, and reading that news is', async () => {
  const world = await createWorld(server);
  const reader = await addStaff(server, world.director, { canSeePrices: true });
  const request = await world.closed();
  await world.director.put(`/quotes/${request.quotes[0].id}/offer`, { amount: '48000' });
  const answer = { accept: true, amountTotal: '48000.00' };
  await world.transporters[0].post(`/requests/${request.id}/answer-offer`, answer);
  const hasLooked = async () =>
    (await world.detail(request)).priceViewers.some(({ userId }) => userId === reader.user.id);
  assert.equal((await reader.get('/notifications?brief=true')).unreadCount, 1);
  assert.equal(await hasLooked(), false);
  await reader.get('/notifications?limit=1');
  assert.equal(await hasLooked(), true);
});
