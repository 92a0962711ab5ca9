import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '../../routes.js';
import { refused } from '../support/client.js';
import { startTestServer } from '../support/server.js';
import { quote } from '../support/world.js';
import { createCast } from './support/cast.js';
import { freeTextsIn } from './support/freeText.js';
import { nameOf } from './support/routes.js';
import { createSecrets } from './support/secrets.js';
import { playStory, WATCHED } from './support/story.js';
import { watch } from './support/watch.js';

const server = await startTestServer();
after(() => server.close());
const cast = await createCast(server);
const secrets = createSecrets();
const { gather, sent } = await watch(cast, WATCHED);

// An auction's smallest step is the shipper's own setting, and tells of no bid.
const ANY_AMOUNT = /(?<!"minStep":)"-?(?!0\.00")\d+\.\d\d"/;

/** Catches what the story did not plant: any figure worked out from a price. */
const amountsSentTo = (viewers, sources) =>
  sources
    .filter(({ viewer, text }) => viewers.includes(viewer) && ANY_AMOUNT.test(text))
    .map(({ viewer, where }) => `${viewer} got an amount from ${where}`);

// The story is played once, before any test, and each test only reads what it left.
const stages = [];
for await (const stage of playStory(cast, secrets)) {
  const sources = await gather({ withFilters: stage === 'delivered' });
  const stillSealed = stage === 'sealed' ? ['director', 'staffWithPrices'] : [];
  const priceless = ['staff', 'dispatcher', 'driver', 'uninvited', ...stillSealed];
  stages.push({
    stage,
    leaks: secrets.leaksIn(sources),
    amounts: amountsSentTo(priceless, sources),
  });
}

for (const { stage, leaks, amounts } of stages) {
  test(`nothing planted reaches someone who may not know it: ${stage}`, () => {
    assert.deepEqual(leaks, []);
    assert.deepEqual(amounts, []);
  });
}

test('the search finds each secret with those who may know it, and in every channel', () => {
  assert.deepEqual(secrets.neverShown(), []);
  const channels = [
    /^a socket/,
    /^POST .*\(200/,
    /^POST .*\(409/,
    /^GET \/notifications/,
    /^GET \/audit/,
    /application\/pdf/,
    /text\/csv/,
    /image\/png/,
  ];
  const found = secrets.sightings().filter(({ what }) => /\d\.\d\d\)$|Dugong/.test(what));
  assert.deepEqual(
    channels.filter((channel) => !found.some(({ where }) => channel.test(where))),
    [],
  );
});

test('the story types an amount into every free text of every route', () => {
  const texts = freeTextsIn(sent, secrets.isTyped);
  assert.ok(texts.length >= 25);
  assert.deepEqual(
    texts.filter(({ wasSent }) => !wasSent).map(({ name }) => name),
    [],
  );
});

test('the search fails when an allow-list is loosened', async (t) => {
  function loosen(name, loosened) {
    const route = routes.find((one) => nameOf(one) === name);
    const { view } = route;
    t.mock.method(route, 'view', (viewer, record) => loosened(view, viewer, record));
  }
  loosen('GET /audit', (view, viewer, page) => view({ ...viewer, canSeePrices: true }, page));
  loosen('GET /requests/:id', (view, viewer, request) => ({
    ...view(viewer, request),
    invitees: request.invitees,
  }));

  const leaks = secrets.leaksIn(await gather()).join('\n');
  assert.match(leaks, /^staff got a payment \(318764.23\) from GET \/audit/m);
  assert.match(leaks, /^staff got Jerboa from GET \/audit/m);
  assert.match(leaks, /^director got the winner's quote \(657914.47\) from GET \/requests\//m);
});

test("a database error that quotes a sealed row is logged without it, or the caller's token", async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const { world, winner } = await createCast(server);
  const request = await world.publish({ invitedIds: [winner.companyId] });
  await server.db.query('alter table quotes add constraint planted check (amount_total <> 472913)');
  await refused(quote(winner, request, '472913'), 'internal');
  const log = server.logs.join('');
  assert.match(log, /"constraint":"planted"/);
  assert.ok(!/\b472913\.00/.test(log) && !log.includes(winner.accessToken), log);
});
