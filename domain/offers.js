// After the close, the Director may offer a transporter a lower price than its quote. An offer is
// `{ quoteId, basis, amountTotal, ratePerTonne, ratePerKg, madeAt, state }`, and its state is `open`,
// `accepted`, `declined` or `withdrawn`. The quote stands until an accepted offer revises it.

export const canOffer = (request, quote) =>
  request.state === 'closed' && quote?.status === 'active';

/** The offer that waits for this transporter's answer. It lapses with the quote that it was made on. */
export function openOfferOf(request, { invitation: { offer }, quote }) {
  const isOpen = offer?.state === 'open' && offer.quoteId === quote?.id && canOffer(request, quote);
  return isOpen ? offer : null;
}

/** The offer as both sides are shown it: absent once it has been withdrawn or has lapsed. */
export function shownOfferOf(request, seat) {
  const { offer } = seat.invitation;
  return ['accepted', 'declined'].includes(offer?.state) ? offer : openOfferOf(request, seat);
}
