import { isShipper } from '#domain/access.js';
import { useSession } from '../state/session';

// The newest auction events of each request. They are laid over every copy of the request that
// enters the cache, so a reply that left the server before a bid cannot put an old rank back.
const newestEvents = new Map();

export const LIVE_EVENT_TYPES = ['rank.updated', 'auction.extended'];

export function rememberLiveEvent(event) {
  const events = newestEvents.get(event.requestId) ?? {};
  const { version, auctionEndsAt } = events[event.type] ?? {};
  if (version >= event.version && !(event.auctionEndsAt > auctionEndsAt)) return;
  newestEvents.set(event.requestId, { ...events, [event.type]: event });
}

export const forgetLiveEvents = () => newestEvents.clear();

const endOf = ({ auctionEndsAt }) => auctionEndsAt && { auctionEndsAt, closesAt: auctionEndsAt };

/** An event names no sender, and may arrive after the reply to a later bid. */
function ownQuoteAfter({ myQuote: told }, { myQuote: known }) {
  if (!told || known?.createdAt > told.createdAt) return known;
  return { createdBy: known?.createdBy, createdByName: known?.createdByName, ...told };
}

function standingsOf(event, request) {
  const { version, bidderCount, ranking, rank } = event;
  const forViewer = isShipper(useSession.getState().user)
    ? { quoteCount: bidderCount, ...(ranking && { ranking }) }
    : { myRank: rank, myQuote: ownQuoteAfter(event, request) };
  return { version, bidderCount, ...forViewer };
}

export function withLiveEvents(request) {
  const { 'rank.updated': ranked, 'auction.extended': extended } =
    newestEvents.get(request.id) ?? {};
  let newest = request;
  if (ranked?.version > newest.version) {
    newest = { ...newest, ...standingsOf(ranked, request), ...endOf(ranked) };
  }
  // An end only ever moves later, and can do so before the auction has a version.
  if (extended?.auctionEndsAt > newest.auctionEndsAt) newest = { ...newest, ...endOf(extended) };
  return newest;
}
