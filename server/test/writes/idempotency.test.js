import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from '../support/client.js';
import { serverForFile } from '../support/suite.js';
import { createWorld, paperForm } from '../support/world.js';

const server = serverForFile();

const keyed = (key) => ({ 'Idempotency-Key': key });
const thrice = async (call) => [...(await Promise.all([call(), call()])), await call()];
const assertAllSame = (answers) =>
  answers.forEach((answer) => assert.deepEqual(answer, answers[0]));

test('the same key and body give the same record, also when the calls overlap', async () => {
  const world = await createWorld(server);
  const {
    director,
    transporters: [a],
  } = world;
  const form = world.form({ mode: 'auction', auctionMinutes: 90 });
  const requests = await thrice(() => director.post('/requests', form, keyed('new')));
  assertAllSame(requests);
  const path = `/requests/${requests[0].id}`;
  assertAllSame(
    await thrice(() => a.post(`${path}/quotes`, { basis: 'truck', amount: '50000' }, keyed('bid'))),
  );
  assert.equal((await a.get(path)).myQuotes.length, 1);

  const job = `/requests/${(await world.awarded()).id}`;
  const payment = { amount: '50000', paidOn: world.today() };
  assertAllSame(await thrice(() => director.post(`${job}/payments`, payment, keyed('pay'))));
  assertAllSame(
    await thrice(() => a.post(`${job}/documents`, paperForm({ kind: 'lr' }), keyed('paper'))),
  );
  const { payments, documents } = await director.get(job);
  assert.deepEqual([payments.length, documents.length], [1, 1]);
});

test('a key belongs to one user and one body, and a refusal does not use it up', async () => {
  const world = await createWorld(server);
  const [a, b] = world.transporters;
  const auction = await world.auction();
  const bid = (who, amount, key) =>
    who.post(`/requests/${auction.id}/quotes`, { basis: 'truck', amount }, keyed(key));
  const first = await bid(a, '50000', 'one');
  await refused(bid(a, '49000', 'one'), 'idempotency_key_reused', { status: 409 });
  assert.notEqual((await bid(b, '50000', 'one')).id, first.id);
  await refused(bid(a, '51000', 'two'), 'not_lower');
  await bid(a, '49000', 'two');

  await world.close(auction);
  assert.deepEqual(await bid(a, '50000', 'one'), first);
});

test('settling says whether a write is stored, and one that is not never will be', async () => {
  const world = await createWorld(server);
  const { director, transporters } = world;
  const job = await world.awarded();
  const payment = { amount: '100', paidOn: world.today(), confirmDuplicate: true };
  const pay = (key) => director.post(`/requests/${job.id}/payments`, payment, keyed(key));
  const settle = async (key, who = director) =>
    (await who.post('/writes/settle', { key })).isStored;

  await pay('arrived');
  assert.deepEqual(
    [await settle('arrived'), await settle('arrived', transporters[0])],
    [true, false],
  );
  assert.deepEqual([await settle('late'), await settle('late')], [false, false]);
  await refused(pay('late'), 'idempotency_key_reused');

  let stored = 1;
  for (let round = 0; round < 10; round += 1) {
    const [paid, settled] = await Promise.allSettled([
      pay(`race ${round}`),
      settle(`race ${round}`),
    ]);
    assert.equal(settled.value, paid.status === 'fulfilled');
    stored += Number(settled.value);
  }
  assert.equal((await world.detail(job)).payments.length, stored);
});
