import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AUDIT_ACTIONS } from '#domain/audit.js';
import { addDays, DAY } from '#domain/time.js';
import { serverForFile } from '../support/suite.js';
import { createWorld, quote } from '../support/world.js';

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
