import { useEffect, useRef, useState } from 'react';
import { hasLapsed } from '#domain/tasks.js';
import { serverNow } from '../../../state/serverClock';
import { useJobs } from '../jobs/useJobs';

// The screen is mounted afresh for each load, so what has been passed is handed over here.
let handedOver = [];
const handOver = (ids) => void (handedOver = ids);

/**
 * The invitations that wait for a quote, taken one after another from the one in view, `id`.
 * `next` goes to the soonest that has not been passed yet, and is absent when there is none.
 */
export function useQueue(id, open) {
  // The Jobs tab keeps this list, and its loads, fresh.
  const { jobs } = useJobs({
    refetchOnMount: false,
    notifyOnChangeProps: ['data'],
    followsSends: false,
  });
  const [passed] = useState(() => handedOver);
  const isMounted = useRef(false);
  useEffect(() => {
    handOver([]);
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  const waiting = (jobs?.tasks ?? [])
    .filter((task) => task.type === 'quote' && !hasLapsed(task, serverNow()))
    .map(({ requestId }) => requestId)
    .filter((requestId) => requestId !== id && !passed.includes(requestId));

  function next() {
    // The reply to a quote can come after its sender has left.
    if (!isMounted.current) return;
    handOver([...passed, id]);
    open(waiting[0]);
  }
  const position = passed.length + 1;
  return {
    position,
    total: position + waiting.length,
    next: waiting.length > 0 ? next : undefined,
  };
}
