import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

const { server, open } = await startApp();

test('with the network off, Requests shows the error with Retry and stays signed in', async () => {
  const world = await createWorld(server);
  await world.publish();
  const director = await open('/more', { as: world.director });
  await director.untilLive();
  await director.goOffline();
  await director.tap('Requests');
  await director.see("Couldn't reach the server");
  await director.tap('Retry');
  await director.see('You are still signed in.');
  assert.equal(await director.text('No requests yet').count(), 0);

  await director.goOnline();
  await director.see('Vapi → Indore');
  await director.tap('More');
  await director.goOffline();
  await director.tap('Requests');
  await director.see('Saved copy from');
  await director.see('Vapi → Indore');
});

test('each card has the key figure of its state, and the list filters and searches', async () => {
  const world = await createWorld(server);
  await world.delivered(['50000']);
  await world.publish({ drop: { text: 'Sector 18', placeId: 'gurugram-hr' } });
  const director = await open('/requests', { as: world.director });
  await director.control(/Vapi → Indore.*₹50,000 · ₹5.00\/kg.*On time/).waitFor();
  await director.control(/Vapi → Gurugram.*No quotes yet.*left/).waitFor();

  await director.tap('Delivered');
  await director.seeNo('Vapi → Gurugram');
  await director.type('Town, name, truck or number', 'Gurgaon');
  await director.see('Nothing matches');
  await director.tap('All');
  await director.see('Vapi → Gurugram');
  await director.seeNo('Vapi → Indore');
});
