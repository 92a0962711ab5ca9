import { QueryCache, QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { DAY } from '#domain/time.js';
import { noteUnreadCount } from '../state/unread';
import { withLiveEvents } from './liveRequests';

/** Keys are `[path, params]`. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onSuccess: noteUnreadCount }),
  defaultOptions: {
    // With no signal a call fails and says so. It neither waits for the network nor retries unseen.
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnWindowFocus: false,
      gcTime: DAY,
      structuralSharing: (cached, data) =>
        replaceEqualDeep(cached, data?.version === undefined ? data : withLiveEvents(data)),
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Fetches again what is on screen, if `isAffected(path)`. Other screens fetch when revisited. */
export async function refetchOnScreen(isAffected = () => true) {
  const filters = { type: 'active', predicate: ({ queryKey }) => isAffected(queryKey[0]) };
  // A reply on its way may be older than the news. It is let in first, because cancelling it each
  // time would starve a slow connection.
  const underWay = { ...filters, fetchStatus: 'fetching' };
  await queryClient.refetchQueries(underWay, { cancelRefetch: false });
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

/** For what must not share a weak signal with the first screen's call. Gives the way to call it off. */
export function afterFirstReply(task) {
  const stop = queryClient.getQueryCache().subscribe(({ action }) => {
    if (!['success', 'error'].includes(action?.type) || action.manual) return;
    stop();
    setTimeout(task);
  });
  return stop;
}

const copiesOf = (id) => ({
  queryKey: [`/requests/${id}`],
  predicate: ({ state }) => Boolean(state.data),
});

/** Lays `patch(request)` over the cached request. */
export const changeCachedRequest = (id, patch) =>
  queryClient.setQueriesData(copiesOf(id), (request) => ({ ...request, ...patch(request) }));

/**
 * Puts a write's reply on screen at once, so that its button is not offered again meanwhile. A read
 * that is under way may be older than the write, so it starts again.
 */
export async function patchCachedRequest(id, patch) {
  const wasReading = queryClient.isFetching(copiesOf(id)) > 0;
  await queryClient.cancelQueries(copiesOf(id));
  changeCachedRequest(id, patch);
  if (wasReading) queryClient.invalidateQueries(copiesOf(id), { cancelRefetch: false });
}
