import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, later } from '#domain/time.js';
import { claim, transfer } from '../support/accounts.js';
import { refused } from '../support/client.js';
import { addTransporter, newPhone, signIn } from '../support/people.js';
import { inboxOf, serverForFile, tasksOf, types } from '../support/suite.js';
import { createWorld, quote } from '../support/world.js';

const server = serverForFile();

const namesOf = (items) => items.map(({ name }) => name);
const idsOf = (items) => items.map(({ id }) => id);
const invite = (director, name, phone = newPhone()) =>
  director.post('/invites', { phone, role: 'transporter', name });

test('an edit changes only what it sends, and one made on an old copy is refused', async () => {
  const { director, transporters } = await createWorld(server);
  const [owner] = transporters;
  const memberIds = [owner.companyId];
  for (const [client, list, fields, change] of [
    [director, 'products', { name: 'Jute' }, { name: 'Raw jute' }],
    [director, 'consignees', { name: 'A', address: 'Shed 2', placeId: 'vapi-gj' }, { name: 'B' }],
    [director, 'groups', { name: 'West', memberIds }, { name: 'North' }],
    [owner, 'trucks', { number: 'GJ15XY1234', type: 'Open', capacityKg: 9000 }, { type: 'Box' }],
    [owner, 'drivers', { name: 'Sample Driver', phone: newPhone() }, { name: 'Sample Helper' }],
  ]) {
    const { id, revision } = await client.post(`/${list}`, fields);
    const edited = await client.put(`/${list}/${id}`, { ...change, revision });
    assert.deepEqual(edited, { ...edited, ...fields, ...change, revision: revision + 1 });
    await refused(client.put(`/${list}/${id}`, { ...fields, revision }), 'changed_meanwhile', {
      params: { current: edited },
    });
    assert.equal((await client.put(`/${list}/${id}`, fields)).revision, revision + 2);
  }
});

test("a consignee's town goes with its address", async () => {
  const { director } = await createWorld(server, { transporters: 0 });
  const { id } = await director.post('/consignees', {
    name: 'A',
    address: 'Shed 2',
    placeId: 'vapi-gj',
  });
  const moved = await director.put(`/consignees/${id}`, { address: 'Gala 7' });
  assert.deepEqual([moved.address, moved.placeId, moved.lat], ['Gala 7', null, null]);
});

test('a merge keeps the only address, and never mixes two', async () => {
  const { director } = await createWorld(server, { transporters: 0 });
  const inVapi = { address: 'Shed 2', placeId: 'vapi-gj' };
  for (const [keeper, duplicate, expected] of [
    [{}, inVapi, ['Shed 2', 'vapi-gj']],
    [{ address: 'shed 2' }, inVapi, ['shed 2', 'vapi-gj']],
    [{ address: 'Gala 7' }, inVapi, ['Gala 7', null]],
    [{ placeId: 'indore-mp' }, inVapi, ['', 'indore-mp']],
  ]) {
    const [keeperId, duplicateId] = idsOf([
      await director.post('/consignees', { name: 'Kept', ...keeper }),
      await director.post('/consignees', { name: 'Twin', ...duplicate }),
    ]);
    await director.post('/consignees/merge', { keeperId, duplicateId });
    const kept = (await director.all('/consignees')).find(({ id }) => id === keeperId);
    assert.deepEqual([kept.address, kept.placeId], expected);
  }
});

test("a truck has one spelling, and a driver's phone is saved once", async () => {
  const [owner] = (await createWorld(server, { transporters: 1 })).transporters;
  const addTruck = (number) => owner.post('/trucks', { number, type: 'Open', capacityKg: 9000 });
  assert.equal((await addTruck('HR55AN7')).number, 'HR55AN0007');
  await refused(addTruck('HR 55 AN 0007'), 'truck_exists');

  const first = await owner.post('/drivers', { name: 'Sample Driver', phone: '98000 00031' });
  const again = await owner.post('/drivers', { name: 'sample driver', phone: '09800000031' });
  assert.equal(again.id, first.id);
  await refused(owner.post('/drivers', { name: 'Other', phone: first.phone }), 'driver_exists');
  const other = await owner.post('/drivers', { name: 'Other', phone: newPhone() });
  await refused(owner.put(`/drivers/${other.id}`, { phone: first.phone }), 'driver_exists');
  assert.equal((await owner.all('/drivers')).length, 2);
});

