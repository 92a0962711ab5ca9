import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, later } from '#domain/time.js';
import { startTestServer } from '../support/server.js';
import { createWorld, paperForm, report } from '../support/world.js';

const server = await startTestServer();
after(() => server.close());
const world = await createWorld(server, { transporters: 1 });
const [owner] = world.transporters;

const addPaper = (request, fields) =>
  owner.post(`/requests/${request.id}/documents`, paperForm({ kind: 'lr', ...fields }));

test("a sender's reference on a status or paper is shown to the sender alone", async () => {
  const request = await world.inTransit();
  await report(owner, request, 'on_way', { senderRef: 'status-ref' });
  await addPaper(request, { senderRef: 'paper-ref' });

  const { tripEvents, documents } = await world.detail(request, owner);
  assert.deepEqual([tripEvents[1].senderRef, documents[0].senderRef], ['status-ref', 'paper-ref']);
  const shippers = [await world.detail(request), await world.director.all('/audit')];
  assert.doesNotMatch(JSON.stringify(shippers), /(status|paper)-ref/);
});

test('a paper keeps the time it was added on the phone, between the award and now', async () => {
  const request = await world.inTransit();
  const { awardedAt } = (await world.detail(request)).award;
  server.clock.advance(HOUR / 6);
  const timeOf = async (at) => (await addPaper(request, { at })).createdAt;

  const tappedAt = later(awardedAt, HOUR / 12);
  assert.equal(await timeOf(tappedAt), tappedAt);
  assert.equal(await timeOf(later(awardedAt, -HOUR)), awardedAt);
  assert.ok((await timeOf(later(awardedAt, HOUR))) <= world.now());
});
