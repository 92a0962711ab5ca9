import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { Chips, dataOf, EmptyState, Hero, Loaded, Screen, Tiles } from '../../../components';
import { formatMonth } from '../../../format';
import { useServerData } from '../../../hooks';
import { OnTimeCharts, QuotesChart, RatesChart, SpendChart } from './Charts';
import { onTimeTile } from './onTime';

const PERIODS = [3, 6, 12];

/** Without price access the reply has no `spend`, and punctuality leads in its place. */
function Figures({ figures }) {
  const { t } = useTranslation();
  const { spend, loadCount, closedCount, unquotedCount, quotesPerRequest, deliveredCount } =
    figures;
  if (!loadCount && closedCount === 0 && deliveredCount === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('analytics.emptyTitle')}
        hint={t('analytics.emptyHint')}
      />
    );
  }
  const onTime = onTimeTile(figures, t);
  const quotes = {
    icon: 'tag-multiple-outline',
    tone: 'info',
    label: t('analytics.quotesPerRequest'),
    value: quotesPerRequest ?? '–',
    hint: t('analytics.requests', { count: closedCount }),
  };
  const unquoted = {
    icon: 'tag-off-outline',
    tone: 'amber',
    label: t('analytics.unquoted'),
    value: unquotedCount,
  };
  return (
    <>
      {spend === undefined ? (
        <>
          <Hero label={onTime.label} value={onTime.value} hint={onTime.hint} />
          <Tiles tiles={[quotes, unquoted]} />
        </>
      ) : (
        <>
          <Hero
            label={t('analytics.spend')}
            value={formatRupees(spend)}
            hint={t('money.loads', { count: loadCount })}
          />
          <Tiles tiles={[onTime, quotes]} />
          <SpendChart {...figures} />
          <RatesChart {...figures} />
        </>
      )}
      <OnTimeCharts {...figures} />
      <QuotesChart {...figures} />
    </>
  );
}

export function AnalyticsScreen() {
  const { t } = useTranslation();
  const [months, setMonths] = useState(6);
  const query = useServerData('/analytics', { months });
  const shown = dataOf(query)?.months;
  return (
    <Screen
      title={t('analytics.title')}
      subtitle={shown && `${formatMonth(shown[0].month)} – ${formatMonth(shown.at(-1).month)}`}
      onRefresh={query.refetch}
    >
      <Chips
        scroll
        label={t('money.period.title')}
        options={PERIODS.map((count) => ({
          value: count,
          label: t('common.units.months', { count }),
        }))}
        value={months}
        onChange={setMonths}
      />
      <Loaded query={query} skeleton="figures">
        {(figures) => <Figures figures={figures} />}
      </Loaded>
    </Screen>
  );
}
