import { can } from '../../domain/access.js';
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

function withOwnRank(viewer, { type, requestId, version, auctionEndsAt, ranking }) {
  const own = ranking.find((row) => row.transporterCompanyId === viewer.companyId);
  const myQuote = own && { id: own.quoteId, requestId, ...own };
  const rank = own?.rank ?? null;
  return {
    type,
    requestId,
    version,
    auctionEndsAt,
    ranking,
    bidderCount: ranking.length,
    rank,
    myQuote,
  };
}

/** What one socket is sent of an event addressed to its company, or null. */
export function eventFor(viewer, event) {
  if (!isFor(viewer, event)) return null;
  return view(viewer, event.ranking ? withOwnRank(viewer, event) : event);
}
