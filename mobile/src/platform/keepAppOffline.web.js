const LOOK_FOR_RELEASE_EVERY_MS = 30 * 60_000;

const ignore = () => {};

/**
 * Lets the page open with no signal, which browsers allow only on HTTPS and localhost.
 * `onNewRelease(reload)` is called once a newer build has been kept.
 */
export function keepAppOffline(onNewRelease) {
  const workers = navigator.serviceWorker;
  if (!workers) return;
  let isKept = Boolean(workers.controller);
  workers.addEventListener('controllerchange', () => {
    if (isKept) onNewRelease(() => location.reload());
    isKept = true;
  });
  // If it fails, the app works as before and tries again at its next opening.
  workers.register('/serviceWorker.js').catch(ignore);

  const look = () => document.hidden || workers.ready.then((kept) => kept.update()).catch(ignore);
  document.addEventListener('visibilitychange', look);
  setInterval(look, LOOK_FOR_RELEASE_EVERY_MS);
}
