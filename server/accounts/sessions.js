import { Refusal } from '#domain/errors.js';
import { findRecord } from '../db/records.js';
import { findUserByPhone, findViewers } from './companies.sql.js';
import { joinAtSignIn, signUp } from './joining.js';
import { findOpenSessions, lockSession } from './signIn.sql.js';
import { spendCode } from './signInCodes.js';

export async function signIn(context) {
  const { app, unit, tx, input, now } = context;
  const wrongCode = await spendCode(context, input);
  if (wrongCode) return wrongCode;

  const known = await findUserByPhone(tx, input.phone);
  const user = known ?? (await signUp(context));
  unit.actor = user;
  if (known && input.inviteCode) await joinAtSignIn(context, user);

  const values = { userId: user.id, createdAt: now };
  const session = unit.create('sessions', values, { action: 'session.started' });
  return { user, ...app.tokens.issue({ userId: user.id, sessionId: session.id, generation: 0 }) };
}

/** Closes their sockets too. */
export function endSessions(unit, user, sessions, action) {
  for (const session of sessions) {
    unit.change('sessions', session, { endedAt: unit.now }, action && { action });
  }
  unit.emit([user.companyId], { type: 'sessions.ended', sessionIds: sessions.map(({ id }) => id) });
}

/**
 * A refresh token works until its successor has been used, so a lost reply signs nobody out.
 * An older one can only be a copy, and ends the sign-in.
 */
export async function refresh({ app, unit, tx, input }) {
  const { sessionId, generation } = app.tokens.readRefresh(input.refreshToken);
  const [session, [user]] = await Promise.all([
    lockSession(tx, sessionId),
    findViewers(tx, [sessionId]),
  ]);
  if (!user) {
    // The phone keeps what is unsent for the next sign-in, unless there will be none.
    const holder = session && (await findRecord(tx, 'users', session.userId));
    throw new Refusal('unauthenticated', holder?.removedAt ? { params: { isRemoved: true } } : {});
  }
  if (generation < session.usedGeneration) {
    unit.actor = user;
    endSessions(unit, user, [session], 'session.token_reused');
    return new Refusal('unauthenticated');
  }
  unit.change('sessions', session, { usedGeneration: generation });
  return { user, ...app.tokens.issue({ userId: user.id, sessionId, generation: generation + 1 }) };
}

const signingOut = (isToEnd) =>
  async function signOut({ unit, tx, viewer }) {
    const sessions = await findOpenSessions(tx, viewer.id);
    const ending = sessions.filter(({ id }) => isToEnd(id, viewer.sessionId));
    endSessions(unit, viewer, ending, 'session.ended');
    return { ended: ending.length };
  };

export const signOutHere = signingOut((id, own) => id === own);
export const signOutElsewhere = signingOut((id, own) => id !== own);
