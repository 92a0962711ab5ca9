import {
  addDays,
  DAY,
  dayOf,
  daysBetween,
  earliest,
  HOUR,
  instantOn,
  later,
  MINUTE,
  msBetween,
} from './time.js';

export const REQUEST_STATES = [
  'draft',
  'open',
  'closed',
  'awarded',
  'in_transit',
  'delivered',
  'cancelled',
];
export const MODES = ['sealed', 'auction'];
export const CANCEL_CAUSES = ['order', 'notReady', 'mistake'];
export const DEFAULT_AUCTION_MINUTES = 30;
export const REMINDER_LEAD = 30 * MINUTE;

const NEAR_DEADLINE = 30 * MINUTE;
const EARTH_RADIUS_KM = 6371;
const ROAD_DETOUR = 1.2;
const TRUCK_KM_PER_DAY = 350;

export const isAuction = (request) => request.mode === 'auction';
export const hasRoute = ({ pickup, drop }) => Boolean(pickup?.placeId && drop?.placeId);
export const hasTerms = ({ terms }) => terms?.advancePct >= 0 && terms?.balanceDays >= 0;
export const closesAt = (request) => request.auctionEndsAt ?? request.deadline;

/** When the shipper first sees amounts: at the deadline if sealed, at the start of an auction. */
export const opensAt = (request) => request.auctionStartsAt ?? request.deadline;

export const isLive = (request) =>
  isAuction(request) && request.state === 'open' && Boolean(request.openedAt);

/** By the clock, for a list whose copy of the request may be older than the start. */
export const hasAuctionStarted = (request, now) =>
  isAuction(request) && request.auctionStartsAt <= now;

export const canCancel = ({ state }) => ['draft', 'open', 'closed', 'awarded'].includes(state);

/** The next instant at which the clock alone changes the request. */
export function nextDueAt(request) {
  if (request.state !== 'open') return null;
  return earliest(request.remindAt, !request.openedAt && opensAt(request), closesAt(request));
}

export function remindAtFor(deadline, now) {
  const remindAt = later(deadline, -REMINDER_LEAD);
  return remindAt > now ? remindAt : null;
}

/** Any future deadline is taken, but the form warns of one that is 'near' or 'afterLoading'. */
export function doubtAboutDeadline({ deadline, loadDate }, now) {
  if (!deadline || deadline <= now) return null;
  if (msBetween(now, deadline) < NEAR_DEADLINE) return 'near';
  return loadDate && dayOf(deadline) > loadDate ? 'afterLoading' : null;
}

/** The same request again, with its dates left to choose. */
export const repeatOf = (request) => ({
  ...request,
  state: 'draft',
  loadDate: null,
  expectedDelivery: null,
  deadline: null,
});

export function auctionStartFor({ deadline, auctionMinutes }, now) {
  return later(deadline, -Math.min(auctionMinutes * MINUTE, msBetween(now, deadline)));
}

/** A rough road distance, from the great circle between two places. */
export function roadKm(from, to) {
  const radians = (degrees) => (degrees * Math.PI) / 180;
  const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
  const arc =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lon - from.lon);
  const km = 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(arc)) * ROAD_DETOUR;
  return Math.round(km / 10) * 10;
}

export function expectedDeliveryFor({ pickup, drop, loadDate }) {
  const days = Math.max(1, Math.ceil(roadKm(pickup, drop) / TRUCK_KM_PER_DAY));
  return instantOn(addDays(loadDate, days), '18:00');
}

/** The same trip, loading on another day. */
export const datesMovedTo = (loadDate, request) => ({
  loadDate,
  expectedDelivery: later(request.expectedDelivery, daysBetween(request.loadDate, loadDate) * DAY),
});

/** Whole hours, rounded up, so that a late request never reads as on time. */
export function latenessHours({ expectedDelivery, deliveredAt }, now) {
  return Math.max(0, Math.ceil(msBetween(expectedDelivery, deliveredAt ?? now) / HOUR));
}

/** What a quote was priced on. Changing one of these withdraws the quotes and asks again. */
export const PRICED_ON = {
  route: ['pickup.placeId', 'drop.placeId'],
  weight: ['weightKg'],
  truck: ['truckType'],
  loadDate: ['loadDate'],
  terms: ['terms.advancePct', 'terms.balanceDays', 'terms.note'],
};

export const valuesAt = (request, paths) =>
  paths.map((path) => path.split('.').reduce((value, name) => value[name], request));

/** A quote may carry this, so that one priced on an old copy of the request is refused. */
export const pricedOnOf = (request) =>
  JSON.stringify(valuesAt(request, Object.values(PRICED_ON).flat()));

/** Losers are told nothing of the winner, not even how its trip is going. */
export const stateSeenByTransporter = (state, { isWinner }) =>
  !isWinner && (state === 'in_transit' || state === 'delivered') ? 'awarded' : state;
