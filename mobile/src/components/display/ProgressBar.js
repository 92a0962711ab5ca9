import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';

const toPercent = (share) => Math.round(100 * Math.min(1, Math.max(0, share || 0)));

export function Bar({ share, tone = 'primary', ...rest }) {
  const { colors, tones } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.border }]} {...rest}>
      <View
        style={[styles.bar, { width: `${toPercent(share)}%`, backgroundColor: tones[tone].color }]}
      />
    </View>
  );
}

/** `value` runs from 0 to 1. `label` is for screen readers. */
export function ProgressBar({ label, value, tone }) {
  return (
    <Bar
      share={value}
      tone={tone}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toPercent(value)}
    />
  );
}

const styles = StyleSheet.create({ bar: { height: space.sm, borderRadius: radius.pill } });
