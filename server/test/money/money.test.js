import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, instantOn } from '#domain/time.js';
import { adjust, only, secondShipper, voidPayment } from '../support/accounts.js';
import { refused } from '../support/client.js';
import { serverForFile } from '../support/suite.js';
import { createWorld, report } from '../support/world.js';

const server = serverForFile();

async function worldOn(day, time = '09:00') {
  server.clock.set(instantOn(day, time));
  const world = await createWorld(server);
  return { ...world, me: world.transporters[0] };
}

const figures = (record, names) => Object.values(only(record, names));

test('a load is owed from its award; the advance falls due at loading, the rest after the days', async () => {
  const world = await worldOn('2027-02-01');
  const standing = async () => figures(await world.me.get('/money'), 'owed due overdue ageDays');
  const request = await world.inTransit(['50000']);
  await world.awarded(['10000']);
  assert.deepEqual(await standing(), ['60000.00', '35000.00', '0.00', null]);
  await world.pay(request, '30000');
  server.clock.advance(DAY);
  await report(world.me, request, 'reached');
  assert.deepEqual(await standing(), ['30000.00', '5000.00', '5000.00', 0]);
  server.clock.advance(15 * DAY);
  assert.deepEqual(await standing(), ['30000.00', '20000.00', '5000.00', 15]);
  server.clock.advance(DAY);
  assert.deepEqual(await standing(), ['30000.00', '20000.00', '20000.00', 16]);
});

test('undoing a payment brings back the debt and its original age', async () => {
  const world = await worldOn('2027-02-01');
  const payment = await world.pay(await world.delivered(['50000']), '50000');
  assert.deepEqual(figures(await world.me.get('/money'), 'owed shippers'), ['0.00', []]);
  server.clock.advance(40 * DAY);
  await voidPayment(world, payment, 'Cheque bounced');
  const [shipper] = (await world.me.get('/money')).shippers;
  assert.deepEqual(figures(shipper, 'owed unpaidSince ageDays'), ['50000.00', '2027-02-01', 40]);
});

test("one shipper's overpayment never hides another's debt", async () => {
  const world = await worldOn('2027-02-01');
  const other = await secondShipper(server, world);
  await world.pay(await world.delivered(['50000']), '58000', { confirmOver: true });
  await other.delivered(['30000']);
  const money = await world.me.get('/money');
  assert.deepEqual(figures(money, 'owed toReturn'), ['30000.00', '8000.00']);
  assert.deepEqual(
    money.shippers.map((shipper) => figures(shipper, 'name owed toReturn')),
    [
      ['Sample Agro', '30000.00', '0.00'],
      ['Sample Mills', '0.00', '8000.00'],
    ],
  );
  const earnings = await world.me.get('/earnings');
  assert.deepEqual(figures(earnings, 'earned received pending'), [
    '80000.00',
    '50000.00',
    '30000.00',
  ]);
});

test("a shipper's account lists its jobs, oldest first, and only its own entries", async () => {
  const world = await worldOn('2027-02-01');
  const other = await secondShipper(server, world);
  await world.awarded(['10000']);
  const delivered = await world.delivered(['20000']);
  await adjust(world, delivered, 'shortage', '-500');
  const elsewhere = await other.awarded(['30000']);
  await other.pay(elsewhere, '1000');
  await adjust(other, elsewhere, 'detention', '700');

  const filter = `shipperId=${world.director.companyId}`;
  const { jobs, items, contact } = await world.me.get(`/money?${filter}`);
  assert.deepEqual(
    jobs.map(({ number, ledger }) => [number, ledger.owed]),
    [
      [1002, '19500.00'],
      [1001, '10000.00'],
    ],
  );
  assert.deepEqual([items, contact.phone], [[], world.director.user.phone]);
  const amounts = async (path) => (await world.me.all(path)).map(({ amount }) => amount);
  assert.deepEqual(await amounts(`/money/adjustments?${filter}`), ['-500.00']);
  assert.deepEqual(await amounts('/money/adjustments?limit=1'), ['700.00', '-500.00']);

  const rival = world.transporters[1];
  assert.deepEqual(figures(await rival.get('/money'), 'owed items'), ['0.00', []]);
  assert.deepEqual(await rival.all('/money/adjustments'), []);
  await refused(rival.get(`/money?shipperId=${other.director.companyId}`), 'not_found');
});

