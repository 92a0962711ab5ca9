import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addStaff, signIn, signUpDirector } from '../server/test/support/people.js';
import { eventually } from '../server/test/support/processes.js';
import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

const { server, open } = await startApp();

const EMPTY_INBOX = 'No notifications yet';
const UNREACHABLE = "Couldn't reach the server";
const untilStored = (phone, text) =>
  phone.page.waitForFunction(
    (wanted) => localStorage.getItem('serverData')?.includes(wanted),
    text,
  );

/** From now on the server refuses this access token, as it does one that has expired. */
const spoilAccessToken = (phone, { accessToken }) =>
  phone.context.route('**/api/**', (route) => {
    const headers = route.request().headers();
    if (headers.authorization !== `Bearer ${accessToken}`) return route.fallback();
    return route.continue({ headers: { ...headers, authorization: 'Bearer expired' } });
  });

function countRefreshes(phone) {
  const refreshes = [];
  phone.context.on(
    'request',
    (request) => request.url().endsWith('/auth/refresh') && refreshes.push(request),
  );
  return refreshes;
}

test('a lost reply to a refresh signs nobody out', async () => {
  const director = await signUpDirector(server);
  const phone = await open('/notifications', { as: director });
  await phone.see(EMPTY_INBOX);
  const refreshes = countRefreshes(phone);
  await spoilAccessToken(phone, director);
  await phone.loseNextReply('/auth/refresh');

  const renewed = phone.page.waitForResponse(
    (reply) => reply.url().endsWith('/auth/refresh') && reply.ok(),
  );
  const lost = phone.page.waitForEvent('requestfailed', (call) =>
    call.url().endsWith('/auth/refresh'),
  );
  await phone.returnToApp();
  await lost;
  await phone.returnToApp();
  await renewed;
  assert.deepEqual(refreshes[1].postDataJSON(), refreshes[0].postDataJSON());
  await phone.page.reload();
  await phone.see(EMPTY_INBOX);
});

test('five calls refused at once, in two tabs, share one refresh', async () => {
  const director = await signUpDirector(server);
  const phone = await open('/notifications', { as: director });
  const secondTab = await phone.context.newPage();
  await secondTab.goto('/notifications');
  await secondTab.getByText(EMPTY_INBOX).waitFor();
  await phone.see(EMPTY_INBOX);

  const refreshes = countRefreshes(phone);
  const fiveRefused = new Promise((resolve) => {
    let refused = 0;
    phone.context.on(
      'response',
      (reply) => reply.status() === 401 && (refused += 1) === 5 && resolve(),
    );
  });
  await phone.context.route('**/auth/refresh', (route) => fiveRefused.then(() => route.continue()));
  await spoilAccessToken(phone, director);

  const tabs = [phone.page, secondTab];
  const answered = tabs.map((tab) =>
    tab.waitForResponse(async (reply) => {
      return reply.url().endsWith('/api/me') && reply.ok() && refreshes.length > 0;
    }),
  );
  for (const tab of [...tabs, ...tabs])
    await tab.evaluate(() => window.dispatchEvent(new Event('online')));
  await Promise.all(answered);
  assert.equal(refreshes.length, 1);
  await phone.see(EMPTY_INBOX);
});

test("a wifi sign-in page's 401 is no answer, and signs nobody out", async () => {
  const phone = await open('/more', { as: await signUpDirector(server) });
  await phone.context.route('**/api/**', (route) =>
    route.fulfill({ status: 401, body: 'Log in to wifi' }),
  );
  await phone.tap('Notifications');
  await phone.see(UNREACHABLE);
  await phone.context.unroute('**/api/**');
  await phone.page.reload();
  await phone.see(EMPTY_INBOX);
});

test('with no signal the saved list shows as stale, and catches up when the signal returns', async () => {
  const world = await createWorld(server);
  await world.publish();
  const phone = await open('/notifications', { as: world.transporters[0] });
  await untilStored(phone, 'invited');
  await phone.context.route('**/api/**', (route) => route.abort());
  await phone.page.reload();
  await phone.see('New invitation to quote');
  await phone.see('Saved copy from');

  await phone.goOffline();
  await phone.context.unroute('**/api/**');
  await world.awarded();
  await phone.goOnline();
  await phone.see('You won');
  await phone.seeNo(UNREACHABLE);
});

test('the bell counts news until the inbox is opened', async () => {
  const world = await createWorld(server);
  await world.publish();
  const phone = await open('/profile', { as: world.transporters[0] });
  await phone.untilLive();
  await phone.control('Notifications (1)').waitFor();
  await world.publish();
  await phone.tap('Notifications (2)');
  await phone.see('New invitation to quote');
  await phone.page.getByRole('img', { name: 'Unread' }).nth(1).waitFor();
  await phone.tap('Back');
  await phone.control('Notifications').waitFor();
});

test('opening a banner, or the load itself, takes it off the bell', async () => {
  const world = await createWorld(server);
  const [as] = world.transporters;
  await world.publish({ drop: { placeId: 'pune-mh' } });
  const phone = await open('/jobs', { as });
  await phone.untilLive();
  await world.publish();
  await phone.control('Notifications (2)').waitFor();
  await phone.tap('Open');
  await phone.tap('Back');
  await phone.control('Notifications (1)').waitFor();
  await phone.tap(/Vapi → Pune/);
  await phone.tap('Back');
  await phone.control('Notifications').waitFor();
  await eventually(async () => assert.equal((await as.get('/jobs')).unreadCount, 0));
});

test('a change of access made while the app was closed wipes what it had stored', async () => {
  const world = await createWorld(server);
  const staff = await addStaff(server, world.director, { canSeePrices: true });
  const phone = await open('/notifications', { as: staff });
  await untilStored(phone, '/notifications');
  await phone.page.goto('about:blank');

  await world.director.patch(`/team/${staff.user.id}`, { canSeePrices: false });
  await phone.page.goto('/linked-data');
  await phone.see('Staff without price access');
  assert.doesNotMatch(await phone.storedText(), /\/notifications/);
});

test('"sign out my other phones" ends the other one at once and empties its storage', async () => {
  const director = await signUpDirector(server);
  const lost = await open('/notifications', {
    as: await signIn(server, { phone: director.user.phone }),
  });
  await untilStored(lost, '/notifications');

  const phone = await open('/more', { as: director });
  await phone.tap('Sign out my other phones');
  await phone.tap('Sign them out');
  await phone.see('Your other phones are signed out');
  await lost.see('You were signed out on this phone');
  assert.doesNotMatch(await lost.storedText(), /Token|serverData/);
});
