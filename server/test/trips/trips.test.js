import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, later, MINUTE } from '#domain/time.js';
import { refused } from '../support/client.js';
import { addDispatcher, addStaff, newPhone } from '../support/people.js';
import { inboxOf, serverForFile, tasksOf } from '../support/suite.js';
import { createWorld, dispatch, report } from '../support/world.js';

const server = serverForFile();

const undo = (who, event, reason) => who.post(`/trip-events/${event.id}/undo`, { reason });

test('a trip keeps its order, and a delay takes a note and changes no state', async () => {
  const world = await createWorld(server);
  const [winner, loser] = world.transporters;
  const request = await world.awarded(['50000', '52000']);
  await refused(report(winner, request, 'loaded'), 'confirm_first');
  await refused(report(loser, request, 'loaded'), 'not_found');
  await dispatch(winner, request);
  await refused(report(winner, request, 'reached'), 'load_first');
  await refused(report(winner, request, 'delayed'), 'required', { field: 'note' });
  await report(winner, request, 'delayed', { note: 'Puncture' });
  assert.equal((await world.detail(request)).state, 'awarded');
  await report(winner, request, 'loaded');
  await refused(report(winner, request, 'loaded'), 'already_loaded');
  await refused(
    winner.post(`/requests/${request.id}/back-out`, { reason: 'No' }),
    'already_loaded',
  );

  server.clock.set(later(request.expectedDelivery, 4.5 * HOUR));
  await report(winner, request, 'reached');
  server.clock.advance(DAY);
  const { state, latenessHours } = (await world.director.get('/requests')).items[0];
  assert.deepEqual([state, latenessHours], ['delivered', 5]);
});

test('a status keeps the time it was tapped, within what is possible', async () => {
  const world = await createWorld(server);
  const [winner] = world.transporters;
  const request = await world.inTransit();
  server.clock.advance(HOUR);
  const at = later(world.now(), -20 * MINUTE);
  assert.equal((await report(winner, request, 'on_way', { at })).at, at);
  assert.equal((await report(winner, request, 'on_way', { at: '1970-01-01T00:00:00Z' })).at, at);
  const fromTheFuture = await report(winner, request, 'reached', { at: later(at, 400 * DAY) });
  assert.equal(fromTheFuture.at, fromTheFuture.receivedAt);
});

test('the last status can be undone for ten minutes, and by the Director with a reason', async () => {
  const world = await createWorld(server);
  const {
    director,
    transporters: [winner],
  } = world;
  const request = await world.inTransit();
  const [loaded] = (await world.detail(request)).tripEvents;
  const reached = await report(winner, request, 'reached');
  await refused(undo(winner, loaded), 'not_last_status');
  await undo(winner, reached);
  assert.deepEqual(
    (await tasksOf(winner, request)).map(({ paperKind }) => paperKind),
    ['lr'],
  );

  server.clock.advance(11 * MINUTE);
  await refused(undo(winner, loaded), 'undo_too_late');
  await refused(undo(director, loaded), 'reason_required');
  await undo(director, loaded, 'Never loaded');
  assert.equal((await world.detail(request)).state, 'awarded');
  const marked = await director.post(`/requests/${request.id}/deliver`, {
    reason: 'Consignee rang',
  });
  await refused(undo(winner, marked), 'undo_too_late');
  assert.equal((await world.detail(request)).state, 'delivered');
});

test('editing or deleting a truck leaves past jobs alone, and a number is one truck', async () => {
  const world = await createWorld(server);
  const [winner] = world.transporters;
  const request = await world.delivered();
  const [truck] = await winner.all('/trucks');
  const retyped = { ...truck, number: truck.number.toLowerCase().replace('ab', '-ab ') };
  await refused(winner.post('/trucks', retyped), 'truck_exists');
  await winner.delete(`/trucks/${truck.id}`);
  assert.equal((await world.detail(request)).award.truckNumber, truck.number);
  assert.equal((await winner.post('/trucks', retyped)).number, truck.number);
});

