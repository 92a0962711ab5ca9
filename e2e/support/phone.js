import path from 'node:path';

import { inProject } from '../../scripts/lib/project.js';
import { newProfile } from './profile.js';
import { controlSignal } from './signal.js';

const DOUBLE_TAP_GAP_MS = 150;
const SCREENSHOTS = process.env.SCREENSHOT_DIR ?? inProject('.cache/screenshots');
const TAPPABLE = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch'];

// Chromium itself logs every refusal and every call made with no signal.
const EXPECTED_NOISE = /^Failed to load resource: (net::|the server responded with a status of 4)/;

function watchForFaults(context, origin) {
  const faults = [];
  context.on('weberror', (failure) => faults.push(failure.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_NOISE.test(message.text())) {
      faults.push(`${message.text()} (${message.location().url})`);
    }
  });
  context.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(origin)) faults.push(`Left the server: ${url}`);
  });
  return faults;
}

/** Text matches anywhere inside an element's; a name must match whole. Either may be a RegExp. */
function actionsOn(page) {
  // Other tabs' screens stay in the page behind the one in front.
  const inFront = page.locator(':visible:not([aria-hidden="true"] *)');
  const text = (words) => page.getByText(words).and(inFront);
  const field = (label) =>
    page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).and(inFront);
  const control = (name) =>
    TAPPABLE.map((role) => page.getByRole(role, { name, exact: true })).reduce((all, one) =>
      all.or(one),
    );

  return {
    text,
    field,
    control,
    // A sheet or dialog comes last in the page, so its control wins over one beneath it.
    tap: (name) => control(name).last().click(),
    /** Two taps on one spot, whatever the first one puts there. */
    async doubleTap(name) {
      await control(name).last().hover();
      for (const pause of [DOUBLE_TAP_GAP_MS, 0]) {
        await page.mouse.down();
        await page.mouse.up();
        await page.waitForTimeout(pause);
      }
    },
    type: (label, value) => field(label).last().fill(value),
    see: (words) => text(words).first().waitFor(),
    seeNo: (words) => text(words).first().waitFor({ state: 'detached' }),
    storedText: () => page.evaluate(() => JSON.stringify({ ...localStorage })),
    /** As after unlocking the phone. It also makes the app hear a server clock that has been moved. */
    returnToApp: () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
    /** The browser's font size setting, which the app takes as a phone's. It holds from the next load. */
    async setTextSize(scale) {
      const browser = await page.context().newCDPSession(page);
      await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
    },
    async screenshot(name) {
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({ path: path.join(SCREENSHOTS, `${name}.png`) });
    },
  };
}

/** One person's phone, on a browser profile of its own. */
export async function newPhone(browser, origin, stored, contextOptions) {
  const context = await newProfile(browser, origin, stored, contextOptions);
  context.setDefaultTimeout(20_000);
  const faults = watchForFaults(context, origin);
  const signal = await controlSignal(context);
  const page = await context.newPage();
  return { context, page, faults, ...signal, ...actionsOn(page) };
}
