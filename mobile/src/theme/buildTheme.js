import { PALETTES } from './palette';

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
    navigation: navigationTheme(dark, palette, faces),
  };
}
