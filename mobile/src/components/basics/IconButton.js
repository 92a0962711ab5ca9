import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import { Icon, IconDisc } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MOST_SHOWN = 99;

const shortCount = (count) => (count > MOST_SHOWN ? `${MOST_SHOWN}+` : count);

/** The number on an icon's corner, which `style` places. Its button's label must say it too. */
export function Count({ count, style }) {
  const { color, onColor } = useTheme().tones.red;
  return (
    <View style={[styles.count, { backgroundColor: color }, style]}>
      <Text variant="meta" bold maxFontSizeMultiplier={1} style={{ color: onColor }}>
        {shortCount(count)}
      </Text>
    </View>
  );
}

/** `label` is required: it is all that a screen reader has. `filled` marks a main action. */
export function IconButton({ icon, label, count = 0, tone = null, filled, onPress, ...rest }) {
  return (
    <Touchable
      aria-label={count > 0 ? `${label} (${shortCount(count)})` : label}
      onPress={() => onPress()}
      style={styles.button}
      {...rest}
    >
      {filled ? (
        <IconDisc name={icon} tone={tone ?? 'primary'} solid />
      ) : (
        <Icon name={icon} size={24} tone={tone} />
      )}
      {count > 0 && <Count count={count} style={styles.corner} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  corner: { top: space.xs, right: 2 },
  count: {
    position: 'absolute',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
});
