import { useDeferredValue } from 'react';
import { useJobs } from './useJobs';
import { usePrefetch } from './usePrefetch';
import { useReminders } from './useReminders';

/** The count on the Jobs tab. It is mounted whichever screen is in front, so it runs the rest too. */
export function useJobsTab() {
  const { jobs } = useJobs({ subscribed: true, followsSends: false });
  useReminders(jobs?.all);
  usePrefetch(jobs?.all);
  // The tabs are drawn again for a new count, which can wait for the screen in front.
  return useDeferredValue(jobs?.count);
}
