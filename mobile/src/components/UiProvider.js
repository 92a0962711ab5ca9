import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider, useTheme } from '../theme';
import { Overlays, useIsTopWindow } from './overlays/Overlays';

function Window({ children }) {
  const { dark, colors } = useTheme();
  const isTop = useIsTopWindow();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {children}
      {isTop && <Overlays />}
    </GestureHandlerRootView>
  );
}

export function UiProvider({ children }) {
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <Window>{children}</Window>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
