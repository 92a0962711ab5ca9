import { notificationAsync } from 'expo-haptics';

/** `kind` is 'success', 'warning' or 'error'. A phone that cannot vibrate loses nothing by it. */
export const vibrate = (kind) => void notificationAsync(kind).catch(() => {});
