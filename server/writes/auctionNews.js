import { hasActiveQuote } from '#domain/quoting.js';
import { isLive } from '#domain/requests.js';
import { rankingOf } from '#domain/tender.js';
import { MINUTE, msBetween } from '#domain/time.js';

// A fight for first place must not fill the inbox.
const OUTBID_AT_MOST_EVERY = 5 * MINUTE;

const differing = (quotes, others) =>
  quotes.filter((quote, index) => quotes.length !== others.length || quote !== others[index]);

function tellOutbid(tender, leaderBefore, leader, now) {
  if (!leaderBefore || !leader) return;
  const seat = tender.seatOf(leaderBefore);
  const { outbidAt } = seat.invitation;
  const wasJustTold = outbidAt && msBetween(outbidAt, now) < OUTBID_AT_MOST_EVERY;
  if (seat === tender.seatOf(leader) || !hasActiveQuote(seat) || wasJustTold) return;
  tender.notePrivately(seat, { outbidAt: now });
  tender.tell(seat, 'outbid');
}

/** A rank goes only to those whose bid or place changed, unless the number of bidders did. */
function emitRanks(tender, quotesBefore, quotes) {
  const moved = [...differing(quotes, quotesBefore), ...differing(quotesBefore, quotes)];
  if (moved.length === 0) return;
  const { version, auctionEndsAt } = tender.request;
  const newBids = quotes.filter((quote) => !quotesBefore.includes(quote));
  const bidders = newBids.map(({ transporterCompanyId }) => transporterCompanyId);
  const seats = [...new Set(moved.map((quote) => tender.seatOf(quote)))];
  const ranking = rankingOf(tender, quotes);
  tender.emit({ type: 'rank.updated', version, auctionEndsAt, bidders, ranking }, seats);
}

/** Says what a whole transaction did to an auction, however many bids it held. */
export function announceAuction(tender, { before, quotes, now }) {
  const { version, auctionEndsAt } = tender.request;
  if (isLive(tender.request)) {
    emitRanks(tender, before.quotes, quotes);
    tellOutbid(tender, before.quotes[0], quotes[0], now);
  }
  if (before.endsAt && before.endsAt !== auctionEndsAt) {
    tender.emit({ type: 'auction.extended', version, auctionEndsAt }, [...tender.seats.values()]);
  }
}
