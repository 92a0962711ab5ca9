import { sessionVault } from '../platform/sessionVault';
import { clearSession, loadSession, saveSession, useSession } from '../state/session';
import { CallFailure, callPublic } from './http';

const session = useSession.getState;

let refreshing = null;

async function refresh(refusedToken) {
  // Another browser tab may have refreshed already.
  await loadSession();
  const { accessToken, refreshToken } = session();
  if (accessToken !== refusedToken) return;
  const isStillCurrent = () => session().refreshToken === refreshToken;
  try {
    const tokens = await callPublic('/auth/refresh', { method: 'POST', data: { refreshToken } });
    if (isStillCurrent()) await saveSession(tokens);
  } catch (failure) {
    if (failure.status !== 401) throw failure;
    if (isStillCurrent())
      await clearSession({ wasEnded: true, wasRemoved: failure.params?.isRemoved });
  }
}

/** Replaces an access token that the server refused. Only a refused refresh signs the user out. */
export async function renewToken(refusedToken) {
  if (session().accessToken !== refusedToken) return;
  refreshing ??= sessionVault
    .exclusively(() => refresh(refusedToken))
    .finally(() => {
      refreshing = null;
    });
  await refreshing;
}

/** Runs `attempt(accessToken)`, and once more with a new token if it fails with status 401. */
async function withToken(attempt) {
  const { user, accessToken } = session();
  if (!user) throw new CallFailure({ code: 'unauthenticated' }, 401);
  try {
    return await attempt(accessToken);
  } catch (failure) {
    if (failure.status !== 401) throw failure;
    await renewToken(accessToken);
    if (session().user?.id !== user.id) throw failure;
    return attempt(session().accessToken);
  }
}

/** One call as the signed-in user. Takes axios's options, and `idempotencyKey`. */
export function call(path, { idempotencyKey, headers, ...options } = {}) {
  return withToken((token) =>
    callPublic(path, {
      ...options,
      headers: { ...headers, Authorization: `Bearer ${token}`, 'Idempotency-Key': idempotencyKey },
    }),
  );
}
