import { useEffect, useMemo, useState } from 'react';
import { hasLapsed } from '#domain/tasks.js';
import { afterDrawing } from '../../../hooks';
import { serverNow } from '../../../state/serverClock';
import { useJobs } from '../jobs/useJobs';

// A turn is one visit to one request: `{ id, passed, key }`. `passed` are the ids of the invitations
// that came before it in this run, and no other turn has its `key`.

const turnAfter = ({ shown, prepared }, id, passed = [...shown.passed, shown.id]) => ({
  id,
  passed,
  key: (prepared ?? shown).key + 1,
});

const withPrepared = (run, id) => ({ ...run, prepared: turnAfter(run, id) });

const movedOn = (run, id) => ({
  linkedId: run.linkedId,
  shown: run.prepared?.id === id ? run.prepared : turnAfter(run, id),
});

/**
 * The invitations that wait for a quote, taken one after another from the request `linkedId`. Gives
 * the `turns` to draw, of which only the first is in sight, and the `moves` from one to the next.
 */
export function useQueue(linkedId, navigation) {
  const [run, setRun] = useState({ linkedId, shown: { id: linkedId, passed: [], key: 0 } });
  const { shown, prepared } = run;
  if (run.linkedId !== linkedId) {
    setRun(
      shown.id === linkedId
        ? { ...run, linkedId }
        : { linkedId, shown: turnAfter(run, linkedId, []) },
    );
  }
  useEffect(() => {
    if (shown.passed.length === 0) return undefined;
    return afterDrawing(() => navigation.setParams({ id: shown.id }));
  }, [shown, navigation]);

  const moves = useMemo(() => {
    // The reply to a quote can come after its sender has gone on to another request.
    const move = (change) => (fromKey, toId) =>
      setRun((now) => (now.shown.key === fromKey ? change(now, toId) : now));
    return { prepare: move(withPrepared), open: move(movedOn) };
  }, []);

  // The Jobs tab keeps this list, and its requests, fresh.
  const { jobs } = useJobs({
    refetchOnMount: false,
    notifyOnChangeProps: ['data'],
    followsSends: false,
  });
  const now = serverNow();
  const toQuote = (jobs?.tasks ?? [])
    .filter((task) => task.type === 'quote' && !hasLapsed(task, now))
    .map(({ requestId }) => requestId);

  const turns = [shown, prepared].filter(Boolean).map(({ id, passed, key }) => {
    const waiting = toQuote.filter((other) => other !== id && !passed.includes(other));
    const position = passed.length + 1;
    return { id, turnKey: key, position, total: position + waiting.length, nextId: waiting[0] };
  });
  return { turns, moves };
}

/**
 * One turn's view of the queue. `next` goes to the soonest invitation that has not been passed, and
 * is absent when there is none. `prepareNext` has that one drawn out of sight.
 */
export function usePlaceInQueue({ turnKey, position, total, nextId }, moves) {
  const steps = useMemo(
    () =>
      nextId && {
        next: () => moves.open(turnKey, nextId),
        prepareNext: () => moves.prepare(turnKey, nextId),
      },
    [turnKey, nextId, moves],
  );
  return useMemo(() => ({ position, total, ...steps }), [position, total, steps]);
}
