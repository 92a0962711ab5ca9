import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { SECOND, toInstant } from '#domain/time.js';

const OFFSET_KEY = 'serverClockOffset';

// Server time runs on from an anchor by the monotonic timer, which ignores the phone's clock.
const anchorAt = (serverMs) => ({ serverMs, timerMs: performance.now(), phoneMs: Date.now() });
let anchor = anchorAt(Date.now());
let hasHeardServer = false;
let leftOrReturnedAt = 0;

const serverMs = () => anchor.serverMs + performance.now() - anchor.timerMs;

/** The present instant by the server's clock. Deadlines and countdowns use nothing else. */
export const serverNow = () => toInstant(serverMs());

/** A moment that was noted by the phone's clock, as an instant by the server's. */
export const serverTimeOf = (phoneMs) => toInstant(serverMs() - (Date.now() - phoneMs));

/**
 * Takes the time from a reply to a call that left at `sentAt` (`performance.now()`). The true time
 * lies between the stamp and the stamp plus the round trip, so a slow reply never spoils a good
 * estimate. A call that the phone may have slept through tells nothing.
 */
export function hearServerTime(stamp, sentAt) {
  if (sentAt < leftOrReturnedAt) return;
  const lowest = Date.parse(stamp);
  const highest = lowest + performance.now() - sentAt;
  const estimate = serverMs();
  const corrected = Math.min(Math.max(estimate, lowest), highest);
  anchor = anchorAt(corrected);
  hasHeardServer = true;
  if (Math.abs(corrected - estimate) > SECOND) {
    AsyncStorage.setItem(OFFSET_KEY, String(Math.round(corrected - anchor.phoneMs)));
  }
}

/** Keeps a phone with a wrong clock on server time when it starts with no signal. */
export async function restoreServerClock() {
  const offset = Number(await AsyncStorage.getItem(OFFSET_KEY));
  if (!hasHeardServer) anchor = anchorAt(Date.now() + offset);
}

// The monotonic timer stops while a phone sleeps, so time away is measured by the phone's clock.
AppState.addEventListener('change', (state) => {
  const afterSleep = anchor.serverMs + Date.now() - anchor.phoneMs;
  anchor = anchorAt(state === 'active' ? Math.max(afterSleep, serverMs()) : serverMs());
  leftOrReturnedAt = anchor.timerMs;
});
