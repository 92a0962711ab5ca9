import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  CONSIGNEES_CSV,
  importFile,
  TRANSPORTERS_XLSX,
} from '../server/test/support/importFiles.js';
import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { startImport } from './support/outside.js';
import { pick } from './support/requestForm.js';

const { server, open } = await startApp();

test("an office's files are imported, and one who has not joined is put on a load", async () => {
  const world = await createWorld(server, { transporters: 0 });
  const phone = await open('/masters', { as: world.director });
  await startImport(phone, 'buyers.csv', CONSIGNEES_CSV);
  await phone.see('Gurugram, Haryana');
  await phone.screenshot('import-preview');
  await phone.tap(/Row 7.*Which town is it: Aurangabad, Maharashtra \/ Aurangabad, Bihar/);
  await phone.tap('Aurangabad, Bihar');
  await phone.tap('Save');
  await phone.see('1 already there');
  await phone.tap('Add 2');
  await phone.see('4 consignees');

  await phone.page.goto('/transporters');
  await startImport(phone, 'transporters.xlsx', TRANSPORTERS_XLSX);
  await phone.see(/Row 7 · Sample Freight/);
  await phone.tap('Invite 2');
  await phone.control(/Sample Cargo.*98111 00021.*North.*Not joined/).waitFor();
  await phone.screenshot('import-transporters');

  const draft = await world.publish({ publish: false });
  await phone.page.goto(`/requests/${draft.id}`);
  await phone.tap('Review and publish');
  await phone.tap('North');
  await phone.see(/^2 .*invit/);
  await phone.tap('Publish');
  await phone.see('Invited (2)');
  await phone.tap(/^Sample Cargo.*Not joined/);
  await phone.see(/Invitation for \+91 98111 00021/);
});

test('a long list is searched on the server, and the drop follows the consignee', async () => {
  const world = await createWorld(server);
  const rows = Array.from({ length: 60 }, (_, at) => `Agency ${at},Shed ${at},Indore`);
  const namesakes = ['Zed Stores,Gala 1,Vapi', 'Zed Stores,Gala 2,Surat'];
  await importFile(
    world.director,
    'consignees',
    ['Name,Address,City', ...rows, ...namesakes].join('\n'),
  );
  await world.director.post('/consignees', { name: 'Zed Depot' });
  const phone = await open('/requests/new', { as: world.director });
  await phone.tap('Consignee: Choose');
  await phone.screenshot('long-picker');
  await phone.type('Search the whole list', 'zed');
  await phone.tap(/Zed Stores.*Gala 2, Surat/);
  assert.equal(await phone.field('Drop').inputValue(), 'Gala 2, Surat');

  await phone.tap(/^Consignee: Zed Stores/);
  await phone.type('Search the whole list', 'depot');
  await phone.tap(/^Zed Depot/);
  assert.equal(await phone.field('Drop').inputValue(), '');

  await phone.type('Drop', 'Nagpur');
  await phone.see('Change town');
  await phone.type('Drop', 'Nagpur Road');
  await phone.see('Pick the nearest town');
  await phone.type('Drop', 'Nagpur Road, Raipur');
  await phone.see('Raipur, Chhattisgarh');
  await pick(phone, 'Product', 'Cotton');
  await phone.tap('Save draft');
  await phone.see('Not sent yet');
  assert.equal((await world.director.get('/requests')).items[0].drop.town, 'Raipur');
});

test("two people edit one group, and neither's change is lost", async () => {
  const { director, transporters } = await createWorld(server, { transporters: 3 });
  const [a, b, c] = transporters.map(({ companyId }) => companyId);
  const group = await director.post('/groups', { name: 'West', memberIds: [a] });
  const phone = await open('/transporters', { as: director });
  await phone.tap('Groups');
  await phone.tap(/^West/);
  await phone.tap(/^Members/);
  await phone.tap(/^Sample Roadlines B/);
  await phone.tap('Done');
  await director.put(`/groups/${group.id}`, { name: 'West coast', memberIds: [a, c] });

  await phone.tap('Save');
  await phone.see(/Group name: West coast/);
  await phone.screenshot('group-conflict');
  await phone.tap('Save');
  await phone.see(/^3 transporters/);
  const { name, memberIds } = await director.get(`/groups/${group.id}`);
  assert.deepEqual([name, memberIds], ['West coast', [a, b, c]]);
});
