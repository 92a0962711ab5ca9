import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE } from '#domain/time.js';
import { adjust } from '../support/accounts.js';
import { createClient, refused } from '../support/client.js';
import { signUpDirector } from '../support/people.js';
import { serverForFile } from '../support/suite.js';
import { createWorld, paperForm, quote, SAMPLE_PNG } from '../support/world.js';

// The figures are written out, as docs/limits.md states them.

const CALLS_A_MINUTE = 200;
const server = serverForFile({ env: { RATE_LIMIT_PER_MINUTE: String(CALLS_A_MINUTE) } });

const text = (length) => 'क'.repeat(length);
const times = (count, make) => Array.from({ length: count }, make);
const over = (field, limit) => ({ status: 400, field, params: { limit } });

test('a body can be 100 kB', async () => {
  const director = await signUpDirector(server);
  const bodyOf = (bytes) => ({ unused: 'x'.repeat(bytes - '{"unused":""}'.length) });
  await director.patch('/me', bodyOf(100 * 1024));
  await refused(director.patch('/me', bodyOf(100 * 1024 + 1)), 'body_too_large', { status: 413 });
});

test('each kind of text is taken up to its length, and the refusal names the field and the limit', async () => {
  const { director, publish, form } = await createWorld(server, { transporters: 1 });
  const { pickup, terms } = form();
  const ways = [
    ['name', 120, (name) => director.post('/products', { name })],
    ['pickup.text', 300, (address) => publish({ pickup: { ...pickup, text: address } })],
    ['terms.note', 500, (note) => publish({ terms: { ...terms, note } })],
    ['instructions', 2000, (instructions) => publish({ instructions })],
  ];
  for (const [field, limit, sendText] of ways) {
    await sendText(text(limit));
    await refused(sendText(text(limit + 1)), 'too_long', over(field, limit));
  }
  const withKey = (length) => director.patch('/me', {}, { 'Idempotency-Key': 'k'.repeat(length) });
  await withKey(200);
  await refused(withKey(201), 'too_long', over('Idempotency-Key', 200));
});

test('an amount can be ₹10 crore, however it is reached', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [bidder] = world.transporters;
  const tooLarge = (call) => refused(call, 'amount_too_large', { status: 400, field: 'amount' });
  const open = await world.publish();
  await tooLarge(quote(bidder, open, '100000000.01'));
  await tooLarge(quote(bidder, open, '10000.01', { basis: 'kg' }));
  const request = await world.awarded(['100000000']);
  await tooLarge(adjust(world, request, 'detention', '0.01'));
  await tooLarge(world.pay(request, '100000000.01', { confirmOver: true }));
  await world.pay(request, '100000000');
});

test("a request's weight, credit, invitees and groups, and a list's page, are bounded", async () => {
  const { director, publish, form } = await createWorld(server, { transporters: 1 });
  const credit = (balanceDays) => ({ terms: { ...form().terms, balanceDays } });
  await publish({ weightKg: 1_000_000, ...credit(365) });
  await refused(publish({ weightKg: 1_000_001 }), 'weight_too_large', { field: 'weightKg' });
  await refused(publish(credit(366)), 'too_large', over('terms.balanceDays', 365));
  const ids = (count) => times(count, () => randomUUID());
  await refused(publish({ invitedIds: ids(501) }), 'too_many', over('invitedIds', 500));
  await refused(publish({ groupIds: ids(101) }), 'too_many', over('groupIds', 100));
  await refused(director.get('/requests?limit=201'), 'too_large', over('limit', 200));
});

test('a paper can be 15 MB, and a request can have 100', async () => {
  const { director, publish } = await createWorld(server, { transporters: 1 });
  const { id } = await publish();
  const upload = (size) =>
    director.post(
      `/requests/${id}/documents`,
      paperForm({ kind: 'photo' }, Buffer.concat([SAMPLE_PNG], size)),
    );
  const limit = 15 * 1024 * 1024;
  await upload(limit);
  await refused(upload(limit + 1), 'file_too_large', { status: 413, params: { limit: 15 } });
  await Promise.all(times(99, () => upload()));
  await refused(upload(), 'too_many', over('file', 100));
});

test('a socket is closed for a message over 4 kB, for broken JSON, and after 120 in a minute', async () => {
  const director = await signUpDirector(server);
  async function closeCodeAfter(messages) {
    const { socket, closed, events } = await director.connect();
    for (const message of messages) socket.send(message);
    return [await closed, events.filter(({ type }) => type === 'pong').length];
  }
  const ping = (bytes = 0) => '{"type":"ping"}'.padEnd(bytes);
  assert.deepEqual(await closeCodeAfter([ping(4096), ping(4097)]), [1009, 1]);
  assert.deepEqual(await closeCodeAfter(['null', '[1]', '{"type":']), [1008, 0]);
  // The message that signed in was the first.
  assert.deepEqual(await closeCodeAfter(times(120, () => ping())), [1008, 119]);
});

test("calls beyond a user's rate are told how long to wait, and nobody else is slowed", async () => {
  const [busy, calm] = [await signUpDirector(server), await signUpDirector(server)];
  await Promise.all(times(CALLS_A_MINUTE, () => busy.get('/me')));
  const { status, headers, body } = await busy.call('GET', '/me');
  assert.deepEqual([status, body.error.code], [429, 'rate_limited']);
  assert.equal(headers.get('retry-after'), String(body.error.params.seconds));
  await calm.get('/me');
  await createClient(server.url).get('/health');
  server.clock.advance(MINUTE);
  await busy.get('/me');
});
