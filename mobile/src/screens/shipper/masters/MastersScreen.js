import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import {
  Button,
  Card,
  Inline,
  PagedList,
  Row,
  Screen,
  SearchField,
  Segmented,
  Toolbar,
} from '../../../components';
import { useServerData } from '../../../hooks';
import { ImportButton } from '../../common/imports/ImportButton';
import { addressOf, countText, LISTS, nameAmong, useSearchedList } from '../directory/lists';
import { ConsigneeSheet, ProductSheet } from './MasterSheets';
import { MergeSheet } from './MergeSheet';

const KINDS = {
  consignees: { icon: 'store-marker-outline', EditSheet: ConsigneeSheet },
  products: { icon: 'package-variant-closed', EditSheet: ProductSheet },
};

function LikelyPairs({ kind, onPick }) {
  const { t } = useTranslation();
  const duplicates = useServerData(`/${kind}/likely`).data?.items ?? [];
  if (duplicates.length === 0) return null;
  return (
    <Card tone="amber" icon="content-duplicate" title={t('masters.likely')} dense>
      {duplicates.map((duplicate) => {
        const pair = [duplicate.original, duplicate];
        const [title, name] = pair.map((record) => nameAmong(pair, record, LISTS[kind]));
        return (
          <Row
            key={duplicate.id}
            title={title}
            hint={t('masters.and', { name })}
            onPress={() => onPick(pair)}
          />
        );
      })}
    </Card>
  );
}

export function MastersScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState('consignees');
  const [edited, setEdited] = useState(null);
  const [pair, setPair] = useState(null);
  const { list, search, setSearch } = useSearchedList(LISTS[kind]);
  // What a search found is not the whole list, however short it is.
  const page = { items: list.items, count: search ? LIMITS.countCap : list.summary?.count };
  const { icon, EditSheet } = KINDS[kind];

  const header = (
    <>
      <Toolbar>
        <Segmented
          label={t('masters.list')}
          options={Object.keys(KINDS).map((value) => ({
            value,
            label: t(`masters.${value}.title`),
          }))}
          value={kind}
          onChange={setKind}
        />
        <SearchField onSearch={setSearch} />
        {!search && <ImportButton kind={kind} FixSheet={EditSheet} />}
      </Toolbar>
      {!search && <LikelyPairs kind={kind} onPick={setPair} />}
    </>
  );
  const footer = (
    <Inline align="stretch">
      {page.count > 1 && (
        <Button
          variant="outlined"
          icon="call-merge"
          label={t('masters.merge.open')}
          onPress={() => setPair([])}
        />
      )}
      <Button grow icon="plus" label={t(`masters.${kind}.add`)} onPress={() => setEdited({})} />
    </Inline>
  );
  return (
    <Screen
      scroll={false}
      title={t('masters.title')}
      subtitle={countText(`masters.${kind}.count`, list)}
      footer={footer}
    >
      <PagedList
        list={list}
        skeleton="rows"
        header={header}
        filtered={Boolean(search)}
        empty={{
          icon,
          title: t(`masters.${kind}.emptyTitle`),
          hint: t(`masters.${kind}.emptyHint`),
        }}
        renderItem={(record) => (
          <Row
            icon={icon}
            title={record.name}
            hint={addressOf(record)}
            onPress={() => setEdited(record)}
          />
        )}
      />
      {edited && <EditSheet record={edited} onClose={() => setEdited(null)} />}
      {pair && <MergeSheet kind={kind} page={page} pair={pair} onClose={() => setPair(null)} />}
    </Screen>
  );
}
