import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive } from '#domain/money.js';
import { BarChart, Button, Card, Text } from '../../../components';
import { dotted, formatMonthName, formatShortRupees } from '../../../format';

const BARS_AT_A_TIME = 8;

/** A tap on a month narrows the screen to it, and another tap widens it to the year again. */
export function MonthChart({ earnings: { months, year }, chosen, onChoose }) {
  const { t } = useTranslation();
  const title = t('earnings.byMonth');
  const bars = months.map(({ month, earned }) => ({
    label: formatMonthName(month),
    value: earned,
    text: formatRupees(earned),
    short: formatShortRupees(earned),
    selected: month === chosen,
    onPress: () => onChoose(month === chosen ? { year } : { month }),
  }));
  return (
    <Card title={title} icon="chart-bar">
      <BarChart label={title} bars={bars} />
      <Text variant="meta" tone="muted">
        {t('earnings.tapMonth')}
      </Text>
    </Card>
  );
}

/** Shippers or routes, highest first. `barOf(row)` gives a bar's `label`, and any `onPress`. */
export function RankedChart({ title, icon, rows, barOf }) {
  const { t } = useTranslation();
  const [count, setCount] = useState(BARS_AT_A_TIME);
  const bars = rows.slice(0, count).map((row) => ({
    value: row.earned,
    text: formatRupees(row.earned),
    hint: dotted(
      t('earnings.jobs', { count: row.jobCount }),
      isPositive(row.pending) && t('earnings.amountOwed', { amount: formatRupees(row.pending) }),
    ),
    ...barOf(row),
  }));
  return (
    <Card title={title} icon={icon}>
      <BarChart horizontal label={title} bars={bars} />
      {rows.length > count && (
        <Button variant="text" label={t('common.loadMore')} onPress={() => setCount(count * 3)} />
      )}
    </Card>
  );
}
