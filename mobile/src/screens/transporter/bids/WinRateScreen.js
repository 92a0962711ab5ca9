import { useTranslation } from 'react-i18next';
import { BarChart, dataOf, Hero, PagedList, Screen } from '../../../components';
import { formatRoute } from '../../../format';
import { useLastKnown, useServerData } from '../../../hooks';
import { FilterNotice, useFilter } from '../../common/filter/Filter';
import { ShipperFilterButton } from './ShipperFilterButton';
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
  const filter = useFilter('shipperId');
  const query = useServerData('/win-rates', filter.params);
  const rates = dataOf(query);
  const shippers = useLastKnown(rates?.shippers);

  const header = (
    <>
      <FilterNotice filter={filter} parties={shippers} />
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
      right={<ShipperFilterButton filter={filter} shippers={shippers} />}
    >
      <PagedList
        list={query}
        items={rates?.routes}
        skeleton="figures"
        header={header}
        filtered={filter.count > 0}
        keyOf={(route) => route.routeKey}
        sectionOf={() => t('earnings.byRoute')}
        renderItem={(route) => <RouteBar route={route} />}
        empty={{ icon: 'trophy-outline', title: t('bids.noRateTitle'), hint: t('bids.noRateHint') }}
      />
    </Screen>
  );
}
