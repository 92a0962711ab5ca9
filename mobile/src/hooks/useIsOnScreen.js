import { NavigationContext } from '@react-navigation/native';
import { startTransition, useContext, useEffect, useState } from 'react';
import { PaneContext } from '../theme';

/**
 * Like `useIsFocused`, but also true of a list beside its record, and usable outside screens. It
 * changes just after the new screen is drawn, so that no render of the old or new one holds that up.
 */
export function useIsOnScreen() {
  const navigation = useContext(NavigationContext);
  const [isFocused, setFocused] = useState(() => navigation?.isFocused() ?? true);
  useEffect(() => {
    if (!navigation) return undefined;
    const follow = () => startTransition(() => setFocused(navigation.isFocused()));
    const stops = ['focus', 'blur'].map((type) => navigation.addListener(type, follow));
    follow();
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return useContext(PaneContext) === 'beside' || isFocused;
}
