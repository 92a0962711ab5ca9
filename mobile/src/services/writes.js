import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { DAY } from '#domain/time.js';
import { isOffline } from '../platform/network';
import { accessKeyOf, useSession } from '../state/session';
import { call } from './api';
import { CallFailure } from './http';
import { newIdempotencyKey } from './idempotencyKey';

// A call that got no answer may have arrived, or may still arrive. So nothing else is sent to the
// same place until the server has said what became of it.

const KEPT_FOR = DAY;
const SETTLED = ['stored', 'dropped'];

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

const afterRestart = (write) =>
  write.state === 'sending' ? { ...write, state: 'unconfirmed' } : write;

/**
 * The last write to each place (a method and a path) whose fate matters: `{ id, key, state, at,
 * input?, isTold? }`. `state` is `sending`, `unconfirmed`, `offline` (made with no network at all),
 * `stored` or `dropped` (it never will be stored). It outlives sheets, screens and the app itself.
 */
export const useLastWrites = create(
  persist(() => ({}), {
    name: 'lastWrites',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, current) => ({ ...mapValues(stored ?? {}, afterRestart), ...current }),
  }),
);

useSession.subscribe(({ user }, before) => {
  if (before.user && accessKeyOf(user) !== accessKeyOf(before.user))
    useLastWrites.setState({}, true);
});

export const placeOf = (method, url) => `${method} ${url}`;

const isRecent = (write) => Boolean(write) && Date.now() - write.at < KEPT_FOR;
const lastAt = (place) => [useLastWrites.getState()[place]].find(isRecent);

function note(place, write) {
  const all = { ...useLastWrites.getState(), [place]: write && { ...write, at: Date.now() } };
  const kept = Object.entries(all).filter(([, one]) => isRecent(one));
  useLastWrites.setState(Object.fromEntries(kept), true);
}

/** Changes nothing if the write has been forgotten meanwhile, as at a sign-out. */
function amend(place, { key }, changes) {
  const last = lastAt(place);
  if (last?.key === key) note(place, changes && { ...last, ...changes });
}

const turns = new Map();

/** One thing at a time for each place. `task` is told whether it had to wait for another. */
function inTurn(place, task) {
  const ahead = turns.get(place);
  const result = ahead ? ahead.then(() => task(true)) : task(false);
  const end = () => turns.get(place) === turn && turns.delete(place);
  const turn = result.then(end, end);
  turns.set(place, turn);
  return result;
}

async function settle(place) {
  const last = lastAt(place);
  if (!last || SETTLED.includes(last.state)) return;
  const { isStored } = await call('/writes/settle', { method: 'POST', data: { key: last.key } });
  amend(place, last, { state: isStored ? 'stored' : 'dropped' });
}

/** Finds out what became of the last write to a place. One that has not arrived is given up. */
export const settleLastWrite = (place) => inTurn(place, () => settle(place));

/** Forgets a write that is known never to have arrived. */
export const dismissLastWrite = (place) => lastAt(place)?.state === 'dropped' && note(place, null);

async function makeWayFor({ mayFollow }, place, hasWaited) {
  await settle(place);
  const last = lastAt(place);
  // Whoever sent this while the last was under way had not seen that one's answer.
  if (last?.state !== 'stored' || mayFollow(hasWaited ? { ...last, isTold: false } : last)) return;
  amend(place, last, { isTold: true });
  throw new CallFailure({ code: 'earlier_saved' }, 409);
}

async function deliver(write, place, hasWaited) {
  const { id, method, url, data, input } = write;
  const last = lastAt(place);
  const isRetry = last?.id === id && last.state !== 'dropped';
  if (!isRetry) await makeWayFor(write, place, hasWaited);

  const sent = { id, input, key: isRetry ? last.key : newIdempotencyKey() };
  const mayHaveArrived = isRetry && last.state !== 'offline';
  const wasOffline = isOffline();
  note(place, { ...sent, state: 'sending' });
  try {
    const reply = await call(url, { method, data, idempotencyKey: sent.key });
    amend(place, sent, { state: 'stored', isTold: true });
    return reply;
  } catch (failure) {
    const isRefused = failure.status < 500;
    const neverLeft = wasOffline && isOffline();
    if (isRetry && last.state === 'stored') amend(place, sent, last);
    else if (mayHaveArrived || !(isRefused || neverLeft))
      amend(place, sent, { state: 'unconfirmed' });
    else amend(place, sent, isRefused ? null : { state: 'offline' });

    const isInDoubt = failure.code === 'unreachable' && lastAt(place)?.state === 'unconfirmed';
    throw isInDoubt ? new CallFailure({ code: 'unconfirmed' }) : failure;
  }
}

/**
 * Sends `{ id, method, url, data, input?, mayFollow }`. The same `id` again is a retry, and is
 * stored once. Another is refused with `earlier_saved` if the write before it was stored, unless
 * `mayFollow(thatWrite)`. With no answer the failure is `unconfirmed`; any other means not sent.
 */
export function sendWrite(write) {
  const place = placeOf(write.method, write.url);
  return inTurn(place, (hasWaited) => deliver(write, place, hasWaited));
}