test('a delay has a reason that all see, and a note for its writer and those with prices', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [winner] = world.transporters;
  const staff = await addStaff(server, world.director);
  const dispatcher = await addDispatcher(server, winner);
  const request = await world.inTransit();
  await report(winner, request, 'delayed', { reason: 'breakdown' });
  await report(winner, request, 'delayed', { note: 'Waiting for the 35,000 advance' });
  await report(dispatcher, request, 'delayed', { reason: 'other', note: 'Driver is ill' });
  const delaysSeenBy = async (viewer) =>
    (await world.detail(request, viewer)).tripEvents.slice(1).map((one) => one.note ?? one.reason);

  assert.deepEqual(await delaysSeenBy(staff), ['breakdown', null, 'other']);
  assert.deepEqual(await delaysSeenBy(dispatcher), ['breakdown', null, 'Driver is ill']);
  assert.match((await delaysSeenBy(world.director))[1], /35,000/);
  assert.doesNotMatch(JSON.stringify(await staff.all('/audit')), /35,000|is ill/);
});

test("a Reached that waited for a signal keeps its time, though a colleague's Delayed came first", async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [winner] = world.transporters;
  const request = await world.inTransit();
  const reachedAt = later(request.expectedDelivery, -2 * HOUR);
  server.clock.set(later(reachedAt, 5.5 * HOUR));
  await report(winner, request, 'delayed', { reason: 'traffic' });
  await report(winner, request, 'reached', { at: reachedAt });

  const { deliveredAt, latenessHours, tripStatus } = await world.detail(request);
  assert.deepEqual([deliveredAt, latenessHours, tripStatus], [reachedAt, 0, 'reached']);
  assert.equal((await world.director.get(`/transporters/${winner.companyId}`)).onTimeCount, 1);
});

test('changing the driver keeps a truck that was deleted, and the shipper hears of each change', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [winner] = world.transporters;
  const request = await world.inTransit();
  const { truckId, truckNumber, driverId } = (await world.detail(request)).award;
  const assign = (id) =>
    winner.put(`/requests/${request.id}/assignment`, { truckId, driverId: id });
  await winner.delete(`/trucks/${truckId}`);
  await assign(driverId);
  const relief = await winner.post('/drivers', { name: 'Sample Relief', phone: newPhone() });
  assert.equal((await assign(relief.id)).truckNumber, truckNumber);
  await undo(winner, await report(winner, request, 'reached'));

  const news = (await inboxOf(world.director, request)).slice(-4);
  assert.deepEqual(
    news.map(({ type, params }) => [type, params.status]),
    [
      ['trip_status', 'loaded'],
      ['truck_changed', undefined],
      ['trip_status', 'reached'],
      ['trip_undone', 'reached'],
    ],
  );
});

test("changing only the driver keeps a colleague's change of truck, and a first pick needs both", async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [winner] = world.transporters;
  const assign = ({ id }, changes) => winner.put(`/requests/${id}/assignment`, changes);
  const request = await world.inTransit();
  const truck = await winner.post('/trucks', {
    number: 'GJ15AT0077',
    type: 'Open',
    capacityKg: 12000,
  });
  const driver = await winner.post('/drivers', { name: 'Sample Relief', phone: newPhone() });
  await assign(request, { truckId: truck.id });
  const { truckId, driverId } = await assign(request, { driverId: driver.id });
  assert.deepEqual([truckId, driverId], [truck.id, driver.id]);

  const next = await world.awarded();
  await winner.post(`/requests/${next.id}/confirm`);
  await refused(assign(next, { truckId }), 'required', { field: 'driverId' });
});

test('the start of position sharing is audited, and not each position', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [winner] = world.transporters;
  const request = await world.inTransit();
  for (const minutes of [0, 2, 2, 25, 31, 2]) {
    server.clock.advance(minutes * MINUTE);
    await winner.put(`/requests/${request.id}/position`, { lat: 21 + minutes / 100, lon: 73 });
  }
  const entries = await server.db.query(
    `select 1 from audit_entries where company_id = $1 and action like 'award.position%'`,
    [winner.companyId],
  );
  assert.equal(entries.length, 2);
  assert.equal((await world.detail(request)).award.position.lat, 21.02);
});
