import {
  addMonths,
  daysOfFinancialYear,
  daysOfMonth,
  financialYearOf,
  monthOf,
} from '#domain/time.js';
import { formatDay, formatFinancialYear } from '../../../format';
import { serverNow } from '../../../state/serverClock';

// A period is two days, `from` and `to`. An empty one leaves that end open.
export const ALL_TIME = { from: '', to: '' };

export const yearText = (year, t) => t('money.period.year', { year: formatFinancialYear(year) });

export function usualPeriods(t) {
  const month = monthOf(serverNow());
  const years = [financialYearOf(month), financialYearOf(month) - 1];
  return [
    { label: t('money.period.thisMonth'), ...daysOfMonth(month) },
    { label: t('money.period.lastMonth'), ...daysOfMonth(addMonths(month, -1)) },
    ...years.map((year) => ({ label: yearText(year, t), ...daysOfFinancialYear(year) })),
  ];
}

export const labelOf = (period, periods) =>
  periods.find(({ from, to }) => from === period.from && to === period.to)?.label;

/** 'This month', or '3 Jan – 8 Jan'. Empty for all time. */
export function periodText(period, t) {
  const days = [period.from, period.to];
  if (!days.some(Boolean)) return '';
  const spelled = days.map((day) => (day ? formatDay(day) : '…')).join(' – ');
  return labelOf(period, usualPeriods(t)) ?? spelled;
}
