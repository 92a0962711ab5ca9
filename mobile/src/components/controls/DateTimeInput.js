import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { dayOf, instantOn, toInstant } from '#domain/time.js';
import { formatDay, formatTime, today } from '../../format';
import { serverNow } from '../../state/serverClock';
import { useTheme } from '../../theme';
import { Button } from '../basics/Button';
import { Sheet } from '../overlays/Sheet';
import { FieldButton } from './FieldButton';

const MODES = {
  date: {
    icon: 'calendar-outline',
    toInstant: (day) => instantOn(day, '12:00'),
    fromInstant: dayOf,
    format: formatDay,
  },
  time: {
    icon: 'clock-outline',
    toInstant: (time) => instantOn(today(), time),
    fromInstant: formatTime,
    format: String,
  },
};

/** Android's picker is a dialog of its own. */
const AndroidPicker = ({ label: _label, initial, onPick, onClose, ...picker }) => (
  <DateTimePicker
    {...picker}
    is24Hour
    value={initial}
    onValueChange={(_event, date) => onPick(date)}
    onDismiss={onClose}
  />
);

/** iOS draws its picker in place, so it gets a sheet. */
function IosPicker({ label, initial, onPick, onClose, ...picker }) {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const [date, setDate] = useState(initial);
  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => onPick(date)} />}
    >
      <DateTimePicker
        {...picker}
        display="spinner"
        themeVariant={dark ? 'dark' : 'light'}
        value={date}
        onValueChange={(_event, next) => setDate(next)}
      />
    </Sheet>
  );
}

const Picker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

/** Picks a day ('YYYY-MM-DD') or, with mode 'time', an 'HH:mm', both in Indian time. */
export function DateTimeInput({ mode, label, value, min, max, invalid, onChange }) {
  const [opening, setOpening] = useState(null);
  const kind = MODES[mode];
  const close = () => setOpening(null);

  // Made once per opening: Android's dialog opens afresh whenever its props change.
  function open() {
    const bound = (day, time) => (day ? new Date(instantOn(day, time)) : undefined);
    const pick = (date) => {
      close();
      onChange(kind.fromInstant(toInstant(date)));
    };
    setOpening(
      <Picker
        mode={mode}
        label={label}
        timeZoneName="Asia/Kolkata"
        initial={new Date(value ? kind.toInstant(value) : serverNow())}
        minimumDate={bound(min, '00:00')}
        maximumDate={bound(max, '23:59')}
        onPick={pick}
        onClose={close}
      />,
    );
  }
  return (
    <>
      <FieldButton
        label={label}
        text={value && kind.format(value)}
        icon={kind.icon}
        invalid={invalid}
        onPress={open}
      />
      {opening}
    </>
  );
}
