import { useEffect, useEffectEvent, useReducer } from 'react';
import { AppState } from 'react-native';
import { msBetween, SECOND } from '#domain/time.js';
import { serverNow } from '../state/serverClock';

/** The server's time as an instant, renewed at that pace and on each return to the app. */
export function useNow(everyMs = SECOND) {
  const [, tick] = useReducer((ticks) => ticks + 1, 0);
  // Read afresh, because the reply that caused this render may also have corrected the clock.
  const now = serverNow();
  // What was drawn out of sight may come into it much later.
  const catchUp = useEffectEvent(() => msBetween(now, serverNow()) > everyMs && tick());
  useEffect(() => {
    catchUp();
    const timer = setInterval(tick, everyMs);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [everyMs]);
  return now;
}
