import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { call } from '../services/api';
import { useIsOnScreen } from './useIsOnScreen';

// A long list is fetched again page by page, so after a quick first one its pages are few and large.
const LATER_PAGE_SIZE = 100;

const withoutBlanks = (params = {}) =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => value != null && value !== ''));

/**
 * Reads `GET path`. Cached data shows at once, and is fetched again each time the screen is
 * visited. `options` are TanStack Query's.
 */
export function useServerData(path, params, options) {
  const sent = withoutBlanks(params);
  return useQuery({
    queryKey: [path, sent],
    queryFn: ({ signal }) => call(path, { params: sent, signal }),
    subscribed: useIsOnScreen(),
    ...options,
  });
}

/** As `useServerData`, for a list in pages. Adds `items`, `summary` (page one) and `loadMore`. */
export function useServerList(path, params, options) {
  const sent = withoutBlanks(params);
  const query = useInfiniteQuery({
    // The third part keeps pages apart from a plain read of the same path.
    queryKey: [path, sent, 'pages'],
    queryFn: ({ pageParam, signal }) =>
      call(path, { params: { ...sent, ...(pageParam && { cursor: pageParam, limit: LATER_PAGE_SIZE }) }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsOnScreen(),
    notifyOnChangeProps: 'all',
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  async function loadMore() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Asking during a refetch would only join it, and the end of the list would not ask again.
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, items, summary: pages?.[0], loadMore };
}
