import { StyleSheet, View } from 'react-native';
import { Glyph, GLYPHS } from '../../platform/Glyph';
import { radius, useTheme } from '../../theme';
import { useInk } from './Text';

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, tone = 'muted', color }) {
  const ink = useInk(tone);
  // The web build keeps only the icons whose names are written out whole in the sources.
  if (!(name in GLYPHS)) console.error(`There is no icon "${name}".`);
  return <Glyph name={name} size={size} color={color ?? ink} />;
}

export function IconDisc({ name, tone = 'primary', size = 40, solid = false }) {
  const { color, onColor, tint, onTint } = useTheme().tones[tone];
  const disc = { width: size, height: size, backgroundColor: solid ? color : tint };
  return (
    <View style={[styles.centred, styles.round, disc]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={solid ? onColor : onTint} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: radius.pill },
});
