import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, instantOn } from '#domain/time.js';
import { adjust, only, secondShipper } from '../support/accounts.js';
import { refused } from '../support/client.js';
import { serverForFile } from '../support/suite.js';
import { createWorld } from '../support/world.js';

const server = serverForFile();

const noteCost = (who, { id }, cost) => who.patch(`/requests/${id}/cost`, cost);
const figuresOf = (row) => Object.values(only(row, 'earned spent margin'));

test("a cost is taken as typed, keeps the parts not sent, and is refused over a colleague's edit", async () => {
  const world = await createWorld(server);
  const [me] = world.transporters;
  const job = await world.awarded();
  const logBefore = await world.director.all('/audit');
  assert.deepEqual(only((await world.detail(job, me)).myCost, 'spent revision'), {
    spent: null,
    revision: 0,
  });

  assert.equal((await noteCost(me, job, { hire: '₹42,000', revision: 0 })).spent, '42000.00');
  await refused(noteCost(me, job, { hire: '1', revision: 0 }), 'changed_meanwhile');
  assert.equal((await noteCost(me, job, { diesel: '१५००.५०' })).spent, '43500.50');
  assert.equal((await noteCost(me, job, { hire: null })).spent, '1500.50');
  assert.equal((await noteCost(me, job, { diesel: '' })).spent, null);
  await assert.rejects(noteCost(me, job, { hire: '-5' }), { status: 400, field: 'hire' });

  assert.deepEqual(await world.director.all('/audit'), logBefore);
  assert.equal('myCost' in (await world.detail(job)), false);
});

test('margins by job, route and shipper count the jobs of Earnings that have a cost', async () => {
  server.clock.set(instantOn('2028-05-30', '10:00'));
  const world = await createWorld(server, { transporters: 1 });
  const [me] = world.transporters;
  const other = await secondShipper(server, world);
  const adjusted = await world.delivered(['50000']);
  await adjust(world, adjusted, 'detention', '2000');
  await noteCost(me, adjusted, { hire: '45000' });
  await world.delivered(['60000']);
  server.clock.advance(3 * DAY);
  await noteCost(me, await other.delivered(['40000']), { hire: '39000', other: '2500' });
  await noteCost(me, await world.delivered(['30000'], { drop: { placeId: 'pune-mh' } }), {
    diesel: '20000',
  });
  await noteCost(me, await world.inTransit(['70000']), { hire: '65000' });

  const year = await me.get('/margins');
  assert.deepEqual(
    [...figuresOf(year), year.costedCount, year.jobCount],
    ['122000.00', '106500.00', '15500.00', 3, 4],
  );
  assert.equal(year.jobCount, (await me.get('/earnings')).jobCount);
  assert.deepEqual(
    year.items.map(({ margin }) => margin),
    ['10000.00', '-1500.00', null, '7000.00'],
  );
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await me.get(`/margins?${new URLSearchParams({ limit: 1, cursor })}`);
    paged.push(...page.items);
    cursor = page.nextCursor;
  }
  assert.deepEqual(paged, year.items);

  const by = async (group, nameOf) =>
    (await me.get(`/margins?by=${group}`)).items.map((row) => `${nameOf(row)} ${row.margin}`);
  assert.deepEqual(await by('route', ({ drop }) => drop.town), ['Pune 10000.00', 'Indore 5500.00']);
  assert.deepEqual(await by('shipper', ({ shipperName }) => shipperName), [
    'Sample Mills 17000.00',
    'Sample Agro -1500.00',
  ]);
  assert.deepEqual(figuresOf(await me.get('/margins?month=2028-05')), [
    '52000.00',
    '45000.00',
    '7000.00',
  ]);
  assert.deepEqual(figuresOf(await me.get('/margins?year=2027')), ['0.00', '0.00', '0.00']);
});
