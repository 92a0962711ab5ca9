import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

const MOST_KB = { Jobs: 330, 'An invitation': 460 };
const LATER_SCREENS = /\/static\/(common|shipper|transporter)-\w+\.js$/;
const { server, open } = await startApp();
const world = await createWorld(server);
const request = await world.publish();

/** A phone that gets the page and its scripts, and loses the signal for any more of them. */
async function openWithoutLaterScreens(link) {
  const phone = await open('/api/health', { as: world.transporters[0] });
  await phone.context.route(LATER_SCREENS, (route) => route.abort());
  await phone.page.goto(link);
  return phone;
}

for (const [screen, link, words] of [
  ['Jobs', '/jobs', 'Send quote'],
  ['An invitation', `/requests/${request.id}`, 'Whole truck'],
]) {
  test(`${screen} needs at most ${MOST_KB[screen]} kB of gzipped JavaScript`, async (t) => {
    const phone = await open('/api/health', { as: world.transporters[0] });
    const scripts = [];
    let isAnswered = false;
    phone.page.on('response', (reply) => (isAnswered ||= reply.url().includes('/api/')));
    // Whatever the screen needs is asked for before its first call is answered.
    await phone.context.route(/\.js$/, (route) => {
      if (isAnswered) return route.abort();
      scripts.push(route.request().url());
      return route.continue();
    });
    await phone.page.goto(link);
    await phone.see(words);

    let bytes = 0;
    for (const url of scripts) {
      bytes += gzipSync(await (await fetch(url)).arrayBuffer(), { level: 9 }).length;
    }
    t.diagnostic(`${Math.round(bytes / 1000)} kB`);
    assert.ok(bytes > 0 && bytes <= MOST_KB[screen] * 1000, `${bytes} bytes`);
  });
}

test('a screen that could not be fetched says so, and Retry brings it', async () => {
  const phone = await openWithoutLaterScreens('/profile');
  await phone.see("Couldn't reach the server");
  // The app tries once more by itself when its first call has been answered.
  await phone.page.waitForFunction(() => localStorage.serverData?.includes('"/jobs"'));
  await phone.context.unroute(LATER_SCREENS);
  await phone.tap('Retry');
  await phone.control('Sign out').waitFor();
});
