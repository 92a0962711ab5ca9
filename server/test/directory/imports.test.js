import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused } from '../support/client.js';
import {
  CONSIGNEES_CSV,
  importFile,
  TRANSPORTERS_XLSX,
  workbookOf,
} from '../support/importFiles.js';
import { addStaff, addTransporter, signIn, signUpDirector } from '../support/people.js';
import { serverForFile, tasksOf, types } from '../support/suite.js';
import { createWorld } from '../support/world.js';

const server = serverForFile();

const countsOf = ({ addedCount, existingCount, badCount }) => [addedCount, existingCount, badCount];
const faultsOf = ({ badRows }) => badRows.map(({ row, error }) => [row, error.code]);
const preview = (client, kind, content) => importFile(client, kind, content, { preview: true });
const columns = (records, names) =>
  records.map((record) => names.split(' ').map((name) => record[name]));
const lines = (...rows) => rows.join('\n');

test('consignees are shown first, then added once, and a town in doubt is asked about', async () => {
  const director = await signUpDirector(server);
  const shown = await preview(director, 'consignees', CONSIGNEES_CSV);
  assert.deepEqual(await director.all('/consignees'), []);
  assert.deepEqual(await importFile(director, 'consignees', CONSIGNEES_CSV), shown);
  assert.deepEqual(columns(await director.all('/consignees'), 'name placeId'), [
    ['Sample Stores; Unit 2', 'gurugram-hr'],
    ['नमूना स्टोर', 'indore-mp'],
  ]);
  assert.deepEqual(faultsOf(shown), [[7, 'town_unclear']]);
  assert.deepEqual(columns(shown.badRows[0].error.params.towns, 'id').slice(0, 2), [
    ['aurangabad-mh'],
    ['aurangabad-br'],
  ]);

  await director.post('/consignees', { name: 'sample bricks', placeId: 'aurangabad-br' });
  assert.deepEqual(countsOf(await importFile(director, 'consignees', CONSIGNEES_CSV)), [0, 3, 0]);
});

test('a town is taken from the city, the state, the PIN or the address, but never from a road', async () => {
  const report = await preview(
    await signUpDirector(server),
    'consignees',
    lines(
      'Sr No,पार्टी का नाम,Address 1,Address 2,शहर,राज्य,पिन कोड',
      '1,A,,,Aurangabad,Bihar,',
      '2,B,Plot 4,MIDC,,,410203.0',
      '3,C,Nagpur Road,Raipur,,,',
      '4,D,"Survey 22, Jaipur Highway",,,,',
      '5,A,,,Vapi,,',
      '6,a,Shed 1,,vapi,,',
      '7,E,,,Banglore,,',
      '8,F,,,Indore,,110006',
      '9,G,,,Indore,,4520',
      '10,,,,Indore,,',
      '11,H, Unit 2,,,Indore,,452001',
      'Total,11',
    ),
  );
  assert.deepEqual(
    report.addedRows.map(({ name, address, place }) => [name, address, place?.town]),
    [
      ['A', '', 'Aurangabad'],
      ['B', 'Plot 4, MIDC, 410203', 'Khopoli'],
      ['C', 'Nagpur Road, Raipur', 'Raipur'],
      ['D', 'Survey 22, Jaipur Highway', undefined],
      ['A', '', 'Vapi'],
    ],
  );
  assert.deepEqual(columns(report.existingRows, 'row'), [[7]]);
  assert.deepEqual(faultsOf(report), [
    [8, 'town_unclear'],
    [9, 'town_unclear'],
    [10, 'pin_not_understood'],
    [11, 'required'],
    [12, 'import_extra_cells'],
  ]);
});

test('transporters are invited into their group, and find its open loads on joining', async () => {
  const world = await createWorld(server, { transporters: 0 });
  const { director } = world;
  const staff = await addStaff(server, director);
  const report = await importFile(staff, 'transporters', TRANSPORTERS_XLSX);
  assert.deepEqual([countsOf(report), faultsOf(report)], [[2, 0, 1], [[7, 'phone_too_short']]]);
  assert.deepEqual(types(await director.all('/notifications')), ['staff_imported_transporters']);
  const { groups, invites } = await director.get('/transporters');
  assert.deepEqual(columns(groups, 'name memberCount'), [['North', 2]]);

  const request = await world.publish({ groupIds: [groups[0].id] });
  const [{ phone, code }] = invites;
  assert.deepEqual(
    types(await tasksOf(await signIn(server, { phone, inviteCode: code }), request)),
    ['quote'],
  );
  assert.deepEqual(countsOf(await importFile(staff, 'transporters', TRANSPORTERS_XLSX)), [0, 2, 1]);

  await importFile(
    staff,
    'transporters',
    lines(
      'Mobile,Group',
      '9811100023,"NORTH, East"',
      '9811100023,South',
      `${staff.user.phone},Mine`,
    ),
  );
  assert.deepEqual(columns(await director.all('/groups'), 'name memberCount'), [
    ['East', 1],
    ['North', 3],
    ['South', 1],
  ]);
});

test('a group is filled to what a request can invite, and the rows beyond are named', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const { director, transporters } = world;
  const memberIds = [transporters[0].companyId];
  const { id } = await director.post('/groups', { name: 'All', memberIds });
  const rows = Array.from({ length: 501 }, (_, at) => `${8_000_000_000 + at},all`);
  const file = lines('Mobile,Group', ...rows, '8100000000,North');
  for (const send of [preview, importFile]) {
    const report = await send(director, 'transporters', file);
    assert.deepEqual(countsOf(report), [500, 0, 2]);
    assert.deepEqual(report.badRows[0].error, {
      code: 'group_full',
      params: { name: 'all', limit: 500 },
    });
  }
  const request = await world.publish({ invitedIds: [], groupIds: [id] });
  assert.equal(request.invitedIds.length, 500);
  const group = await director.put(`/groups/${id}`, { memberIds: request.invitedIds.slice(1) });
  assert.equal(group.memberCount, 499);
});

