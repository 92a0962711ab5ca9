import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart, dataOf, Hero, PagedList, Screen } from '../../../components';
import { formatRoute } from '../../../format';
import { useLastKnown, useServerData } from '../../../hooks';
import { countFilters, FilterButton, FilterNotice, NO_FILTER } from './BidFilter';
import { winCount, winShare } from './winRate';

function RouteBar({ route }) {
  const { t } = useTranslation();
  const label = formatRoute(route);
  const share = winShare(route);
  const bar = { label, value: share, text: `${share}%`, hint: winCount(route, t), tone: 'good' };
  return <BarChart horizontal label={label} max={100} bars={[bar]} />;
}

export function WinRateScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_FILTER);
  const query = useServerData('/win-rates', filter);
  const rates = dataOf(query);
  const filtering = { filter, shippers: useLastKnown(rates?.shippers), onChange: setFilter };

  const header = (
    <>
      <FilterNotice {...filtering} />
      {rates?.decided > 0 && (
        <Hero label={t('bids.overall')} value={`${winShare(rates)}%`} hint={winCount(rates, t)} />
      )}
    </>
  );
  return (
    <Screen
      scroll={false}
      title={t('bids.winRate')}
      subtitle={t('bids.winRateRule')}
      right={<FilterButton {...filtering} />}
    >
      <PagedList
        list={query}
        items={rates?.routes}
        skeleton="figures"
        header={header}
        filtered={countFilters(filter) > 0}
        keyOf={(route) => route.routeKey}
        sectionOf={() => t('earnings.byRoute')}
        renderItem={(route) => <RouteBar route={route} />}
        empty={{ icon: 'trophy-outline', title: t('bids.noRateTitle'), hint: t('bids.noRateHint') }}
      />
    </Screen>
  );
}
