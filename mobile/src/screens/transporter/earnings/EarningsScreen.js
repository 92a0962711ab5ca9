import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive } from '#domain/money.js';
import { EmptyState, Hero, Loaded, Screen, Tiles } from '../../../components';
import { formatMonth, formatRoute } from '../../../format';
import { useLastKnown, useServerData } from '../../../hooks';
import { yearText } from '../../common/filter/periods';
import { StatementButton } from '../../common/money/StatementButton';
import { MonthChart, RankedChart } from './EarningsCharts';
import { MarginCard } from './MarginCard';
import { PeriodPicker } from './PeriodPicker';
import { TdsCard } from './TdsCard';

function Totals({ earnings }) {
  const { t } = useTranslation();
  const { year, month, earned, received, pending: owed, tds, jobCount } = earnings;
  const period = month ? formatMonth(month) : yearText(year, t);
  if (jobCount === 0) {
    const title = t('earnings.emptyTitle', { period });
    return <EmptyState compact icon="chart-bar" title={title} hint={t('earnings.emptyHint')} />;
  }
  const tiles = [
    {
      icon: 'cash-check',
      tone: 'good',
      label: t('earnings.received'),
      value: formatRupees(received),
      hint: isPositive(tds) && t('earnings.withTds', { amount: formatRupees(tds) }),
    },
    {
      icon: 'clock-outline',
      tone: 'amber',
      label: t('earnings.owed'),
      value: formatRupees(owed),
    },
  ];
  return (
    <>
      <Hero
        label={t('earnings.earnedIn', { period })}
        value={formatRupees(earned)}
        hint={t('earnings.jobs', { count: jobCount })}
      />
      <Tiles tiles={tiles} />
    </>
  );
}

export function EarningsScreen({ navigation }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState({});
  // The chart keeps its place while another month loads; the hero names the period that it shows.
  const query = useServerData('/earnings', period, { placeholderData: keepPreviousData });
  const firstYear = useLastKnown(query.data?.firstYear);
  const shipperBar = ({ id, name }) => ({
    label: name,
    onPress: () => navigation.navigate('ShipperMoney', { shipperId: id }),
  });
  return (
    <Screen title={t('earnings.title')} subtitle={t('earnings.rule')} onRefresh={query.refetch}>
      <PeriodPicker value={period} firstYear={firstYear} onChange={setPeriod} />
      <Loaded query={query} skeleton="figures">
        {(earnings) => (
          <>
            <Totals earnings={earnings} />
            {earnings.months.some(({ jobCount }) => jobCount > 0) && (
              <MonthChart earnings={earnings} chosen={period.month} onChoose={setPeriod} />
            )}
            {earnings.jobCount > 0 && (
              <>
                <RankedChart
                  title={t('earnings.byShipper')}
                  icon="domain"
                  rows={earnings.shippers}
                  barOf={shipperBar}
                />
                <RankedChart
                  title={t('earnings.byRoute')}
                  icon="map-marker-path"
                  rows={earnings.routes}
                  barOf={(route) => ({ label: formatRoute(route) })}
                />
                <MarginCard key={earnings.from + earnings.to} period={earnings} />
              </>
            )}
            <TdsCard earnings={earnings} />
            {earnings.jobCount > 0 && <StatementButton what="loads" period={earnings} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
