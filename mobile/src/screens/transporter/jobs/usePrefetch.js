import { useEffect } from 'react';
import { isOverduePaper } from '#domain/tasks.js';
import { dayOf, endOfDay } from '#domain/time.js';
import { useIsLive } from '../../../hooks';
import { call } from '../../../services/api';
import { queryClient } from '../../../services/queryClient';
import { KEPT_REQUESTS } from '../../../services/storedCache';
import { serverNow } from '../../../state/serverClock';
import { accessKeyOf, useSession } from '../../../state/session';

const MOST_OTHERS = 30;

/** Every load that is due today or on the road, and then some of the rest. */
function requestsToKeep(jobs, now) {
  const tonight = endOfDay(dayOf(now));
  const isForToday = (job) => (!job.dueAt || job.dueAt <= tonight) && !isOverduePaper(job, now);
  const others = jobs.filter((job) => !isForToday(job));
  const isOld = (job) => Number(isOverduePaper(job, now));
  others.sort((a, b) => isOld(a) - isOld(b));
  const wanted = [...jobs.filter(isForToday), ...others.slice(0, MOST_OTHERS)];
  return new Map(wanted.map(({ requestId, stamp }) => [requestId, stamp]));
}

const accessKey = () => accessKeyOf(useSession.getState().user);

/** One at a time, so that a weak signal is left free for whatever the user opens meanwhile. */
async function prefetch(stamps, isWanted) {
  const access = accessKey();
  const saved = queryClient.getQueryData(KEPT_REQUESTS) ?? {};
  const kept = [...stamps.keys()].map((id) => [id, saved[id] ?? null]);
  queryClient.setQueryData(KEPT_REQUESTS, Object.fromEntries(kept));

  for (const [id, stamp] of stamps) {
    const path = `/requests/${id}`;
    const cached = () => queryClient.getQueryData([path, {}]);
    const before = cached();
    if (before && saved[id] === stamp) continue;
    const request = await call(path, { params: { prefetch: true } });
    if (accessKey() !== access) return;
    if (cached() === before) queryClient.setQueryData([path, {}], request);
    queryClient.setQueryData(KEPT_REQUESTS, (all) => ({ ...all, [id]: stamp }));
    if (!isWanted()) return;
  }
}

/** Keeps the day's loads on the phone and up to date, so that they open at once and with no signal. */
export function usePrefetch(jobs) {
  const isLive = useIsLive();
  useEffect(() => {
    let isWanted = true;
    // What could not be fetched now is fetched when the signal is back, or when it is opened.
    if (jobs) prefetch(requestsToKeep(jobs, serverNow()), () => isWanted).catch(() => {});
    return () => {
      isWanted = false;
    };
  }, [jobs, isLive]);
}
