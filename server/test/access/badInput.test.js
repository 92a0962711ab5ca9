import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { Refusal } from '#domain/errors.js';
import { validate } from '#domain/schemas/validate.js';
import { routes } from '../../routes.js';
import { startTestServer } from '../support/server.js';
import { createCast } from './support/cast.js';
import { exampleFor } from './support/examples.js';
import { AWKWARD_TEXT, ODD_TEXTS, ODD_VALUES, pathsIn, withValue } from './support/oddValues.js';
import { asPairs, fieldsOf, nameOf, send } from './support/routes.js';
import { ownersOn } from './whoMayCall.js';

const server = await startTestServer();
after(() => server.close());
const cast = await createCast(server);
await cast.linkDriver();

// Setting a request up again is the slow part, so a field gets this many fresh ones at most.
const FRESH_STARTS = 2;

/** A query or form turns every value into text, and gives a list only for a repeated name. */
function asReceived(route, input) {
  if (route.method !== 'GET' && !route.upload) return input;
  const params = new URLSearchParams(asPairs(input));
  const valueOf = (values) => (values.length === 1 ? values[0] : values);
  return Object.fromEntries([...params.keys()].map((name) => [name, valueOf(params.getAll(name))]));
}

/** What the schema makes of the input. Any error but a refusal fails the test. */
function verdictOn(route, input) {
  try {
    return { taken: validate(route.input, asReceived(route, input)) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    assert.equal(error.status, 400);
    return { refused: error.code };
  }
}

/**
 * Every value meets the schema here, and of those that it treats alike, one goes on to the server.
 * In a field of free text, an odd figure or date is just more text.
 */
function valuesToSend(route, input, path) {
  const verdictOf = (value) => verdictOn(route, withValue(input, path, value));
  const isFreeText = Boolean(verdictOf(AWKWARD_TEXT).taken);
  const byVerdict = new Map();
  for (const value of ODD_VALUES) {
    const verdict = verdictOf(value);
    const isJustText = isFreeText && verdict.taken && !ODD_TEXTS.includes(value);
    const key = isJustText ? 'text' : JSON.stringify(verdict);
    if (!byVerdict.has(key)) byVerdict.set(key, value);
  }
  return byVerdict.values();
}

function assertNoFault({ status, body }, what) {
  assert.ok(status < 500, `${what} gave ${status}: ${server.logs.at(-1)}`);
  if (status >= 400) assert.equal(typeof body.error.code, 'string', what);
}

async function tryEveryField(route, actor) {
  let example = await exampleFor(route, cast, actor);
  let hasSucceeded = false;
  for (const path of pathsIn(fieldsOf(route))) {
    let freshStarts = FRESH_STARTS;
    for (const value of valuesToSend(route, example.input, path)) {
      const what = `${path.join('.')} = ${JSON.stringify(value).slice(0, 80)}`;
      const attempt = () =>
        send(actor, route, { ...example, input: withValue(example.input, path, value) });
      let answer = await attempt();
      const isUsedUp =
        hasSucceeded && (answer.status === 409 || answer.body.error?.code === 'code_expired');
      if (isUsedUp && freshStarts-- > 0) {
        example = await exampleFor(route, cast, actor);
        hasSucceeded = false;
        answer = await attempt();
      }
      hasSucceeded ||= answer.status === 200;
      assertNoFault(answer, what);
    }
  }
}

for (const route of routes.filter((one) => pathsIn(fieldsOf(one)).length > 0)) {
  test(`${nameOf(route)} meets odd values in every field without a fault`, async () => {
    const actors = ownersOn(route);
    for (const name of route.method === 'GET' ? actors : actors.slice(-1)) {
      await tryEveryField(route, cast[name]);
    }
  });
}

test('what those calls stored can be read back by every route', async () => {
  for (const route of routes.filter(
    ({ method, path }) => method === 'GET' && !path.includes(':'),
  )) {
    for (const name of ownersOn(route)) {
      const { status } = await send(cast[name], route, { input: { limit: 200 } });
      assert.equal(status, 200, `${nameOf(route)}: ${server.logs.at(-1)}`);
    }
  }
  const { status } = await cast.winner.call('GET', `/statements/${cast.director.companyId}`);
  assert.equal(status, 200);
});

async function sendRaw(route, { id = randomUUID(), query = '', body, headers }) {
  const { accessToken } = cast[ownersOn(route)[0]];
  const response = await fetch(`${server.url}/api${route.path.replace(':id', id)}${query}`, {
    method: route.method,
    headers: { Authorization: `Bearer ${accessToken}`, ...headers },
    body,
  });
  const isFile = response.ok && route.download;
  return { status: response.status, body: await (isFile ? response.text() : response.json()) };
}

test('a broken id or query is refused by every route that takes one', async () => {
  for (const route of routes) {
    const ids = route.path.includes(':id') ? ['%E0%A4%A', '%00', encodeURIComponent("';--")] : [];
    for (const id of ids) {
      const { status } = await sendRaw(route, { id });
      assert.ok(status === 400 || status === 404, `${nameOf(route)} with ${id} gave ${status}`);
    }
    if (route.method !== 'GET') continue;
    const query = '?q=%E0%A4%A&cursor=%&limit[]=1&__proto__=x&=';
    assertNoFault(await sendRaw(route, { query }), nameOf(route));
  }
});

const FORM = { 'Content-Type': 'multipart/form-data; boundary=x' };
const part = (name) => `--x\r\nContent-Disposition: form-data; name="${name}"`;
const BROKEN_JSON = [
  { body: '{"reason": ' },
  { body: 'null' },
  { body: '[]' },
  { body: '{}', headers: { 'Content-Encoding': 'gzip' } },
  { body: '{}', headers: { 'Content-Type': 'application/json; charset=latin-9' } },
];
const BROKEN_FORMS = [
  { body: 'text', headers: { 'Content-Type': 'multipart/form-data' } },
  { body: `${part('file')}; filename="a.png"\r\n\r\ncut off`, headers: FORM },
  { body: `${part('other')}; filename="a.png"\r\n\r\nx\r\n--x--`, headers: FORM },
  { body: `${part('')}\r\n\r\nx\r\n--x--`, headers: FORM },
  { body: `${part('kind[4294967294]')}\r\n\r\nx\r\n--x--`, headers: FORM },
  { body: `--x\r\n${AWKWARD_TEXT}\r\n\r\nx\r\n--x--`, headers: FORM },
];

test('a broken body is refused by every route that takes one', async () => {
  for (const route of routes.filter(({ method }) => method !== 'GET')) {
    // An upload is refused unread unless its record exists.
    const { id } = route.upload ? await exampleFor(route, cast, cast[ownersOn(route)[0]]) : {};
    for (const broken of route.upload ? [...BROKEN_JSON, ...BROKEN_FORMS] : BROKEN_JSON) {
      const { status } = await sendRaw(route, { id, ...broken });
      assert.equal(status, 400, `${nameOf(route)} with ${JSON.stringify(broken)}`);
    }
  }
});
