import { useState } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET, useTheme } from '../../theme';
import { useTypeStyle } from '../basics/Text';
import { useFieldBox } from './Input';

const BARE = {
  flex: 1,
  minWidth: 0,
  minHeight: TOUCH_TARGET,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
};

/** The browser's own date and time inputs, whose values carry no time zone. */
export function DateTimeInput({ mode, label, value, min, max, invalid, onChange }) {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const { fontFamily, fontSize } = useTypeStyle('input');
  return (
    <View style={useFieldBox({ invalid, focused })}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        min={min}
        max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          ...BARE,
          fontFamily,
          fontSize,
          color: colors.text,
          colorScheme: dark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}
