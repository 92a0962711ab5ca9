import { can, isDispatcher, isShipper } from '#domain/access.js';
import { FOR_DISPATCHERS } from '#domain/notifications.js';
import { allow, everyone, shipperSide, pricedTransporterSide } from './allow.js';
import { user } from './company.js';
import { position } from './jobs.js';
import { notification } from './notifications.js';
import { quote, rankingRow } from './quotes.js';

const view = allow(
  [
    everyone,
    'type requestId version auctionEndsAt bidderCount status subject',
    { notification, user },
  ],
  [pricedTransporterSide, 'rank', { myQuote: quote }],
  [shipperSide, '', { position }],
  // Staff get prices only by asking for them, which is recorded for the Director to see.
  [(viewer) => can(viewer, 'award'), '', { ranking: rankingRow }],
);

const TRIP_EVENTS = ['request.changed', 'company.changed', 'trip.event'];

const concernsTrips = ({ type, notification }) =>
  notification ? FOR_DISPATCHERS.includes(notification.type) : TRIP_EVENTS.includes(type);

function isFor(viewer, event) {
  if (event.type === 'sessions.ended') return false;
  if (event.type === 'access.changed') return event.user.id === viewer.id;
  if (event.type === 'audit.new') return can(viewer, 'readAudit');
  if (isDispatcher(viewer)) return concernsTrips(event);
  return !event.directorsOnly || viewer.role === 'director';
}

function withStandings(viewer, { type, requestId, version, auctionEndsAt, ranking }) {
  const event = { type, requestId, version, auctionEndsAt, bidderCount: ranking.length };
  if (isShipper(viewer)) return Object.assign(event, { ranking });
  const own = ranking.find((row) => row.transporterCompanyId === viewer.companyId);
  const myQuote = own && { id: own.quoteId, requestId, ...own };
  return Object.assign(event, { rank: own?.rank ?? null, myQuote });
}

/** What one socket is sent of an event addressed to its company, or null. */
export function eventFor(viewer, event) {
  if (!isFor(viewer, event)) return null;
  return view(viewer, event.ranking ? withStandings(viewer, event) : event);
}
