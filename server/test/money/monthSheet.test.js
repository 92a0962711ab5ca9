import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from '#domain/money.js';
import { instantOn } from '#domain/time.js';
import { refused } from '../support/client.js';
import { addStaff } from '../support/people.js';
import { serverForFile } from '../support/suite.js';
import { createWorld } from '../support/world.js';

const server = serverForFile();

const goTo = (day, time) => server.clock.set(instantOn(day, time));
const askedOf = async (viewer) => (await viewer.get('/requests')).monthToChoose;

test('the Director is asked from midnight in India, once per company, never in its first month', async () => {
  goTo('2090-03-31', '23:50');
  const { director } = await createWorld(server, { transporters: 0 });
  const staff = await addStaff(server, director, { canSeePrices: true });
  const second = await addStaff(server, director);
  await director.patch(`/team/${second.user.id}`, { role: 'director' });
  assert.equal(await askedOf(director), undefined);

  goTo('2090-04-01', '00:10');
  assert.deepEqual(await Promise.all([director, second, staff].map(askedOf)), [
    '2090-04',
    '2090-04',
    undefined,
  ]);
  await refused(staff.put('/month-sheet', { choice: 'fresh' }), 'forbidden');
  await Promise.all([director, second].map((one) => one.put('/month-sheet', { choice: 'carry' })));
  assert.deepEqual(await Promise.all([director, second].map(askedOf)), [undefined, undefined]);
  const { items } = await director.get('/audit?kind=money');
  assert.deepEqual(
    items.map(({ action, after }) => [action, after]),
    [['monthSheet.chosen', { month: '2090-04', choice: 'carry', carryOver: '0.00' }]],
  );

  goTo('2090-05-01', '00:10');
  assert.equal(await askedOf(director), '2090-05');
});

test('the sheet adds up under either choice, and a new sheet hides no debt', async () => {
  goTo('2091-03-20', '10:00');
  const world = await createWorld(server);
  const { director } = world;
  const partPaid = await world.delivered(['50000']);
  await world.pay(partPaid, '20000');
  await world.pay(await world.delivered(['7000']), '7000');
  const paidInApril = await world.delivered(['10000']);

  goTo('2091-04-01', '00:10');
  await world.pay(paidInApril, '10500', { confirmOver: true });
  await world.pay(partPaid, '1000', { paidOn: '2091-03-31' });
  const wrong = await world.pay(partPaid, '333');
  await director.post(`/payments/${wrong.id}/void`, { reason: 'Entered twice' });
  const detention = { kind: 'detention', amount: '2000', reason: 'Waited a day' };
  await director.post(`/requests/${partPaid.id}/adjustments`, detention);
  const ofApril = await world.awarded(['40000.25']);
  await world.pay(ofApril, '15000');
  await world.pay(ofApril, '100', { paidOn: '2091-03-31', confirmEarly: true });

  const april = { month: '2091-04', isFirstMonth: false, leftover: '39000.00' };
  const carried = {
    ...april,
    carryOver: '39000.00',
    freight: '42000.25',
    paid: '25600.00',
    overpaid: '500.00',
    balance: '55900.25',
    owedOffSheet: '0.00',
  };
  async function sheetWithRows(numbers) {
    const { items, nextCursor: _next, ...sheet } = await director.get('/month-sheet');
    assert.deepEqual(
      items.map(({ number }) => number),
      numbers,
    );
    for (const name of ['carryOver', 'freight', 'paid', 'overpaid', 'balance']) {
      assert.equal(sum(items.map((row) => row[name])), sheet[name], name);
    }
    return sheet;
  }
  assert.deepEqual(await sheetWithRows([1004, 1003, 1001]), { ...carried, choice: null });

  await director.put('/month-sheet', { choice: 'fresh' });
  assert.deepEqual(await sheetWithRows([1004]), {
    ...april,
    choice: 'fresh',
    carryOver: '0.00',
    freight: '40000.25',
    paid: '15100.00',
    overpaid: '0.00',
    balance: '24900.25',
    owedOffSheet: '31000.00',
  });
  assert.equal((await director.get('/payments/totals')).owed, '55900.25');
  assert.equal((await world.transporters[0].get('/money')).owed, '55900.25');

  const changed = await director.put('/month-sheet', { choice: 'carry' });
  assert.deepEqual(changed, { ...carried, choice: 'carry' });
  goTo('2091-05-02', '10:00');
  assert.equal((await director.get('/month-sheet')).leftover, '55900.25');
});

test('every page of the sheet has the whole month’s figures, and the pages list each job once', async () => {
  goTo('2092-03-20', '10:00');
  const world = await createWorld(server);
  await world.awarded(['900']);

  goTo('2092-04-02', '10:00');
  for (const [freight, paid] of [
    ['1000.50', '1000.50'],
    ['2000', '2000'],
    ['3000', '500'],
    ['4000', '4000'],
    ['5000', '5000'],
    ['6000', '6000'],
    ['7000', '7000'],
  ]) {
    await world.pay(await world.awarded([freight]), paid);
  }

  const pages = [await world.director.get('/month-sheet?limit=2')];
  while (pages.at(-1).nextCursor) {
    pages.push(await world.director.get(`/month-sheet?limit=2&cursor=${pages.at(-1).nextCursor}`));
  }
  assert.deepEqual(
    pages.map(({ items }) => items.map(({ number, balance }) => `${number}: ${balance}`)),
    [
      ['1008: 0.00', '1007: 0.00'],
      ['1006: 0.00', '1005: 0.00'],
      ['1004: 2500.00', '1003: 0.00'],
      ['1002: 0.00', '1001: 900.00'],
    ],
  );
  for (const { carryOver, freight, paid, balance } of pages) {
    assert.deepEqual(
      { carryOver, freight, paid, balance },
      { carryOver: '900.00', freight: '28000.50', paid: '25500.50', balance: '3400.00' },
    );
  }
});
