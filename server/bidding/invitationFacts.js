import { shownOfferOf } from '#domain/offers.js';
import { quoteOpenUntil } from '#domain/quoting.js';
import { isAuction } from '#domain/requests.js';
import { DAYS_A_TRUCK_WAITS, returnTruckFor } from '#domain/returnTruck.js';
import { addDays } from '#domain/time.js';
import { findAutoBid } from './autoBids.sql.js';
import { findLastQuoteOnRoute, findLastTrips, findOwnQuotes } from './invitationFacts.sql.js';

/** A transporter's own side of the bidding on one request, and what helps it to name a price. */
export async function invitationFactsOf(
  { tx, viewer: { companyId }, tender: { request }, now },
  seat,
) {
  const mayQuote = Boolean(quoteOpenUntil(request, seat));
  const since = addDays(request.loadDate, -DAYS_A_TRUCK_WAITS);
  const [myQuotes, lastOnRoute, trips, autoBid] = await Promise.all([
    findOwnQuotes(tx, request.id, companyId),
    mayQuote ? findLastQuoteOnRoute(tx, companyId, request) : undefined,
    mayQuote ? findLastTrips(tx, companyId, since) : undefined,
    isAuction(request) && request.state === 'open'
      ? findAutoBid(tx, request.id, companyId)
      : undefined,
  ]);
  return {
    myQuote: myQuotes.at(-1) ?? null,
    myQuotes,
    lastOnRoute,
    returnTruck: trips && returnTruckFor(request, trips, now),
    autoBid: autoBid?.state === 'off' ? undefined : autoBid,
    offer: shownOfferOf(request, seat) ?? undefined,
  };
}
