import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCast } from '../server/test/access/support/cast.js';
import { createSecrets } from '../server/test/access/support/secrets.js';
import { playStory } from '../server/test/access/support/story.js';
import { startApp } from './support/app.js';
import { inspect } from './support/inspection/inspect.js';
import { linkTo } from './support/linkTo.js';
import { registeredScreens } from './support/registeredScreens.js';

const { server, open } = await startApp();
const RUPEES = /₹\s*[1-9]/;

/** New companies, taken through the story as far as that stage. */
async function playUntil(wanted) {
  const cast = await createCast(server);
  const secrets = createSecrets();
  for await (const stage of playStory(cast, secrets)) if (stage === wanted) break;
  return { cast, secrets };
}

/** Each screen that the viewer may open, for each record that it could be about. */
async function linksFor(cast, viewer) {
  const requests = await viewer.all('/requests');
  const { director, winner } = cast;
  const idsIn = async (path) =>
    ((await viewer.call('GET', path)).body.items ?? []).map(({ id }) => id);
  const idsUnder = {
    bills: await idsIn('/bills'),
    transfers: await idsIn('/transfers'),
    requests: requests.map(({ id }) => id),
    routes: requests.slice(0, 1).map(({ id }) => id),
    transporters: [winner.companyId],
    money: [director.companyId],
  };
  return registeredScreens(viewer.user).flatMap(({ path }) => {
    const ids = path.includes(':') && idsUnder[path.split('/')[0]];
    return ids ? ids.map((id) => linkTo(path, id)) : [linkTo(path)];
  });
}

/** What each screen shows or reads aloud, and what the phone holds after it. */
async function tour(cast, viewer) {
  const phone = await open('/notifications', {
    as: cast[viewer],
    // Tall, so that long lists draw their rows.
    viewport: { width: 360, height: 2400 },
  });
  const { goTo } = await inspect(phone, 'en');
  const body = phone.page.locator('body');
  const seen = [];
  const noteStorage = (text) => seen.push({ viewer, where: 'storage', text });
  for (const link of await linksFor(cast, cast[viewer])) {
    await goTo(link);
    seen.push({
      viewer,
      where: link,
      text: `${await body.innerText()}\n${await body.ariaSnapshot()}`,
    });
    noteStorage(await phone.storedText());
  }
  // Saving is throttled. A save that comes after one more call holds all that went before.
  const tourEnd = await phone.page.evaluate(() => Date.now());
  await goTo('/notifications');
  await phone.page.waitForFunction(
    (end) => JSON.parse(localStorage.serverData).timestamp >= end,
    tourEnd,
  );
  noteStorage(JSON.stringify(await phone.context.storageState({ indexedDB: true })));
  return seen;
}

const placesWith = (pattern, seen) => [
  ...new Set(seen.filter(({ text }) => pattern.test(text)).map(({ where }) => where)),
];

function assertOnScreenAndStored(pattern, seen) {
  const places = placesWith(pattern, seen);
  assert.ok(places.includes('storage') && places.length > 1, `${pattern} was only in: ${places}`);
}

test("before the deadline no amount is on a Director's screens or phone", async () => {
  const { cast, secrets } = await playUntil('sealed');
  const seen = await tour(cast, 'director');
  assert.deepEqual(secrets.leaksIn(seen), []);
  assertOnScreenAndStored(/Quokka/, seen);
});

test('after an award, Staff without prices and a dispatcher see no amount anywhere, and a loser only its own', async () => {
  const { cast, secrets } = await playUntil('in transit');
  const [staff, dispatcher, loser] = await Promise.all(
    ['staff', 'dispatcher', 'loser'].map((viewer) => tour(cast, viewer)),
  );
  assert.deepEqual(secrets.leaksIn([...staff, ...dispatcher, ...loser]), []);
  assert.deepEqual(placesWith(RUPEES, [...staff, ...dispatcher]), []);
  assertOnScreenAndStored(/Sample Roadlines A/, staff);
  assertOnScreenAndStored(/7,?51,?278/, loser);
});
