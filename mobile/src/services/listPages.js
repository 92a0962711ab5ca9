// Left alone, TanStack fetches every loaded page of a list again, one after another. Here it fetches
// the first page and those in view. The others are kept, and fetched when they are scrolled to.
import { hashKey } from '@tanstack/react-query';
import { call } from './api';
import { queryClient } from './queryClient';

// After a quick first page, few and large ones keep a fast scroll from waiting.
const LATER_PAGE_SIZE = 100;

const views = new WeakMap();
const queryOf = (hash) => queryClient.getQueryCache().get(hash);

/** The rows in view, and the cursors of the pages that have been fetched since the first one was. */
function viewOf(query) {
  if (!views.has(query)) views.set(query, { first: 0, last: 0, fresh: new Set() });
  return views.get(query);
}

function cursorsInView(query) {
  const { first, last } = viewOf(query);
  const { pages = [], pageParams = [] } = query.state.data ?? {};
  let end = 0;
  return pageParams.filter((_cursor, index) => {
    const start = end;
    end += pages[index].items.length;
    return start <= last && first < end;
  });
}

export async function readPage({ queryKey, pageParam: cursor, signal, meta }) {
  const [path] = queryKey;
  // `meta.params` are sent with every call, and are no part of the name that the list is saved under.
  const params = { ...queryKey[1], ...meta?.params };
  const query = queryOf(hashKey(queryKey));
  const { fresh } = viewOf(query);
  if (!cursor) {
    fresh.clear();
    return call(path, { params, signal });
  }

  // A row that came or went above a page changes its cursor, so a page that is kept leaves no gap.
  const { pages, pageParams } = query.state.data;
  const kept = pages[pageParams.indexOf(cursor)];
  if (kept && !cursorsInView(query).includes(cursor)) return kept;

  const page = await call(path, { params: { ...params, cursor, limit: LATER_PAGE_SIZE }, signal });
  fresh.add(cursor);
  return page;
}

export function noteRowsInView(hash, first, last) {
  const query = queryOf(hash);
  if (!query) return;
  const { fresh } = Object.assign(viewOf(query), { first, last });
  const showsOldRows = cursorsInView(query).some((cursor) => cursor && !fresh.has(cursor));
  if (showsOldRows && !query.state.error) {
    queryClient.refetchQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
  }
}

export function dropPagesBelowView(hash) {
  const query = queryOf(hash);
  const { data, dataUpdatedAt } = query?.state ?? {};
  if (!data) return;
  const count = data.pageParams.indexOf(cursorsInView(query).at(-1)) + 1;
  if (count === 0 || count === data.pages.length) return;
  const kept = { pages: data.pages.slice(0, count), pageParams: data.pageParams.slice(0, count) };
  queryClient.setQueryData(query.queryKey, kept, { updatedAt: dataUpdatedAt });
}

/** It will open at its top. */
export function noteListClosed(hash) {
  noteRowsInView(hash, 0, 0);
  dropPagesBelowView(hash);
}
