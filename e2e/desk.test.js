import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createWorld, quote } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

const DESK = { width: 1280, height: 800 };
const { server, open } = await startApp();

async function atDesk(link, count = 0) {
  const world = await createWorld(server);
  const requests = [];
  while (requests.length < count) requests.push(await world.publish());
  return { world, requests, desk: await open(link, { as: world.director, viewport: DESK }) };
}

test('a desk shows fifteen requests at once, and one opens beside a list that stays live', async () => {
  const { world, requests, desk } = await atDesk('/requests', 20);
  const rowOf = ({ number }) => desk.control(new RegExp(`^#${number}`));
  const fifteenth = await rowOf(requests.at(-15)).boundingBox();
  assert.ok(fifteenth.y + fifteenth.height <= DESK.height, `It ends at ${fifteenth.y}`);
  await desk.screenshot('desk-list');

  await rowOf(requests.at(-1)).click();
  await desk.control('Back').waitFor();
  await quote(world.transporters[0], requests.at(-2), '50000');
  await rowOf(requests.at(-2)).getByText('1 quote').waitFor();
  await desk.screenshot('desk-detail');

  await rowOf(requests.at(-2)).click();
  await desk.page.waitForURL(`**/requests/${requests.at(-2).id}`);
  await desk.tap('Back');
  await desk.page.waitForURL('**/requests');
});

test('what is typed survives a narrower window, and the side bar asks before dropping it', async () => {
  const { desk } = await atDesk('/requests/new');
  await desk.type('Special instructions', 'Tarpaulin needed');
  await desk.page.setViewportSize({ width: 800, height: 800 });
  await desk.control('Audit log').waitFor({ state: 'detached' });
  await desk.page.setViewportSize(DESK);
  await desk.tap('Audit log');
  await desk.tap('Keep editing');
  assert.equal(await desk.field('Special instructions').inputValue(), 'Tarpaulin needed');
  await desk.tap('Audit log');
  await desk.tap('Discard');
  await desk.page.waitForURL('**/audit');
});

test('a form is filled in and saved from the keyboard alone', async () => {
  const { world, desk } = await atDesk('/transporters');
  const { keyboard } = desk.page;
  await desk.control(/^Groups/).press('Space');
  await desk
    .control(/group$/i)
    .first()
    .press('Enter');
  const name = desk.page.getByRole('dialog').locator('input').first();
  for (
    let tabs = 0;
    !(await name.evaluate((input) => input === document.activeElement));
    tabs += 1
  ) {
    assert.ok(tabs < 5, 'Tab does not reach the name');
    await keyboard.press('Tab');
  }
  await keyboard.type('West');
  await desk.screenshot('desk-sheet');
  await keyboard.press('Enter');
  await desk.page.getByRole('dialog').waitFor({ state: 'detached' });
  const { items } = await world.director.get('/groups');
  assert.deepEqual(
    items.map((group) => group.name),
    ['West'],
  );
});
