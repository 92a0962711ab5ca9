import { hashKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { dropPagesBelowView, noteListClosed, noteRowsInView } from '../services/listPages';
import { listRead, plainRead } from '../services/reads';
import { useHeldKey } from '../state/typing';
import { useIsOnScreen } from './useIsOnScreen';

/** A screen behind others is drawn again when access changes, so that it lets go of its data. */
function useIsInUse() {
  useHeldKey();
  return useIsOnScreen();
}

/**
 * Reads `GET path`. Cached data shows at once, and is fetched again each time the screen is
 * visited. `options` are TanStack Query's.
 */
export function useServerData(path, params, options) {
  return useQuery({ ...plainRead(path, params), subscribed: useIsInUse(), ...options });
}

/** As `useServerData`, for a list in pages. Adds `items`, `summary` (page one) and `loadMore`. */
export function useServerList(path, params, options) {
  const isOnScreen = useIsInUse();
  const read = listRead(path, params);
  const query = useInfiniteQuery({
    ...read,
    subscribed: isOnScreen,
    notifyOnChangeProps: 'all',
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  const hash = hashKey(read.queryKey);
  useEffect(() => () => noteListClosed(hash), [hash]);
  useEffect(() => {
    if (!isOnScreen) dropPagesBelowView(hash);
  }, [hash, isOnScreen]);

  async function loadMore() {
    if (!query.hasNextPage) return;
    // Asking during a refetch only joins it, and the end of the list would not ask again.
    let latest;
    do latest = await query.fetchNextPage({ cancelRefetch: false });
    while (latest.hasNextPage && !latest.error && latest.data.pages.length <= pages.length);
  }

  const onRowsInView = (first, last) => noteRowsInView(hash, first, last);

  return { ...query, items, summary: pages?.[0], loadMore, onRowsInView };
}
