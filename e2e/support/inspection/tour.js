import { inspect } from './inspect.js';

/**
 * Visits each stop in each of `looks`, which are `[theme, viewport]`, and gives the faults found. A
 * stop has a `name`, and may have a `link`, a button that `opens` a sheet, or an `act` of its own.
 * A refused call is a fault unless the stop `isRefused`, since an error page is easily whole.
 * With `SCREENSHOT_DIR` set, it keeps a picture of each. `TOUR` is a pattern of the stops to visit.
 */
export async function tour(phone, { title, language, looks, withAxe = true }, stops) {
  const { page } = phone;
  const wear = ([colorScheme, viewport]) =>
    Promise.all([page.emulateMedia({ colorScheme }), page.setViewportSize(viewport)]);
  const order = [...looks];
  await wear(order[0]);
  const inspector = await inspect(phone, language);

  const refusals = [];
  page.on('response', (reply) => {
    if (reply.url().includes('/api/') && reply.status() >= 400) refusals.push(reply.url());
  });

  const found = [];
  for (const { name, link, opens, act, isRefused } of stops) {
    if (link && !new RegExp(process.env.TOUR ?? '').test(name)) continue;
    if (link) await inspector.goTo(link);
    await act?.();
    if (opens) {
      await phone.tap(opens);
      await page.locator('[aria-modal="true"]').describe(`the sheet of ${name}`).waitFor();
    }
    for (const look of order) {
      if (look !== order[0]) await wear(look);
      const [theme, { width }] = look;
      const where = `${title}, ${name} (${language}, ${theme}, ${width})`;
      const faults = await inspector.faults({ withAxe: withAxe && look === looks[0] });
      found.push(...faults.map((fault) => `${where}: ${fault}`));
      if (process.env.SCREENSHOT_DIR) await phone.screenshot(where.match(/\w+/g).join('-'));
    }
    const refused = refusals.splice(0);
    if (!isRefused) found.push(...refused.map((url) => `${title}, ${name}: refused: ${url}`));
    // The next stop starts in the look that this one ended in, which saves a redraw.
    order.reverse();
    if (opens) {
      await page.keyboard.press('Escape');
      await page.locator('[aria-modal="true"]').waitFor({ state: 'detached' });
    }
  }
  return found;
}
