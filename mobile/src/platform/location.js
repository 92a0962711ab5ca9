import * as Location from 'expo-location';
import { MINUTE } from '#domain/time.js';

// A browser without HTTPS, or without the permissions API, fails rather than refuses.
const isGranted = (answer) =>
  answer.then(
    ({ granted }) => granted,
    () => false,
  );

export const askForLocation = () => isGranted(Location.requestForegroundPermissionsAsync());

/** `{lat, lon}`, or null if the phone cannot tell. It asks nothing unless `mayAsk` is set. */
export async function locate({ mayAsk = false } = {}) {
  if (!(await isGranted(Location.getForegroundPermissionsAsync()))) return null;
  return Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: mayAsk,
    // For the web build, which would otherwise take a position of any age.
    maximumAge: MINUTE,
  }).then(
    ({ coords }) => ({ lat: coords.latitude, lon: coords.longitude }),
    () => null,
  );
}
