import { useTranslation } from 'react-i18next';
import { financialYearOf, monthOf, monthsOfFinancialYear } from '#domain/time.js';
import { Picker } from '../../../components';
import { formatMonth } from '../../../format';
import { serverNow } from '../../../state/serverClock';
import { yearText } from '../../common/filter/periods';

/** Each financial year back to `firstYear`, followed by its months. `value` is `{year}` or `{month}`. */
export function PeriodPicker({ value, firstYear, onChange }) {
  const { t } = useTranslation();
  const thisMonth = monthOf(serverNow());
  const thisYear = financialYearOf(thisMonth);
  const options = [];
  for (let year = thisYear; year >= (firstYear ?? thisYear); year -= 1) {
    options.push({
      value: year,
      period: { year },
      label: yearText(year, t),
      icon: 'calendar-range',
    });
    for (const month of monthsOfFinancialYear(year, thisMonth).reverse()) {
      options.push({ value: month, period: { month }, label: formatMonth(month) });
    }
  }
  return (
    <Picker
      label={t('money.period.title')}
      options={options}
      value={value.month ?? value.year ?? thisYear}
      onChange={(_value, option) => onChange(option.period)}
    />
  );
}
