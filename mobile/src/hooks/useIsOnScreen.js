import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Like `useIsFocused`, but also usable in sheets and dialogs, which are drawn outside screens. */
export function useIsOnScreen() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify) => {
      const stops = ['focus', 'blur'].map((type) => navigation?.addListener(type, notify));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
