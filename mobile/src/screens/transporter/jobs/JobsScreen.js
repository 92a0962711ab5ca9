import { useTranslation } from 'react-i18next';
import { hasAuctionStarted } from '#domain/requests.js';
import { dueGroupOf, hasLapsed } from '#domain/tasks.js';
import { SECOND } from '#domain/time.js';
import { PagedList, Screen } from '../../../components';
import { useNow } from '../../../hooks';
import { Bell } from '../../common/Bell';
import { UnsentNotices } from '../../common/job/UnsentNotices';
import { JobCard } from './JobCard';
import { jobKeyOf } from './jobText';
import { useJobs } from './useJobs';

/** An auction that is live comes before everything; what needs no action yet comes last. */
function arrange(jobs, hasNextPage, now) {
  const ongoing = jobs.ongoing.map((job) => {
    const isLive = job.type === 'auction' && hasAuctionStarted(job, now);
    return { ...job, group: isLive ? 'live' : 'underWay' };
  });
  const inGroup = (name) => ongoing.filter(({ group }) => group === name);
  const tasks = jobs.tasks
    .filter((task) => !hasLapsed(task, now))
    .map((task) => ({ ...task, group: dueGroupOf(task, now) }));
  return [...inGroup('live'), ...tasks, ...(hasNextPage ? [] : inGroup('underWay'))];
}

export function JobsScreen({ navigation }) {
  const { t } = useTranslation();
  const { list, jobs } = useJobs();
  const now = useNow(15 * SECOND);
  const shippers = list.summary?.shippers?.map(({ name }) => name).join(', ');
  const open = (job) => navigation.navigate('Request', { id: job.requestId });
  return (
    <Screen
      scroll={false}
      title={t('jobs.title')}
      subtitle={jobs && t('jobs.count', { count: jobs.count })}
      right={<Bell />}
    >
      <PagedList
        list={list}
        items={jobs ? arrange(jobs, list.hasNextPage, now) : []}
        keyOf={jobKeyOf}
        sectionOf={({ group }) => t(`jobs.groups.${group}`)}
        header={<UnsentNotices />}
        empty={{
          icon: 'check-all',
          title: t('jobs.emptyTitle'),
          hint: shippers ? t('jobs.emptyHintFrom', { shippers }) : t('jobs.emptyHint'),
          action: {
            variant: 'tonal',
            label: t('account.join.title'),
            onPress: () => navigation.navigate('Join'),
          },
        }}
        renderItem={(job) => <JobCard job={job} now={now} onPress={() => open(job)} />}
      />
    </Screen>
  );
}
