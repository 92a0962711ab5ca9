import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { MINUTE, msBetween } from '#domain/time.js';
import { join } from '../server/test/support/people.js';
import { eventually } from '../server/test/support/processes.js';
import { createWorld, dispatch } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { chooseFile } from './support/outside.js';
import { sheetsClosed } from './support/page.js';
import { restartOffline } from './support/signal.js';

const { server, open } = await startApp();

/** A job that is ready to load, open on its owner's phone. */
async function readyToLoad() {
  const world = await createWorld(server, { transporters: 1 });
  const request = await world.awarded();
  await dispatch(world.transporters[0], request);
  const phone = await open(`/requests/${request.id}`, { as: world.transporters[0] });
  await phone.see('Load at Vapi');
  await phone.untilLive();
  return { world, request, phone };
}

const keptFileCount = ({ page }) =>
  page.evaluate(async () => {
    const resultOf = (call) =>
      new Promise((resolve) => (call.onsuccess = () => resolve(call.result)));
    const database = await resultOf(indexedDB.open('keyval-store'));
    return resultOf(database.transaction('keyval').objectStore('keyval').count());
  });

const untilAllSent = (phone) =>
  eventually(async () => assert.doesNotMatch(await phone.storedText(), /outbox:/));

test('statuses and a paper made with no signal survive a restart, and arrive once and in order', async () => {
  const { world, request, phone } = await readyToLoad();
  await eventually(async () => assert.match(await phone.storedText(), /truckNumber/));
  await phone.goOffline();
  await phone.tap('Loaded');
  await phone.tap('Send the LR (bilty)');
  await chooseFile(phone, 'Choose a file');
  await phone.tap('Send');
  await sheetsClosed(phone);
  await phone.tap('Delayed');
  await phone.tap('Truck broke down');
  await phone.tap('Reached');
  await phone.tap('Undo Reached');
  await phone.tap('On the way');
  await phone.control('Undo On the way').waitFor();

  const bringSignalBack = await restartOffline(phone);
  await phone.see('Deliver to Indore');
  await phone.control("Don't send: LR (bilty)").waitFor();
  assert.equal(await phone.control('Send the LR (bilty)').count(), 0);
  assert.deepEqual((await world.detail(request)).tripEvents, []);

  server.clock.advance(8 * MINUTE);
  await bringSignalBack(() => phone.loseNextReply(`/requests/${request.id}/trip-events`));
  await untilAllSent(phone);
  await phone.seeNo('Waiting to send');

  const { tripEvents, documents } = await world.detail(request);
  assert.deepEqual(
    tripEvents.map(({ status, reason, undoneAt }) => [status, reason, undoneAt]),
    [
      ['loaded', null, null],
      ['delayed', 'breakdown', null],
      ['on_way', null, null],
    ],
  );
  assert.deepEqual(
    documents.map(({ kind, showsPrice }) => [kind, showsPrice]),
    [['lr', true]],
  );
  for (const tappedAt of [...tripEvents.map(({ at }) => at), documents[0].createdAt]) {
    assert.ok(msBetween(tappedAt, world.now()) > 7 * MINUTE);
  }
});

test('undoing a status that arrived, though its reply did not, undoes it for the shipper too', async () => {
  const { world, request, phone } = await readyToLoad();
  phone.silenceSockets();
  await phone.loseNextReply(`/requests/${request.id}/trip-events`);
  const lost = phone.page.waitForEvent('requestfailed');
  await phone.tap('Loaded');
  await lost;
  await phone.goOffline();
  assert.equal((await world.detail(request)).state, 'in_transit');

  await phone.tap('Undo Loaded');
  await phone.see('Load at Vapi');
  await phone.goOnline();
  await untilAllSent(phone);
  const { state, tripEvents } = await world.detail(request);
  assert.deepEqual([state, tripEvents.length], ['awarded', 1]);
});

