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

/** Starts the app afresh with no signal: its own files load, as on a phone, but no call gets out. */
export async function restartOffline(phone) {
  const { context, page } = phone;
  await context.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await context.setOffline(false);
  await page.reload();
  await context.setOffline(true);
  await context.unroute('**/api/**');
}
