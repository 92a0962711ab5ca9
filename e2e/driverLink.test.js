import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { eventually } from '../server/test/support/processes.js';
import { createWorld, dispatch, driverCode } from '../server/test/support/world.js';
import { startApp } from './support/app.js';
import { answerChooser, linkOpenedBy } from './support/outside.js';

const { server, open } = await startApp();

const MOST_BYTES = 15 * 1024;

/** The page ignores a tap that comes on the heels of another. */
const tapUntil = (phone, button, words) =>
  eventually(async () => {
    if (await phone.control(button).count()) await phone.tap(button);
    await phone.text(words).first().waitFor({ timeout: 2000 });
  });

test('a driver with a WhatsApp link loads, shares position, delivers and sends the proof, in Hindi', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const [owner] = world.transporters;
  const request = await world.awarded(undefined, {
    pickup: { text: 'Sample Mills, Plot 12, GIDC', placeId: 'vapi-gj' },
    drop: { text: '<b>Godown</b> 4', placeId: 'indore-mp' },
  });
  await dispatch(owner, request);
  const office = await open(`/requests/${request.id}`, { as: owner, language: 'hi' });
  const chat = await linkOpenedBy(office, 'ड्राइवर को लिंक भेजें');
  const message = chat.searchParams.get('text');
  assert.equal(`+${chat.pathname.slice(1)}`, (await world.detail(request)).award.driverPhone);
  assert.match(message, /Sample Mills, Plot 12, GIDC, वापी\n[^]*Sample Traders, .*, इंदौर\n/);
  assert.doesNotMatch(message, /Sample Mills, Sample Mills/);
  await office.control('लिंक बंद करें').scrollIntoViewIfNeeded();
  await office.screenshot('driver-link-office');

  const geolocation = { latitude: 21.17, longitude: 72.83 };
  const driver = await open(message.split('\n').at(-1), {
    geolocation,
    permissions: ['geolocation'],
  });
  await driver.see('Sample Traders, <b>Godown</b> 4');
  await driver.see(/^Sample Mills, Plot 12, GIDC$/);
  // A phone has Hindi letters, and does not fetch the font.
  const sizes = await driver.page.evaluate(() =>
    performance
      .getEntries()
      .filter(({ name }) => !name.endsWith('.ttf'))
      .map(({ encodedBodySize = 0 }) => encodedBodySize),
  );
  assert.ok(sizes.reduce((sum, size) => sum + size) < MOST_BYTES, sizes.join());
  await driver.screenshot('driver-page-to-load');

  await driver.doubleTap('लोड हो गई');
  await driver.see('दर्ज हुआ: लोड हो गई');
  await tapUntil(driver, 'मेरी लोकेशन भेजें', /लोकेशन \d\d:\d\d पर गई/);
  await driver.screenshot('driver-page-on-the-road');
  await driver.page.evaluate(axe.source);
  assert.deepEqual((await driver.page.evaluate(() => window.axe.run())).violations, []);
  await tapUntil(driver, 'पहुँच गई', 'माल पहुँच गया');
  await Promise.all([
    answerChooser(driver),
    tapUntil(driver, 'पहुँच की रसीद की फ़ोटो भेजें', '1 फ़ोटो मिल गई'),
  ]);
  await driver.see('1 फ़ोटो मिल गई');
  await driver.screenshot('driver-page-delivered');

  const { tripEvents, documents, award } = await world.detail(request);
  assert.deepEqual(
    tripEvents.map(({ status }) => status),
    ['loaded', 'reached'],
  );
  assert.deepEqual([documents[0].kind, award.position.lat], ['pod', 21.17]);
  await office.see(`${award.driverName} (ड्राइवर)`);

  await office.tap('लिंक बंद करें');
  await office.page.getByRole('dialog').getByText('लिंक बंद करें', { exact: true }).click();
  await office.control('ड्राइवर को लिंक भेजें').waitFor();
  await driver.page.reload();
  await driver.see('यह लिंक अब नहीं चलता');
  assert.doesNotMatch(await driver.storedText(), /Godown/);
});

test('a status tapped with no signal outlives the page and a lost reply, and arrives once', async () => {
  const world = await createWorld(server, { transporters: 1 });
  const request = await world.inTransit();
  const driver = await open(`/driver/#${await driverCode(world.transporters[0], request)}`);
  await tapUntil(driver, 'English', 'Deliver to Indore');
  await driver.goOffline();
  await tapUntil(driver, 'Delayed', 'Why is it delayed?');
  await tapUntil(driver, 'Truck broke down', 'No signal.');
  await driver.screenshot('driver-page-no-signal');

  const url = driver.page.url();
  await driver.page.goto('about:blank');
  await driver.loseNextReply('/driver/trip-events');
  await driver.goOnline();
  await driver.page.goto(url);
  await driver.see('Received: Delayed');
  const { tripEvents } = await world.detail(request);
  assert.deepEqual(
    tripEvents.map(({ reason }) => reason),
    [null, 'breakdown'],
  );
  await tapUntil(driver, 'Undo', 'Received: Loaded');
});
