import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider, useTheme } from '../theme';
import { Overlays } from './overlays/Overlays';

function Window({ children }) {
  const { dark, colors } = useTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <Overlays />
      {children}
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
