import assert from 'node:assert/strict';
import { test } from 'node:test';
import { secondShipper } from '../support/accounts.js';
import { refused } from '../support/client.js';
import { repeatRequest } from '../support/copies.js';
import { addStaff } from '../support/people.js';
import { serverForFile } from '../support/suite.js';
import { createWorld, paperForm } from '../support/world.js';

const server = serverForFile();

const route = (from, to) => ({ pickup: { placeId: from }, drop: { placeId: to } });
const found = async (client, path, q) =>
  (await client.all(`${path}?${new URLSearchParams({ q })}`)).map((one) => one.requestId ?? one.id);

async function assertFinds(client, paths, searches) {
  for (const path of paths) {
    for (const [q, ...requests] of searches) {
      const ids = await found(client, path, q);
      assert.deepEqual(ids.sort(), requests.map(({ id }) => id).sort(), `${path} ${q}`);
    }
  }
}

async function assign(transporter, request, number, name, phone) {
  const truck = await transporter.post('/trucks', { number, type: 'Tanker', capacityKg: 12000 });
  const driver = await transporter.post('/drivers', { name, phone });
  await transporter.post(`/requests/${request.id}/confirm`);
  await transporter.put(`/requests/${request.id}/assignment`, {
    truckId: truck.id,
    driverId: driver.id,
  });
}

test('every word counts, and "to" gives the direction, in Jobs, Bids and Requests alike', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const { director, transporters } = world;
  const onions = await director.post('/products', { name: 'Onions (प्याज़)' });
  const stores = await director.post('/consignees', {
    name: 'M/s. Sample Stores',
    address: 'Shop 2',
  });
  const indore = await world.publish();
  const surat = await world.publish({ ...route('vapi-gj', 'surat-gj'), productId: onions.id });
  const back = await world.publish({ ...route('surat-gj', 'vapi-gj'), consigneeId: stores.id });
  const searches = [
    ['Vapi to Surat', surat],
    ['vapi→surat', surat],
    ['सूरत से वापी', back],
    ['from Surat', back],
    ['Vapi Surat', surat, back],
    ['VAPI - SURAT', surat, back],
    ['Vapi to', indore, surat],
    ['Indore Surat'],
    ['Vapi to Kohima'],
    ['Indaur', indore],
    ['cotton surat', back],
    ['onions indore'],
    ['प्याज', surat],
    ['stores', back],
    ['sample traders', indore, surat],
    ['# 1002 onion', surat],
    ['1002 cotton'],
    ["':* | !'\\ &"],
  ];
  await assertFinds(transporters[0], ['/jobs', '/bids', '/requests'], searches);
  await assertFinds(director, ['/requests'], searches);

  await director.put(`/products/${onions.id}`, { name: 'Garlic' });
  await assertFinds(director, ['/requests'], [['garlic', surat], ['onions']]);
  await refused(found(director, '/requests', 'a '.repeat(13)), 'too_many', { field: 'q' });
});

test('a job is found by its truck, driver and LR by its two sides, and by nobody else', async () => {
  const world = await createWorld(server);
  const [winner, loser] = world.transporters;
  const other = await secondShipper(server, world);
  const job = await world.awarded(['50000', '51000']);
  const toSurat = await other.awarded(['50000'], route('vapi-gj', 'surat-gj'));
  await assign(winner, job, 'GJ05AB0742', 'Suraj नमूना', '9800000011');
  await assign(winner, toSurat, 'MH12XY5555', 'Sample Other', '9800000012');
  await winner.post(
    `/requests/${job.id}/documents`,
    paperForm({ kind: 'lr', lrNumber: 'VP/004512' }),
  );
  const texts = [
    'vp/004512',
    'VP004512',
    '4512',
    'GJ05AB0742',
    'gj 5 ab 742',
    'GJ-05-AB',
    'ab0742',
    '0742',
    '७४२',
    'नमूना',
    '0742 indore',
  ];
  const searches = [...texts.map((q) => [q, job]), ['suraj', job], ['0742 surat'], ['#742']];

  await assertFinds(winner, ['/jobs', '/bids'], [...searches, ['5555', toSurat], ['agro 0742']]);
  for (const shipper of [world.director, await addStaff(server, world.director)]) {
    const byWinner = [['Roadlines A', job], ['roadlines indore', job], ['Roadlines B'], ['5555']];
    await assertFinds(shipper, ['/requests'], [...searches, ...byWinner]);
  }
  const secrets = [...texts, '5555', 'Roadlines'].map((q) => [q]);
  await assertFinds(loser, ['/jobs', '/bids', '/requests'], secrets);
  assert.doesNotMatch(JSON.stringify(await loser.get('/bids')), /0742|Suraj/);

  await winner.post(`/requests/${job.id}/back-out`, { reason: 'Sample reason' });
  await assertFinds(world.director, ['/requests'], [['0742'], ['Roadlines A']]);
});

test('a transporter finds no draft, and no load that it was not invited to', async () => {
  const world = await createWorld(server);
  const [invited, other] = world.transporters;
  await world.publish({ publish: false });
  const request = await world.publish({ invitedIds: [invited.companyId] });
  await assertFinds(invited, ['/jobs', '/bids', '/requests'], [['indore', request]]);
  await assertFinds(other, ['/jobs', '/bids', '/requests'], [['indore'], ['1002']]);
});

test('words too common for the index to narrow give the same results', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const rare = await world.awarded(['50000'], route('vapi-gj', 'surat-gj'));
  await world.publish(route('pune-mh', 'indore-mp'));
  await repeatRequest(server.db, await world.awarded(), 600);

  const countOf = async (q) => (await world.director.get(`/requests?q=${q}`)).count;
  assert.deepEqual(
    await Promise.all(['indore', 'vapi to indore', 'roadlines indore', 'roadlines'].map(countOf)),
    [602, 601, 601, 602],
  );
  assert.equal((await found(world.transporters[0], '/bids', 'mills vapi indore')).length, 601);
  await assertFinds(world.director, ['/requests'], [['roadlines surat', rare], ['roadlines pune']]);
});
