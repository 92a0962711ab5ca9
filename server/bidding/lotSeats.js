import { isLot, spareOf } from '#domain/lots.js';
import { isRanked } from '#domain/ranking.js';
import { findTender } from '../writes/tenders.sql.js';
import { findLotJobs } from './lots.sql.js';

/** Gives a linked request the seat that a transporter has on the lot, with its quote. */
export function carrySeat(tender, { transporterName, hasClosed, invitation, quote }) {
  const { transporterCompanyId, createdAt, seenAt } = invitation;
  const seat = tender.addSeat(transporterName, { transporterCompanyId, createdAt, seenAt });
  seat.hasClosed = hasClosed;
  const { id: _id, requestId: _requestId, ...values } = quote;
  const turn = tender.request.lastTurn + 1;
  tender.replaceQuote(seat, { ...values, status: 'active', turn }, 'quote.carried');
  return seat;
}

/** When one truck's award ends, the lot's quotes that have a truck to spare stand for it too. */
export async function recallLotQuotes({ tx, tender }) {
  const { request } = tender;
  if (!isLot(request)) return;
  const [lot, jobs] = await Promise.all([
    request.lotId === request.id ? tender : findTender(tx, request.lotId),
    findLotJobs(tx, request.lotId),
  ]);
  for (const [companyId, offer] of lot.seats) {
    const { quote } = offer;
    const stands = isRanked(quote) || quote?.status === 'allotted';
    if (!stands || offer.hasClosed || spareOf(quote, jobs) === 0) continue;
    const seat = tender.seats.get(companyId);
    if (seat && seat.quote.status !== 'allotted') continue;
    if (seat) tender.changeQuote(seat, { status: 'active' });
    tender.tell(seat ?? carrySeat(tender, offer), 'quote_active_again');
  }
}
