import { useMemo } from 'react';
import { paperTasks } from '#domain/tasks.js';
import { msBetween } from '#domain/time.js';
import { progressOf } from '#domain/trip.js';
import { useIsOnScreen, useServerList } from '../../../hooks';
import { isWaiting, useOutbox } from '../../../services/outbox/entries';
import { afterSending, useLastWritesIf } from '../quoting/sentQuotes';

// The chips filter on the phone, so that they work at once and with no signal.
export const WHOLE_DAY = { limit: 100, overduePapers: 'last' };

/** What a job will have become once the statuses and papers that wait for its load have arrived. */
function afterWaiting(job, entries) {
  const bodiesOf = (type) =>
    entries
      .filter((entry) => entry.type === type && entry.requestId === job.requestId)
      .map(({ body }) => body);
  const paperKinds = bodiesOf('paper').map(({ kind }) => kind);
  if (job.type === 'upload') return paperKinds.includes(job.paperKind) ? [] : [job];

  const progress = progressOf(bodiesOf('status'));
  const hasMovedOn = job.type === 'trip' ? progress.tripStatus : progress.loadedAt;
  if (!hasMovedOn) return [job];
  const load = { ...job, outcome: 'won', dueAt: undefined };
  const papers = paperTasks({ ...progress, paperKinds }).map((task) => ({ ...load, ...task }));
  const trip = { ...load, type: 'trip', tripStatus: progress.tripStatus };
  return progress.deliveredAt ? papers : [...papers, trip];
}

/** Gives the server's `list` and, once it has loaded, `jobs`: `{ all, tasks, ongoing, count }`. */
export function useJobs({ followsSends = true, ...options } = {}) {
  const list = useServerList('/jobs', {}, { meta: { params: WHOLE_DAY }, ...options });
  const entries = useOutbox((outbox) => outbox.entries);
  const lastWrites = useLastWritesIf(useIsOnScreen() && followsSends);
  const { items, summary, dataUpdatedAt } = list;
  const jobs = useMemo(() => {
    if (!summary) return undefined;
    const waiting = entries.filter(isWaiting);
    const all = [...items, ...summary.ongoing].flatMap((job) =>
      job.type === 'quote'
        ? afterSending(job, lastWrites, dataUpdatedAt)
        : afterWaiting(job, waiting),
    );
    const tasks = all.filter(({ dueAt }) => dueAt).sort((a, b) => msBetween(b.dueAt, a.dueAt));
    const ongoing = all.filter(({ dueAt }) => !dueAt);
    return {
      all: [...tasks, ...ongoing],
      tasks,
      ongoing,
      count: summary.count + tasks.length - items.length,
    };
  }, [items, summary, entries, lastWrites, dataUpdatedAt]);
  return { list, jobs };
}
