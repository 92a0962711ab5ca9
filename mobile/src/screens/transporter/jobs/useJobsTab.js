import { useMemo } from 'react';
import { useServerList } from '../../../hooks';
import { usePrefetch } from './usePrefetch';
import { useReminders } from './useReminders';

/** The count on the Jobs tab. It is mounted whichever screen is in front, so it runs the rest too. */
export function useJobsTab() {
  const { items, summary } = useServerList('/jobs', {}, { subscribed: true });
  const ongoing = summary?.ongoing;
  const jobs = useMemo(() => ongoing && [...items, ...ongoing], [items, ongoing]);
  useReminders(jobs);
  usePrefetch(jobs);
  return summary?.count;
}