test('however a list is saved, it gives what the clean one does', async () => {
  const director = await signUpDirector(server);
  const owner = await addTransporter(server, director, 'Sample Roadlines');
  const rows = [
    ['Driver name', 'Mobile'],
    ['Sample Driver', '9811100031'],
    ['नमूना चालक', '9811100032'],
  ];
  const csv = (separator, end = '\n') => rows.map((row) => row.join(separator)).join(end);
  const numbered = rows.map(([name, phone], at) => [name, at > 0 ? Number(phone) : phone]);
  const savedAs = {
    clean: csv(','),
    semicolons: `sep=;\r\n${csv(';', '\r\n')}`,
    unicodeText: Buffer.from(`\ufeff${csv('\t', '\r\n')}`, 'utf16le'),
    titled: `\ufeffDrivers\nAs on 1 April, 2027\n\n${csv(',', '\n\n,\n')}\nDriver name,Mobile\n-----,-----\n`,
    hindi: csv(' , ').replace('Driver name', 'ड्राइवर का नाम').replace('Mobile', 'मोबाइल नं.'),
    quantities: csv(',')
      .replace('9811100031', '9.811100031E+09')
      .replace('9811100032', '9811100032.0'),
    keptAsText: csv(',')
      .replace('9811100031', '="09811100031"')
      .replace('9811100032', "'+919811100032"),
    workbook: workbookOf({
      Trucks: [
        ['Truck no', 'Mobile'],
        ['MH12AB1234', 1],
      ],
      People: numbered,
    }),
  };
  for (const [way, content] of Object.entries(savedAs)) {
    const report = await preview(owner, 'drivers', content);
    const expected = [
      ['Sample Driver', '+919811100031'],
      ['नमूना चालक', '+919811100032'],
    ];
    assert.deepEqual(
      [columns(report.addedRows, 'name phone'), report.badRows],
      [expected, []],
      way,
    );
  }
  const damaged = Buffer.from(
    lines('Name,Mobile', 'A,9.81110E+09', '????,9811100033', 'Ren\xe9,9811100034'),
    'latin1',
  );
  assert.deepEqual(faultsOf(await preview(owner, 'drivers', damaged)), [
    [2, 'import_rounded'],
    [3, 'import_lost_letters'],
    [4, 'import_lost_letters'],
  ]);
});

test("a truck's capacity is in its heading's unit, and its two spellings are one truck", async () => {
  const [owner] = (await createWorld(server, { transporters: 1 })).transporters;
  await importFile(
    owner,
    'trucks',
    lines('Vehicle No.,Type,Capacity (qtl)', 'HR55AN7,Open,90', 'HR55AN0007,Open,90'),
  );
  const report = await importFile(
    owner,
    'trucks',
    lines(
      'गाड़ी नंबर,प्रकार,क्षमता',
      'hr 55 an 7,Open,9',
      'GJ5BT123,Box,9.5',
      'MH12AB1234,Box,16000',
      'MH12,Box,9',
    ),
  );
  assert.deepEqual(faultsOf(report), [[5, 'truck_number_not_understood']]);
  assert.deepEqual(columns(await owner.all('/trucks'), 'number capacityKg'), [
    ['GJ05BT0123', 9500],
    ['HR55AN0007', 9000],
    ['MH12AB1234', 16000],
  ]);
});

test('a long list sent twice at once is added once, and a merged name does not come back', async () => {
  const director = await signUpDirector(server);
  const file = lines(
    'Products',
    'Item name',
    ...Array.from({ length: 250 }, (_, at) => `Yarn ${at}`),
  );
  const send = (key) =>
    importFile(director, 'products', file, { headers: { 'Idempotency-Key': key } });
  const [first, repeat] = await Promise.all([send('one'), send('one')]);
  assert.deepEqual([countsOf(first), repeat], [[250, 0, 0], first]);
  const [keeper, duplicate] = await director.all('/products');
  await director.post('/products/merge', { keeperId: keeper.id, duplicateId: duplicate.id });
  assert.deepEqual(countsOf(await send('two')), [0, 250, 0]);
  assert.equal((await director.all('/products')).length, 249);
});

test('a file that is too large or no list is refused whole, with its cause', async () => {
  const director = await signUpDirector(server);
  const farCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  for (const [content, code, params] of [
    [Buffer.alloc(5 * 1024 * 1024 + 1, 'a'), 'file_too_large', { limit: 5 }],
    [`Name\n${'Yarn\n'.repeat(10_001)}`, 'import_too_many_rows', { limit: 10_000 }],
    [`Name\n${'Total\n'.repeat(20_000)}Yarn`, 'import_too_many_rows', { limit: 10_000 }],
    [workbookOf({ Sheet1: ' '.repeat(41 * 1024 * 1024) }), 'import_too_large', { limit: 40 }],
    [workbookOf({ Sheet1: farCell }), 'import_too_large', { limit: 40 }],
    [TRANSPORTERS_XLSX.subarray(0, 400), 'import_unreadable'],
    [Buffer.from('d0cf11e0a1b11ae100000000', 'hex'), 'import_unreadable'],
    [lines('Name', 'Jute', '"Yarn', 'Silk'), 'import_open_quote', { row: 3 }],
    [TRANSPORTERS_XLSX, 'import_column_missing', { columns: ['name'] }],
    ['', 'import_column_missing', { columns: ['name'] }],
  ]) {
    await refused(importFile(director, 'products', content), code, params && { params });
  }
  assert.deepEqual(await director.all('/products'), []);
});
