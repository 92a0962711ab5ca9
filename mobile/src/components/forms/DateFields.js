import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayOf, instantOn } from '#domain/time.js';
import { formatTime } from '../../format';
import { DateTimeInput } from '../controls/DateTimeInput';
import { Inline, Stack } from '../layout/Stack';
import { Field } from './Field';
import { useField } from './useSchemaForm';

const END_OF_WORKING_DAY = '18:00';

/** Holds a day, 'YYYY-MM-DD'. `min` and `max` are days. */
export function DayField({ form, name, label, hint, grow, ...input }) {
  const { value, onChange, error } = useField(form, name);
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <DateTimeInput
        mode="date"
        label={label}
        value={value}
        invalid={Boolean(error)}
        onChange={onChange}
        {...input}
      />
    </Field>
  );
}

/** Holds an instant, picked as an Indian day and time. `min` and `max` are days. */
export function DateTimeField({ form, name, label, hint, min, max }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(form, name);
  // While one half is missing the form holds nothing, and the other half waits here.
  const [halves, setHalves] = useState({ day: '', time: END_OF_WORKING_DAY });
  const { day, time } = value ? { day: dayOf(value), time: formatTime(value) } : halves;

  function change(next) {
    setHalves(next);
    onChange(next.day && next.time ? instantOn(next.day, next.time) : '');
  }
  const invalid = Boolean(error);
  return (
    <Field label={label} hint={hint ?? t('common.indianTime')} error={error}>
      <Inline align="stretch">
        <Stack grow={6}>
          <DateTimeInput
            mode="date"
            label={t('common.dayOf', { label })}
            value={day}
            min={min}
            max={max}
            invalid={invalid}
            onChange={(next) => change({ day: next, time })}
          />
        </Stack>
        <Stack grow={5}>
          <DateTimeInput
            mode="time"
            label={t('common.timeOf', { label })}
            value={time}
            invalid={invalid}
            onChange={(next) => change({ day, time: next })}
          />
        </Stack>
      </Inline>
    </Field>
  );
}
