import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SheetTextInput } from '../../platform/SheetTextInput';
import { radius, space, TOUCH_TARGET, TYPE_SCALE, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text, useTypeStyle } from '../basics/Text';
import { InSheetContext } from '../overlays/InSheetContext';

/** The keypad and typing aids for each kind of text. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words' },
  note: { multiline: true, textAlignVertical: 'top' },
  amount: { inputMode: 'decimal', autoComplete: 'off' },
  number: { inputMode: 'numeric', autoComplete: 'off' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  otp: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  search: { inputMode: 'search', autoCorrect: false, autoComplete: 'off' },
};

/** The outlined box that every field shares. */
export function useFieldBox({ invalid, focused }) {
  const { colors, tones } = useTheme();
  const restingColor = focused ? tones.primary.color : colors.fieldBorder;
  const borderColor = invalid ? tones.red.color : restingColor;
  return [
    styles.box,
    { borderColor, backgroundColor: colors.background },
    focused && { boxShadow: `0px 0px 0px 1px ${borderColor}` },
  ];
}

/** A bare text input. Forms use TextField, which adds the visible label and the error. */
export function Input({
  label,
  kind = 'text',
  large,
  icon,
  prefix,
  suffix,
  right,
  invalid,
  onFocus,
  onBlur,
  ...rest
}) {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const variant = large ? 'figure' : 'input';
  const { lineHeight, ...type } = useTypeStyle(variant);
  const Control = useContext(InSheetContext) ? SheetTextInput : TextInput;
  const trackFocus = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };
  return (
    <View style={useFieldBox({ invalid, focused })}>
      {icon && <Icon name={icon} />}
      {prefix ? (
        <Text variant={variant} tone="muted" style={styles.affix}>
          {prefix}
        </Text>
      ) : null}
      <Control
        aria-label={label}
        aria-invalid={invalid}
        maxFontSizeMultiplier={TYPE_SCALE[variant].mostScale}
        placeholderTextColor={colors.muted}
        onFocus={trackFocus(true, onFocus)}
        onBlur={trackFocus(false, onBlur)}
        style={[
          styles.input,
          type,
          { color: colors.text },
          kind === 'note' && [styles.note, { lineHeight }],
        ]}
        {...KINDS[kind]}
        {...rest}
      />
      {suffix ? (
        <Text tone="muted" style={styles.affix}>
          {suffix}
        </Text>
      ) : null}
      {right ? <View style={styles.right}>{right}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  // The box draws the focus ring, in place of the browser's.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingTop: 2,
    paddingBottom: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  note: { minHeight: 2 * TOUCH_TARGET, paddingTop: space.md, paddingBottom: space.md },
  affix: { flexShrink: 0, maxWidth: '50%' },
  right: { marginRight: -space.md },
});
