import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createWorld } from '../server/test/support/world.js';
import { startApp } from './support/app.js';

const { server, open } = await startApp();

// What a number pad leaves of a 640-high phone.
const ABOVE_KEYBOARD = { width: 360, height: 340 };

/** Waits until all of it is in the window, with nothing drawn over its top or bottom. */
async function seeWhole({ page }, locator) {
  await page.waitForFunction(
    (element) => {
      const { left, width, top, bottom } = element.getBoundingClientRect();
      return [top + 2, bottom - 2].every((y) =>
        element.contains(document.elementFromPoint(left + width / 2, y)),
      );
    },
    await locator.elementHandle(),
  );
}

for (const [language, scale, price, derived, send] of [
  ['en', 1, 'Your price', '= ₹5.00/kg', 'Send quote'],
  ['hi', 1, 'आपका भाड़ा', '= ₹5.00/किलो', 'भाड़ा भेजें'],
  ['hi', 2, 'आपका भाड़ा', '= ₹5.00/किलो', 'भाड़ा भेजें'],
]) {
  test(`the price, its rate and Send stay above the keyboard (${language}, text × ${scale})`, async () => {
    const world = await createWorld(server);
    const request = await world.publish();
    const phone = await open(`/requests/${request.id}`, { as: world.transporters[0], language });
    await phone.setTextSize(scale);
    await phone.page.reload();
    await phone.field(price).waitFor();
    await phone.page.setViewportSize(ABOVE_KEYBOARD);
    await phone.field(price).click();
    await phone.page.keyboard.type('50000');

    await seeWhole(phone, phone.field(price));
    await seeWhole(phone, phone.text(derived));
    await seeWhole(phone, phone.control(send));
    assert.ok(await phone.field(price).evaluate((input) => input.scrollWidth <= input.clientWidth));
  });
}

test("the browser's Back leaves a screen, and asks first when a price is typed", async () => {
  const world = await createWorld(server);
  await world.publish();
  const phone = await open('/jobs', { as: world.transporters[0] });
  await phone.tap(/Send quote/);
  await phone.type('Your price', '50000');

  await phone.page.evaluate(() => history.back());
  await phone.tap('Keep editing');
  assert.equal(await phone.field('Your price').inputValue(), '50000');

  await phone.page.evaluate(() => history.back());
  await phone.tap('Discard');
  await phone.see('1 thing to do');
  await phone.page.waitForURL('/jobs');
});
