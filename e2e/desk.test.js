import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatTruckNumber } from '#domain/typed/truckNumber.js';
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
  const marked = desk.page.locator('button[aria-current="true"]');
  await marked.getByText(`#${requests.at(-2).number}`).waitFor();
  assert.equal(await marked.count(), 1);
  await desk.tap('Back');
  await desk.page.waitForURL('**/requests');
  await marked.waitFor({ state: 'detached' });
});

/** The rows that nothing covers and that need no scrolling. */
async function countInView(rows) {
  await rows.nth(14).waitFor();
  const isInView = (elements) =>
    elements.map((element) => {
      const { left, bottom } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(left + 20, bottom - 2));
    });
  return (await rows.evaluateAll(isInView)).filter(Boolean).length;
}

test('every list shows fifteen rows, with what its cards offer, for a transporter too', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const { director, transporters } = world;
  let last;
  for (let index = 10; index < 26; index += 1) {
    last = await world.inTransit();
    await director.post('/consignees', { name: `Sample Buyer ${index}` });
    await director.post('/invites', { role: 'transporter', phone: `98111000${index}` });
  }
  async function checkLists(as, lists) {
    const desk = await open('/', { as, viewport: DESK });
    for (const [name, row, find = 'control'] of lists) {
      await desk.page.getByRole('link', { name }).click();
      const count = await countInView(desk[find](row));
      assert.ok(count >= 15, `${name} shows ${count}`);
    }
    return desk;
  }
  await checkLists(transporters[0], [
    ['Jobs', /→.*Sample Mills/],
    ['Bids', /Sample Mills.*Won/],
    ['Trucks and drivers', /MH 12/],
  ]);
  const desk = await checkLists(director, [
    ['Transporters', /Not joined/],
    ['Consignees and products', /^Sample Buyer/],
    ['Audit log', /^\d\d:\d\d$/, 'text'],
    ['Payments', /^Sample Roadlines A.*owed$/],
  ]);
  await desk.tap(`Record payment for #${last.number}`);
  await desk.page.getByRole('dialog').waitFor();
  await desk.page.keyboard.press('Escape');
  await desk.page.getByRole('link', { name: 'Requests' }).click();
  const truck = formatTruckNumber((await world.detail(last)).award.truckNumber);
  await desk.control(new RegExp(`^#${last.number}.*Sample Roadlines A · ${truck}`)).waitFor();
});

/** Presses Tab until `target` has the keyboard, which must take few presses. */
async function tabTo({ page }, target, most = 8) {
  for (let tabs = 0; !(await target.evaluate((one) => one === document.activeElement)); tabs += 1) {
    assert.ok(tabs < most, `Tab does not reach ${target}`);
    await page.keyboard.press('Tab');
  }
}

test('a request is published from the keyboard alone', async () => {
  const world = await createWorld(server);
  for (let count = 0; count < 12; count += 1) await world.publish();
  const desk = await open('/requests', { as: world.director, viewport: DESK });
  const { keyboard } = desk.page;
  async function typeIn(label, text) {
    await tabTo(desk, desk.field(label));
    await keyboard.press('Control+A');
    await keyboard.type(text);
  }
  async function press(name, most) {
    await tabTo(desk, desk.control(name).last(), most);
    await keyboard.press('Enter');
  }
  async function pick(label, option, search = '') {
    await press(new RegExp(`^${label}:`));
    await desk.page.getByRole('dialog').waitFor();
    await keyboard.type(search);
    await press(option);
    await desk
      .control(new RegExp(`^${label}:`))
      .and(desk.page.locator(':focus'))
      .waitFor();
  }
  const townFound = (name) => desk.page.getByRole('radio', { name, checked: true }).waitFor();

  await desk.control('New request').press('Enter');
  await typeIn('Pickup', 'Plot 4, Surat');
  await townFound('Surat');
  await pick('Consignee', /^Sample Traders/);
  await typeIn('Drop', 'Godown 9, Nagpur');
  await townFound('Nagpur');
  await pick('Product', /^Cotton/);
  await typeIn('Weight', '9 t');
  await pick('Truck type', /^32 ft container/, '32 ft');
  await press('Tomorrow');
  await press('In 2 h', 24);
  await press(/^Choose all/, 20);
  await press('Publish');
  await desk.see('Invited (2)');
  const [{ pickup, drop, weightKg, truckType }] = (await world.director.get('/requests')).items;
  assert.deepEqual(
    [pickup.town, drop.town, Number(weightKg), truckType],
    ['Surat', 'Nagpur', 9000, '32 ft container'],
  );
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
  await tabTo(desk, name, 5);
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
