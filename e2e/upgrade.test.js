import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { eventually } from '../server/test/support/processes.js';
import { createWorld, SAMPLE_PNG } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { tour } from './support/inspection/tour.js';
import { restartOffline } from './support/signal.js';

// What release 1.0.0's app stored for its demo's transporter and Director, once they had opened
// every list and load. The transporter then tapped Delayed and Reached, and added a proof of
// delivery, with no signal.
const STORED = String(
  gunzipSync(fs.readFileSync(new URL('fixtures/phones-1.0.0.json.gz', import.meta.url))),
);
const OLD = JSON.parse(STORED);

const { server, open } = await startApp({ startsAt: OLD.storedAt });

/** Runs in the page. The bytes of a waiting paper are kept under its entry's id. */
async function fillStorage({ stored, fileBytes }) {
  const resultOf = (call) =>
    new Promise((resolve) => (call.onsuccess = () => resolve(call.result)));
  const opening = indexedDB.open('keyval-store');
  opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
  const database = await resultOf(opening);
  for (const [key, value] of Object.entries(stored)) {
    localStorage.setItem(key, JSON.stringify(value));
    if (value.type !== 'paper') continue;
    const files = database.transaction('keyval', 'readwrite').objectStore('keyval');
    await resultOf(files.put(new Uint8Array(fileBytes).buffer, value.id));
  }
}

/** The first opening of this release, with no signal. `as` and `job` take the stored ones' ids. */
async function openUpgraded(who, as, job) {
  const { user } = OLD[who].session;
  const text = STORED.replaceAll(user.id, as.user.id)
    .replaceAll(user.companyId, as.user.companyId)
    .replaceAll(OLD.requests.inTransit, job.id);
  const { requests, [who]: stored } = JSON.parse(text);
  Object.assign(stored.session, { accessToken: as.accessToken, refreshToken: as.refreshToken });
  stored.serverData.timestamp = Date.now();
  stored.serverClockOffset = Date.parse(OLD.storedAt) - Date.now();

  const phone = await open('/');
  await phone.see('Mobile number');
  await phone.goOffline();
  await phone.page.evaluate(fillStorage, { stored, fileBytes: [...SAMPLE_PNG] });
  return { phone, requests, bringSignalBack: await restartOffline(phone) };
}

/** Every list must show what was stored, and no load may crash or show a hole. */
async function assertWhole(phone, lists, requests) {
  const stops = [
    ...lists.map(([link, words]) => ({ name: link, link, act: () => phone.see(words) })),
    ...Object.entries(requests).map(([name, id]) => ({ name, link: `/requests/${id}` })),
  ];
  const looks = [['light', { width: 360, height: 640 }]];
  const how = { title: 'upgraded', language: 'en', looks, withAxe: false };
  assert.deepEqual(await tour(phone, how, stops), []);
}

test("a transporter's phone from 1.0.0 opens with no signal, and later sends all that waited", async () => {
  const world = await createWorld(server, { transporters: 1 });
  const job = await world.inTransit();
  const upgraded = await openUpgraded('transporter', world.transporters[0], job);
  const { phone, requests, bringSignalBack } = upgraded;
  const lists = [
    ['/jobs', 'Vapi → Indore'],
    ['/bids', 'Sample Mills'],
    ['/money', 'Sample Mills'],
    ['/earnings', /₹\d/],
    ['/fleet', 'GJ 15'],
    ['/notifications', 'New invitation'],
    [`/requests/${job.id}`, 'Waiting to send'],
  ];
  await assertWhole(phone, lists, requests);

  await phone.page.goto('/jobs');
  await bringSignalBack(() => {});
  await eventually(async () => assert.doesNotMatch(await phone.storedText(), /outbox:/));
  const { state, tripEvents, documents } = await world.detail(job);
  assert.equal(state, 'delivered');
  assert.deepEqual(
    tripEvents.map(({ status, note }) => [status, note]),
    [
      ['loaded', null],
      ['delayed', 'Truck broke down'],
      ['reached', null],
    ],
  );
  assert.deepEqual(
    documents.map(({ kind }) => kind),
    ['pod'],
  );
  assert.deepEqual(await world.director.get(`/documents/${documents[0].id}/file`), SAMPLE_PNG);
  await phone.control('Quote 0').waitFor();
});

test("a Director's phone from 1.0.0 opens with no signal", async () => {
  const world = await createWorld(server, { transporters: 1 });
  const { phone, requests } = await openUpgraded('director', world.director, await world.publish());
  const lists = [
    ['/requests', 'Vapi → Delhi'],
    ['/payments', 'Sample Roadlines'],
    ['/notifications', /#10\d\d/],
  ];
  await assertWhole(phone, lists, requests);
});
