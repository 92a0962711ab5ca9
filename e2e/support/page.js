/** Every word in the page, also on the screens behind the one in front. */
export const pageText = ({ page }) => page.locator('body').innerText();

export const sheetsClosed = ({ page }) =>
  page.getByRole('dialog').first().waitFor({ state: 'detached' });
