import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { chromium } from 'playwright-core';

import { launchOptions } from '../../scripts/lib/chromium.js';
import { startTestServer } from '../../server/test/support/server.js';
import { newPhone } from './phone.js';
import { storageFor } from './profile.js';
import { startSmsGateway } from './smsGateway.js';

/** On some dates a test that moves the clock enters a new month, whose prompt would be in its way. */
const closeMonthPrompts = (page) =>
  page.addLocatorHandler(
    // Looked for before every action, and a search by role would read the whole page each time.
    page.locator('[aria-modal="true"] button', { hasText: /^(Carry it over|बाकी आगे लाएँ)$/ }),
    (carry) => carry.click(),
  );

/**
 * Starts the real server and Chromium for one test file; await it at the file's top level. Takes
 * `startTestServer`'s options. Phones close after each test, and fail it if they logged an error.
 */
export async function startApp({ env, ...options } = {}) {
  const browser = await chromium.launch(launchOptions());
  const gateway = await startSmsGateway();
  const sender = options.demo ? {} : { OTP_SENDER_URL: gateway.url };
  const started = await startTestServer({ env: { ...sender, ...env }, ...options });
  const server = {
    ...started,
    codeFor: (phone) => gateway.codeFor(phone) ?? started.codeFor(phone),
  };
  const phones = [];

  afterEach(async () => {
    const used = phones.splice(0);
    const faults = used.flatMap((phone) => phone.faults);
    await Promise.all(used.map(({ context }) => context.close()));
    assert.deepEqual(faults, []);
  });
  after(async () => {
    await browser.close();
    await server.close();
    gateway.close();
  });

  /**
   * Opens `path` on a new phone, signed in `as` an API test client if one is given. With
   * `language: null` it is a new install, and with `monthPrompt` that prompt is left to the test.
   * Other options are Playwright's, for the context.
   */
  async function open(
    path,
    { as, language = 'en', theme = 'system', monthPrompt = false, ...contextOptions } = {},
  ) {
    const stored = storageFor({ as, language, theme });
    const phone = await newPhone(browser, server.url, stored, contextOptions);
    phones.push(phone);
    if (!monthPrompt) await closeMonthPrompts(phone.page);
    await phone.page.goto(path);
    return phone;
  }

  return { server, open };
}
