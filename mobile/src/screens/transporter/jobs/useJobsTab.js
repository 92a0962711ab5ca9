import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { reminderTimesOf } from '../../../../../domain/reminders.js';
import { msBetween } from '../../../../../domain/time.js';
import { dotted, formatDuration, formatRoute } from '../../../format';
import { useServerList } from '../../../hooks';
import { call } from '../../../services/api';
import { Notifier } from '../../../services/notifier';
import { queryClient } from '../../../services/queryClient';
import { useSession } from '../../../state/session';
import { actionText, jobKeyOf } from './jobText';

const MOST_PREFETCHED = 8;

function remindersOf(job, t) {
  const { type, dueAt = job.closesAt } = job;
  return reminderTimesOf(job).map((at) => {
    const duration = formatDuration(msBetween(at, dueAt));
    const when = type === 'dispatch' ? t('common.today') : t('common.timeLeft', { duration });
    return {
      id: `${jobKeyOf(job)} ${at}`,
      at,
      title: dotted(actionText(job, t), when),
      body: dotted(formatRoute(job), `#${job.number}`, job.shipperName),
      path: `/requests/${job.requestId}`,
    };
  });
}

/** One at a time, so that a weak signal is left free for whatever the user opens meanwhile. */
async function prefetch(jobs, isWanted) {
  const { user } = useSession.getState();
  for (const { requestId, outcome } of jobs) {
    const path = `/requests/${requestId}`;
    const cached = () => queryClient.getQueryData([path, {}]);
    const before = cached();
    if (before && (!outcome || before.outcome === outcome)) continue;
    const request = await call(path, { params: { prefetch: true } });
    const isSameUser = useSession.getState().user?.id === user.id;
    if (isSameUser && cached() === before) queryClient.setQueryData([path, {}], request);
    if (!isWanted()) return;
  }
}

/**
 * The count on the Jobs tab. Whichever screen is in front, it also keeps the phone's reminders in
 * step with the tasks, and the first few loads in the cache so that they open at once.
 */
export function useJobsTab() {
  const { t } = useTranslation();
  const { items, summary } = useServerList('/jobs', {}, { subscribed: true });
  const ongoing = summary?.ongoing;
  const jobs = useMemo(() => ongoing && [...items, ...ongoing], [items, ongoing]);

  useEffect(() => {
    if (jobs) Notifier.setReminders(jobs.flatMap((job) => remindersOf(job, t)));
  }, [jobs, t]);

  useEffect(() => {
    let isWanted = true;
    // A load that could not be fetched now is fetched when it is opened.
    if (jobs) prefetch(jobs.slice(0, MOST_PREFETCHED), () => isWanted).catch(() => {});
    return () => {
      isWanted = false;
    };
  }, [jobs]);

  return summary?.count;
}
