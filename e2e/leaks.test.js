import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createCast } from '../server/test/access/support/cast.js';
import { createSecrets } from '../server/test/access/support/secrets.js';
import { playStory } from '../server/test/access/support/story.js';
import { startApp } from './support/app.js';
import { registeredScreens } from './support/registeredScreens.js';

const { server, open } = await startApp();
const cast = await createCast(server);
const secrets = createSecrets();
const story = playStory(cast, secrets);

const RUPEES = /₹\s*[1-9]/;

async function playUntil(wanted) {
  for (let stage; stage !== wanted;) ({ value: stage } = await story.next());
}

/** Each screen that the viewer may open, for each record that it could be about. */
async function linksFor(viewer) {
  const requests = await viewer.all('/requests');
  const idsUnder = {
    requests: requests.map(({ id }) => id),
    transporters: [cast.winner.companyId],
    money: [cast.director.companyId],
  };
  return registeredScreens(viewer.user).flatMap(({ path }) => {
    const link = `/${path.replace(/\/:\w+\?/, '')}`;
    if (!link.includes(':')) return [link];
    const ids = idsUnder[path.split('/')[0]];
    assert.ok(ids, `Say here which records ${path} is about`);
    return ids.map((id) => link.replace(/:\w+/, id));
  });
}

/** What each screen shows or reads aloud, and what the phone holds after it. */
async function tour(viewer) {
  const { page, context } = await open('/notifications', {
    as: cast[viewer],
    // Tall, so that long lists draw their rows.
    viewport: { width: 360, height: 2400 },
  });
  const body = page.locator('body');
  const seen = [];
  for (const link of await linksFor(cast[viewer])) {
    await page.goto(link, { waitUntil: 'networkidle' });
    await page.getByRole('heading').first().waitFor();
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'detached' });
    const text = `${await body.innerText()}\n${await body.ariaSnapshot()}`;
    const stored = JSON.stringify(await context.storageState({ indexedDB: true }));
    seen.push({ viewer, where: link, text }, { viewer, where: 'storage', text: stored });
  }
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
  await playUntil('sealed');
  const seen = await tour('director');
  assert.deepEqual(secrets.leaksIn(seen), []);
  assertOnScreenAndStored(/Quokka/, seen);
});

test('after an award, Staff without prices see no amount anywhere, and a loser only its own', async () => {
  await playUntil('in transit');
  const [staff, loser] = await Promise.all([tour('staff'), tour('loser')]);
  assert.deepEqual(secrets.leaksIn([...staff, ...loser]), []);
  assert.deepEqual(placesWith(RUPEES, staff), []);
  assertOnScreenAndStored(/Sample Roadlines A/, staff);
  assertOnScreenAndStored(/7,?51,?278/, loser);
});
