import { useTranslation } from 'react-i18next';
import { dataOf, Hero, PagedList, RecordCard, Screen } from '../../../components';
import { dotted, formatRoute } from '../../../format';
import { useLastKnown, useServerData } from '../../../hooks';
import { FilterNotice, useFilter } from '../../common/filter/Filter';
import { ShipperFilterButton } from './ShipperFilterButton';
import { averageRank, roundRate, winCount, winShare } from './winRate';

function RouteCard({ route, onPress }) {
  const { t } = useTranslation();
  const { decided, quoteCount: count = decided, lastWon } = route;
  return (
    <RecordCard
      number={t('routes.quotes', { count })}
      status={decided > 0 && { label: `${winShare(route)}%`, tone: 'good', soft: true }}
      title={formatRoute(route)}
      rows={[
        {
          icon: 'trophy-outline',
          text: decided > 0 && dotted(winCount(route, t), averageRank(route, t)),
        },
      ]}
      figure={lastWon ? roundRate(lastWon) : route.won === 0 && t('routes.notWonYet')}
      figureTone={lastWon ? undefined : 'muted'}
      note={lastWon && t('routes.lastWon')}
      onPress={route.requestId && onPress}
    />
  );
}

export function RoutesScreen({ navigation }) {
  const { t } = useTranslation();
  const filter = useFilter('shipperId');
  const query = useServerData('/win-rates', filter.params);
  const rates = dataOf(query);
  const shippers = useLastKnown(rates?.shippers);
  const open = ({ requestId: id }) => navigation.navigate('Route', { id, ...filter.params });

  const header = (
    <>
      <FilterNotice filter={filter} parties={shippers} />
      {rates?.decided > 0 && (
        <Hero
          overList
          label={t('bids.overall')}
          value={`${winShare(rates)}%`}
          hint={winCount(rates, t)}
        />
      )}
    </>
  );
  return (
    <Screen
      scroll={false}
      title={t('routes.title')}
      subtitle={t('routes.ownRecords')}
      right={<ShipperFilterButton filter={filter} shippers={shippers} />}
    >
      <PagedList
        list={query}
        items={rates?.routes}
        header={header}
        filtered={filter.count > 0}
        keyOf={(route) => route.routeKey}
        renderItem={(route) => <RouteCard route={route} onPress={() => open(route)} />}
        empty={{
          icon: 'map-marker-path',
          title: t('routes.emptyTitle'),
          hint: t('routes.emptyHint'),
        }}
      />
    </Screen>
  );
}
