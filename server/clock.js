import { SECOND, toInstant } from '#domain/time.js';

/** A process that finds the time further on than `longestPause` was suspended, which is an outage. */
export const systemClock = { now: () => toInstant(Date.now()), longestPause: 3 * SECOND };

/** Runs at the real pace from wherever it was last put. */
export function movableClock() {
  let offset = 0;
  return {
    now: () => toInstant(Date.now() + offset),
    longestPause: Infinity,
    advance: (ms) => void (offset += ms),
    set: (instant) => void (offset = Date.parse(instant) - Date.now()),
  };
}
