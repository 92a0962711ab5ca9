import { extendedEnd } from '#domain/quoting.js';
import { reachedTurnOf } from '#domain/ranking.js';
import { isAuction } from '#domain/requests.js';

/** Makes `values` (a basis and its price) the seat's quote, as sent now by the user `senderId`. */
export function recordQuote(tender, seat, values, { senderId, now }) {
  const { request } = tender;
  const { quote: previous } = seat;
  const turn = request.lastTurn + 1;
  const quote = {
    status: 'active',
    setAsideReason: null,
    sealed: !request.openedAt,
    outdated: false,
    revisedFrom: request.state === 'closed' ? previous.amountTotal : null,
    turn,
    reachedTurn: reachedTurnOf({ amountTotal: values.amountTotal, turn }, previous),
    createdBy: senderId,
    createdAt: now,
    ...values,
  };
  return tender.replaceQuote(seat, quote, isAuction(request) ? 'quote.bid' : 'quote.sent');
}

export function extendIfLate(tender, now) {
  const auctionEndsAt = extendedEnd(tender.request, now);
  if (!auctionEndsAt) return;
  tender.changeRequest({ auctionEndsAt }, 'request.auction_extended', { quietly: true });
}
