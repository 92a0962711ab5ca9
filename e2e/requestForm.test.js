import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectedDeliveryFor } from '#domain/requests.js';
import { dayOf, later, MINUTE, wallClock } from '#domain/time.js';
import { createWorld, quote } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { fillTheRest, pick, takeStep } from './support/requestForm.js';

const { server, open } = await startApp();

const latestOf = async ({ director, detail }) => detail((await director.get('/requests')).items[0]);
const chosen = (phone, name) => phone.page.getByRole('radio', { name, checked: true }).waitFor();

test('a first request, published to two invitees, gives each a notification and a task', async () => {
  const world = await createWorld(server);
  const director = await open('/requests', { as: world.director });
  await director.see('No requests yet');
  await director.tap('Create a request');

  await director.type('Pickup', 'Gala 7, Bhiwandi 421302');
  await chosen(director, 'Bhiwandi, Maharashtra');
  await pick(director, 'Consignee', /Sample Traders/);
  await director.type('Drop', 'Aurangabad');
  await director.control('Aurangabad, Maharashtra').waitFor();
  await director.tap('Aurangabad, Bihar');
  await pick(director, 'Product', 'Cotton');
  await fillTheRest(director);

  await director.type('Weight', '32');
  await director.tap('Publish');
  await director.see('Give the weight in kg, quintals or tonnes.');
  await director.tap('32 tonnes');
  await director.tap('Publish');
  await director.see('No quotes yet');

  const request = await latestOf(world);
  assert.equal(request.pickup.text, 'Gala 7, Bhiwandi 421302');
  assert.equal(request.drop.state, 'Bihar');
  assert.equal(request.weightKg, 32000);
  assert.equal(request.expectedDelivery, expectedDeliveryFor(request));
  for (const transporter of world.transporters) {
    const phone = await open('/jobs', { as: transporter });
    await phone.control(/Bhiwandi → Aurangabad.*Send quote/).waitFor();
    await phone.tap(/^Notifications/);
    await phone.see('New invitation to quote');
  }
});

test('a draft may be incomplete, keeps a village beside its town, and is published later', async () => {
  const world = await createWorld(server);
  await world.publish();
  const director = await open('/requests/new', { as: world.director });
  await director.type('Drop', 'Xyzkheda');
  await director.tap('Pick the nearest town');
  await director.type('Town or PIN', 'Ujjain');
  await director.tap('Ujjain, Madhya Pradesh');
  await director.type('Drop', 'Xyzkheda, by the school');
  await pick(director, 'Product', 'Cotton');
  await director.tap('Save draft');
  await director.see('Not sent yet');

  const draft = await latestOf(world);
  assert.deepEqual([draft.drop.text, draft.drop.town], ['Xyzkheda, by the school', 'Ujjain']);
  assert.deepEqual([draft.pickup.town, draft.terms.advancePct], ['Vapi', 70]);

  await director.tap('Review and publish');
  await director.tap('Publish');
  await director.see('Invite at least one transporter.');
  await pick(director, 'Consignee', /Sample Traders/);
  assert.equal(await director.field('Drop').inputValue(), 'Xyzkheda, by the school');
  await director.tap("Use the consignee's address");
  assert.equal(await director.field('Drop').inputValue(), 'Godown 4');
  await director.type('Drop', 'Godown 4, Indore');
  await chosen(director, 'Indore, Madhya Pradesh');
  await fillTheRest(director);
  await director.tap('Publish');
  await director.see('Invited (2)');
  const { id, state } = await latestOf(world);
  assert.deepEqual([id, state], [draft.id, 'open']);
});

test('an edit says beforehand when it will withdraw the quotes', async () => {
  const world = await createWorld(server);
  const request = await world.publish();
  await quote(world.transporters[0], request, '50000');
  const director = await open(`/requests/${request.id}`, { as: world.director });

  await takeStep(director, 'Edit the load');
  await director.type('Special instructions', 'Tarpaulin needed');
  await director.tap('Save changes');
  await director.see('1 quote in');
  await director.see('Tarpaulin needed');

  await takeStep(director, 'Edit the load');
  await director.type('Weight', '12 MT');
  await director.tap('Save changes');
  await director.see('Changed: weight. This withdraws the 1 quote that is in.');
  await director.tap('Keep editing');
  assert.equal((await world.detail(request)).quoteCount, 1);

  await director.tap('Save changes');
  await director.tap('Save and ask again');
  await director.see('Asked to quote again');
  const { quoteCount, weightKg, deadline } = await world.detail(request);
  assert.deepEqual([quoteCount, weightKg, deadline], [0, 12000, request.deadline]);
});

test('a repeated load needs only its dates, and a very near deadline is warned of', async () => {
  const world = await createWorld(server);
  const first = await world.delivered(['50000'], { instructions: 'No night loading' });
  const director = await open(`/requests/${first.id}`, { as: world.director });
  await takeStep(director, 'Repeat this load');
  await director.tap('Tomorrow');
  const soon = later(world.now(), 10 * MINUTE);
  await director.type('Deadline: date', dayOf(soon));
  await director.type('Deadline: time', wallClock(soon).slice(11, 16));
  await director.see('A transporter on the road may miss it.');
  await director.tap('Auction');
  await director.tap('Publish');
  await director.control('Watch the live auction').waitFor();

  const second = await latestOf(world);
  assert.equal(second.number, first.number + 1);
  for (const name of ['drop', 'weightKg', 'truckType', 'terms', 'instructions', 'consigneeId']) {
    assert.deepEqual(second[name], first[name], name);
  }
  assert.equal(second.invitedIds.length, 2);
});

test('two Directors edit one load: nothing typed or saved is lost, and each change is shown', async () => {
  const world = await createWorld(server);
  const draft = await world.publish({ publish: false });
  const colleagueSaves = (changes) => world.director.patch(`/requests/${draft.id}`, changes);
  const director = await open(`/requests/${draft.id}`, { as: world.director });
  await director.tap('Review and publish');
  await director.type('Pickup', 'Gate 2, Vapi');
  await chosen(director, 'Vapi, Gujarat');
  await director.type('Advance at loading', '50');

  await colleagueSaves({
    drop: { text: 'Shed 9', placeId: 'pune-mh' },
    terms: { advancePct: 70, balanceDays: 45 },
    publish: true,
  });
  await quote(world.transporters[0], draft, '50000');
  await director.tap('Save draft');
  await director.see('Drop: Shed 9 · Pune');
  await director.see('Request: Published');
  assert.equal(await director.field('Drop').inputValue(), 'Shed 9');
  assert.equal((await world.detail(draft)).quoteCount, 1);

  await director.tap('Save changes');
  await director.see('This withdraws the 1 quote that is in.');
  await director.tap('Save and ask again');
  await director.see('Asked to quote again');
  const { pickup, drop, terms } = await world.detail(draft);
  assert.deepEqual([pickup.text, drop.town], ['Gate 2, Vapi', 'Pune']);
  assert.deepEqual([terms.advancePct, terms.balanceDays], [50, 45]);
});

test('a draft saves with no town and no advance', async () => {
  const world = await createWorld(server);
  const director = await open('/requests/new', { as: world.director });
  await director.type('Drop', 'Xyzkheda');
  await director.type('Advance at loading', '');
  await director.tap('Save draft');
  await director.see('Route not set');
  await director.see('Xyzkheda');
  await director.seeNo(/undefined|NaN/);
  await director.tap('Review and publish');
  assert.equal(await director.field('Advance at loading').inputValue(), '');
});
