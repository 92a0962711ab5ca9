import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isRunning, statusesOffered } from '../trip.js';

const AT = '2027-01-06T06:00:00.000Z';
const onTheRoad = { confirmedAt: AT, truckId: 'truck', loadedAt: AT };

test('an award runs on after delivery, until it is ended', () => {
  const awards = [undefined, onTheRoad, { deliveredAt: AT }, { endedAt: AT }];
  assert.deepEqual(awards.map(isRunning), [false, true, true, false]);
});

test('only a delay is offered twice in a row', () => {
  const offeredAfter = (tripStatus) => statusesOffered({ ...onTheRoad, tripStatus });
  assert.deepEqual(offeredAfter('on_way'), ['reached', 'delayed']);
  assert.deepEqual(offeredAfter('delayed'), ['on_way', 'reached', 'delayed']);
});