test('the lists come in pages by name, and are searched on the server', async () => {
  const { director, transporters } = await createWorld(server, { transporters: 3 });
  for (const [name, placeId] of [
    ['b store', 'gurugram-hr'],
    ['A Store', 'vapi-gj'],
    ['B Store', 'vapi-gj'],
    ['100%'],
  ]) {
    await director.post('/consignees', { name, placeId });
    await director.post('/groups', { name, memberIds: [transporters[1].companyId] });
  }
  for (const list of ['consignees', 'groups', 'transporters']) {
    const whole = await director.get(`/${list}`);
    assert.equal(whole.count, whole.items.length);
    assert.deepEqual(idsOf(await director.all(`/${list}?limit=1`)), idsOf(whole.items));
  }
  const found = async (list, q) =>
    namesOf(await director.all(`/${list}?q=${encodeURIComponent(q)}`));
  assert.deepEqual(await found('consignees', 'Gurgaon'), ['b store']);
  assert.deepEqual(await found('consignees', 'b  vapi'), ['B Store']);
  assert.deepEqual(await found('consignees', 'godown'), ['Sample Traders']);
  assert.deepEqual(await found('groups', '%'), ['100%']);
  assert.deepEqual(await found('transporters', 'roadlines c'), ['Sample Roadlines C']);
  assert.deepEqual(await found('transporters', transporters[1].user.phone), ['Sample Roadlines B']);

  const [group] = (await director.get('/groups?brief=true')).items;
  assert.deepEqual(
    [group.memberCount, group.firstNames, group.memberIds],
    [1, ['Sample Roadlines B'], undefined],
  );
  await transporters[2].patch('/me', { companyName: 'A1 Carriers' });
  assert.equal((await director.get('/transporters')).items[0].name, 'A1 Carriers');
});

test('the request form gets a page of each list, with what its request has chosen', async () => {
  const world = await createWorld(server);
  const { director, transporters } = world;
  for (let index = 0; index < 31; index += 1)
    await director.post('/consignees', { name: `A ${index}` });
  const draft = await world.publish({ publish: false });
  await director.patch(`/transporters/${transporters[1].companyId}`, { status: 'blocked' });

  const plain = await director.get('/request-choices');
  assert.deepEqual([plain.consignees.length, plain.consigneeCount], [30, 32]);
  const choices = await director.get(`/request-choices?from=${draft.id}`);
  assert.ok(idsOf(choices.consignees).includes(world.consignee.id));
  assert.deepEqual(choices.goneIds, [transporters[1].companyId]);
  const other = await createWorld(server, { transporters: 0 });
  await refused(other.director.get(`/request-choices?from=${draft.id}`), 'not_found');
});

test('likely duplicates are found in the whole list, and branches are none', async () => {
  const { director } = await createWorld(server, { transporters: 0 });
  await director.post('/consignees', { name: 'M/s. SAMPLE Tarders' });
  for (const placeId of ['vapi-gj', 'indore-mp'])
    await director.post('/consignees', { name: 'Depot', placeId });
  const { items } = await director.get('/consignees/likely');
  assert.deepEqual(
    items.map(({ name, original }) => [name, original.name]),
    [['M/s. SAMPLE Tarders', 'Sample Traders']],
  );
  assert.deepEqual(namesOf((await director.get('/products/likely?name=COTTON.')).items), [
    'Cotton',
  ]);
});

test('two transporters of one name are told apart where one is awarded or paid', async () => {
  const world = await createWorld(server, { transporters: 3 });
  const { director, transporters } = world;
  await transporters[1].patch('/me', { companyName: 'SAMPLE Roadlines A' });
  const [a, b] = transporters.map(({ user }) => user.phone.slice(-5));
  const names = [`Sample Roadlines A (${a})`, `SAMPLE Roadlines A (${b})`, 'Sample Roadlines C'];
  const request = await world.awarded(['50000', '51000', '52000']);
  const { ranking } = await world.detail(request);
  assert.deepEqual(
    ranking.map(({ transporterName }) => transporterName),
    names,
  );
  assert.deepEqual(namesOf(await director.all('/statements')).sort(), names.toSorted());
  assert.equal(
    (await world.detail(request, transporters[0])).award.transporterName,
    'Sample Roadlines A',
  );
});

test('a namesake is told apart on cards, payment rows and live ranks too, but only to the shipper', async () => {
  const world = await createWorld(server);
  const { director, transporters } = world;
  const [own, twin] = transporters;
  await twin.patch('/me', { companyName: 'Sample  Road-lines A.' });
  const apart = `Sample Roadlines A (${own.user.phone.slice(-5)})`;
  const request = await world.inTransit(['50000'], { invitedIds: [own.companyId] });
  await claim(own, request, '500');
  const sent = await transfer(world, '1000');
  const shown = async (viewer, path) => {
    const reply = await viewer.get(path);
    return (reply.items?.[0] ?? reply).transporterName;
  };
  const ofBoth = [
    '/requests',
    `/requests/${request.id}`,
    '/claims',
    '/transfers',
    `/transfers/${sent.id}`,
  ];
  for (const path of [...ofBoth, '/shipments', '/payments', '/month-sheet']) {
    assert.equal(await shown(director, path), apart, path);
  }
  const choices = await director.get(`/transfer-choices?transporterId=${own.companyId}`);
  assert.equal(choices.transporter.name, apart);

  const auction = await world.auction();
  const socket = await director.connect();
  await quote(own, auction, '50000');
  assert.equal((await socket.next('rank.updated')).ranking[0].transporterName, apart);
  for (const path of [...ofBoth, '/notifications']) {
    assert.ok(!JSON.stringify(await own.get(path)).includes(apart), path);
  }
});

