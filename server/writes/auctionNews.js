import { hasActiveQuote } from '../../domain/quoting.js';
import { isLive } from '../../domain/requests.js';
import { rankingOf } from '../../domain/tender.js';
import { MINUTE, msBetween } from '../../domain/time.js';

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

/**
 * Says what a whole transaction did to an auction, however many bids it held. A rank goes only to
 * those whose bid or place changed, unless the number of bidders did.
 */
export function announceAuction(tender, { before, quotes, now }) {
  const { version, auctionEndsAt } = tender.request;
  if (isLive(tender.request)) {
    const moved = [...differing(quotes, before.quotes), ...differing(before.quotes, quotes)];
    if (moved.length > 0) {
      const seats = [...new Set(moved.map((quote) => tender.seatOf(quote)))];
      tender.emit(
        { type: 'rank.updated', version, auctionEndsAt, ranking: rankingOf(tender) },
        seats,
      );
      tellOutbid(tender, before.quotes[0], quotes[0], now);
    }
  }
  if (before.endsAt && before.endsAt !== auctionEndsAt) {
    tender.emit({ type: 'auction.extended', version, auctionEndsAt }, [...tender.seats.values()]);
  }
}
