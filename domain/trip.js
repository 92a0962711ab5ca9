import { earliest, latest, MINUTE, msBetween } from './time.js';

export const TRIP_STATUSES = ['loaded', 'on_way', 'reached', 'delayed'];
export const TRIP_STEPS = ['confirm', 'assign', 'load', 'travel', 'delivered'];
const UNDO_WINDOW = 10 * MINUTE;

/** An award stands until it is backed out of, taken back or cancelled, also after delivery. */
export const isRunning = (award) => Boolean(award) && !award.endedAt;

/** The step that the winner is at: one of TRIP_STEPS, or 'ended'. */
export function tripStep(award) {
  if (award.endedAt) return 'ended';
  if (award.deliveredAt) return 'delivered';
  if (award.loadedAt) return 'travel';
  if (!award.confirmedAt) return 'confirm';
  return award.truckId ? 'load' : 'assign';
}

const STATUSES_AT_STEP = {
  assign: ['delayed'],
  load: ['loaded', 'delayed'],
  travel: ['on_way', 'reached', 'delayed'],
};

export const statusesAllowed = (award) => STATUSES_AT_STEP[tripStep(award)] ?? [];

/** Only a delay is worth reporting twice in a row. */
export const statusesOffered = (award) =>
  statusesAllowed(award).filter((status) => status === 'delayed' || status !== award.tripStatus);

export const isUnderWay = (award) => tripStep(award) in STATUSES_AT_STEP;
export const canEndAward = (award) => ['confirm', 'assign', 'load'].includes(tripStep(award));

export const standingOf = (events) => events.filter((event) => !event.undoneAt);

export const isTooSmall = (truck, request) => truck.capacityKg < request.weightKg;

/** What the statuses that stand, oldest first, say of the trip. */
export function progressOf(events) {
  const timeOf = (status) => events.find((event) => event.status === status)?.at ?? null;
  return {
    tripStatus: events[events.length - 1]?.status ?? null,
    loadedAt: timeOf('loaded'),
    deliveredAt: timeOf('reached'),
  };
}

export function requestStateOf({ loadedAt, deliveredAt }) {
  if (deliveredAt) return 'delivered';
  return loadedAt ? 'in_transit' : 'awarded';
}

/** A phone's clock may be wrong, so its time is kept between the previous step and now. */
export const clampTripTime = (tappedAt, previousAt, now) =>
  latest(previousAt, earliest(tappedAt, now));

export const canUndoOwnStatus = (event, now) =>
  !event.byShipper && msBetween(event.receivedAt, now) <= UNDO_WINDOW;
