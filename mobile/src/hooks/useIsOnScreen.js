import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { PaneContext } from '../theme';

/** Like `useIsFocused`, but also true of a list beside its record, and usable outside screens. */
export function useIsOnScreen() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify) => {
      const stops = ['focus', 'blur'].map((type) => navigation?.addListener(type, notify));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  const isBeside = useContext(PaneContext) === 'beside';
  return useSyncExternalStore(subscribe, () => isBeside || (navigation?.isFocused() ?? true));
}
