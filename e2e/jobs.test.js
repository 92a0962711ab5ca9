import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, DAY, HOUR, instantOn, later } from '#domain/time.js';
import { eventually } from '../server/test/support/processes.js';
import { createWorld, dispatch, quote } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { pageText } from './support/page.js';

const { server, open } = await startApp();

test('Jobs lists every kind of task, soonest first and grouped, and follows the news', async () => {
  const world = await createWorld(server);
  const [as] = world.transporters;
  server.clock.set(instantOn(addDays(world.today(), 1), '01:00'));
  await world.awarded();
  await world.inTransit();
  await dispatch(as, await world.awarded());
  await quote(as, await world.auction(), '50000');
  await world.publish({ deadline: later(world.now(), 2 * HOUR) });

  const phone = await open('/jobs', { as, viewport: { width: 360, height: 1800 } });
  await phone.control('Jobs (4)').waitFor();
  await phone.see('Update the trip');
  const tops = [];
  for (const words of [
    ...['Live now', 'See your bid', 'Overdue', 'Confirm the job', /^Today$/, 'Send quote'],
    ...['Later', 'Send the LR', 'Send the truck', 'Under way', 'Update the trip'],
  ]) {
    tops.push((await phone.text(words).first().boundingBox()).y);
  }
  assert.deepEqual(
    tops,
    [...tops].sort((a, b) => a - b),
  );

  await phone.untilLive();
  await world.publish({ deadline: later(world.now(), DAY) });
  await phone.control('Jobs (5)').waitFor();
});

test('an invitation listed in Jobs opens with no signal, and is not marked seen until opened', async () => {
  const world = await createWorld(server);
  const request = await world.publish();
  const phone = await open('/jobs', { as: world.transporters[0] });
  await eventually(async () => assert.match(await phone.storedText(), /myQuotes/));
  assert.equal((await world.detail(request)).invitees[0].seenAt, null);

  await phone.goOffline();
  await phone.tap(/Send quote/);
  await phone.see('70% at loading');
  await phone.goOnline();
  await eventually(async () => assert.ok((await world.detail(request)).invitees[0].seenAt));
});

test('an invitation that is over says how it ended, and nothing of the winner', async () => {
  const world = await createWorld(server);
  const request = await world.awarded(['47123', '52000']);
  const [winner, loser] = await Promise.all(
    world.transporters.map((as) => open(`/requests/${request.id}`, { as })),
  );
  await loser.see('Your final rank: #2');
  assert.doesNotMatch(await pageText(loser), /47,123|Roadlines A/);

  await Promise.all([winner.untilLive(), loser.untilLive()]);
  await world.pay(request, '10000');
  await world.director.post(`/requests/${request.id}/take-back`, { reason: 'Order postponed' });
  await winner.see('Reason: Order postponed');
  await winner.see('₹10,000');
  await loser.see('Waiting for the award');

  await world.director.post(`/requests/${request.id}/cancel`, { reason: 'Order lost' });
  await loser.see('The shipper cancelled this load.');
});
