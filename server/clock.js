import { toInstant } from '#domain/time.js';

export const systemClock = { now: () => toInstant(Date.now()) };

/** Runs at the real pace from wherever it was last put. */
export function movableClock() {
  let offset = 0;
  return {
    now: () => toInstant(Date.now() + offset),
    advance: (ms) => void (offset += ms),
    set: (instant) => void (offset = Date.parse(instant) - Date.now()),
  };
}
