import { StyleSheet, View } from 'react-native';
import { radius, TOUCH_TARGET, useTheme } from '../../theme';
import { Icon, IconDisc } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MOST_SHOWN = 99;

const shortCount = (count) => (count > MOST_SHOWN ? `${MOST_SHOWN}+` : count);

function Count({ count }) {
  const { color, onColor } = useTheme().tones.red;
  // A phone would wrap a wider badge to the icon's own width.
  const width = 11 + 7 * String(shortCount(count)).length;
  return (
    <View style={[styles.count, { backgroundColor: color, width }]}>
      <Text variant="meta" bold maxFontSizeMultiplier={1} style={{ color: onColor }}>
        {shortCount(count)}
      </Text>
    </View>
  );
}

/** An icon with a number on its corner. Its button's label must say that number too. */
export function CountedIcon({ count, ...icon }) {
  return (
    <View aria-hidden>
      <Icon size={24} {...icon} />
      {count > 0 && <Count count={count} />}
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
        <CountedIcon name={icon} tone={tone} count={count} />
      )}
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
  count: {
    position: 'absolute',
    top: -6,
    right: -10,
    alignItems: 'center',
    borderRadius: radius.pill,
  },
});
