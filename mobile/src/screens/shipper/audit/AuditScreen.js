import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AUDIT_KINDS } from '../../../../../domain/audit.js';
import { dayOf } from '../../../../../domain/time.js';
import { Chips, IconButton, PagedList, Screen, SearchField } from '../../../components';
import { dotted, filterOptionsOf, formatDay, formatNearDay } from '../../../format';
import { useConnection, useLastKnown, useServerList } from '../../../hooks';
import { AuditFilterSheet } from './AuditFilterSheet';
import { AuditRow } from './AuditRow';

export function AuditScreen({ route }) {
  const { t } = useTranslation();
  const [number, setNumber] = useState(route.params?.number ?? '');
  const [kind, setKind] = useState('');
  const [filter, setFilter] = useState({});
  const [isFiltering, setFiltering] = useState(false);
  const isLive = useConnection((state) => state.isLive);
  const list = useServerList('/audit', { number, kind, ...filter });

  const people = useLastKnown(list.summary?.people) ?? [];

  const filters = [
    people.find(({ id }) => id === filter.actorId)?.name,
    filter.from && t('audit.fromDay', { day: formatDay(filter.from) }),
    filter.to && t('audit.toDay', { day: formatDay(filter.to) }),
  ].filter(Boolean);

  const header = (
    <>
      <SearchField
        label={t('audit.number')}
        inputMode="numeric"
        defaultValue={String(number)}
        onSearch={setNumber}
      />
      <Chips
        scroll
        label={t('audit.kind')}
        options={filterOptionsOf(t, 'audit.kinds', Object.keys(AUDIT_KINDS))}
        value={kind}
        onChange={setKind}
      />
    </>
  );
  return (
    <Screen
      scroll={false}
      title={t('audit.title')}
      subtitle={dotted(...filters) || t(isLive ? 'audit.live' : 'audit.notLive')}
      right={
        <IconButton
          icon="filter-variant"
          label={t('audit.filter')}
          count={filters.length}
          onPress={() => setFiltering(true)}
        />
      }
    >
      <PagedList
        list={list}
        skeleton="rows"
        header={header}
        filtered={Boolean(number || kind || filters.length)}
        empty={{ icon: 'history', title: t('audit.emptyTitle'), hint: t('audit.emptyHint') }}
        sectionOf={({ at }) => formatNearDay(dayOf(at))}
        renderItem={(entry) => <AuditRow entry={entry} />}
      />
      {isFiltering && (
        <AuditFilterSheet
          filter={filter}
          people={people}
          onChange={setFilter}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}
