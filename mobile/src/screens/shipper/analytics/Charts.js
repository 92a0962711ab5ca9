import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { BarChart, Button, Card, LabelValue, Text } from '../../../components';
import {
  formatMonth,
  formatMonthName,
  formatPerKg,
  formatRoute,
  formatShortRupees,
} from '../../../format';
import { onTimePercent, onTimeText } from './onTime';

const RANKED_IN_VIEW = 5;
const NOTHING = { value: 0, text: '–' };

function ChartCard({ title, hint, bars, max, horizontal, children }) {
  return (
    <Card title={title}>
      <Text variant="meta" tone="muted">
        {hint}
      </Text>
      <BarChart label={title} bars={bars} max={max} horizontal={horizontal} />
      {children}
    </Card>
  );
}

function Ranking({ bars, ...chart }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? bars : bars.slice(0, RANKED_IN_VIEW);
  if (bars.length === 0) return null;
  return (
    <ChartCard horizontal bars={shown} {...chart}>
      {shown.length < bars.length && (
        <Button variant="text" label={t('common.loadMore')} onPress={() => setShowsAll(true)} />
      )}
    </ChartCard>
  );
}

const monthBars = (months, barOf) =>
  months.map((row) => ({ label: formatMonthName(row.month), ...barOf(row) }));

/** The columns are rounded, so the month that is tapped shows to the paisa. */
export function SpendChart({ months }) {
  const { t } = useTranslation();
  const [tapped, setTapped] = useState(null);
  const chosen = months.find(({ month }) => month === tapped) ?? months.at(-1);
  const bars = monthBars(months, (row) => ({
    value: row.spend,
    text: formatShortRupees(row.spend),
    selected: row === chosen,
    onPress: () => setTapped(row.month),
  }));
  return (
    <ChartCard title={t('analytics.spendByMonth')} hint={t('analytics.spendHint')} bars={bars}>
      <LabelValue bold label={formatMonth(chosen.month)} value={formatRupees(chosen.spend)} />
    </ChartCard>
  );
}

export function RatesChart({ routes }) {
  const { t } = useTranslation();
  const bars = routes.map((route) => ({
    label: formatRoute(route),
    value: route.ratePerKg,
    text: formatPerKg(route.ratePerKg),
    hint: t('money.loads', { count: route.loadCount }),
  }));
  return <Ranking title={t('analytics.rateByRoute')} hint={t('analytics.rateHint')} bars={bars} />;
}

function onTimeBar(row) {
  if (row.deliveredCount === 0) return NOTHING;
  return { value: onTimePercent(row), text: `${onTimePercent(row)}%`, tone: 'good' };
}

export function OnTimeCharts({ months, transporters }) {
  const { t } = useTranslation();
  if (transporters.length === 0) return null;
  return (
    <>
      <ChartCard
        title={t('analytics.onTimeByMonth')}
        hint={t('analytics.onTimeHint')}
        bars={monthBars(months, onTimeBar)}
        max={100}
      />
      <Ranking
        title={t('analytics.onTimeByTransporter')}
        hint={t('analytics.busiestFirst')}
        bars={transporters.map((row) => ({
          label: row.name,
          hint: onTimeText(row, t),
          ...onTimeBar(row),
        }))}
        max={100}
      />
    </>
  );
}

export function QuotesChart({ months }) {
  const { t } = useTranslation();
  const bars = monthBars(months, ({ quotesPerRequest: value }) =>
    value === null ? NOTHING : { value, text: String(value), tone: 'info' },
  );
  return (
    <ChartCard title={t('analytics.quotesByMonth')} hint={t('analytics.quotesHint')} bars={bars} />
  );
}
