import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from '../support/client.js';
import { serverForFile, types } from '../support/suite.js';
import { createWorld, dispatch, paperForm, quote, report, SAMPLE_PNG } from '../support/world.js';

const server = serverForFile();

const taskTypes = async (transporter) => types(await transporter.all('/jobs'));
const inbox = async (client) => types(await client.all('/notifications'));

test('a load goes from invitation to settled', async () => {
  const world = await createWorld(server);
  const {
    director,
    transporters: [winner, loser],
  } = world;
  const socket = await winner.connect();

  const request = await world.publish();
  assert.equal(request.number, 1001);
  assert.equal((await socket.next('notification.new')).notification.type, 'invited');
  for (const transporter of [winner, loser]) {
    assert.deepEqual(await taskTypes(transporter), ['quote']);
    assert.deepEqual(await inbox(transporter), ['invited']);
  }

  const best = await quote(winner, request, '50,000');
  assert.equal(best.ratePerKg, '5.00');
  await quote(loser, request, '5.25', { basis: 'kg' });
  assert.deepEqual(await taskTypes(winner), []);
  const sealed = await world.detail(request);
  assert.equal(sealed.quoteCount, 2);
  assert.doesNotMatch(JSON.stringify(sealed), /ranking|amountTotal|ratePerKg/);
  await refused(director.post(`/requests/${request.id}/award`, { quoteId: best.id }), 'not_closed');

  await world.close(request);
  const { ranking } = await world.detail(request);
  assert.deepEqual(
    ranking.map(({ rank, amountTotal }) => [rank, amountTotal]),
    [
      [1, '50000.00'],
      [2, '52500.00'],
    ],
  );
  const awarded = await director.post(`/requests/${request.id}/award`, { quoteId: best.id });
  assert.deepEqual([awarded.state, awarded.owed], ['awarded', '50000.00']);
  assert.deepEqual(await taskTypes(winner), ['confirm']);

  await dispatch(winner, request);
  assert.deepEqual(await taskTypes(winner), ['dispatch']);
  await report(winner, request, 'loaded', { lat: 20.4, lon: 72.9 });
  assert.equal((await director.get('/shipments')).items[0].position.lat, 20.4);
  await report(winner, request, 'reached');
  assert.deepEqual(await taskTypes(winner), ['upload', 'upload']);
  await winner.post(`/requests/${request.id}/documents`, paperForm({ kind: 'lr' }));
  const proof = await winner.post(`/requests/${request.id}/documents`, paperForm({ kind: 'pod' }));
  assert.deepEqual(await director.get(`/documents/${proof.id}/file`), SAMPLE_PNG);
  assert.deepEqual(await taskTypes(winner), []);

  await world.pay(request, '49,500');
  await world.pay(request, '500', { method: 'tds' });
  await socket.next('payment.changed');
  const job = await world.detail(request, winner);
  assert.deepEqual([job.state, job.outcome, job.owed], ['delivered', 'won', '0.00']);
  const lost = await world.detail(request, loser);
  assert.deepEqual([lost.state, lost.outcome, lost.myRank], ['awarded', 'lost', 2]);
  assert.doesNotMatch(JSON.stringify(lost), /50000|Roadlines A/);
  assert.equal((await director.get('/requests?q=वापी')).items[0].purchaseCost, '50000.00');
  assert.deepEqual(server.logs, []);
});

test('the API describes itself', async () => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  const { schema } = paths['/requests/{id}/quotes'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['basis', 'amount']);
});
