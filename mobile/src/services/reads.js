import { call } from './api';
import { readPage } from './listPages';

// Each gives TanStack Query's options for `GET path`.

const withoutBlanks = (params = {}) =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => value != null && value !== ''));

export const plainRead = (path, params) => ({
  queryKey: [path, withoutBlanks(params)],
  queryFn: ({ queryKey, signal }) => call(path, { params: queryKey[1], signal }),
});

export const listRead = (path, params) => ({
  // The third part keeps pages apart from a plain read of the same path.
  queryKey: [path, withoutBlanks(params), 'pages'],
  queryFn: readPage,
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});
