import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, later, MINUTE } from '#domain/time.js';
import { adjust } from '../server/test/support/accounts.js';
import { signIn } from '../server/test/support/people.js';
import { eventually } from '../server/test/support/processes.js';
import { createWorld, dispatch, report } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { sheetsClosed } from './support/page.js';

const { server, open } = await startApp();

async function openJob(state, options) {
  const world = await createWorld(server, { transporters: 1 });
  const request = await world[state]();
  const [owner] = world.transporters;
  const phone = await open(`/requests/${request.id}`, { as: owner, ...options });
  return { world, request, owner, phone };
}

test('the winner adds a truck and driver in place, and is warned of a truck that is too small', async () => {
  const { world, request, phone } = await openJob('awarded');
  await phone.tap('Confirm job');

  await phone.tap('Add a truck');
  await phone.type('Truck number', 'MH12AB12O4');
  await phone.type('Capacity', '9');
  await phone.tap('Save');
  await phone.tap('Use MH 12 AB 1204');
  await phone.tap('Use 9 MT');
  await phone.tap('Save');
  await sheetsClosed(phone);
  await phone.see('It carries 9 t, and the load is 10 t.');

  await phone.tap('Add a driver');
  await phone.type("Driver's name", 'Sample Driver 1');
  await phone.type("Driver's mobile number", '98765 4321');
  await phone.tap('Save');
  await phone.see('Some digits are missing');
  await phone.type("Driver's mobile number", '\u202a+91 98765-43210\u202c');
  await phone.tap('Save');
  await sheetsClosed(phone);
  await phone.tap('Send truck details');
  await phone.see('Load at Vapi');

  await phone.tap('Change truck or driver');
  await phone.tap('Truck: MH 12 AB 1204');
  await phone.tap('Add a truck');
  await phone.type('Truck number', '22 bh 1234 aa');
  await phone.type('Capacity', '250 qtl');
  await phone.tap('Save');
  await phone.control('Truck: 22 BH 1234 AA').waitFor();
  await phone.seeNo('may be too small');
  await phone.field('Capacity').waitFor({ state: 'detached' });
  await phone.tap('Save');
  await sheetsClosed(phone);
  const { award } = await world.detail(request);
  assert.deepEqual([award.truckNumber, award.driverPhone], ['22BH1234AA', '+919876543210']);
});

test('the pickers offer the last free pair and mark one on another job, and a deleted truck stays', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [owner] = world.transporters;
  const { award: free } = await world.detail(await world.delivered());
  const onTheRoad = await world.inTransit();
  await owner.put(`/requests/${onTheRoad.id}/assignment`, {
    truckId: (await world.detail(onTheRoad)).award.truckId,
    driverId: (await owner.post('/drivers', { name: 'Sample Second', phone: '9800000776' })).id,
  });
  const request = await world.awarded();
  const phone = await open(`/requests/${request.id}`, { as: owner });
  await phone.tap('Confirm job');
  await phone.see('Same as last time');
  await phone.screenshot('job-last-pair');
  await phone.tap(/^Truck/);
  await phone.see(`On #${onTheRoad.number} for ${request.shipperName}`);
  await phone.screenshot('job-truck-picker');
  await phone.tap('Close');
  await sheetsClosed(phone);
  await phone.tap(/Same as last time/);
  await phone.tap('Send truck details');
  await phone.see('Load at Vapi');
  await phone.screenshot('job-with-truck');

  await owner.delete(`/trucks/${free.truckId}`);
  await owner.post('/drivers', { name: 'Sample Relief', phone: '9800000777' });
  await phone.page.reload();
  await phone.untilLive();
  await phone.tap('Change truck or driver');
  await phone.tap(/^Driver:/);
  await phone.tap(/Sample Relief/);
  await phone.tap('Save');
  await sheetsClosed(phone);
  const { award } = await world.detail(request);
  assert.deepEqual([award.truckNumber, award.driverName], [free.truckNumber, 'Sample Relief']);

  await phone.tap('Change truck or driver');
  await phone.tap(/^Driver:/);
  await phone.tap(/Sample Second/);
  const { truckId } = (await world.detail(onTheRoad)).award;
  await owner.put(`/requests/${request.id}/assignment`, { truckId });
  await phone.tap('Save');
  await sheetsClosed(phone);
  const { award: both } = await world.detail(request);
  assert.deepEqual([both.truckId, both.driverName], [truckId, 'Sample Second']);
});

