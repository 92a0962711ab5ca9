import { useKeepAwake } from 'expo-keep-awake';
import { useIsLive, useIsOnScreen } from '../../../hooks';

function Awake() {
  // Releasing throws where the lock was never granted, as in a browser on plain HTTP.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the phone awake while this screen is in front. */
export function KeepAwake() {
  const isOnScreen = useIsOnScreen();
  // A browser drops the lock when the page is hidden. Each return reconnects, and so takes a new one.
  const isLive = useIsLive();
  return isOnScreen ? <Awake key={isLive} /> : null;
}
