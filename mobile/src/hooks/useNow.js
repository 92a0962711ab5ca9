import { NavigationContext } from '@react-navigation/native';
import { startTransition, useContext, useEffect, useEffectEvent, useReducer } from 'react';
import { AppState } from 'react-native';
import { msBetween, SECOND } from '#domain/time.js';
import { serverNow } from '../state/serverClock';
import { PaneContext } from '../theme';

/**
 * The server's time as an instant, renewed at that pace and on each return to the app. What is out
 * of sight waits until it is back, so that it never holds up the screen in front.
 */
export function useNow(everyMs = SECOND) {
  const navigation = useContext(NavigationContext);
  const isBeside = useContext(PaneContext) === 'beside';
  const [, renew] = useReducer((count) => count + 1, 0);
  // Read afresh, because the reply that caused this render may also have corrected the clock.
  const now = serverNow();
  const tick = useEffectEvent(() => (isBeside || (navigation?.isFocused() ?? true)) && renew());
  const catchUp = useEffectEvent(() => {
    if (msBetween(now, serverNow()) > everyMs) startTransition(renew);
  });
  useEffect(() => {
    catchUp();
    const timer = setInterval(() => tick(), everyMs);
    const appState = AppState.addEventListener('change', () => tick());
    const stopListening = navigation?.addListener('focus', () => catchUp());
    return () => {
      clearInterval(timer);
      appState.remove();
      stopListening?.();
    };
  }, [everyMs, navigation]);
  return now;
}
