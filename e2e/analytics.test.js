import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addStaff } from '../server/test/support/people.js';
import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

const { server, open } = await startApp();

test('analytics show spend and rates only with price access', async () => {
  const world = await createWorld(server);
  await world.delivered(['50000', '52000']);
  const director = await open('/analytics', { as: world.director });
  await director.see('₹50,000');
  await director.see('₹5.00/kg');

  const staff = await open('/analytics', { as: await addStaff(server, world.director) });
  await staff.see('1 of 1 delivery');
  await staff.see('Quotes per request');
  assert.equal(await staff.text(/₹|spend|rate/i).count(), 0);
});
