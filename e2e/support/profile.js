const PHONE_SCREEN = { width: 360, height: 640 };

export function storageFor({ as, language, theme }) {
  const { user, accessToken, refreshToken } = as ?? {};
  return {
    ...(language && { settings: { state: { language, themeMode: theme }, version: 0 } }),
    ...(as && { session: { user, accessToken, refreshToken } }),
  };
}

// Playwright's own `storageState` opens a second page for this on every new phone.
function fillNewStorage([origin, stored]) {
  if (location.origin !== origin || localStorage.length > 0) return;
  for (const [name, value] of Object.entries(stored))
    localStorage.setItem(name, JSON.stringify(value));
}

/** A browser profile with a phone's screen, whose storage starts as `stored`. */
export async function newProfile(browser, origin, stored, contextOptions) {
  const context = await browser.newContext({
    baseURL: origin,
    viewport: PHONE_SCREEN,
    // Far from India, so that a screen that leans on the phone's zone shows it.
    timezoneId: 'America/Los_Angeles',
    // Each new profile would otherwise copy the whole app to disk.
    serviceWorkers: 'block',
    ...contextOptions,
  });
  await context.addInitScript(fillNewStorage, [origin, stored]);
  return context;
}
