import { create } from 'zustand';
import { can } from '#domain/access.js';
import { sessionVault } from '../platform/sessionVault';

const SIGNED_OUT = { user: null, accessToken: null, refreshToken: null };

/** `wasEnded` says that the server, not the user, ended the last session, and `wasRemoved` why. */
export const useSession = create(() => ({ ...SIGNED_OUT, wasEnded: false }));

export const useUser = () => useSession((session) => session.user);

/** Whether the signed-in user has one of the permissions in domain/access.js. */
export const useCan = (permission) =>
  useSession(({ user }) => Boolean(user) && can(user, permission));

/** Changes whenever what a user may see changes. Cached data is good for one such key only. */
export const accessKeyOf = (user) =>
  user && [user.id, user.companyId, user.role, user.canSeePrices].join(':');

/** Calls `listener(user, before)` on signing in or out, and on each change of access. */
export const onAccessChange = (listener) =>
  useSession.subscribe(({ user }, { user: before }) => {
    if (accessKeyOf(user) !== accessKeyOf(before)) listener(user, before);
  });

export async function loadSession() {
  const stored = await sessionVault.read();
  useSession.setState(stored ?? SIGNED_OUT);
}

export async function saveSession(changes) {
  const { user, accessToken, refreshToken } = { ...useSession.getState(), ...changes };
  useSession.setState({ user, accessToken, refreshToken, wasEnded: false, wasRemoved: false });
  await sessionVault.write({ user, accessToken, refreshToken });
}

/** Takes a newer record of the signed-in user. A late reply about anyone else is dropped. */
export async function updateUser(user) {
  const current = useSession.getState().user;
  if (current?.id !== user.id || JSON.stringify(current) === JSON.stringify(user)) return;
  await saveSession({ user });
}

export async function clearSession({ wasEnded = false, wasRemoved = false } = {}) {
  useSession.setState({ ...SIGNED_OUT, wasEnded, wasRemoved });
  await sessionVault.clear();
}

sessionVault.onOutsideChange(loadSession);
