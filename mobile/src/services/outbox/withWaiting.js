import { progressOf, standingOf } from '#domain/trip.js';
import { useOutbox } from './entries';

function merge(records, entries) {
  const entryOf = (record) => entries.find(({ id }) => id === record.senderRef);
  const hasArrived = (entry) => records.some(({ senderRef }) => senderRef === entry.id);
  return [
    ...records.filter((record) => !entryOf(record)?.isTakenBack),
    ...entries
      .filter((entry) => !entry.isTakenBack && !hasArrived(entry))
      .map((entry) => ({ id: entry.id, ...entry.body, waiting: entry })),
  ];
}

/**
 * The request as it will be once this phone's entries have arrived. A status or paper that is still
 * here has its outbox entry in `waiting`.
 */
export function useWithWaiting(request) {
  const entries = useOutbox((outbox) => outbox.entries);
  const waiting = (type) =>
    entries.filter((one) => one.type === type && one.requestId === request.id && !one.refusal);
  const tripEvents = merge(request.tripEvents, waiting('status'));
  return {
    ...request,
    tripEvents,
    documents: merge(request.documents, waiting('paper')),
    award: request.award && { ...request.award, ...progressOf(standingOf(tripEvents)) },
  };
}
