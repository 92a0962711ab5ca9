const PHONE_SCREEN = { width: 360, height: 640 };

export function storageFor({ as, language, theme }) {
  const { user, accessToken, refreshToken } = as ?? {};
  return {
    ...(language && { settings: { state: { language, themeMode: theme }, version: 0 } }),
    ...(as && { session: { user, accessToken, refreshToken } }),
  };
}

/** A browser profile with a phone's screen, whose storage starts as `stored`. */
export function newProfile(browser, origin, stored, contextOptions) {
  const localStorage = Object.entries(stored).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  return browser.newContext({
    baseURL: origin,
    viewport: PHONE_SCREEN,
    // Far from India, so that a screen that leans on the phone's zone shows it.
    timezoneId: 'America/Los_Angeles',
    // Each new profile would otherwise copy the whole app to disk.
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...contextOptions,
  });
}
