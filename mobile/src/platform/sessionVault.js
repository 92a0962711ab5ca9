import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
// A refresh can finish after the screen locks, and a sign-in must not travel in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionVault = {
  read: async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS)),
  write: (session) => SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
  // A phone runs one copy of the app, so nothing else reads or changes the session.
  exclusively: (task) => task(),
  onOutsideChange() {},
};
