import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useSettings } from '../state/settings';
import { buildTheme } from './buildTheme';
import { useFontFaces } from './useFontFaces';

const ThemeContext = createContext(null);

export const useTheme = () => useContext(ThemeContext);

export function ThemeProvider({ children }) {
  const mode = useSettings((settings) => settings.themeMode);
  const systemMode = useColorScheme();
  const faces = useFontFaces();
  const dark = (mode === 'system' ? systemMode : mode) === 'dark';
  const theme = useMemo(() => buildTheme(dark, faces), [dark, faces]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
