import { SAMPLE_PNG } from '../../server/test/support/world.js';

/** Taps the button that opens the browser's file chooser, and picks a file. */
export async function chooseFile(phone, button, file) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(button);
  await (
    await chooser
  ).setFiles({ name: 'paper.png', mimeType: 'image/png', buffer: SAMPLE_PNG, ...file });
}

export const sheetsClosed = ({ page }) =>
  page.getByRole('dialog').first().waitFor({ state: 'detached' });

/**
 * Starts an offline app afresh: its own files load, as on a phone, but no call gets out. Resolves to
 * the function that brings the signal back, after running `justBefore` on the still dead network.
 */
export async function restartOffline({ context, page, goOnline }) {
  const refuse = (route) => route.abort('internetdisconnected');
  await context.route('**/api/**', refuse);
  await context.setOffline(false);
  await page.reload();
  return async (justBefore) => {
    await context.setOffline(true);
    await context.unroute('**/api/**', refuse);
    await justBefore();
    await goOnline();
  };
}
