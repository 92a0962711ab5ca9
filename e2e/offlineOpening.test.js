import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { inProject } from '../scripts/lib/project.js';
import { writeServiceWorker } from '../scripts/lib/serviceWorker.js';
import { eventually, temporaryFolder } from '../server/test/support/processes.js';
import { createWorld, quote } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

// A copy of the build, since one test upgrades it.
const webDir = fs.mkdtempSync(path.join(os.tmpdir(), 'freight-web-'));
fs.cpSync(inProject('web'), webDir, {
  recursive: true,
  filter: (file) => !/\.(gz|br)$/.test(file),
});
after(() => fs.rmSync(webDir, { recursive: true }));
const { server, open } = await startApp({ webDir });
const world = await createWorld(server);
await world.publish();

/** A phone that has kept the app, and has nothing in the browser's ordinary cache. */
async function phoneThatKeptApp(link, as) {
  const phone = await open(link, { as, serviceWorkers: 'allow' });
  await phone.page.evaluate(() => navigator.serviceWorker.ready);
  const devTools = await phone.context.newCDPSession(phone.page);
  await devTools.send('Network.clearBrowserCache');
  return phone;
}

test('reloaded with the network off, Requests shows the error with Retry and stays signed in', async () => {
  const director = await phoneThatKeptApp('/more', world.director);
  await director.goOffline();
  await director.page.goto('/requests');
  await director.see("Couldn't reach the server");
  await director.tap('Retry');
  await director.see('You are still signed in.');

  await director.goOnline();
  await director.see('Vapi → Indore');
});

test('the app reopens with no network, and shows the stored Jobs', async () => {
  const phone = await phoneThatKeptApp('/jobs', world.transporters[0]);
  await phone.page.waitForFunction(() => localStorage.serverData?.includes('"/jobs"'));
  await phone.goOffline();
  await phone.page.reload();
  await phone.see('Saved copy from');
  await phone.see('Vapi → Indore');
  await phone.page.waitForFunction(
    () => [...document.fonts].filter(({ status }) => status === 'loaded').length === 3,
  );
});

test('Bids opens with no network, though it was never visited', async () => {
  const quoting = await createWorld(server, { transporters: 1 });
  await quote(quoting.transporters[0], await quoting.publish(), '48500');
  const phone = await phoneThatKeptApp('/jobs', quoting.transporters[0]);
  await phone.page.waitForFunction(() => localStorage.serverData?.includes('"/bids"'));
  await phone.goOffline();
  await phone.page.reload();
  await phone.tap('Bids');
  await phone.see('₹48,500');
});

test('a repeat opening does not wait for the server, even behind a failing proxy', async () => {
  const phone = await phoneThatKeptApp('/jobs', world.transporters[0]);
  await phone.context.route(`${server.url}/jobs`, (route) => route.fulfill({ status: 502 }));
  await phone.page.reload();
  await phone.see('Vapi → Indore');
});

test('an open tab learns of a new release, and opens it when asked', async (t) => {
  const phone = await phoneThatKeptApp('/jobs', world.transporters[0]);
  await phone.page.reload();
  await phone.see('Vapi → Indore');

  // Made aside, so that the browser never fetches half a worker.
  const next = temporaryFolder(t);
  fs.cpSync(webDir, next, { recursive: true });
  fs.appendFileSync(path.join(next, 'index.html'), '<p hidden>A newer release</p>');
  await writeServiceWorker(next);
  for (const file of ['index.html', 'serviceWorker.js'])
    fs.renameSync(path.join(next, file), path.join(webDir, file));

  // A browser retires an idle worker by itself, but not while a debugger is attached to it.
  const devTools = await phone.context.newCDPSession(phone.page);
  await devTools.send('ServiceWorker.enable');
  await eventually(async () => {
    if (await phone.control('Open it').count()) return;
    const worker = await phone.page.evaluate(async () => {
      const { installing, waiting, active } = await navigator.serviceWorker.ready;
      return (installing ?? waiting ?? active).state;
    });
    // A look that joins one already under way finds the old release, so the user comes back again.
    if (worker === 'activated') await phone.returnToApp();
    if (worker === 'installed') await devTools.send('ServiceWorker.stopAllWorkers');
    assert.fail(`No new release was offered, and the newest worker is ${worker}`);
  });
  await phone.tap('Open it');
  await phone.page.getByText('A newer release').waitFor({ state: 'attached' });
  await phone.see('Vapi → Indore');
});

test('a browser finds the app fit to install', async () => {
  const phone = await phoneThatKeptApp('/jobs', world.transporters[0]);
  const devTools = await phone.context.newCDPSession(phone.page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  assert.deepEqual(errors, []);
  const { display, icons } = JSON.parse(data);
  assert.equal(display, 'standalone');
  for (const { src, sizes } of icons) {
    const png = Buffer.from(await (await fetch(server.url + src)).arrayBuffer());
    assert.equal(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`, sizes);
  }
});
