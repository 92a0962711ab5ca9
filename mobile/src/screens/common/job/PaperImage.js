import { Image, StyleSheet } from 'react-native';
import { radius, useTheme } from '../../../theme';

/** `small` is for a preview beside a form. */
export function PaperImage({ uri, label, small }) {
  const ground = { backgroundColor: useTheme().colors.card };
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri }}
      resizeMode="contain"
      style={[styles.image, small ? styles.small : styles.large, ground]}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', borderRadius: radius.card },
  small: { aspectRatio: 2.4 },
  large: { aspectRatio: 1 },
});
