import assert from 'node:assert/strict';
import { test } from 'node:test';
import { awardTrucks, closedLot, requestsOf } from '../server/test/support/lots.js';
import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { takeStep } from './support/requestForm.js';

const { server, open } = await startApp();

const choose = (phone, group, name) =>
  phone.page.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();

test('a transporter quotes once for several trucks, and finds a job for each that it wins', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const lot = await world.publish({ truckCount: 5 });
  const phone = await open('/jobs', { as: world.transporters[0] });
  await phone.tap(/5 × 10/);
  await choose(phone, 'How many trucks can you give?', '3');
  await phone.page.getByRole('textbox').fill('50000');
  await phone.tap('Send quote');
  await phone.see('Each, for up to 3 trucks');

  await world.close(lot);
  const [{ quoteId }] = (await world.detail(lot)).ranking;
  await awardTrucks(world, { ...lot, quotes: [{ id: quoteId }] }, [3]);
  await phone.see('Each truck that you won is a job of its own.');
  await phone.tap(new RegExp(`^#${lot.number + 2}`));
  await phone.control(/^Confirm/).waitFor();
});

test('the Director shares the trucks out in one sheet, with a reason for passing over the lowest', async () => {
  const world = await createWorld(server, { transporters: 3 });
  await world.delivered(['51000']);
  const lot = await closedLot(world, 5, [
    ['48000', 3],
    ['50000', 1],
    ['52000', 5],
  ]);
  const phone = await open('/requests', { as: world.director });
  await phone.tap('Needs you 2');
  await phone.tap('To award 1');
  await phone.tap(/5 trucks to award/);
  await phone.see('You last paid about ₹51,000 (₹5,100/tonne) on this route.');
  await phone.see('100% on time (1 of 1) · No back-outs');
  await phone.control('Call Sample Roadlines B').waitFor();

  await phone.tap('Award 5 trucks');
  await phone.see('₹2,46,000 in all');
  await choose(phone, 'Trucks for Sample Roadlines B', '0');
  await phone.tap(/^Award 4 of 5/);
  await phone.see('Give a reason');
  await phone.tap('More reliable');
  await phone.tap(/^Award 4 of 5/);
  await phone.see('4 trucks awarded');

  await phone.see('Lowest of the rest');
  await phone.tap(/^Award the lowest/);
  await phone.tap('Award');
  await phone.see('Has yet to confirm the job');
  await phone.control(new RegExp(`^#${lot.number + 4} · Sample Roadlines C`)).waitFor();
  assert.deepEqual(
    (await requestsOf(world, lot)).map(({ award }) => award.transporterName.at(-1)),
    ['B', 'A', 'A', 'A', 'C'],
  );
});

test("a draft shows its deadline and invitees, and an auction's console opens before it is live", async () => {
  const world = await createWorld(server);
  const draft = await world.publish({ publish: false });
  const phone = await open(`/requests/${draft.id}`, { as: world.director });
  await phone.see(/^Deadline: /);
  await phone.see('Sample Roadlines A, Sample Roadlines B');

  const auction = await world.auction({ auctionMinutes: 15 });
  await phone.page.goto(`/requests/${auction.id}`);
  await takeStep(phone, 'Open the auction console');
  await phone.see(/live in/i);
});
