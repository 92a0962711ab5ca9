import { useEffect } from 'react';
import { call } from '../../../services/api';
import { queryClient } from '../../../services/queryClient';
import { useSession } from '../../../state/session';

const MOST_PREFETCHED = 8;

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

/** Keeps the first few jobs' loads in the cache, so that they open at once. */
export function usePrefetch(jobs) {
  useEffect(() => {
    let isWanted = true;
    // A load that could not be fetched now is fetched when it is opened.
    if (jobs) prefetch(jobs.slice(0, MOST_PREFETCHED), () => isWanted).catch(() => {});
    return () => {
      isWanted = false;
    };
  }, [jobs]);
}
