import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, DAY, HOUR, instantOn, later } from '#domain/time.js';
import { join } from '../server/test/support/people.js';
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

test('every load of the day opens with no signal, as a colleague has left it', async () => {
  const world = await createWorld(server);
  const [as] = world.transporters;
  server.clock.set(instantOn(addDays(world.today(), 1), '01:00'));
  const onTheRoad = await world.inTransit();
  const won = await world.awarded(['50000'], { drop: { placeId: 'pune-mh' } });
  const today = [onTheRoad, won];
  for (let made = 0; made < 12; made += 1) today.push(await world.publish());

  const phone = await open('/jobs', { as });
  const saved = async ({ id }) => {
    const { clientState } = JSON.parse(await phone.page.evaluate(() => localStorage.serverData));
    return clientState.queries.find(({ queryKey }) => queryKey[0] === `/requests/${id}`).state.data;
  };
  await eventually(() => Promise.all(today.map(saved)));
  await phone.untilLive();
  await (await join(server, as, 'transporter')).post(`/requests/${won.id}/confirm`);
  await eventually(async () => assert.ok((await saved(won)).award.confirmedAt));

  await phone.goOffline();
  await phone.tap('Trips 2');
  await phone.tap(/Vapi → Pune.*Send the truck/);
  await phone.see('Step 2 of');
  await phone.tap('Back');
  await phone.tap(/Update the trip/);
  await phone.control('Reached').waitFor();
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

  await world.director.post(`/requests/${request.id}/cancel`, { cause: 'notReady' });
  await loser.see('The shipper cancelled this load.');
  await loser.see('Reason: The goods are not ready');
  await loser.seeNo('In the running');
});

test('the Director awards the only quote again after taking it back, with a new load date', async () => {
  const world = await createWorld(server);
  const request = await world.awarded();
  server.clock.advance(5 * DAY);
  const phone = await open(`/requests/${request.id}`, { as: world.director });
  await phone.tap('More actions');
  await phone.tap('Take back the award');
  await phone.see('Sample Roadlines A loses the job');
  await phone.tap('Awarded by mistake');
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  await phone.seeNo('Closed with no quotes');

  await phone.tap(/^Award again/);
  await phone.tap('Tomorrow');
  await phone.tap('Award');
  await phone.see('Has yet to confirm the job');
  assert.equal((await world.detail(request)).loadDate, addDays(world.today(), 1));
  await world.director.post(`/requests/${request.id}/cancel`, { cause: 'order' });
  await phone.see('Reason: The order was cancelled');
  await phone.seeNo(/^Winner$/);
});
