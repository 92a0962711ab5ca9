import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, later, MINUTE } from '#domain/time.js';
import { refused } from '../support/client.js';
import { addStaff } from '../support/people.js';
import { serverForFile, tasksOf } from '../support/suite.js';
import { createWorld, dispatch, paperForm, report, SAMPLE_PNG } from '../support/world.js';

const server = serverForFile();

const undo = (who, event, reason) => who.post(`/trip-events/${event.id}/undo`, { reason });
const upload = (who, request, ...form) =>
  who.post(`/requests/${request.id}/documents`, paperForm(...form));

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

test('papers are taken by content, and a removed one brings its task back', async () => {
  const world = await createWorld(server);
  const {
    director,
    transporters: [winner],
  } = world;
  const request = await world.inTransit();
  await refused(upload(winner, request, { kind: 'lr' }, Buffer.from('<html>')), 'unsupported_file');
  const paper = await upload(winner, request, { kind: 'lr' });
  assert.deepEqual(await tasksOf(winner, request), []);

  await director.post(`/documents/${paper.id}/remove`, { reason: 'Wrong load' });
  assert.equal((await tasksOf(winner, request))[0].paperKind, 'lr');
  await refused(winner.get(`/documents/${paper.id}/file`), 'not_found');
  assert.deepEqual(await director.get(`/documents/${paper.id}/file`), SAMPLE_PNG);
  assert.equal((await world.detail(request, winner)).documents[0].removedReason, 'Wrong load');
});

test('a paper that shows a price is kept from Staff without prices and from the next winner', async () => {
  const world = await createWorld(server);
  const {
    director,
    transporters: [first, second],
  } = world;
  const staff = await addStaff(server, director);
  const request = await world.awarded(['50000', '52000']);
  const bill = await upload(first, request, { kind: 'freight_bill' });
  const file = `/documents/${bill.id}/file`;
  await refused(staff.get(file), 'forbidden');
  await refused(staff.patch(`/documents/${bill.id}`, { showsPrice: false }), 'forbidden');
  await first.patch(`/documents/${bill.id}`, { showsPrice: false });
  assert.deepEqual(await staff.get(file), SAMPLE_PNG);

  await director.post(`/requests/${request.id}/take-back`, { reason: 'No truck came' });
  await upload(director, request, { kind: 'other' });
  await director.post(`/requests/${request.id}/award`, { quoteId: request.quotes[1].id });
  await refused(second.get(file), 'not_found');
  assert.deepEqual((await world.detail(request, second)).documents, []);
});
