import { can, isShipper } from '#domain/access.js';
import { findPacked, unpack } from '../realtime/packedRows.js';
import { allow, everyone, shipperSide, transporterSide } from './allow.js';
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
  [transporterSide, 'rank', { myQuote: quote }],
  [shipperSide, '', { position }],
  // Staff get prices only by asking for them, which is recorded for the Director to see.
  [(viewer) => can(viewer, 'award'), '', { ranking: rankingRow }],
);

function isFor(viewer, event) {
  if (event.type === 'sessions.ended') return false;
  if (event.type === 'access.changed') return event.user.id === viewer.id;
  if (event.type === 'audit.new') return can(viewer, 'readAudit');
  return !event.directorsOnly || viewer.role === 'director';
}

function withStandings(viewer, { type, requestId, version, auctionEndsAt, ranking }) {
  const event = { type, requestId, version, auctionEndsAt, bidderCount: ranking.rows.length };
  if (isShipper(viewer)) return Object.assign(event, { ranking: unpack(ranking) });
  const own = findPacked(ranking, 'transporterCompanyId', viewer.companyId);
  const myQuote = own && Object.assign(own, { id: own.quoteId, requestId });
  return Object.assign(event, { rank: own?.rank ?? null, myQuote });
}

/** What one socket is sent of an event addressed to its company, or null. */
export function eventFor(viewer, event) {
  if (!isFor(viewer, event)) return null;
  return view(viewer, event.ranking ? withStandings(viewer, event) : event);
}
