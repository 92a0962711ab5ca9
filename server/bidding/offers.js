import { ensure } from '#domain/errors.js';
import { compare, priceOf } from '#domain/money.js';
import { canOffer, openOfferOf } from '#domain/offers.js';
import { standingOf } from '#domain/ranking.js';
import { ownSeat, ownTender } from '../writes/ownership.js';
import { recordQuote } from './recordQuote.js';

// An offer lives on the invitation of the one transporter that it is made to; see domain/offers.js.

const seatOfQuote = (tender, id) =>
  [...tender.seats.values()].find(({ quote }) => quote?.id === id);

function changeOffer(tender, seat, changes, action) {
  const offer = { ...seat.invitation.offer, ...changes };
  tender.changeInvitation(seat, { offer }, `invitation.${action}`);
  return { ...offer, requestId: tender.request.id };
}

export function makeOffer(context) {
  const { id, input, now } = context;
  const tender = ownTender(context);
  const seat = seatOfQuote(tender, id);
  ensure(tender.request.state !== 'open', 'not_closed');
  ensure(seat && canOffer(tender.request, seat.quote), 'quote_not_active');
  const price = { basis: input.basis, ...priceOf(input, tender.request.weightKg) };
  const field = 'amount';
  ensure(compare(price.amountTotal, 0) > 0, 'amount_zero', { field });
  ensure(compare(price.amountTotal, seat.quote.amountTotal) < 0, 'offer_not_lower', { field });

  tender.tell(seat, 'offer_made', { amount: price.amountTotal });
  return changeOffer(
    tender,
    seat,
    { ...price, quoteId: id, state: 'open', madeAt: now },
    'offered',
  );
}

export function withdrawOffer(context) {
  const tender = ownTender(context);
  const seat = seatOfQuote(tender, context.id);
  ensure(seat && openOfferOf(tender.request, seat), 'offer_not_open');
  return changeOffer(tender, seat, { state: 'withdrawn' }, 'offer_withdrawn');
}

export function answerOffer(context) {
  const { tender, viewer, input, now } = context;
  const seat = ownSeat(context);
  const offer = openOfferOf(tender.request, seat);
  ensure(offer, 'offer_not_open');
  const { basis, amountTotal, ratePerTonne, ratePerKg } = offer;
  ensure(input.amountTotal === amountTotal, 'offer_changed');

  if (input.accept) {
    const { amountTotal: revisedFrom, reachedTurn: turnBeforeOffer } = standingOf(seat.quote);
    const values = { basis, amountTotal, ratePerTonne, ratePerKg, revisedFrom, turnBeforeOffer };
    recordQuote(tender, seat, values, { senderId: viewer.id, now });
  }
  const state = input.accept ? 'accepted' : 'declined';
  tender.tellShipper(`offer_${state}`, seat, { amount: amountTotal });
  return changeOffer(tender, seat, { state }, `offer_${state}`);
}
