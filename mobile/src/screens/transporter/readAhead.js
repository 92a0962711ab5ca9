import { can } from '#domain/access.js';
import { queryClient } from '../../services/queryClient';
import { listRead, plainRead } from '../../services/reads';
import { WHOLE_DAY } from './jobs/useJobs';

const UNLESS_KEPT = { staleTime: Infinity };

const readList = (path, params) =>
  queryClient.prefetchInfiniteQuery({ ...listRead(path), meta: { params }, ...UNLESS_KEPT });

/** Asks for what Jobs, or the request at that path, will show, while the screen is being made. */
export function readFirstScreen(user, path) {
  if (!user || !can(user, 'runTrips')) return;
  if (/^\/requests\/[\da-f-]{36}$/.test(path)) {
    queryClient.prefetchQuery({ ...plainRead(path), ...UNLESS_KEPT });
  }
  readList('/jobs', WHOLE_DAY);
}

/** So that even the first visit to a tab is at once, and needs no signal. */
export function readOtherTabs(user) {
  if (can(user, 'quote')) readList('/bids');
  if (can(user, 'readEarnings')) readList('/money');
}
