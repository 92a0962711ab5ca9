import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { SECOND } from '../../../domain/time.js';
import { serverNow } from '../services/serverClock';

/** The server's time as an instant, renewed at that pace and on each return to the app. */
export function useNow(everyMs = SECOND) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, everyMs);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [everyMs]);
  return now;
}
