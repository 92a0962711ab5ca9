import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chips,
  Inline,
  PagedList,
  Row,
  Screen,
  SearchField,
  Stack,
  Toolbar,
} from '../../../components';
import { filterOptionsOf, formatCount } from '../../../format';
import { useLastKnown, useServerList } from '../../../hooks';
import { Bell } from '../../common/Bell';
import { FilterNotice, useFilter } from '../../common/filter/Filter';
import { BidCard } from './BidCard';
import { ShipperFilterButton } from './ShipperFilterButton';
import { winShare } from './winRate';

const OUTCOMES = ['open', 'won', 'lost'];

function RecentWinRate({ rate, onPress }) {
  const { t } = useTranslation();
  if (!rate?.decided) return null;
  return (
    <Card dense>
      <Row
        icon="trophy-outline"
        tone="good"
        title={t('bids.winRate')}
        meta={t('bids.wonOfLatest', rate)}
        value={`${winShare(rate)}%`}
        onPress={onPress}
      />
    </Card>
  );
}

export function BidsScreen({ navigation }) {
  const { t } = useTranslation();
  const [q, setSearch] = useState('');
  const [outcome, setOutcome] = useState('');
  const filter = useFilter('shipperId');
  const list = useServerList('/bids', { q, outcome, ...filter.params });
  const { shippers, recentWinRate } = useLastKnown(list.summary) ?? {};
  const count = list.summary?.count;
  const isNarrowed = Boolean(q || outcome) || filter.count > 0;
  const outcomes = filterOptionsOf(t, 'outcome.labels', OUTCOMES);

  const header = (
    <>
      <Toolbar>
        <Inline gap="xs">
          <Stack grow>
            <SearchField label={t('bids.search')} onSearch={setSearch} />
          </Stack>
          <ShipperFilterButton filter={filter} shippers={shippers} />
        </Inline>
        <Chips
          scroll
          label={t('bids.outcome')}
          options={outcomes}
          value={outcome}
          onChange={setOutcome}
        />
      </Toolbar>
      <FilterNotice filter={filter} parties={shippers} />
      {!isNarrowed && (
        <RecentWinRate rate={recentWinRate} onPress={() => navigation.navigate('Routes')} />
      )}
    </>
  );
  return (
    <Screen
      scroll={false}
      title={t('bids.title')}
      subtitle={count ? t('bids.count', { count, shown: formatCount(count) }) : null}
      right={<Bell />}
    >
      <PagedList
        list={list}
        header={header}
        filtered={isNarrowed}
        keyOf={(bid) => bid.requestId}
        renderItem={(bid) => <BidCard bid={bid} />}
        empty={{
          icon: 'gavel',
          title: t('bids.emptyTitle'),
          hint: t('bids.emptyHint'),
          action: { label: t('account.join.title'), onPress: () => navigation.navigate('Join') },
        }}
      />
    </Screen>
  );
}
