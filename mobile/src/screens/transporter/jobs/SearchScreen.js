import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND } from '#domain/time.js';
import { PagedList, Screen, SearchField, Stack, Text } from '../../../components';
import { useCan, useNow, useServerList } from '../../../hooks';
import { space } from '../../../theme';
import { BidCard } from '../bids/BidCard';
import { arrange } from './arrange';
import { JobRow, opensGroup } from './JobRow';
import { jobKeyOf } from './jobText';

// A list that gains a `refetch` is mounted anew, and its search field with it.
const NOT_ASKED = { data: null, items: [], refetch: async () => {} };

/** The jobs that match, and under them every other load that does. A dispatcher has no bids. */
function useMatches(q, now) {
  const mayQuote = useCan('quote');
  const jobs = useServerList('/jobs', { q, limit: 100 }, { enabled: q !== '' });
  const bids = useServerList('/bids', { q }, { enabled: q !== '' && mayQuote });
  if (!q) return NOT_ASKED;
  if (!jobs.summary) return jobs;
  const rows = arrange({ tasks: jobs.items, ongoing: jobs.summary.ongoing }, now);
  if (!mayQuote) return { ...jobs, items: rows };
  const isListed = (bid) => rows.some(({ requestId }) => requestId === bid.requestId);
  const earlier = bids.items.filter((bid) => !isListed(bid));
  return {
    ...bids,
    items: [...rows, ...earlier.map((bid) => ({ ...bid, group: 'bids' }))],
    refetch: () => Promise.all([jobs.refetch(), bids.refetch()]),
  };
}

export function SearchScreen() {
  const { t } = useTranslation();
  const [q, setSearch] = useState('');
  const now = useNow(15 * SECOND);
  const list = useMatches(q.trim(), now);

  function renderItem(item, index) {
    const isFirst = opensGroup(list.items, index);
    if (item.type) return <JobRow {...item} opensGroup={isFirst} />;
    return (
      <Stack gap="xs" style={BELOW_A_CARD}>
        {isFirst && (
          <Text role="heading" aria-level={2} bold tone="muted">
            {t('bids.title')}
          </Text>
        )}
        <BidCard bid={item} />
      </Stack>
    );
  }
  return (
    <Screen scroll={false} title={t('jobs.search.title')}>
      <PagedList
        list={list}
        keyOf={jobKeyOf}
        skeleton="rows"
        header={<SearchField autoFocus label={t('bids.search')} onSearch={setSearch} />}
        filtered={list !== NOT_ASKED}
        empty={{ icon: 'magnify', title: t('jobs.search.invite'), hint: t('jobs.search.hint') }}
        renderItem={renderItem}
      />
    </Screen>
  );
}

const BELOW_A_CARD = { paddingBottom: space.sm };
