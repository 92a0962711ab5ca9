import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { likelyPairs } from '#domain/typed/text.js';
import {
  Button,
  Card,
  dataOf,
  Inline,
  PagedList,
  Row,
  Screen,
  SearchField,
  Segmented,
} from '../../../components';
import { hasText } from '../../../format';
import { useServerData } from '../../../hooks';
import { addressOf } from './addressOf';
import { ConsigneeSheet } from './ConsigneeSheet';
import { MergeSheet } from './MergeSheet';
import { ProductSheet } from './ProductSheet';

const KINDS = {
  consignees: { icon: 'store-marker-outline', EditSheet: ConsigneeSheet },
  products: { icon: 'package-variant-closed', EditSheet: ProductSheet },
};
const PAIRS_IN_VIEW = 3;
const NONE = [];

function LikelyPairs({ records, onPick }) {
  const { t } = useTranslation();
  const pairs = useMemo(() => likelyPairs(records), [records]);
  if (pairs.length === 0) return null;
  return (
    <Card tone="amber" icon="content-duplicate" title={t('masters.likely')} dense>
      {pairs.slice(0, PAIRS_IN_VIEW).map(([one, other]) => (
        <Row
          key={other.id + one.id}
          title={one.name}
          hint={t('masters.and', { name: other.name })}
          onPress={() => onPick([one, other])}
        />
      ))}
    </Card>
  );
}

export function MastersScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState('consignees');
  const [search, setSearch] = useState('');
  const [edited, setEdited] = useState(null);
  const [pair, setPair] = useState(null);
  const list = useServerData(`/${kind}`);
  const records = dataOf(list)?.items ?? NONE;
  const { icon, EditSheet } = KINDS[kind];

  const header = (
    <>
      <Segmented
        label={t('masters.list')}
        options={Object.keys(KINDS).map((value) => ({ value, label: t(`masters.${value}.title`) }))}
        value={kind}
        onChange={setKind}
      />
      <SearchField onSearch={setSearch} />
      {!search && <LikelyPairs records={records} onPick={setPair} />}
    </>
  );
  const footer = (
    <Inline align="stretch">
      {records.length > 1 && (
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
      subtitle={dataOf(list) && t(`masters.${kind}.count`, { count: records.length })}
      footer={footer}
    >
      <PagedList
        list={list}
        items={records.filter((record) => hasText(search, record.name, addressOf(record)))}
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
      {edited && <EditSheet record={edited} existing={records} onClose={() => setEdited(null)} />}
      {pair && (
        <MergeSheet kind={kind} records={records} pair={pair} onClose={() => setPair(null)} />
      )}
    </Screen>
  );
}
