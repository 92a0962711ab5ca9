import { SECOND } from '#domain/time.js';
import { openingLink } from '../platform/openingLink';
import { clearSession } from '../state/session';
import { call } from './api';

const guards = new Set();

/**
 * For work that waits on this phone. `warning()` gives the sentence to ask with, or nothing when
 * all is sent; `discard()` runs once the user has chosen to sign out all the same.
 */
export function guardSignOut(guard) {
  guards.add(guard);
  return () => guards.delete(guard);
}

export const signOutWarnings = () => [...guards].map((guard) => guard.warning()).filter(Boolean);

const discardAll = (some) => Promise.all(some.map((guard) => guard.discard()));

async function forgetAccount() {
  openingLink.forget();
  await clearSession();
}

export async function signOut() {
  await discardAll([...guards]);
  // With no signal the phone still forgets its tokens, which is all that it can do.
  await call('/auth/sign-out', { method: 'POST', data: {}, timeout: 4 * SECOND }).catch(() => {});
  await forgetAccount();
}

/** Nothing is discarded unless the server agrees. */
export async function closeAccount() {
  // The socket may tell of the end before the reply does, and the guards go with the screens.
  const before = [...guards];
  await call('/me', { method: 'DELETE' });
  await discardAll(before);
  await forgetAccount();
}
