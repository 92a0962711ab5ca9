import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addStaff } from '../server/test/support/people.js';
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
