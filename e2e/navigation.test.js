import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addStaff } from '../server/test/support/people.js';
import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

const { server, open } = await startApp();

async function tabsOf(as) {
  const phone = await open('/', { as });
  const tabs = phone.page.getByRole('tab');
  await tabs.first().waitFor();
  return tabs.evaluateAll((all) => all.map((tab) => tab.ariaLabel));
}

test('each role has its own four tabs', async () => {
  const { director, transporters } = await createWorld(server);
  assert.deepEqual(await tabsOf(transporters[0]), ['Jobs', 'Bids', 'Money', 'Profile']);
  assert.deepEqual(await tabsOf(director), ['Requests', 'Map', 'Payments', 'More']);
  assert.deepEqual(await tabsOf(await addStaff(server, director)), [
    'Requests',
    'Map',
    'Transporters',
    'More',
  ]);
});

test('a list is fetched again when it is revisited', async () => {
  const world = await createWorld(server);
  const phone = await open('/requests', { as: world.director });
  await phone.see('No requests yet');
  await phone.untilLive();
  await phone.tap('More');
  await world.publish();
  await phone.tap('Requests');
  await phone.see('Vapi → Indore');
});

test('a notification opens a tab in place of the inbox', async () => {
  const world = await createWorld(server);
  await world.pay(await world.delivered(), '20000');
  const phone = await open('/notifications', { as: world.transporters[0] });
  await phone.tap(/Payment recorded/);
  await phone.see('₹30,000');
  assert.equal(await phone.page.getByRole('tablist', { includeHidden: true }).count(), 1);
});

test('losing price access clears an open screen and the stored copy at once', async () => {
  const world = await createWorld(server);
  const request = await world.awarded(['51347']);
  const staff = await addStaff(server, world.director, { canSeePrices: true });
  const phone = await open(`/requests/${request.id}`, { as: staff });
  await phone.see('51,347');
  await phone.page.waitForFunction(() => localStorage.serverData?.includes('51347'));

  await world.director.patch(`/team/${staff.user.id}`, { canSeePrices: false });
  await phone.seeNo('51,347');
  await phone.see('Indore');
  assert.doesNotMatch(await phone.storedText(), /51347/);
});
