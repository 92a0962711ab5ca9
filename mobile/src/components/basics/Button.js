import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET, useTheme } from '../../theme';
import { Icon } from './Icon';
import { InkContext, Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  filled: ({ color, onColor }) => ({ ink: onColor, backgroundColor: color }),
  tonal: ({ tint, onTint }) => ({ ink: onTint, backgroundColor: tint }),
  outlined: ({ color, onTint }) => ({ ink: onTint, borderColor: color, borderWidth: 1 }),
  text: ({ onTint }) => ({ ink: onTint, paddingHorizontal: space.sm }),
};

// Buttons share rows and are pinned over content, so their words cannot grow as far as other text.
const MOST_FONT_SCALE = 1.4;

/** `hint` is a second, smaller line. `grow` (true or a share) fills a row. */
export function Button({
  label,
  hint,
  icon,
  variant = 'filled',
  tone = 'primary',
  busy = false,
  disabled = false,
  grow,
  onPress,
  ...rest
}) {
  const { ink, ...look } = LOOKS[variant](useTheme().tones[tone]);
  const words = { align: 'center', maxFontSizeMultiplier: MOST_FONT_SCALE };
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        look,
        grow && { flex: Number(grow), paddingHorizontal: space.sm },
        busy && styles.busy,
      ]}
      {...rest}
    >
      <InkContext value={ink}>
        {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon name={icon} />}
        <View style={styles.words}>
          <Text variant={variant === 'text' ? 'body' : 'heading'} bold {...words}>
            {label}
          </Text>
          {hint ? (
            <Text variant="meta" {...words}>
              {hint}
            </Text>
          ) : null}
        </View>
      </InkContext>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: TOUCH_TARGET / 2,
  },
  busy: { opacity: 0.8 },
  words: { flexShrink: 1 },
});
