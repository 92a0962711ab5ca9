import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { InkContext, Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

// An option is `{value, label, icon?}`. With `multiple`, the control's value is an array.

export const isChosen = (option, { value, multiple }) =>
  multiple ? (value ?? []).includes(option.value) : option.value === value;

/** The control's value after a tap on that option. */
export function afterTap(option, { value, multiple }) {
  if (!multiple) return option.value;
  const others = (value ?? []).filter((chosen) => chosen !== option.value);
  return isChosen(option, { value, multiple }) ? others : [...others, option.value];
}

function Choice({ option, choice, style, faceStyle }) {
  const { colors, tones } = useTheme();
  const chosen = isChosen(option, choice);
  const icon = chosen && choice.multiple ? 'check' : option.icon;
  const fill = chosen && { backgroundColor: tones.primary.color, borderColor: tones.primary.color };
  return (
    <Touchable
      role={choice.multiple ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      onPress={() => choice.onChange(afterTap(option, choice))}
      style={[styles.target, style]}
    >
      <View style={[styles.face, faceStyle, fill]}>
        <InkContext value={chosen ? tones.primary.onColor : colors.text}>
          {icon && <Icon name={icon} size={16} />}
          <Text bold={chosen} align="center">
            {option.label}
          </Text>
        </InkContext>
      </View>
    </Touchable>
  );
}

/** Wraps onto more lines; with `scroll` it is a list's one-line filter row, out to the edges. */
export function Chips({ label, options, scroll = false, ...choice }) {
  const { colors } = useTheme();
  const face = [styles.chip, { backgroundColor: colors.card, borderColor: colors.border }];
  const chips = (
    <View
      role={choice.multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.chips, scroll ? styles.inset : styles.wrapping]}
    >
      {options.map((option) => (
        <Choice key={String(option.value)} option={option} choice={choice} faceStyle={face} />
      ))}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toEdges}
    >
      {chips}
    </ScrollView>
  );
}

/** Two or three options that share one row. */
export function Segmented({ label, options, ...choice }) {
  const { tint } = useTheme().tones.primary;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: tint }]}>
      {options.map((option) => (
        <Choice
          key={String(option.value)}
          option={option}
          choice={choice}
          style={styles.segment}
          faceStyle={styles.segmentFace}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.chip,
  },
  chip: { borderWidth: 1, paddingHorizontal: 14, paddingVertical: 7 },
  chips: { flexDirection: 'row', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap', maxWidth: '100%' },
  inset: { paddingHorizontal: space.lg },
  toEdges: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  track: { flexDirection: 'row', paddingHorizontal: space.xs, borderRadius: TOUCH_TARGET / 2 },
  segment: { flex: 1 },
  segmentFace: { flexGrow: 1, paddingHorizontal: space.sm },
});
