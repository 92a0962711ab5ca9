import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDispatcher, addStaff } from '../server/test/support/people.js';
import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

const { server, open } = await startApp();

const AMOUNT = /47,?391/;
const setPrices = (manager, { user }, canSeePrices) =>
  manager.patch(`/team/${user.id}`, { canSeePrices });

async function holdsNoAmount(phone) {
  await phone.page.waitForFunction(
    (amount) => !new RegExp(amount).test(document.body.innerHTML + localStorage.serverData),
    AMOUNT.source,
  );
}

test('what Staff type survives losing and gaining price access, and the prices behind it go', async () => {
  const world = await createWorld(server, { transporters: 1 });
  await world.awarded(['47391']);
  const staff = await addStaff(server, world.director);
  await setPrices(world.director, staff, true);
  const phone = await open('/requests', { as: staff });
  await phone.see(AMOUNT);
  await phone.tap(/More/);
  await phone.tap(/Consignees/);
  await phone.tap('Add consignee');
  await phone.type('Consignee name', 'Half typed');
  await phone.untilLive();

  await setPrices(world.director, staff, false);
  await holdsNoAmount(phone);
  assert.equal(await phone.field('Consignee name').inputValue(), 'Half typed');

  await setPrices(world.director, staff, true);
  await phone.page.waitForFunction(() => localStorage.serverData?.includes(':staff:true'));
  await phone.tap('Save');
  await phone.page.getByRole('button', { name: /Half typed/ }).waitFor();
});

test('a note on a trip survives its writer losing and gaining prices, on that very screen', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [founder] = world.transporters;
  const request = await world.inTransit(['47391']);
  const colleague = await addDispatcher(server, founder);
  const phone = await open(`/requests/${request.id}`, { as: colleague });
  await phone.tap('Delayed');
  await phone.tap('Other reason');
  await phone.type('Reason', 'Half typed');
  await phone.untilLive();

  await setPrices(founder, colleague, true);
  await phone.page.waitForFunction(() => document.body.innerHTML.includes('47,391'));
  await setPrices(founder, colleague, false);
  await holdsNoAmount(phone);
  assert.equal(await phone.field('Reason').inputValue(), 'Half typed');
});
