import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantOn } from '#domain/time.js';
import { addStaff } from '../support/people.js';
import { serverForFile } from '../support/suite.js';
import { createWorld, quote, report } from '../support/world.js';

const server = serverForFile();

const goTo = (day, time) => server.clock.set(instantOn(day, time));
const pick = (record, names) => names.split(' ').map((name) => record[name]);

test('analytics count by Indian months, and Staff without prices get no spend or rates', async () => {
  goTo('2090-03-31', '20:00');
  const world = await createWorld(server);
  const { director, transporters } = world;
  const late = await world.inTransit(['50000', '52000']);
  await world.delivered(['45000.50']);

  // It closes, and is awarded, at 00:10 on 1 April, when it is still March in UTC.
  goTo('2090-03-31', '23:10');
  await world.delivered(['30000', '31000'], { drop: { text: 'Dock 1', placeId: 'mumbai-mh' } });
  await world.closed([]);
  const cancelled = await world.awarded(['99000']);
  await director.post(`/requests/${cancelled.id}/cancel`, { reason: 'Order lost' });
  goTo('2090-04-20', '10:00');
  await report(transporters[0], late, 'reached');
  await quote(transporters[0], await world.publish(), '77777');

  const figures = await director.get('/analytics?months=3');
  const names =
    'spend loadCount deliveredCount onTimeCount closedCount unquotedCount quotesPerRequest';
  assert.deepEqual(pick(figures, names), ['125000.50', 3, 3, 2, 5, 1, 1.2]);
  assert.deepEqual(
    figures.months.map((month) => pick(month, `month ${names}`)),
    [
      ['2090-02', '0.00', 0, 0, 0, 0, 0, null],
      ['2090-03', '95000.50', 2, 1, 1, 2, 0, 1.5],
      ['2090-04', '30000.00', 1, 2, 1, 3, 1, 1],
    ],
  );
  assert.deepEqual(
    figures.routes.map(({ drop, loadCount, ratePerKg }) => [drop.town, loadCount, ratePerKg]),
    [
      ['Indore', 2, '4.75'],
      ['Mumbai', 1, '3.00'],
    ],
  );
  assert.deepEqual(
    figures.transporters.map((one) => pick(one, 'name deliveredCount onTimeCount')),
    [['Sample Roadlines A', 3, 2]],
  );
  assert.equal((await director.get('/analytics?months=1')).spend, '30000.00');

  const unpriced = await (await addStaff(server, director)).get('/analytics?months=3');
  assert.deepEqual(pick(unpriced, 'onTimeCount quotesPerRequest'), [2, 1.2]);
  assert.doesNotMatch(JSON.stringify(unpriced), /spend|rate|routes|\.\d\d"/);
});

test('taking back an award leaves the quotes per request as they were', async () => {
  const world = await createWorld(server);
  const { director } = world;
  const request = await world.awarded(['50000', '51000']);
  const perRequest = async () => (await director.get('/analytics')).quotesPerRequest;
  await director.post(`/requests/${request.id}/take-back`, { reason: 'A mistake' });
  assert.equal(await perRequest(), 2);
  await director.post(`/requests/${request.id}/award`, { quoteId: request.quotes[0].id });
  assert.equal(await perRequest(), 2);
});