test('a saved truck is one truck however it is typed, and deleting it leaves its job whole', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const request = await world.inTransit();
  const [owner] = world.transporters;
  const { award } = await world.detail(request);
  const serial = award.truckNumber.slice(-4);
  const phone = await open('/profile', { as: owner });
  await phone.tap('Trucks and drivers');

  await phone.tap('Add a truck');
  await phone.type('Truck number', `mh-12 ab ${serial}`);
  await phone.type('Truck type', '32 ft container');
  await phone.type('Capacity', '9.5 टन');
  await phone.tap('Save');
  await phone.see('You have already saved this truck.');
  await phone.type('Truck number', 'DL 1L AB 123');
  await phone.tap('Save');
  await phone.see('32 ft container · 9.5 t');

  await phone.tap(/Sample Driver/);
  await phone.type("Driver's mobile number", '09876543210');
  await phone.tap('Save');
  await phone.see('+91 98765 43210');

  await phone.tap(new RegExp(`MH 12 AB ${serial}`));
  await phone.tap('Delete');
  await phone.page
    .getByRole('dialog', { name: /^Delete MH/ })
    .getByText('Delete', { exact: true })
    .click();
  await phone.seeNo(`MH 12 AB ${serial}`);
  assert.deepEqual((await world.detail(request)).award, award);
});

test("Reached delivers the shipment, and the shipper's card shows its lateness", async () => {
  const world = await createWorld(server, { transporters: 1 });
  const request = await world.inTransit();
  server.clock.set(later(request.expectedDelivery, 5 * HOUR - 30 * MINUTE));
  const [owner, director] = await Promise.all(
    [world.transporters[0], world.director].map(({ user }) =>
      signIn(server, { phone: user.phone }),
    ),
  );
  const phone = await open(`/requests/${request.id}`, { as: owner });
  const desk = await open('/requests', { as: director });
  await desk.untilLive();

  await phone.tap('Reached');
  await phone.see(/5 h late/);
  const card = desk.control(new RegExp(`#${request.number}`));
  await card.getByText('Delivered').waitFor();
  await card.getByText(/5 h late/).waitFor();
  assert.equal((await world.detail(request, director)).state, 'delivered');
});

test('a status is undone by the transporter, and corrected by the Director with a reason', async () => {
  const { world, request, owner, phone } = await openJob('inTransit');
  await phone.tap('Reached');
  await phone.see(/^Received/);
  await phone.tap('Undo Reached');
  await phone.see('Taken back by Sample Owner');
  await phone.see('Deliver to Indore');

  await report(owner, request, 'on_way');
  const desk = await open(`/requests/${request.id}`, { as: world.director });
  await desk.see('Taken back by Sample Owner');
  await desk.tap('Take back last status');
  await desk.tap('Tapped by mistake');
  await phone.see('Taken back by Sample Director · Tapped by mistake');

  await desk.tap('Mark delivered');
  await desk.type('Reason', 'The consignee phoned');
  await desk.tap('Mark delivered');
  await phone.see('The consignee phoned');
  await phone.control('Send the proof of delivery').waitFor();
  assert.equal(await phone.control('Undo Reached').count(), 0);
});

test('a position goes only after "I am with the truck", and statuses work when it is refused', async () => {
  const geolocation = { latitude: 21.17, longitude: 72.83 };
  const { world, request, phone } = await openJob('inTransit', { geolocation, permissions: [] });
  const withTruck = /I am with the truck/;
  await phone.tap(withTruck);
  await phone.see('Location is not allowed');

  await phone.context.grantPermissions(['geolocation']);
  await phone.tap('On the way');
  await eventually(async () => assert.equal((await world.detail(request)).tripStatus, 'on_way'));
  assert.ok(!(await world.detail(request)).award.position);

  await phone.tap(withTruck);
  await phone.see(/Position sent \d\d:\d\d/);
  const { lat, lon } = (await world.detail(request)).award.position;
  assert.deepEqual([lat, lon], [21.17, 72.83]);
});

test('backing out asks first, and the shipper sees the reason', async () => {
  const { world, request, owner, phone } = await openJob('awarded');
  await dispatch(owner, request);
  await phone.tap('Back out of this job');
  await phone.tap('Back out');
  await phone.tap('No driver is free');
  await phone.seeNo('Next step');

  const desk = await open(`/requests/${request.id}`, { as: world.director });
  await desk.see('Sample Roadlines A backed out');
  await desk.see('No driver is free');
});

test('the confirm card has the freight after a deduction, and the cancel sheet names who loses it', async () => {
  const { world, request, phone } = await openJob('awarded');
  await adjust(world, request, 'other', '-1500');
  await phone.page.reload();
  await phone.see('Freight ₹48,500 · Loading');
  const director = await open(`/requests/${request.id}`, { as: world.director });
  await director.tap('More actions');
  await director.tap(/^Cancel/);
  await director.see('Sample Roadlines A loses the job');
});
