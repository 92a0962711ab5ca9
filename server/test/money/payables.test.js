import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#domain/time.js';
import { refused } from '../support/client.js';
import { addStaff } from '../support/people.js';
import { serverForFile } from '../support/suite.js';
import { createWorld } from '../support/world.js';

const server = serverForFile();

const figures = (loads) =>
  loads.map(({ number, ledger }) => [number, ledger.owed, ledger.overdue, ledger.ageDays]);

test('payments list the longest unpaid first, with filters and totals to the paisa', async () => {
  const world = await createWorld(server);
  const { director, transporters } = world;
  server.clock.set('2090-06-01T04:00:00.000Z');
  await world.awarded(['10000']);
  const oldest = await world.delivered(['50000.50']);
  await world.pay(oldest, '20000');
  await world.pay(await world.delivered(['30000']), '30000');
  server.clock.advance(18 * DAY);
  await world.pay(await world.delivered(['40000']), '28000');
  await world.pay(await world.delivered(['5000']), '5500', { confirmOver: true });
  const { quotes, id } = await world.closed(['9000', '8000']);
  await director.post(`/requests/${id}/award`, { quoteId: quotes[1].id });
  server.clock.advance(2 * DAY);

  const list = async (query) => figures(await director.all(`/payments?limit=1&${query}`));
  const late = [1002, '30000.50', '30000.50', 20];
  const ofSecond = [1006, '8000.00', '0.00', null];
  assert.deepEqual(await list(''), [
    late,
    [1004, '12000.00', '0.00', 2],
    [1005, '-500.00', '0.00', null],
    [1001, '10000.00', '0.00', null],
    ofSecond,
  ]);
  assert.deepEqual(await list('show=overdue'), [late]);
  assert.deepEqual(await list('show=paid'), [[1003, '0.00', '0.00', null]]);
  assert.deepEqual(await list(`transporterId=${transporters[1].companyId}`), [ofSecond]);

  const totals = await director.get('/payments/totals');
  assert.deepEqual(
    [totals.owed, totals.overdue, totals.toReturn, totals.ageDays, totals.jobCount],
    ['60000.50', '30000.50', '500.00', 20, 5],
  );
  assert.deepEqual(
    totals.transporters.map(({ name, owed }) => [name, owed]),
    [
      ['Sample Roadlines A', '52000.50'],
      ['Sample Roadlines B', '8000.00'],
    ],
  );
  assert.equal((await transporters[0].get('/money')).owed, '52000.50');
});

test('an overdue load is found behind pages of loads that are not', async () => {
  const world = await createWorld(server);
  for (let count = 0; count < 4; count += 1) await world.awarded();
  await world.inTransit(['10000']);
  server.clock.advance(2 * DAY);
  const { items, nextCursor } = await world.director.get('/payments?show=overdue&limit=1');
  assert.deepEqual([figures(items), nextCursor], [[[1005, '10000.00', '7000.00', null]], null]);
});

test("payments need price access, and hold no other shipper's loads", async () => {
  const world = await createWorld(server);
  await world.delivered();
  const staff = await addStaff(server, world.director);
  for (const path of ['/payments', '/payments/totals', '/month-sheet']) {
    await refused(staff.get(path), 'forbidden');
  }
  const { director: other } = await createWorld(server, { transporters: 0 });
  const theirs = await other.get(`/payments?transporterId=${world.transporters[0].companyId}`);
  assert.deepEqual(theirs.items, []);
  await refused(other.get('/payments?cursor=x'), 'invalid', { field: 'cursor' });
});
