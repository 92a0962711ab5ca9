import { inTimeOrder } from '#domain/trip.js';
import { dotted, formatDelay, formatReason, formatSender } from '../../../format';
import { STATUS_LOOKS, WAITING_LOOK } from './looks';

function statusStep(event, t) {
  const { status, at, createdByName, undoneAt, undoneByName, undoReason, waiting } = event;
  const undoing = undoneByName ? t('trip.timeline.undoneBy', { name: undoneByName }) : null;
  return {
    ...(waiting ? WAITING_LOOK : STATUS_LOOKS[status]),
    title: t(event.byShipper ? 'trip.timeline.markedDelivered' : `trip.status.${status}`),
    note: dotted(formatDelay(event), undoing, formatReason(undoReason)),
    at,
    who: waiting ? t('outbox.waiting') : formatSender(createdByName, event),
    struck: Boolean(undoneAt),
    endsTrip: status === 'reached',
  };
}

function awardSteps(award, events, t) {
  const { transporterName, endKind } = award;
  // The request's own step tells of a cancellation.
  const wasEnded = award.endedAt && endKind !== 'cancelled';
  return [
    {
      icon: 'trophy-outline',
      title: t('trip.timeline.awarded', { name: transporterName }),
      at: award.awardedAt,
    },
    { icon: 'handshake-outline', title: t('trip.timeline.confirmed'), at: award.confirmedAt },
    ...inTimeOrder(events).map((event) => statusStep(event, t)),
    wasEnded && {
      icon: 'undo',
      tone: 'red',
      title: t(`trip.timeline.${endKind}`, { name: transporterName }),
      note: formatReason(award.endReason),
      at: award.endedAt,
    },
  ];
}

/** What has happened to a request, oldest first, as the steps of a Timeline. */
export function timelineSteps(request, t) {
  const { award, earlierAwards, tripEvents } = request;
  const steps = [
    { icon: 'bullhorn-outline', title: t('trip.timeline.published'), at: request.publishedAt },
    { icon: 'lock-clock', title: t('trip.timeline.closed'), at: request.closedAt },
    ...earlierAwards.flatMap((earlier) => awardSteps(earlier, earlier.tripEvents, t)),
    ...(award ? awardSteps(award, tripEvents, t) : []),
    {
      icon: 'cancel',
      tone: 'red',
      title: t('trip.timeline.requestCancelled'),
      note: formatReason(request.cancelReason),
      at: request.cancelledAt,
    },
  ].filter((step) => step?.at);
  const standing = steps.filter((step) => !step.struck);
  const current = standing.find((step) => step.endsTrip) ?? standing.pop();
  return steps.map((step) => ({ ...step, current: step === current }));
}
