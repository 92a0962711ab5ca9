import { useTranslation } from 'react-i18next';
import {
  addMonths,
  daysOfFinancialYear,
  daysOfMonth,
  financialYearOf,
  monthOf,
} from '../../../../../domain/time.js';
import { Chips, DayField, Field, Inline, useField } from '../../../components';
import { formatDay, formatFinancialYear } from '../../../format';
import { serverNow } from '../../../state/serverClock';

// A period is two days, `from` and `to`. An empty one leaves that end open.
export const ALL_TIME = { from: '', to: '' };

export const yearText = (year, t) => t('money.period.year', { year: formatFinancialYear(year) });

function usualPeriods(t) {
  const month = monthOf(serverNow());
  const years = [financialYearOf(month), financialYearOf(month) - 1];
  return [
    { label: t('money.period.thisMonth'), ...daysOfMonth(month) },
    { label: t('money.period.lastMonth'), ...daysOfMonth(addMonths(month, -1)) },
    ...years.map((year) => ({ label: yearText(year, t), ...daysOfFinancialYear(year) })),
  ];
}

const labelOf = (period, periods) =>
  periods.find(({ from, to }) => from === period.from && to === period.to)?.label;

/** 'This month', or '3 Jan – 8 Jan'. Empty for all time. */
export function periodText(period, t) {
  const days = [period.from, period.to];
  if (!days.some(Boolean)) return '';
  const spelled = days.map((day) => (day ? formatDay(day) : '…')).join(' – ');
  return labelOf(period, usualPeriods(t)) ?? spelled;
}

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
