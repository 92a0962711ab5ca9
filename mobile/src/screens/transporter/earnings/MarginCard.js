import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MARGIN_GROUPS } from '#domain/jobCost.js';
import { formatRupees, isNegative, isPositive } from '#domain/money.js';
import { Button, Card, Loaded, Row, Segmented, Text } from '../../../components';
import { dotted, formatDay, formatRequestName, formatRoute, optionsOf } from '../../../format';
import { useLastKnown, useServerList } from '../../../hooks';

const ROWS_AT_FIRST = 5;

const toneOf = (margin) => (isNegative(margin) ? 'red' : undefined);

function shareOf({ margin, earned }, t) {
  if (!isPositive(earned)) return null;
  const percent = Math.round((100 * Math.abs(margin)) / earned);
  const sentence = isNegative(margin) ? 'margins.lossOf' : 'margins.shareOf';
  return t(sentence, { percent, earned: formatRupees(earned) });
}

const jobsOf = ({ costedCount: count, jobCount }, t) =>
  count === jobCount
    ? t('earnings.jobs', { count })
    : t('margins.someJobs', { costed: count, jobs: jobCount });

function MarginRow({ row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestId: id, margin } = row;
  return (
    <Row
      title={row.pickup ? formatRoute(row) : row.shipperName}
      hint={id ? dotted(formatRequestName(row), formatDay(row.earnedOn)) : jobsOf(row, t)}
      meta={margin ? shareOf(row, t) : t('margins.noCost')}
      value={
        margin && (
          <Text bold tone={toneOf(margin)}>
            {formatRupees(margin)}
          </Text>
        )
      }
      onPress={id && (() => navigation.navigate('Request', { id }))}
    />
  );
}

/** Freight less the company's own costs, for the period that Earnings shows. */
export function MarginCard({ period: { year, month } }) {
  const { t } = useTranslation();
  const [by, setGroup] = useState(MARGIN_GROUPS[0]);
  const [shown, setShown] = useState(ROWS_AT_FIRST);
  const list = useServerList('/margins', { year, month, by });
  const total = useLastKnown(list.summary);

  function showMore() {
    setShown(shown * 3);
    if (list.items.length < shown * 3) list.loadMore();
  }
  return (
    <Card title={t('margins.margin')} icon="lock-outline">
      {total?.costedCount === 0 && <Text tone="muted">{t('margins.howTo')}</Text>}
      {total?.costedCount > 0 && (
        <>
          <Text variant="figure" tone={toneOf(total.margin)}>
            {formatRupees(total.margin)}
          </Text>
          <Text tone="muted">{dotted(shareOf(total, t), jobsOf(total, t))}</Text>
          <Segmented
            label={t('margins.margin')}
            options={optionsOf(t, 'margins.by', MARGIN_GROUPS)}
            value={by}
            onChange={setGroup}
          />
        </>
      )}
      <Loaded query={list} skeleton="rows">
        {() => list.items.slice(0, shown).map((row, index) => <MarginRow key={index} row={row} />)}
      </Loaded>
      {(list.items.length > shown || list.hasNextPage) && (
        <Button variant="text" label={t('common.loadMore')} onPress={showMore} />
      )}
    </Card>
  );
}
