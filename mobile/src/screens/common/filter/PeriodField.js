import { useTranslation } from 'react-i18next';
import { Chips, DayField, Field, Inline, useField } from '../../../components';
import { ALL_TIME, labelOf, usualPeriods } from './periods';

/** A form's `from` and `to`: the usual periods at one tap, above two days for any other. */
export function PeriodField({ form, allowAllTime = false }) {
  const { t } = useTranslation();
  const from = useField(form, 'from');
  const to = useField(form, 'to');
  const allTime = allowAllTime ? [{ label: t('money.period.all'), ...ALL_TIME }] : [];
  const periods = [...allTime, ...usualPeriods(t)];

  function choose(chosen) {
    const period = periods.find(({ label }) => label === chosen);
    from.onChange(period.from);
    to.onChange(period.to);
  }
  return (
    <>
      <Field label={t('money.period.title')}>
        <Chips
          label={t('money.period.title')}
          options={periods.map(({ label }) => ({ value: label, label }))}
          value={labelOf({ from: from.value, to: to.value }, periods)}
          onChange={choose}
        />
      </Field>
      <Inline align="flex-start">
        <DayField grow form={form} name="from" label={t('money.period.from')} />
        <DayField grow form={form} name="to" label={t('money.period.to')} />
      </Inline>
    </>
  );
}
