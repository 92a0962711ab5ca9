import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay } from '../../format';
import { space, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text, useTypeStyle } from '../basics/Text';
import { useFieldBox } from './Input';

const KINDS = {
  date: { icon: 'calendar-outline', format: formatDay, latest: '9999-12-31' },
  time: { icon: 'clock-outline', format: String },
};

const OVER_THE_BOX = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  padding: `0 ${space.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
};

/**
 * The browser's own date and time inputs, whose values carry no time zone. They show only while in
 * use: many browsers print 1 April as 04/01, which an Indian reader takes for 4 January.
 */
export function DateTimeInput({ mode, label, value, min, max, invalid, onChange }) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const { fontFamily, fontSize } = useTypeStyle('input');
  const { icon, format, latest } = KINDS[mode];
  const hidden = focused && { visibility: 'hidden' };
  return (
    <View style={useFieldBox({ invalid, focused })}>
      <Text variant="input" tone={value ? undefined : 'muted'} grow style={hidden}>
        {value ? format(value) : t('common.choose')}
      </Text>
      {!focused && <Icon name={icon} />}
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        min={min}
        max={max ?? latest}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          ...OVER_THE_BOX,
          fontFamily,
          fontSize,
          opacity: focused ? 1 : 0,
          color: colors.text,
          colorScheme: dark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}
