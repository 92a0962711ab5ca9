import { DAY, earliest, latest, MINUTE, msBetween } from './time.js';

export const TRIP_STATUSES = ['loaded', 'on_way', 'reached', 'delayed'];
export const DELAY_REASONS = ['traffic', 'breakdown', 'checkpost', 'queue'];
export const TRIP_STEPS = ['confirm', 'assign', 'load', 'travel', 'delivered'];
const UNDO_WINDOW = 10 * MINUTE;
const DRIVER_LINK_OUTLASTS_TRIP = 3 * DAY;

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

/** A driver's link outlasts the trip by as long as the proof of delivery may take. */
export const canHaveDriverLink = (award, now) =>
  isRunning(award) &&
  Boolean(award.driverId) &&
  !(award.deliveredAt && msBetween(award.deliveredAt, now) >= DRIVER_LINK_OUTLASTS_TRIP);

export const standingOf = (events) => events.filter((event) => !event.undoneAt);

export const isTooSmall = (truck, request) => truck.capacityKg < request.weightKg;

/** Statuses arrive late from a phone with no signal, so their order is that of their times. */
export const inTimeOrder = (events) =>
  [...events].sort((one, other) => msBetween(other.at, one.at));

/** What the statuses that stand say of the trip. */
export function progressOf(events) {
  const timeOf = (status) => events.find((event) => event.status === status)?.at ?? null;
  const deliveredAt = timeOf('reached');
  const tripStatus = deliveredAt ? 'reached' : (inTimeOrder(events).pop()?.status ?? null);
  return { tripStatus, loadedAt: timeOf('loaded'), deliveredAt };
}

export function requestStateOf({ loadedAt, deliveredAt }) {
  if (deliveredAt) return 'delivered';
  return loadedAt ? 'in_transit' : 'awarded';
}

/** A phone's clock may be wrong, so its time is kept between the previous step and now. */
export const clampTripTime = (tappedAt, previousAt, now) =>
  latest(previousAt, earliest(tappedAt, now));

/**
 * When a status happened: when it was tapped, whatever others have reported since, but on the road
 * only after the loading. A time before the award is a wrong clock's, and counts as the last status's.
 */
export function timeOfStatus({ status, at }, { awardedAt, loadedAt }, events, now) {
  if (at < awardedAt) return latest(awardedAt, ...events.map((event) => event.at));
  return clampTripTime(at, (status !== 'delayed' && loadedAt) || awardedAt, now);
}

export const canUndoOwnStatus = (event, now) =>
  !event.byShipper && msBetween(event.receivedAt, now) <= UNDO_WINDOW;
