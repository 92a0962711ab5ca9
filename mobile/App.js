import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { UiProvider } from './src/components';
import { offerNewRelease } from './src/navigation/offerNewRelease';
import { RootNavigator } from './src/navigation/RootNavigator';
import { keepAppOffline } from './src/platform/keepAppOffline';
import { queryClient } from './src/services/queryClient';
import { restoreFromPhone } from './src/services/startUp';

SplashScreen.preventAutoHideAsync();

export function App() {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    restoreFromPhone().finally(() => {
      setIsRestored(true);
      SplashScreen.hide();
      keepAppOffline(offerNewRelease);
    });
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      <UiProvider>{isRestored && <RootNavigator />}</UiProvider>
    </QueryClientProvider>
  );
}
