import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { isBrowserBack } from '../../platform/isBrowserBack';

/** Calls `onBack` where a browser's back button would have left the screen. */
export function useBrowserBack(onBack) {
  const navigation = useContext(NavigationContext);
  const intercept = useEffectEvent((event) => {
    if (!isBrowserBack()) return;
    event.preventDefault();
    onBack();
  });
  useEffect(
    () => navigation?.addListener('beforeRemove', (event) => intercept(event)),
    [navigation],
  );
}
