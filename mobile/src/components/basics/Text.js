import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { atUsersSize, useFontScale } from '../../platform/textSize';
import { sharedStyle, TYPE_SCALE, useTheme } from '../../theme';

/** On a coloured ground, the one colour that every text and icon inside takes. */
export const InkContext = createContext(null);

/** `tone` is one of the theme's tones, or 'muted'. */
export function useInk(tone) {
  const { colors, tones } = useTheme();
  const ink = useContext(InkContext);
  if (ink) return ink;
  if (tone === 'muted') return colors.muted;
  return tone ? tones[tone].color : colors.text;
}

export function useTypeStyle(variant, bold, mostScale = TYPE_SCALE[variant].mostScale) {
  const { faces } = useTheme();
  const { bold: boldByDefault, fontSize, lineHeight } = TYPE_SCALE[variant];
  const face = (bold ?? boldByDefault) ? faces.bold : faces.regular;
  return { ...atUsersSize({ fontSize, lineHeight }, mostScale), ...face };
}

const lookOf = sharedStyle(
  (fontSize, lineHeight, fontFamily, fontWeight, color, textAlign, grow) => ({
    ...{ fontSize, lineHeight, fontFamily, fontWeight, color, textAlign },
    ...(grow && { flex: 1 }),
    flexShrink: 1,
    // The font keeps room below its letters for vowel marks, which sets them high beside an icon.
    transform: [{ translateY: 1 }],
  }),
);

export function Text({
  variant = 'body',
  tone,
  bold,
  align,
  struck,
  lines,
  grow,
  maxFontSizeMultiplier = TYPE_SCALE[variant].mostScale,
  style,
  ...rest
}) {
  const type = useTypeStyle(variant, struck ? false : bold, maxFontSizeMultiplier);
  const color = useInk(struck ? 'muted' : tone);
  // Larger text gets more lines, so that no more of it is cut off.
  const fontScale = Math.max(1, useFontScale());
  return (
    <NativeText
      numberOfLines={lines && Math.round(lines * fontScale)}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        lookOf(
          type.fontSize,
          type.lineHeight,
          type.fontFamily,
          type.fontWeight,
          color,
          align,
          grow,
        ),
        struck && { textDecorationLine: 'line-through' },
        style,
      ]}
      {...rest}
    />
  );
}
