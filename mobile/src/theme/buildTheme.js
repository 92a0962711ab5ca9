// By path: Paper's Babel plugin does not know these two, and would bundle every component for them.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';
import { PALETTES } from './palette';

function paperTheme(dark, { colors, tones }, faces) {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const fonts = Object.entries(base.fonts).map(([name, font]) => [
    name,
    { ...font, ...faces.regular, letterSpacing: 0 },
  ]);
  return {
    ...base,
    fonts: Object.fromEntries(fonts),
    colors: {
      ...base.colors,
      primary: tones.primary.color,
      onPrimary: tones.primary.onColor,
      primaryContainer: tones.primary.tint,
      onPrimaryContainer: tones.primary.onTint,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.border,
      onSurfaceVariant: colors.muted,
      outline: colors.fieldBorder,
      outlineVariant: colors.border,
      error: tones.red.color,
      backdrop: colors.scrim,
      elevation: { ...base.colors.elevation, level3: colors.raised },
    },
  };
}

const navigationTheme = (dark, { colors, tones }, { regular, bold }) => ({
  dark,
  colors: {
    primary: tones.primary.color,
    background: colors.background,
    card: colors.raised,
    text: colors.text,
    border: colors.border,
    notification: tones.red.color,
  },
  fonts: { regular, medium: regular, bold, heavy: bold },
});

export function buildTheme(dark, faces) {
  const palette = dark ? PALETTES.dark : PALETTES.light;
  return {
    dark,
    ...palette,
    faces,
    elevation: { boxShadow: `0px 1px 3px ${palette.colors.shadow}` },
    paper: paperTheme(dark, palette, faces),
    navigation: navigationTheme(dark, palette, faces),
  };
}
