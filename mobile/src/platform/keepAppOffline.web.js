/** Lets the page open with no signal. Browsers allow it only on HTTPS and localhost. */
export function keepAppOffline() {
  // If it fails, the app works as before and tries again at its next opening.
  navigator.serviceWorker?.register('/serviceWorker.js').catch(() => {});
}
