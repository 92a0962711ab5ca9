import axe from 'axe-core';

import { readPage } from './readPage.js';
import { typedTextIn, wordingFaults } from './wording.js';

const LOOKS_AT_A_FAULT = 4;
const FRAMES_BETWEEN_LOOKS = 15;

async function seriousAxeFindings() {
  const { axe } = window;
  const { violations } = await axe.run(document, {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
    resultTypes: ['violations'],
    selectors: false,
    preload: false,
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `axe ${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

/** Walks a phone through the app without reloading it, and finds what is wrong with each screen. */
export async function inspect({ page }, language) {
  // A tour makes thousands of waits, and on a busy machine one of them will be slow.
  page.setDefaultTimeout(60_000);
  const typed = new Set();
  const calls = new Set();
  page.on('request', (request) => {
    if (!request.url().includes('/api/')) return;
    const call = request
      .response()
      .then((response) => response.json())
      .then((reply) => typedTextIn(reply).forEach((text) => typed.add(text)))
      // A paper is not JSON, and a screen that is left drops its calls.
      .catch(() => {})
      .finally(() => calls.delete(call));
    calls.add(call);
  });
  await page.addInitScript(axe.source);
  await page.reload({ waitUntil: 'commit' });
  // The calls of the page before may never be heard of again.
  calls.clear();

  const frames = (count) =>
    page.evaluate(async (count) => {
      for (let left = count; left > 0; left -= 1) await new Promise(requestAnimationFrame);
    }, count);

  async function settle() {
    do {
      await Promise.all(calls);
      await page.waitForFunction(() => {
        const shown = (selector) =>
          [...document.querySelectorAll(selector)].some((element) => element.checkVisibility());
        const isLoading = shown('[role="progressbar"]:not([aria-valuenow], [aria-hidden])');
        return shown('[role="heading"]') && !isLoading && document.fonts.status === 'loaded';
      });
      await frames(2);
    } while (calls.size > 0);
  }

  async function faultsNow(withAxe) {
    const { words, faults } = await page.evaluate(readPage);
    const findings = withAxe ? await page.evaluate(seriousAxeFindings) : [];
    return [...new Set([...faults, ...wordingFaults(words, language, typed), ...findings])];
  }

  await settle();
  return {
    /** As the browser's own Back or Forward to that address. */
    async goTo(path) {
      await page.evaluate((path) => {
        history.pushState(null, '', path);
        dispatchEvent(new PopStateEvent('popstate'));
      }, path);
      await frames(1);
      await settle();
    },

    /** Lists and sheets take some frames to find their places, so only a fault that stays counts. */
    async faults({ withAxe = true } = {}) {
      for (let look = 1; ; look += 1) {
        await settle();
        const found = await faultsNow(withAxe);
        if (found.length === 0 || look === LOOKS_AT_A_FAULT) return found;
        await frames(FRAMES_BETWEEN_LOOKS);
      }
    },
  };
}
