import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { repeatOf } from '#domain/requests.js';
import { DETAIL_FIELDS, REQUEST_FIELDS } from '#domain/schemas/request.js';
import { addDays, HOUR, instantOn, later } from '#domain/time.js';
import { restoreBackup } from '../../backup/restore.js';
import { writeBackup } from '../../backup/write.js';
import { withDatabase } from '../../commands/storedData.js';
import { findRecord } from '../../db/records.js';
import { createStorage } from '../support/processes.js';
import { inboxOf, serverForFile } from '../support/suite.js';
import { createWorld } from '../support/world.js';

const server = serverForFile();

/** Two values for each field of the schema, as the API answers with them. The second can be published. */
async function samplesIn({ director, product, consignee, now, today }) {
  const day = (days) => addDays(today(), days);
  const jute = await director.post('/products', { name: 'Jute' });
  const stores = await director.post('/consignees', { name: 'Sample Stores' });
  const samples = {
    pickup: [
      { text: 'Gate 1', placeId: 'vapi-gj' },
      { text: 'Gate 2', placeId: 'surat-gj' },
    ],
    drop: [
      { text: 'Shed 3', placeId: 'indore-mp' },
      { text: 'Shed 4', placeId: 'pune-mh' },
    ],
    productId: [product.id, jute.id],
    consigneeId: [consignee.id, stores.id],
    weightKg: [9000, 12000],
    truckType: ['22 ft open', 'Tanker'],
    truckCount: [3, 1],
    loadDate: [day(2), day(3)],
    expectedDelivery: [instantOn(day(8), '09:00'), instantOn(day(9), '10:00')],
    terms: [
      { advancePct: 70, balanceDays: 15, note: 'By cheque' },
      { advancePct: 0, balanceDays: 30, note: '' },
    ],
    instructions: ['Tarpaulin needed', 'No night loading'],
    mode: ['sealed', 'auction'],
    auctionMinutes: [15, 60],
    minStep: ['250.00', '1000.00'],
    deadline: [later(now(), 2 * HOUR), later(now(), 3 * HOUR)],
  };
  assert.deepEqual(Object.keys(samples).sort(), [...REQUEST_FIELDS].sort(), 'Give it two samples');
  return [0, 1].map((index) =>
    Object.fromEntries(Object.entries(samples).map(([name, values]) => [name, values[index]])),
  );
}

/** A place is answered with more than was sent. */
function assertHolds(record, values, step) {
  for (const [name, value] of Object.entries(values)) {
    const expected = typeof value === 'object' ? { ...record[name], ...value } : value;
    assert.deepEqual(record[name], expected, `${name} is lost by ${step}`);
  }
}

test('every field of a request survives create, edit, read, repeat and backup', async (t) => {
  const world = await createWorld(server);
  const { director, transporters, detail } = world;
  const [first, second] = await samplesIn(world);
  const { id } = await director.post('/requests', first);
  const edit = (changes) => director.patch(`/requests/${id}`, changes);
  assertHolds(await detail({ id }), first, 'creating a draft');

  for (const name of REQUEST_FIELDS) await edit({ [name]: second[name] });
  assertHolds(await detail({ id }), second, 'editing a draft');

  await edit({ publish: true, invitedIds: [transporters[0].companyId] });
  assertHolds(await detail({ id }), second, 'publishing');
  assertHolds(await detail({ id }, transporters[0]), second, "the transporter's view");
  assertHolds((await director.get('/requests')).items[0], second, 'the list');

  const { loadDate, expectedDelivery, deadline } = second;
  const again = { ...repeatOf(await detail({ id })), loadDate, expectedDelivery, deadline };
  assertHolds(await detail(await director.post('/requests', again)), second, 'repeating');

  const file = path.join(server.config.dataDir, 'backup.tar.gz');
  await writeBackup(server.db, { ...server.config, file });
  const storage = await createStorage(t, { isBlank: true });
  await withDatabase(storage, async (db) => {
    await restoreBackup(db, { ...storage, file });
    assertHolds(await findRecord(db, 'requests', id), second, 'a backup');
  });
});

test('every field of the load can be edited alone while it is open, and invitees are told', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [first, second] = await samplesIn(world);
  const request = await world.publish(first);
  for (const [index, name] of DETAIL_FIELDS.entries()) {
    const change = { [name]: second[name] };
    await world.director.patch(`/requests/${request.id}`, change);
    assertHolds(await world.detail(request), change, 'editing an open request');
    const told = await inboxOf(world.transporters[0], request);
    assert.equal(told.length, index + 2, `nobody is told of ${name}`);
  }
});
