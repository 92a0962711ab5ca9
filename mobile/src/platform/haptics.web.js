import { notificationAsync } from 'expo-haptics';

// A browser refuses to vibrate, and logs an error, until the page has been touched.
export function vibrate(kind) {
  if (navigator.userActivation?.hasBeenActive) notificationAsync(kind);
}
