import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatTruckNumber } from '#domain/typed/truckNumber.js';
import { CONSIGNEES_CSV, TRANSPORTERS_XLSX } from '../server/test/support/importFiles.js';
import { awardTrucks, closedLot, requestsOf } from '../server/test/support/lots.js';
import { signIn } from '../server/test/support/people.js';
import { createWorld, dispatch, quote } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { startImport } from './support/outside.js';
import { pick, takeStep } from './support/requestForm.js';

const { server, open } = await startApp();

const choose = (phone, group, name) =>
  phone.page.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();

test('a desk imports its lists, publishes five trucks, awards them to two and finds one by its truck', async () => {
  const world = await createWorld(server, { transporters: 0 });
  const { director } = world;
  const desk = await open('/masters', { as: director, viewport: { width: 1280, height: 800 } });
  await startImport(desk, 'buyers.csv', CONSIGNEES_CSV);
  await desk.tap('Add 2');
  await desk.see('3 consignees');
  await desk.tap('Transporters');
  await startImport(desk, 'transporters.xlsx', TRANSPORTERS_XLSX);
  await desk.tap('Invite 2');
  await desk.control(/Sample Cargo.*Not joined/).waitFor();

  await desk.tap('Requests');
  await desk.tap('New request');
  await desk.type('Pickup', 'Plot 12, Vapi');
  await pick(desk, 'Consignee', /Sample Stores/);
  await pick(desk, 'Product', 'Cotton');
  await desk.type('Weight', '10 MT');
  await pick(desk, 'Truck type', '22 ft open');
  await desk.type('Number of trucks', '5');
  for (const choice of ['Tomorrow', 'In 2 h', 'North', 'Publish']) await desk.tap(choice);
  await desk.see('Invited (2)');
  const {
    items: [lot, ...others],
  } = await director.get('/requests');
  assert.deepEqual([lot.truckCount, lot.drop.town, others], [5, 'Gurugram', []]);

  const joined = [];
  for (const { invite } of (await director.get('/transporters?all=true')).items) {
    const transporter = await signIn(server, { phone: invite.phone, inviteCode: invite.code });
    await quote(transporter, lot, `${50000 + joined.length * 1000}`, { truckCount: 3 });
    joined.push(transporter);
  }
  await world.close(lot);
  await desk.returnToApp();
  await desk.tap('Award 5 trucks');
  await desk.tap(/^Award 5 of 5/);
  await desk.see('5 trucks awarded');
  const requests = await requestsOf(world, lot);
  const countOf = ({ companyId }) =>
    requests.filter(({ award }) => award.transporterCompanyId === companyId).length;
  assert.deepEqual(joined.map(countOf), [3, 2]);

  await dispatch(joined[0], requests[2]);
  const { truckNumber } = (await world.detail(requests[2])).award;
  await desk.type('Town, name, truck or number', truckNumber.slice(-6).toLowerCase());
  await desk.see('1 request');
  await desk.tap(new RegExp(`^#${requests[2].number} .*${formatTruckNumber(truckNumber)}`));
  await desk.page.waitForURL(`**/requests/${requests[2].id}`);
  await desk.see('One of 5 trucks');
  await desk.see('The truck is named, and has yet to load');
  await desk.see(formatTruckNumber(truckNumber));
});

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