test('a waiting status that the server refuses shows its cause, and can be discarded', async () => {
  const { world, request, phone } = await readyToLoad();
  await phone.goOffline();
  await phone.tap('Loaded');
  await phone.see('Waiting to send');
  await world.director.post(`/requests/${request.id}/cancel`, { reason: 'Order lost' });
  await phone.goOnline();

  await phone.see('Not accepted: Loaded');
  await phone.see('This job was cancelled or taken back.');
  await phone.page.goto('/jobs');
  await phone.see(`#${request.number} · Sample Mills · Not accepted: Loaded`);
  await phone.tap('Discard');
  await untilAllSent(phone);
});

test('signing out with something unsent asks first, and leaves none of it on the phone', async () => {
  const { phone } = await readyToLoad();
  await phone.goOffline();
  await phone.tap('Loaded');
  await phone.tap('Back');
  await phone.see('1 update is waiting to send');
  await phone.tap(/Profile/);
  await phone.tap('Sign out');
  await phone.see('1 status or paper has not been sent');
  await phone.tap('Sign out anyway');
  await phone.field('Mobile number').waitFor();
  await untilAllSent(phone);
});

test("a removed colleague's unsent paper leaves the phone", async () => {
  const world = await createWorld(server, { transporters: 1 });
  const request = await world.inTransit();
  const [founder] = world.transporters;
  const colleague = await join(server, founder, 'transporter');
  const phone = await open(`/requests/${request.id}`, { as: colleague });
  await phone.untilLive();
  await phone.goOffline();
  await phone.tap('Send the LR (bilty)');
  await chooseFile(phone, 'Choose a file');
  await phone.tap('Send');
  await sheetsClosed(phone);
  assert.equal(await keptFileCount(phone), 1);

  await founder.delete(`/team/${colleague.user.id}`);
  await phone.goOnline();
  await phone.field('Mobile number').waitFor();
  await untilAllSent(phone);
  await eventually(async () => assert.equal(await keptFileCount(phone), 0));
});

test('a paper that finds the server full says so, and goes once there is room', async (t) => {
  const { world, request, phone } = await readyToLoad();
  const { statfs } = fs.promises;
  const full = t.mock.method(fs.promises, 'statfs', async (folder) => ({
    ...(await statfs(folder)),
    bavail: 9,
  }));
  await phone.tap('Loaded');
  await phone.tap('Send the LR (bilty)');
  await chooseFile(phone, 'Choose a file');
  await phone.tap('Send');
  await phone.see('The server has no room for it now.');
  full.mock.restore();
  await untilAllSent(phone);
  assert.equal((await world.detail(request)).documents.length, 1);
  // Chromium logs each such answer.
  for (const fault of phone.faults.splice(0)) assert.match(fault, /status of 503/);
});

test('a status leaves the outbox only once the stored job has it', async () => {
  const { phone } = await readyToLoad();
  await phone.page.evaluate(() => {
    const { removeItem } = Storage.prototype;
    Storage.prototype.removeItem = function note(key) {
      if (key.startsWith('outbox:')) window.storedThen = localStorage.serverData ?? '';
      removeItem.call(this, key);
    };
  });
  await phone.tap('Loaded');
  await untilAllSent(phone);
  assert.match(await phone.page.evaluate(() => window.storedThen), /"status":"loaded"/);
});

test('with no signal, Jobs moves on as statuses and papers are queued, as it does once they arrive', async () => {
  const { phone } = await readyToLoad();
  const showsJobs = async (wanted) => {
    await phone.tap('Back');
    await eventually(async () => {
      const actions = await phone.text(/^(Send the|Update the trip)/).allInnerTexts();
      assert.deepEqual(actions.sort(), wanted);
    });
  };
  await showsJobs(['Send the truck']);
  await phone.goOffline();

  await phone.tap(/Send the truck/);
  await phone.tap('Loaded');
  await showsJobs(['Send the LR (bilty)', 'Update the trip']);
  await phone.screenshot('jobs-loaded-with-no-signal');

  await phone.tap(/Update the trip/);
  await phone.tap('Send the LR (bilty)');
  await chooseFile(phone, 'Choose a file');
  await phone.tap('Send');
  await sheetsClosed(phone);
  await phone.tap('Reached');
  await showsJobs(['Send the proof of delivery']);

  await phone.goOnline();
  await untilAllSent(phone);
  await phone.tap(/Send the proof of delivery/);
  await showsJobs(['Send the proof of delivery']);
});
