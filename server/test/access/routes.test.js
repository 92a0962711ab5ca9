import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { z } from 'zod';
import { routes } from '../../routes.js';
import { startTestServer } from '../support/server.js';
import { createCast } from './support/cast.js';
import { changeDetector } from './support/database.js';
import { exampleFor } from './support/examples.js';
import { nameOf, send } from './support/routes.js';
import { NOT_AUDITED, ONCE_ONLY, ownersOn, SIDES, WHO_MAY_CALL } from './whoMayCall.js';

const server = await startTestServer();
after(() => server.close());
const cast = await createCast(server);
await cast.linkDriver();
const strangers = await createCast(server);
const storedNow = await changeDetector(server.db);

const CODE_OF_STATUS = { 401: 'unauthenticated', 403: 'forbidden', 404: 'not_found' };
const NONSENSE = { id: 'not-an-id', input: { limit: 'none', amount: [], reason: 7, kind: 7 } };

const isId = (value) => /^[\da-f]{8}-[\da-f-]{27}$/.test(value);
const auditCount = async () =>
  (await server.db.query('select count(actor_id) from audit_entries'))[0].count;

async function assertChangesNothing(calls, message) {
  await server.app.scheduler.catchUp();
  const before = await storedNow();
  await calls();
  assert.deepEqual(await storedNow(), before, message);
}

async function assertRefused(name, route, call, status) {
  const answerTo = (some) => send(cast[name], route, some);
  const answer = await answerTo(call);
  assert.deepEqual(
    [answer.status, answer.body.error?.code],
    [status, CODE_OF_STATUS[status]],
    name,
  );
  if (status !== 404) {
    assert.deepEqual(await answerTo(NONSENSE), answer, `${name} is refused before validation`);
  } else if (call.id) {
    const missing = await answerTo({ ...call, id: randomUUID() });
    assert.deepEqual(answer, missing, `${name} can tell that the record exists`);
  }
}

async function assertSucceeds(name, route, call) {
  const headers = { 'Idempotency-Key': randomUUID() };
  const makeCall = () => send(call.as ?? cast[name], route, call, headers);
  const entriesBefore = await auditCount();
  const answer = await makeCall();
  assert.equal(answer.status, 200, `${name}: ${JSON.stringify(answer.body.error)}`);
  if (route.method === 'GET') return;

  const isAudited = (await auditCount()) > entriesBefore;
  assert.equal(isAudited, !NOT_AUDITED.includes(nameOf(route)), `${name}: audit entry`);
  if (route.path.startsWith('/auth/') || ONCE_ONLY.includes(nameOf(route))) return;
  await assertChangesNothing(
    async () => assert.deepEqual(await makeCall(), answer, `${name}: the same key again`),
    `${name}: the same key wrote twice`,
  );
}

/** Each id in the body is swapped for a stranger's, and then for one that does not exist. */
async function assertHidesStrangersRecords(name, route, call) {
  const fields = Object.keys(call.input ?? {}).filter((field) => isId(call.input[field]));
  if (fields.length === 0) return;
  const theirs = await exampleFor(route, strangers, strangers[name]);
  await assertChangesNothing(async () => {
    for (const field of fields) {
      const answerTo = (value) =>
        send(cast[name], route, { ...call, input: { ...call.input, [field]: value } });
      const missing = Array.isArray(call.input[field]) ? [randomUUID()] : randomUUID();
      assert.deepEqual(await answerTo(theirs.input[field]), await answerTo(missing), field);
    }
  }, "a call naming a stranger's record changed something");
}

/** All of `names` try a call that would succeed for `owner`, or else one of their own like it. */
async function check(route, owner, names, expected) {
  const ownersCall = await exampleFor(route, cast, cast[owner]);
  await assertChangesNothing(async () => {
    for (const name of names.filter((one) => expected[one] !== 200)) {
      await assertRefused(name, route, ownersCall, expected[name]);
    }
  }, 'a refused call changed something');
  await assertHidesStrangersRecords(owner, route, ownersCall);

  for (const name of names.filter((one) => expected[one] === 200)) {
    const isUsedUp = name !== owner && route.method !== 'GET';
    const call = isUsedUp ? await exampleFor(route, cast, cast[name]) : ownersCall;
    await assertSucceeds(name, route, call);
  }
}

test('every route has a row in the table, and every row a route', () => {
  assert.deepEqual(routes.map(nameOf).sort(), [...WHO_MAY_CALL.keys()].sort());
});

test('the API describes each reply, and says which bodies are required', async () => {
  const { paths } = await cast.director.get('/openapi.json');
  const undescribed = routes.filter(({ method, path, download }) => {
    const { content } = paths[path.replace(':id', '{id}')][method.toLowerCase()].responses[200];
    return !(download ? content['*/*'].schema : content['application/json'].schema.properties);
  });
  assert.deepEqual(undescribed.map(nameOf), []);
  const { requestBody, responses } = paths['/requests/{id}/quotes'].post;
  assert.equal(requestBody.required, true);
  const quote = z.fromJSONSchema(responses[200].content['application/json'].schema);
  assert.ok(quote.safeParse({ amountTotal: '50000.00' }).success);
  assert.ok(!quote.safeParse({ amountTotal: 50000 }).success);
});

for (const route of routes) {
  test(`${nameOf(route)} answers each kind of viewer as the table says`, async () => {
    const expected = WHO_MAY_CALL.get(nameOf(route));
    assert.ok(expected, 'Add a row for this route to whoMayCall.js');
    const owners = ownersOn(route);
    assert.ok(owners.length > 0, 'Neither the Director nor the winner may call it');
    for (const owner of owners) {
      const names = owners.length > 1 ? Object.values(SIDES[owner]) : Object.keys(expected);
      await check(route, owner, names, expected);
    }
  });
}