test('the audit log names who joined and left a group', async () => {
  const { director, transporters } = await createWorld(server);
  const [a, b] = transporters.map(({ companyId }) => companyId);
  const group = await director.post('/groups', { name: 'West', memberIds: [a] });
  await director.put(`/groups/${group.id}`, { memberIds: [b] });
  const [edited, created] = (await director.get('/audit')).items.map(({ after }) => after);
  assert.deepEqual(
    [created.joinedNames, edited.joinedNames, edited.leftNames],
    [['Sample Roadlines A'], ['Sample Roadlines B'], ['Sample Roadlines A']],
  );
});

test('one who has not joined is put in groups and on loads, and finds those still open', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const { director } = world;
  const { phone, code, transporterCompanyId: standInId } = await invite(director, 'Sample Cargo');
  assert.deepEqual(namesOf(await director.all('/transporters')), ['Sample Roadlines A']);
  const [listed] = await director.all('/transporters?all=true');
  assert.deepEqual(
    [listed.name, listed.hasJoined, listed.invite.code],
    ['Sample Cargo', false, code],
  );

  const group = await director.post('/groups', { name: 'North', memberIds: [standInId] });
  const ahead = { deadline: later(world.now(), 3 * HOUR) };
  const missed = await world.publish({ invitedIds: [standInId] });
  const sealed = await world.publish({ ...ahead, invitedIds: [], groupIds: [group.id] });
  const auction = await world.auction({ ...ahead, groupIds: [group.id] });
  const draft = await world.publish({ ...ahead, invitedIds: [standInId], publish: false });
  await world.close(missed);
  await quote(world.transporters[0], auction, '50000');

  const joined = await signIn(server, { phone, inviteCode: code, name: 'Sample Owner' });
  assert.equal(joined.user.companyName, 'Sample Cargo');
  await director.patch(`/requests/${draft.id}`, { publish: true });
  for (const request of [sealed, auction, draft]) {
    assert.deepEqual(types(await tasksOf(joined, request)), ['quote']);
    assert.deepEqual(types(await inboxOf(joined, request)), ['invited']);
    await quote(joined, request, '49000');
  }
  assert.equal((await world.detail(auction, joined)).myRank, 1);
  assert.deepEqual((await world.detail(sealed)).invitedIds, [joined.companyId]);
  await refused(world.detail(missed, joined), 'not_found');
  assert.deepEqual((await director.get(`/groups/${group.id}`)).memberIds, [joined.companyId]);
  assert.equal((await director.get('/transporters?all=true')).count, 2);
});

test('a draft still names a transporter that has joined since it was saved', async () => {
  const world = await createWorld(server, { transporters: 0 });
  const { phone, code, transporterCompanyId } = await invite(world.director, 'Sample Cargo');
  const draft = await world.publish({ invitedIds: [transporterCompanyId], publish: false });
  const named = async () => namesOf((await world.detail(draft)).draftInvitees);
  assert.deepEqual(await named(), ['Sample Cargo']);
  await signIn(server, { phone, inviteCode: code, companyName: 'Sample Cargo Movers' });
  assert.deepEqual(await named(), ['Sample Cargo Movers']);
});

test("another shipper's transporter takes over its place when it accepts", async () => {
  const [carrier] = (await createWorld(server, { transporters: 1 })).transporters;
  const world = await createWorld(server, { transporters: 0 });
  const { code, transporterCompanyId } = await invite(
    world.director,
    undefined,
    carrier.user.phone,
  );
  assert.notEqual(transporterCompanyId, carrier.companyId);
  const request = await world.publish({ invitedIds: [transporterCompanyId] });
  const [waiting] = (await world.detail(request)).invitees;
  assert.deepEqual([waiting.hasJoined, waiting.invite.code], [false, code]);
  await refused(world.detail(request, carrier), 'not_found');
  await carrier.post('/invites/accept', { code });
  assert.deepEqual(types(await tasksOf(carrier, request)), ['quote']);
});

test('one whose invitation was revoked or ran out is left out until invited again', async () => {
  const world = await createWorld(server, { transporters: 0 });
  const { director } = world;
  const joined = await addTransporter(server, director, 'Sample Roadlines');
  const [revoked, expired] = [await invite(director, 'A'), await invite(director, 'B')];
  const memberIds = [revoked.transporterCompanyId, expired.transporterCompanyId, joined.companyId];
  const group = await director.post('/groups', { name: 'North', memberIds });
  await director.delete(`/invites/${revoked.id}`);
  const reached = async () => (await world.publish({ groupIds: [group.id] })).invitedIds;
  assert.deepEqual(await reached(), memberIds.slice(1));
  server.clock.advance(15 * DAY);
  assert.deepEqual(await reached(), [joined.companyId]);
  await invite(director, 'C', expired.phone);
  assert.deepEqual(namesOf((await director.get(`/groups/${group.id}`)).members), [
    'C',
    'Sample Roadlines',
  ]);
});
