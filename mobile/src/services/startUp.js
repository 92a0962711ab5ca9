import { openingLink } from '../platform/openingLink';
import { restoreServerClock } from '../state/serverClock';
import { clearSession, loadSession } from '../state/session';
import { useSettings } from '../state/settings';
import { restoreCache } from './storedCache';

const restoreSettings = () => Promise.all([useSettings.persist.rehydrate(), restoreServerClock()]);

/** A session that cannot be read is left alone: the phone may only be locked. */
export async function restoreWithNoScreen() {
  await Promise.all([restoreSettings(), loadSession()]);
  await restoreCache();
}

/** Reads everything that the first screen needs from the phone. None of it needs a signal. */
export async function restoreFromPhone() {
  await Promise.all([
    restoreSettings(),
    openingLink.restore(),
    // Android cannot decrypt a session that came from another phone's backup.
    loadSession().catch(() => clearSession()),
  ]);
  await restoreCache();
}
