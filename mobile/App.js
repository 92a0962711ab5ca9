import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { UiProvider } from './src/components';
import { offerNewRelease } from './src/navigation/offerNewRelease';
import { RootNavigator } from './src/navigation/RootNavigator';
import { fetchFirstScreen } from './src/navigation/screenComponents';
import { keepAppOffline } from './src/platform/keepAppOffline';
import { afterFirstReply, queryClient } from './src/services/queryClient';
import { restoreFromPhone } from './src/services/startUp';

SplashScreen.preventAutoHideAsync();

export function App() {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    restoreFromPhone()
      .then(fetchFirstScreen)
      .finally(() => {
        setIsRestored(true);
        SplashScreen.hide();
      });
    return afterFirstReply(() => keepAppOffline(offerNewRelease));
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      <UiProvider>{isRestored && <RootNavigator />}</UiProvider>
    </QueryClientProvider>
  );
}
