import { isShipper } from '#domain/access.js';
import { useSession } from '../state/session';

// The newest auction events of each request. They are laid over every copy of the request that
// enters the cache, so a reply that left the server before a bid cannot put an old rank back.
const newestEvents = new Map();

export const LIVE_EVENT_TYPES = ['rank.updated', 'auction.extended'];

export function rememberLiveEvent(event) {
  const events = newestEvents.get(event.requestId) ?? {};
  if (events[event.type]?.version >= event.version) return;
  newestEvents.set(event.requestId, { ...events, [event.type]: event });
}

export const forgetLiveEvents = () => newestEvents.clear();

const endOf = ({ auctionEndsAt }) => auctionEndsAt && { auctionEndsAt, closesAt: auctionEndsAt };

function standingsOf({ version, bidderCount, ranking, rank, myQuote }) {
  const forViewer = isShipper(useSession.getState().user)
    ? { quoteCount: bidderCount, ...(ranking && { ranking }) }
    : { myRank: rank, ...(myQuote && { myQuote }) };
  return { version, bidderCount, ...forViewer };
}

export function withLiveEvents(request) {
  const { 'rank.updated': ranked, 'auction.extended': extended } =
    newestEvents.get(request.id) ?? {};
  let newest = request;
  if (ranked?.version > newest.version) {
    newest = { ...newest, ...standingsOf(ranked), ...endOf(ranked) };
  }
  // One bid sends both events with the same version, so only the standings advance it.
  if (extended?.version > newest.version) newest = { ...newest, ...endOf(extended) };
  return newest;
}
