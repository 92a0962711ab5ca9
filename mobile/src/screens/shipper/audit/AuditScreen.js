import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AUDIT_KINDS } from '#domain/audit.js';
import { dayOf } from '#domain/time.js';
import { Chips, PagedList, Screen, SearchField } from '../../../components';
import { filterOptionsOf, formatNearDay } from '../../../format';
import { useIsLive, useLastKnown, useServerList } from '../../../hooks';
import { FilterButton, FilterNotice, useFilter } from '../../common/filter/Filter';
import { AuditRow } from './AuditRow';

export function AuditScreen({ route }) {
  const { t } = useTranslation();
  const [number, setNumber] = useState(route.params?.number ?? '');
  const [kind, setKind] = useState('');
  const filter = useFilter('actorId');
  const isLive = useIsLive();
  const list = useServerList('/audit', { number, kind, ...filter.params });
  const people = useLastKnown(list.summary?.people);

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
      <FilterNotice filter={filter} parties={people} />
    </>
  );
  return (
    <Screen
      scroll={false}
      title={t('audit.title')}
      subtitle={t(isLive ? 'audit.live' : 'audit.notLive')}
      right={
        <FilterButton
          filter={filter}
          parties={people}
          title={t('audit.filter')}
          partyLabel={t('audit.person')}
          anyLabel={t('audit.anyone')}
        />
      }
    >
      <PagedList
        list={list}
        skeleton="rows"
        header={header}
        filtered={Boolean(number || kind || filter.count)}
        empty={{ icon: 'history', title: t('audit.emptyTitle'), hint: t('audit.emptyHint') }}
        sectionOf={({ at }) => formatNearDay(dayOf(at))}
        renderItem={(entry) => <AuditRow entry={entry} />}
      />
    </Screen>
  );
}
