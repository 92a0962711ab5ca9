import { useSyncExternalStore } from 'react';
import { placeOf, useLastWrites } from '../../../services/writes';

export const quotePlaceOf = (requestId) => placeOf('POST', `/requests/${requestId}/quotes`);

const never = () => () => {};

/** Jobs and its tab lie behind each invitation, and must not be drawn again at every step of a send. */
export const useLastWritesIf = (isFollowed) =>
  useSyncExternalStore(isFollowed ? useLastWrites.subscribe : never, useLastWrites.getState);

const SENT = {
  sending: 'sending',
  unconfirmed: 'unconfirmed',
  dropped: 'notSent',
  offline: 'notSent',
};

/**
 * A task to quote as this phone knows it, given its last writes and when the list was read: gone if
 * the quote has been received since, or else with `sent`, what became of the last try.
 */
export function afterSending(task, lastWrites, listedAt) {
  const last = lastWrites[quotePlaceOf(task.requestId)];
  if (last?.state === 'stored') return last.at > listedAt ? [] : [task];
  return last ? [{ ...task, sent: SENT[last.state] }] : [task];
}
