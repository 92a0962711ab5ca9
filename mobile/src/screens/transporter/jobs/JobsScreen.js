import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOverduePaper, JOB_KINDS } from '#domain/tasks.js';
import { SECOND } from '#domain/time.js';
import {
  Card,
  Chips,
  Icon,
  IconButton,
  Inline,
  PagedList,
  Screen,
  Text,
} from '../../../components';
import { useCan, useIsOnScreen, useNow } from '../../../hooks';
import { TOUCH_TARGET } from '../../../theme';
import { Bell } from '../../common/Bell';
import { UnsentNotices } from '../../common/job/UnsentNotices';
import { arrange, countsOf, rowsOfKind } from './arrange';
import { JobRow, opensGroup } from './JobRow';
import { jobKeyOf } from './jobText';
import { useJobs } from './useJobs';

function KindChips({ counts, ...choice }) {
  const { t } = useTranslation();
  const mayQuote = useCan('quote');
  const kinds = Object.keys(JOB_KINDS)
    .filter((kind) => mayQuote || kind !== 'quotes')
    .map((value) => ({ value, label: t(`jobs.kinds.${value}`, { total: counts[value] }) }));
  const options = [{ value: '', label: t('common.all') }, ...kinds];
  return <Chips scroll label={t('jobs.kind')} options={options} {...choice} />;
}

function OverduePapers({ count, onPress }) {
  const { t } = useTranslation();
  return (
    <Card dense tone="amber" style={FOLD} onPress={onPress}>
      <Inline>
        <Icon name="file-alert-outline" />
        <Text bold grow>
          {t('jobs.overduePapers', { count })}
        </Text>
        <Icon name="chevron-right" />
      </Inline>
    </Card>
  );
}

const FOLD = { minHeight: TOUCH_TARGET, justifyContent: 'center' };

function emptyOf({ kind, shippers, navigation }, t) {
  if (kind) return { icon: 'check-all', title: t(`jobs.none.${kind}`) };
  const names = shippers?.map(({ name }) => name).join(', ');
  return {
    icon: 'check-all',
    title: t('jobs.emptyTitle'),
    hint: names ? t('jobs.emptyHintFrom', { shippers: names }) : t('jobs.emptyHint'),
    action: {
      variant: 'tonal',
      label: t('account.join.title'),
      onPress: () => navigation.navigate('Join'),
    },
  };
}

function JobsList({ navigation, list, jobs }) {
  const { t } = useTranslation();
  const now = useNow(15 * SECOND);
  const [kind, setKind] = useState('');
  const all = jobs ? arrange(jobs, now) : [];
  const counts = jobs && countsOf(all, list, now);
  const ofKind = rowsOfKind(all, kind, now);
  // With nothing else to show, there is nothing for the overdue papers to bury.
  const rows = !kind && ofKind.length === 0 ? all : ofKind;
  const isFolded = !kind && rows.length < all.length;
  // Overdue papers come last from the server, so the pages after the first of them hold nothing else.
  const restAreFolded = list.hasNextPage && isOverduePaper(list.items.at(-1), now);
  const hasNextPage =
    list.hasNextPage && (!restAreFolded || (kind ? kind === 'papers' : !isFolded));

  const header = (
    <>
      {(all.length > 0 || kind !== '') && counts && (
        <KindChips counts={counts} value={kind} onChange={setKind} />
      )}
      <UnsentNotices />
      {isFolded && <OverduePapers count={counts.overduePapers} onPress={() => setKind('papers')} />}
    </>
  );
  const search = () => navigation.navigate('Search');
  return (
    <Screen
      scroll={false}
      title={t('jobs.title')}
      subtitle={jobs && t('jobs.count', { count: jobs.count })}
      right={
        <>
          <IconButton icon="magnify" label={t('common.search')} onPress={search} />
          <Bell />
        </>
      }
    >
      <PagedList
        list={{ ...list, hasNextPage }}
        items={rows}
        keyOf={jobKeyOf}
        skeleton="rows"
        header={header}
        empty={emptyOf({ kind, shippers: list.summary?.shippers, navigation }, t)}
        renderItem={(job, index) => <JobRow {...job} opensGroup={opensGroup(rows, index)} />}
      />
    </Screen>
  );
}

// Each quote changes the list twice. Drawing it behind the invitations would hold up the next one.
const ListWhileShown = memo(JobsList, (_before, { isShown }) => !isShown);

export function JobsScreen({ navigation }) {
  return <ListWhileShown navigation={navigation} isShown={useIsOnScreen()} {...useJobs()} />;
}
