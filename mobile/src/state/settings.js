import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * What belongs to this phone rather than to an account. `language` is null until it is picked, and
 * `awaitedCode` is `{phone, resendAt}` while a sign-in code is on its way.
 */
export const useSettings = create(
  persist(
    (set) => ({
      language: null,
      themeMode: 'system',
      awaitedCode: null,
      basisByShipper: {},
      setLanguage: (language) => set({ language }),
      setThemeMode: (themeMode) => set({ themeMode }),
    }),
    { name: 'settings', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
