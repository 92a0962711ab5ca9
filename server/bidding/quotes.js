import { ensure } from '#domain/errors.js';
import { compare, priceOf } from '#domain/money.js';
import {
  canDecline,
  canQuote,
  canSetAside,
  canWithdraw,
  chanceAfterSetAside,
  hasActiveQuote,
  highestNextBid,
  mustUndercut,
  REQUOTE_WINDOW,
} from '#domain/quoting.js';
import { isAuction, isLive, pricedOnOf } from '#domain/requests.js';
import { later } from '#domain/time.js';
import { ensureWithinLimit } from '#domain/typed/amount.js';
import { ownSeat, ownTender } from '../writes/ownership.js';
import { stopAutoBid } from './autoBids.js';
import { lowQuoteQuestion } from './lowQuote.js';
import { extendIfLate, recordQuote } from './recordQuote.js';

export const NOT_DECLINED = { declineReason: null, declineNote: null, declinedAt: null };

function ensureUndercuts(request, previous, amountTotal) {
  const field = 'amount';
  const highest = highestNextBid(request, previous);
  ensure(compare(amountTotal, previous.amountTotal) < 0, 'not_lower', { field });
  ensure(compare(amountTotal, highest) <= 0, 'step_too_small', { field, params: { highest } });
}

/** Takes a sealed quote or an auction bid. */
export function placeQuote(context) {
  const { tender, viewer, input, now } = context;
  const seat = ownSeat(context);
  const { request } = tender;
  const { quote: previous, invitation } = seat;
  ensure(canQuote(request, seat, now), 'quoting_closed');
  ensure(!input.pricedOn || input.pricedOn === pricedOnOf(request), 'load_changed');
  const { replacesId = previous?.id ?? null } = input;
  ensure(replacesId === (previous?.id ?? null), 'changed_meanwhile');

  const price = priceOf(input, request.weightKg);
  const { amountTotal } = price;
  ensureWithinLimit(amountTotal, 'amount');
  if (mustUndercut(request, seat)) ensureUndercuts(request, previous, amountTotal);
  const limit = request.truckCount;
  ensure(!(input.truckCount > limit), 'too_many_trucks', {
    field: 'truckCount',
    params: { limit },
  });
  const question = lowQuoteQuestion(context, seat, amountTotal);
  if (question) return question;

  const joinsRanking = !hasActiveQuote(seat);
  const values = { basis: input.basis, ...price, truckCount: input.truckCount };
  const quote = recordQuote(tender, seat, values, { senderId: viewer.id, now });

  if (joinsRanking) {
    tender.changeInvitation(seat, {
      ...NOT_DECLINED,
      changed: [],
      requoteUntil: null,
      seenAt: invitation.seenAt ?? now,
    });
    tender.tellShipper('quote_received', seat);
  } else if (!isAuction(request) && invitation.changed.length > 0) {
    tender.changeInvitation(seat, { changed: [] });
  }
  if (joinsRanking || !isLive(request)) tender.emit({ type: 'quote.new' });
  extendIfLate(tender, now);
  return quote;
}

/**
 * Keeps the names of the details that changed: to be shown beside a quote that stands, or as the
 * reason for asking again. A quote that is withdrawn takes its own notes with it.
 */
export function noteRequestChanged(context, seat, { changed, needsNewQuotes }) {
  stopAutoBid(context, seat);
  if (!needsNewQuotes && !hasActiveQuote(seat)) return;
  const earlier = needsNewQuotes && hasActiveQuote(seat) ? [] : seat.invitation.changed;
  context.tender.changeInvitation(seat, { changed: [...new Set([...earlier, ...changed])] });
}

export function withdrawQuote(context) {
  const { tender } = context;
  const seat = ownSeat(context);
  ensure(tender.request.state === 'open', 'quoting_closed');
  ensure(hasActiveQuote(seat), 'quote_not_active');
  ensure(canWithdraw(tender.request, seat), 'bid_is_binding');
  return tender.changeQuote(seat, { status: 'withdrawn' }, 'quote.withdrawn');
}

export const declineOf = (invitation) =>
  invitation.declineReason && {
    id: invitation.id,
    requestId: invitation.requestId,
    transporterCompanyId: invitation.transporterCompanyId,
    reason: invitation.declineReason,
    note: invitation.declineNote,
    createdAt: invitation.declinedAt,
  };

export function decline(context) {
  const { tender, input, now } = context;
  const seat = ownSeat(context);
  ensure(tender.request.state === 'open', 'quoting_closed');
  ensure(canDecline(tender.request, seat), 'bid_is_binding');
  if (hasActiveQuote(seat)) tender.changeQuote(seat, { status: 'withdrawn' }, 'quote.withdrawn');
  const patch = { declineReason: input.reason, declineNote: input.note ?? null, declinedAt: now };
  tender.changeInvitation(seat, patch, 'invitation.declined');
  tender.tellShipper('declined', seat, { declineReason: input.reason });
  return declineOf(seat.invitation);
}

export function takeBackDecline(context) {
  const { tender } = context;
  const seat = ownSeat(context);
  ensure(tender.request.state === 'open', 'quoting_closed');
  ensure(seat.invitation.declineReason, 'not_declined');
  tender.changeInvitation(seat, NOT_DECLINED, 'invitation.decline_taken_back');
}

export function setAside(context) {
  const { id, input, now } = context;
  const tender = ownTender(context);
  const { request } = tender;
  const seat = [...tender.seats.values()].find(({ quote }) => quote?.id === id);
  ensure(seat && hasActiveQuote(seat) && canSetAside(request), 'quote_not_active');

  if (chanceAfterSetAside(request, { revised: seat.quote.revisedFrom !== null }) === 'once') {
    tender.changeInvitation(seat, { requoteUntil: later(now, REQUOTE_WINDOW) });
  }
  tender.tell(seat, 'set_aside', { reason: input.reason });
  const patch = {
    status: 'set_aside',
    setAsideReason: input.reason,
    setAsideBy: context.viewer.id,
  };
  return tender.changeQuote(seat, patch, 'quote.set_aside');
}

/** Notes that a transporter has opened its invitation, for the shipper to see. */
export const markSeen = {
  together: true,
  run({ tender, viewer, now }) {
    const seat = tender.seats.get(viewer.companyId);
    if (!seat.invitation.seenAt) tender.changeInvitation(seat, { seenAt: now }, 'invitation.seen');
  },
};
