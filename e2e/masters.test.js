import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addStaff } from '../server/test/support/people.js';
import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

const { server, open } = await startApp();

test('merging a duplicate consignee moves its requests to the keeper, and is logged', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const phone = await open('/masters', { as: await addStaff(server, world.director) });
  await phone.tap('Add consignee');
  await phone.type('Consignee name', 'M/s. SAMPLE Traders');
  await phone.see('Already in your list?');
  await phone.type('Delivery address', 'Shed 9');
  await phone.tap('Save');
  await phone.see('Likely duplicates');
  const { items } = await world.director.get('/consignees');
  const duplicate = items.find(({ id }) => id !== world.consignee.id);
  await world.publish({ consigneeId: duplicate.id });
  await world.publish({ consigneeId: duplicate.id, publish: false });

  await phone.tap(/and M\/s\. SAMPLE Traders/);
  await phone.control('Keep: Sample Traders').waitFor();
  for (const address of ['Godown 4', 'Shed 9']) {
    await phone.page.getByRole('dialog').getByText(address).waitFor();
  }
  await phone.tap('Merge');
  await phone.see('Its address will be Godown 4.');
  await phone.tap('Merge for good');
  await phone.see('2 requests moved to Sample Traders');
  await phone.seeNo('M/s. SAMPLE Traders');
  const requests = await world.director.all('/requests');
  assert.deepEqual(
    requests.map(({ consigneeId }) => consigneeId),
    [world.consignee.id, world.consignee.id],
  );

  await phone.page.goto('/audit');
  await phone.see('Sample Staff merged the consignee M/s. SAMPLE Traders into Sample Traders');
});
