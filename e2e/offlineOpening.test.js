import { test } from 'node:test';

import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

const { server, open } = await startApp();
const world = await createWorld(server);
await world.publish();

/** A phone that has kept the app, and has nothing in the browser's ordinary cache. */
async function phoneThatKeptApp(path, as) {
  const phone = await open(path, { as, serviceWorkers: 'allow' });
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

test('an upgrade shows at the next opening, and a proxy with no server behind it does not', async () => {
  const phone = await phoneThatKeptApp('/jobs', world.transporters[0]);
  async function reopenWhenPageIs(status, body) {
    const answer = (route) => route.fulfill({ status, body, contentType: 'text/html' });
    await phone.context.route(`${server.url}/jobs`, answer, { times: 1 });
    await phone.page.reload();
  }

  await reopenWhenPageIs(200, 'A newer release');
  await phone.see('A newer release');
  await reopenWhenPageIs(502, 'Bad Gateway');
  await phone.see('Vapi → Indore');
});
