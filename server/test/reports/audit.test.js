import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AUDIT_ACTIONS } from '#domain/audit.js';
import { addDays, DAY } from '#domain/time.js';
import { addDispatcher, addStaff, newPhone } from '../support/people.js';
import { serverForFile } from '../support/suite.js';
import { createWorld, paperForm, quote } from '../support/world.js';

const server = serverForFile();

const actions = (entries) => entries.map(({ action }) => action);

test('the log is live, newest first, and filters by person, kind, request and date', async () => {
  const world = await createWorld(server);
  const {
    director,
    transporters: [a, b],
  } = world;
  const delivered = await world.delivered();
  server.clock.advance(2 * DAY);
  const socket = await director.connect();
  await world.pay(delivered, '20000');
  await socket.next('audit.new');
  const open = await world.publish();
  await quote(b, open, '50000');
  const log = (query) => director.all(`/audit?limit=4&${query}`);

  const whole = await log('');
  assert.deepEqual(whole, (await director.get('/audit?limit=200')).items);
  assert.deepEqual(
    [whole[0].action, whole[0].subject, whole[0].requestNumber],
    ['quote.sent', 'Sample Roadlines B', 1002],
  );
  assert.deepEqual(
    actions(whole).filter((action) => !AUDIT_ACTIONS.includes(action)),
    [],
  );
  assert.deepEqual(actions(await log('kind=trips')), ['trip.reported', 'trip.reported']);
  assert.deepEqual(actions(await log(`actorId=${a.user.id}&kind=awards`)), [
    'award.assigned',
    'award.confirmed',
  ]);
  assert.deepEqual(await log('number=%231002'), await log(`requestId=${open.id}`));
  assert.equal((await log(`from=${world.today()}`)).at(-1).after.amount, '20000.00');
  assert.equal((await log(`to=${addDays(world.today(), -1)}`))[0].action, 'trip.reported');
  assert.equal((await director.get('/audit')).people.length, 3);
});

test('an entry names its actor as they were then', async () => {
  const { director } = await createWorld(server, { transporters: 0 });
  for (const name of ['Second Name', 'Third Name']) {
    await director.patch('/me', { name });
    await director.patch('/me', { language: 'hi' });
    await director.post('/products', { name: `Yarn of ${name}` });
  }
  assert.deepEqual(
    (await director.all('/audit?kind=masters')).map(({ actorName }) => actorName),
    ['Third Name', 'Second Name', 'Sample Director', 'Sample Director'],
  );
});

test('an invitation is filed by whom it is for, and a long number finds nothing', async () => {
  const { director } = await createWorld(server, { transporters: 0 });
  for (const [role, kind] of [
    ['staff', 'team'],
    ['transporter', 'transporters'],
  ]) {
    const { id, phone } = await director.post('/invites', { phone: newPhone(), role });
    await director.delete(`/invites/${id}`);
    const filed = (await director.all(`/audit?kind=${kind}`)).filter((e) => e.entity === 'invite');
    assert.deepEqual(
      filed.map((entry) => [entry.kind, entry.subject]),
      Array(2).fill([kind, phone]),
    );
  }
  for (const number of ['9876543210', '9'.repeat(30)]) {
    assert.deepEqual(await director.all(`/audit?number=${number}`), []);
  }
});

test('people without price access see the reasons that they gave, and no others', async () => {
  const world = await createWorld(server);
  const { director, transporters } = world;
  const [giver, other] = [await addStaff(server, director), await addStaff(server, director)];
  const dispatcher = await addDispatcher(server, transporters[0]);
  await director.patch(`/team/${giver.user.id}`, { role: 'director' });
  const request = await world.closed(['50000', '51000']);
  const act = (who, action, body) => who.post(`/requests/${request.id}/${action}`, body);
  await giver.post(`/quotes/${request.quotes[1].id}/set-aside`, { reason: 'Said 1' });
  await act(giver, 'award', { quoteId: request.quotes[0].id, reason: 'Said 2' });
  const paper = await act(giver, 'documents', paperForm({ kind: 'photo' }));
  await giver.post(`/documents/${paper.id}/remove`, { reason: 'Said 3' });
  await act(dispatcher, 'back-out', { reason: 'Said 4' });
  await act(giver, 'cancel', { reason: 'Said 5' });
  await director.patch(`/team/${giver.user.id}`, { role: 'staff' });

  const heard = async (who, path) =>
    [...new Set(JSON.stringify(await who.get(path)).match(/(?<=Said )\d/g))].sort().join('');
  for (const path of [`/requests/${request.id}`, `/audit?requestId=${request.id}`]) {
    assert.deepEqual([await heard(giver, path), await heard(other, path)], ['1235', ''], path);
  }
  assert.equal(await heard(dispatcher, `/requests/${request.id}`), '4');
});

test('entries cannot be changed or deleted, even by SQL', async () => {
  for (const statement of [
    "update audit_entries set action = ''",
    'delete from audit_entries',
    'truncate audit_entries',
  ]) {
    await assert.rejects(server.db.query(statement), /append-only/);
  }
});

test('a write that leaves no audit entry is not committed', async () => {
  const { director } = await createWorld(server, { transporters: 0 });
  const run = ({ unit }) =>
    unit.create('products', { companyId: director.companyId, name: 'Unlogged' });
  await assert.rejects(
    server.app.write({ action: { run }, viewer: director.user }),
    /without an audit entry/,
  );
  assert.equal((await director.all('/products')).length, 1);
});