test('the paid history keeps what was corrected or undone, with who and why', async () => {
  const world = await worldOn('2027-02-01');
  const request = await world.delivered(['50000']);
  await voidPayment(world, await world.pay(request, '20000'), 'Typed wrong', '25000');
  await voidPayment(world, await world.pay(request, '100'), 'Entered twice');
  const history = await world.me.all('/money?limit=2');
  assert.deepEqual(
    history.map((entry) => figures(entry, 'amount state corrected voidedByName voidReason')),
    [
      ['100.00', 'voided', false, 'Sample Director', 'Entered twice'],
      ['25000.00', 'valid', false, null, null],
      ['20000.00', 'voided', true, 'Sample Director', 'Typed wrong'],
    ],
  );
});

test('a delivery at 00:10 on 1 April, Indian time, is earned in the new financial year', async () => {
  const world = await worldOn('2027-03-31');
  const [march, april] = [await world.inTransit(['40000']), await world.inTransit(['50000'])];
  server.clock.set(instantOn('2027-03-31', '23:50'));
  await report(world.me, march, 'reached');
  server.clock.set(instantOn('2027-04-01', '00:10'));
  await report(world.me, april, 'reached');

  const thisYear = await world.me.get('/earnings');
  assert.deepEqual(figures(thisYear, 'earned year firstYear'), ['50000.00', 2027, 2026]);
  assert.deepEqual(
    thisYear.months.map(({ month }) => month),
    ['2027-04'],
  );
  const lastYear = await world.me.get('/earnings?year=2026');
  assert.deepEqual([lastYear.earned, lastYear.months.length], ['40000.00', 12]);
  assert.equal((await world.me.get('/earnings?month=2027-03')).earned, '40000.00');
  assert.equal((await world.me.get('/earnings?month=2027-02')).earned, '0.00');
  await refused(world.me.get('/earnings?month=2027-13'), 'invalid', { field: 'month' });
});

test('earnings split by shipper and route, count TDS as received, and wait for delivery', async () => {
  const world = await worldOn('2027-02-01');
  const other = await secondShipper(server, world);
  const settled = await world.delivered(['50000']);
  await world.pay(settled, '49500');
  await world.pay(settled, '500', { method: 'tds' });
  await other.delivered(['20000.55'], { drop: { placeId: 'mumbai-mh' } });
  await other.delivered(['10000']);
  await world.pay(await world.inTransit(['90000']), '63000');

  const earnings = await world.me.get('/earnings');
  assert.deepEqual(only(earnings, 'earned received pending tds jobCount'), {
    earned: '80000.55',
    received: '50000.00',
    pending: '30000.55',
    tds: '500.00',
    jobCount: 3,
  });
  const shares = [...earnings.shippers, ...earnings.routes];
  assert.deepEqual(
    shares.map((row) => [row.name ?? row.drop.town, row.earned, row.pending]),
    [
      ['Sample Mills', '50000.00', '0.00'],
      ['Sample Agro', '30000.55', '30000.55'],
      ['Indore', '60000.00', '10000.00'],
      ['Mumbai', '20000.55', '20000.55'],
    ],
  );
});

test('a cancellation charge is earned in the month of the cancellation, out of the advance', async () => {
  const world = await worldOn('2027-01-30');
  const request = await world.awarded(['50000']);
  await world.pay(request, '5000');
  await world.director.post(`/requests/${request.id}/cancel`, { reason: 'Order lost' });
  assert.deepEqual(figures(await world.me.get('/money'), 'owed toReturn'), ['0.00', '5000.00']);
  assert.equal((await world.me.get('/earnings')).earned, '0.00');

  server.clock.set(instantOn('2027-02-10'));
  await adjust(world, request, 'cancellation_charge', '2000');
  assert.equal((await world.me.get('/money')).toReturn, '3000.00');
  const january = await world.me.get('/earnings?month=2027-01');
  assert.deepEqual(figures(january, 'earned received pending'), ['2000.00', '2000.00', '0.00']);
});
