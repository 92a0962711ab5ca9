import { useState } from 'react';
import { LIMITS } from '#domain/limits.js';
import { useServerList } from '../../../hooks';

/** One of the lists in lists.js, a page at a time, searched on the server. */
export function useSearchedList({ path, params }) {
  const [search, setSearch] = useState('');
  const list = useServerList(path, { ...params, q: search, limit: LIMITS.pageSize });
  return { list, search, setSearch };
}
