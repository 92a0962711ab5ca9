import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { toast, UiProvider } from './src/components';
import { i18n } from './src/locales';
import { RootNavigator } from './src/navigation/RootNavigator';
import { keepAppOffline } from './src/platform/keepAppOffline';
import { queryClient } from './src/services/queryClient';
import { restoreFromPhone } from './src/services/startUp';

SplashScreen.preventAutoHideAsync();

// Never by itself: a reload would lose what is being typed.
const offerNewRelease = (reload) =>
  toast(i18n.t('app.newRelease'), {
    tone: 'primary',
    action: { label: i18n.t('app.reload'), onPress: reload },
  });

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
