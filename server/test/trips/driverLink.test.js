import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '#domain/time.js';
import { findFaults } from '../../check/index.js';
import { createClient, refused } from '../support/client.js';
import { addStaff, join, newPhone } from '../support/people.js';
import { serverForFile, tasksOf } from '../support/suite.js';
import { createWorld, dispatch, driverCode, paperForm, report } from '../support/world.js';

const server = serverForFile();

const driverOf = async (transporter, request) =>
  createClient(server.url, { accessToken: await driverCode(transporter, request) });
const tap = (driver, status, extra) => driver.post('/driver/trip-events', { status, ...extra });
const sendProof = (driver, fields = {}) => driver.post('/driver/proof', paperForm(fields));
const hasEnded = (driver) => refused(driver.get('/driver/trip'), 'unauthenticated');

async function onTheRoad() {
  const world = await createWorld(server, { transporters: 1 });
  const [winner] = world.transporters;
  const request = await world.inTransit();
  return { world, winner, request, driver: await driverOf(winner, request) };
}

test("a driver takes a load from loading to its proof, and the log says that it was the driver's doing", async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [winner] = world.transporters;
  const request = await world.awarded(undefined, { instructions: 'Take 5,000 from the gate' });
  await refused(driverCode(winner, request), 'assign_first');
  await dispatch(winner, request);
  const driver = await driverOf(winner, request);
  const trip = await driver.get('/driver/trip');
  assert.deepEqual([trip.drop.text, trip.nextStatuses], ['Godown 4', ['loaded', 'delayed']]);
  assert.doesNotMatch(JSON.stringify(trip), /5,000|\d\.\d\d"/);

  await refused(sendProof(driver), 'load_first');
  await refused(tap(driver, 'reached'), 'load_first');
  await tap(driver, 'loaded');
  await refused(tap(driver, 'delayed', { note: 'Typed' }), 'required', { field: 'reason' });
  await tap(driver, 'delayed', { reason: 'traffic' });
  await driver.put('/driver/position', { lat: 21.5, lon: 74 });
  await tap(driver, 'reached');
  await sendProof(driver, { kind: 'freight_bill', showsPrice: true });

  const staff = await addStaff(server, world.director);
  const { state, award, tripEvents, documents } = await world.detail(request, staff);
  assert.deepEqual([state, award.position.lat], ['delivered', 21.5]);
  assert.ok(tripEvents.every((one) => one.isByDriver && one.createdByName === award.driverName));
  const [{ kind, uploadedByName, fileUrl }] = documents;
  assert.deepEqual([kind, uploadedByName, Boolean(fileUrl)], ['pod', award.driverName, true]);
  assert.deepEqual(
    (await tasksOf(winner, request)).map(({ paperKind }) => paperKind),
    ['lr'],
  );

  await winner.put(`/drivers/${award.driverId}`, {
    name: 'Sample Renamed',
    phone: award.driverPhone,
  });
  const entries = await staff.all(`/audit?requestId=${request.id}&kind=trips`);
  assert.deepEqual(
    entries.map(({ actorId, actorName }) => [actorId, actorName]),
    Array(4).fill([award.driverId, award.driverName]),
  );
  const checked = await findFaults(server.db, server.config.dataDir);
  assert.deepEqual(
    checked.flatMap(({ faults }) => faults),
    [],
  );
});

test("a driver undoes its own last status for ten minutes, and nobody else's", async () => {
  const { world, winner, request, driver } = await onTheRoad();
  const undo = ({ id }) => driver.post(`/driver/trip-events/${id}/undo`);
  await refused(undo(await report(winner, request, 'on_way')), 'not_found');
  assert.equal((await driver.get('/driver/trip')).canUndo, false);
  await undo(await tap(driver, 'reached'));
  assert.equal((await world.detail(request)).state, 'in_transit');

  const reached = await tap(driver, 'reached');
  server.clock.advance(11 * MINUTE);
  await refused(undo(reached), 'undo_too_late');
});

test('a link is for one job, though its driver has another', async () => {
  const { world, winner, request, driver } = await onTheRoad();
  const { truckId, driverId } = (await world.detail(request)).award;
  const second = await world.inTransit();
  await winner.put(`/requests/${second.id}/assignment`, { truckId, driverId });
  const onSecond = await tap(await driverOf(winner, second), 'on_way');
  await refused(driver.post(`/driver/trip-events/${onSecond.id}/undo`), 'not_found');
  assert.equal((await driver.get('/driver/trip')).number, request.number);
  await assert.rejects(driver.connect(), /socket closed/);
});

test('a link stands until it is revoked, and the next one is another', async () => {
  const { world, winner, request, driver } = await onTheRoad();
  assert.equal(await driverCode(winner, request), driver.accessToken);
  assert.ok(
    (await world.detail(request, winner)).driverUrl.endsWith(`/driver/#${driver.accessToken}`),
  );
  await winner.delete(`/requests/${request.id}/driver-link`);
  assert.equal((await world.detail(request, winner)).driverUrl, null);
  await (await driverOf(winner, request)).get('/driver/trip');
  await hasEnded(driver);
  await refused(tap(driver, 'reached'), 'unauthenticated');
});

test('a link outlives a change of truck, but not of driver, even back again', async () => {
  const { world, winner, request, driver } = await onTheRoad();
  const { driverId } = (await world.detail(request)).award;
  const truck = await winner.post('/trucks', {
    number: 'GJ15ZZ0001',
    type: 'Open',
    capacityKg: 12000,
  });
  const assign = (id) =>
    winner.put(`/requests/${request.id}/assignment`, { truckId: truck.id, driverId: id });
  await assign(driverId);
  assert.equal((await driver.get('/driver/trip')).truckNumber, 'GJ15ZZ0001');
  await assign((await winner.post('/drivers', { name: 'Sample Relief', phone: newPhone() })).id);
  await assign(driverId);
  await hasEnded(driver);
});

test('a link ends three days after Reached, with its job, and with the colleague who made it', async () => {
  const { world, winner, request, driver } = await onTheRoad();
  await tap(driver, 'reached');
  server.clock.advance(3 * DAY - 5 * MINUTE);
  await sendProof(driver);
  server.clock.advance(5 * MINUTE);
  await hasEnded(driver);
  await refused(driverCode(winner, request), 'already_delivered');

  const next = await world.awarded();
  await dispatch(winner, next);
  const colleague = await join(server, winner, 'transporter');
  const byColleague = await driverOf(colleague, next);
  await winner.delete(`/team/${colleague.user.id}`);
  await hasEnded(byColleague);
  const byFounder = await driverOf(winner, next);
  await byFounder.get('/driver/trip');
  await world.director.post(`/requests/${next.id}/take-back`, { reason: 'No truck came' });
  await hasEnded(byFounder);
});

test('a link takes ten photos', async () => {
  const { driver } = await onTheRoad();
  await Promise.all(Array.from({ length: 10 }, () => sendProof(driver)));
  await refused(sendProof(driver), 'too_many', { params: { limit: 10 } });
});
