import { test } from 'node:test';

import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { sendQuote } from './support/quoting.js';

const { server, open } = await startApp();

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
