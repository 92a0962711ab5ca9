import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from '../platform/GestureRoot';
import { ThemeProvider, useTheme } from '../theme';
import { Overlays, useIsTopWindow } from './overlays/Overlays';

function Window({ children }) {
  const { dark, colors } = useTheme();
  const isTop = useIsTopWindow();
  return (
    <GestureRoot style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {children}
      {isTop && <Overlays />}
    </GestureRoot>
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
