import { SAMPLE_PNG } from '../../server/test/support/world.js';

// What passes between the app and the rest of the phone.

/** Picks a file when the browser's file chooser next opens. */
export async function answerChooser({ page }, file) {
  const chooser = await page.waitForEvent('filechooser');
  await chooser.setFiles({ name: 'paper.png', mimeType: 'image/png', buffer: SAMPLE_PNG, ...file });
}

export const chooseFile = (phone, button, file) =>
  Promise.all([answerChooser(phone, file), phone.tap(button)]);

/** Taps a button that opens another app, and gives the link as a URL. Nothing is opened. */
export async function linkOpenedBy({ page, tap }, button) {
  await page.evaluate(() => {
    window.openedLink = null;
    window.open = (url) => void (window.openedLink = url);
  });
  await tap(button);
  return new URL(await (await page.waitForFunction(() => window.openedLink)).jsonValue());
}

/** Taps a button that saves a file, and gives Playwright's Download. */
export async function fileSavedBy({ page, tap }, button) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(button)]);
  return file;
}

export async function startImport(phone, name, buffer) {
  await phone.tap('Import from Excel or CSV');
  await chooseFile(phone, 'Choose a file', { name, mimeType: '', buffer });
}
