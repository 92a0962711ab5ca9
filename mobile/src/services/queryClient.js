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

/** Puts a write's reply on screen at once, so that its button is not offered again meanwhile. */
export async function patchCachedRequest(id, patch) {
  const filters = { queryKey: [`/requests/${id}`], predicate: ({ state }) => Boolean(state.data) };
  await queryClient.cancelQueries(filters);
  queryClient.setQueriesData(filters, (request) => ({ ...request, ...patch(request) }));
}
