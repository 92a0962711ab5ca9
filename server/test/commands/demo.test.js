import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { compare, isPositive } from '#domain/money.js';
import { REQUEST_STATES } from '#domain/requests.js';
import { TASK_TYPES } from '#domain/tasks.js';
import { DAY, MINUTE, msBetween } from '#domain/time.js';
import { claimDatabase } from '../../commands/storedData.js';
import { seedDemo, seedIfNew, signInAs } from '../../demo/index.js';
import { RIVALS } from '../../demo/people.js';
import { sampleRivals } from '../../demo/rivals.js';
import { createClient, refused } from '../support/client.js';
import { failsInOneLine, startProcess } from '../support/processes.js';
import { startTestServer } from '../support/server.js';
import { quote } from '../support/world.js';

let server;
let examples;
let director;
let transporter;

before(async () => {
  server = await startTestServer({ demo: true });
  await claimDatabase(server.db, server.config);
  examples = await seedDemo(server);
  director = await signInAs(server, 'director');
  transporter = await signInAs(server, 'transporter');
});
after(() => server.close());

const itemsOf = async (client, path) => (await client.get(`${path}?limit=200`)).items;
const valuesOf = (items, field) => new Set(items.map((item) => item[field]));
const liveAuctions = async () =>
  (await itemsOf(director, '/requests')).filter(({ live, state }) => live && state === 'open');

test('the demo offers one sample account for each kind of user', async () => {
  const { demoAccounts } = await createClient(server.url).get('/health');
  assert.deepEqual(
    demoAccounts.map(({ role, canSeePrices, companyName }) => [role, canSeePrices, companyName]),
    [
      ['transporter', true, 'Sample Roadlines'],
      ['director', true, 'Sample Mills'],
      ['staff', true, 'Sample Mills'],
      ['staff', false, 'Sample Mills'],
      ['transporter', false, 'Sample Roadlines'],
    ],
  );
});

test('a real server offers no accounts', async (t) => {
  const real = await startTestServer();
  t.after(real.close);
  assert.equal('demoAccounts' in (await createClient(real.url).get('/health')), false);
});

test('the Director has requests in every state, and the transporter every task and outcome', async () => {
  assert.deepEqual(
    valuesOf(await itemsOf(director, '/requests'), 'state'),
    new Set(REQUEST_STATES),
  );
  assert.deepEqual(valuesOf(await itemsOf(transporter, '/jobs'), 'type'), new Set(TASK_TYPES));
  const outcomes =
    'open won lost set_aside withdrawn declined missed backed_out taken_back cancelled';
  assert.deepEqual(
    valuesOf(await itemsOf(transporter, '/bids'), 'outcome'),
    new Set(outcomes.split(' ')),
  );
});

test('the transporter has a busy day with five shippers, and a year behind it', async () => {
  const { items, ongoing } = await transporter.get('/jobs?limit=200');
  const countOf = (...types) =>
    [...items, ...ongoing].filter(({ type }) => types.includes(type)).length;
  assert.deepEqual([countOf('quote'), countOf('confirm', 'dispatch', 'trip')], [20, 10]);
  assert.ok(countOf('upload') >= 10);
  assert.equal(valuesOf(items, 'shipperName').size, 5);
  const oldest = (await itemsOf(transporter, '/bids')).at(-1);
  assert.ok(msBetween(oldest.invitedAt, server.clock.now()) > 360 * DAY);
});

test("each role's lists are filled", async () => {
  const desk =
    '/requests /shipments /transporters /groups /products /consignees /notifications /audit';
  const lists = {
    director: `${desk} /team /payments`,
    staffWithPrices: `${desk} /payments`,
    staff: desk,
    transporter: '/jobs /bids /trucks /drivers /team /notifications',
  };
  for (const [who, paths] of Object.entries(lists)) {
    const client = await signInAs(server, who);
    for (const path of paths.split(' ')) {
      assert.ok((await itemsOf(client, path)).length > 1, `${path} for ${who}`);
    }
  }
});

test('a delivered load has papers that open, and a corrected payment', async () => {
  const { documents, payments } = await director.get(`/requests/${examples.delivered}`);
  assert.deepEqual(valuesOf(payments, 'state'), new Set(['valid', 'voided']));
  assert.deepEqual(valuesOf(documents, 'removed'), new Set([true, false]));
  const file = await director.get(`/documents/${documents[0].id}/file`);
  assert.equal(file.toString('latin1', 0, 4), '%PDF');
});

test('the month prompt is unanswered, and has a leftover to ask about', async () => {
  const { choice, isFirstMonth, leftover } = await director.get('/month-sheet');
  assert.deepEqual([Boolean(choice), isFirstMonth, isPositive(leftover)], [false, false, true]);
});

test('the open invitation is on a route whose usual rate is 6.00 a kg', async () => {
  const request = { id: examples.open };
  await refused(quote(transporter, request, '4.19', { basis: 'kg' }), 'low_quote');
  assert.equal((await quote(transporter, request, '4.20', { basis: 'kg' })).status, 'active');
});

test('sample rivals bid and drive, and open a new auction days later', async () => {
  const takeTurn = sampleRivals(server);
  const takeTurns = async (count) => {
    for (let turn = 0; turn < count; turn += 1) await takeTurn();
  };
  const lowest = async (id) => (await director.get(`/requests/${id}`)).ranking[0].amountTotal;
  const truck = async () =>
    (await itemsOf(director, '/shipments')).find(({ id }) => id === examples.missed);

  const [lowestBefore, truckBefore] = [await lowest(examples.liveAuction), await truck()];
  await takeTurns(12);
  assert.equal(compare(await lowest(examples.liveAuction), lowestBefore), -1);
  assert.ok((await truck()).position.lon > truckBefore.position.lon);

  server.clock.advance(5 * DAY);
  await takeTurns(RIVALS.length);
  const [auction, ...others] = await liveAuctions();
  assert.deepEqual([auction.quoteCount, others], [3, []]);
  assert.ok(
    (await itemsOf(transporter, '/jobs')).some(({ requestId }) => requestId === auction.id),
  );

  server.clock.advance(19 * MINUTE);
  await takeTurns(RIVALS.length);
  assert.equal((await liveAuctions())[0].auctionEndsAt, auction.auctionEndsAt);
  assert.deepEqual(server.logs, []);
});

test('a seeded database is not seeded again', async () => {
  const count = () => server.db.query('select count(*) from audit_entries');
  await server.app.scheduler.catchUp();
  const countBefore = await count();
  await seedIfNew(server.db, server.config);
  assert.deepEqual(await count(), countBefore);
});

test("the server refuses the demo's data, which the demo opens again", async (t) => {
  const storage = await server.stop();
  await failsInOneLine(['serve'], storage, /the demo's sample data/);
  const again = await startProcess(t, storage, 'demo');
  assert.equal((await createClient(again.url).get('/health')).codeDelivery, 'demo');
});
