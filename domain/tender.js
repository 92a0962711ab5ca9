import { isRanked, lowestFirst, rankQuotes, standingOf } from './ranking.js';
import { isRunning } from './trip.js';

/**
 * A request with all that decides its fate. Rows have their table's columns, in camel case.
 * @typedef {object} Tender
 * @property {object} request Its row, with `shipperName`. It holds no quoted amount.
 * @property {Map<string, Seat>} seats By transporter company id, in the order invited.
 * @property {Award[]} awards Every award made, oldest first. At most one is running.
 */

/**
 * One invited transporter's place in a tender.
 * @typedef {object} Seat
 * @property {object} invitation Its row, which also stores the outcome and the tasks.
 * @property {object | null} quote The company's latest, whatever its status.
 * @property {string} transporterName
 * @property {boolean} [hasClosed] The company has closed its account, so it can win nothing.
 */

/**
 * A won job, which carries the truck, the trip and the ledger. Its row's main fields:
 * @typedef {object} Award
 * @property {string} transporterCompanyId
 * @property {string} amount The awarded total. Amounts are text with two places.
 * @property {string} cost The amount plus the adjustments.
 * @property {string} paid The valid payments, less refunds.
 * @property {string | null} confirmedAt Instants are ISO text in UTC.
 * @property {string | null} tripStatus The latest status that stands.
 * @property {string | null} deliveredAt
 * @property {string | null} endedAt Set, with `endKind`, by a back-out, take-back or cancellation.
 */

export const runningAward = ({ awards }) => awards.find(isRunning);

export const awardsOf = ({ awards }, transporterCompanyId) =>
  awards.filter((award) => award.transporterCompanyId === transporterCompanyId);

export const rankedQuotes = ({ seats }) => rankQuotes([...seats.values()].map((s) => s.quote));

export const rankingOf = (tender, quotes = rankedQuotes(tender)) =>
  quotes.map((quote, index) => ({
    quoteId: quote.id,
    transporterCompanyId: quote.transporterCompanyId,
    transporterName: tender.seats.get(quote.transporterCompanyId).transporterName,
    rank: index + 1,
    status: quote.status,
    sealed: quote.sealed,
    basis: quote.basis,
    amountTotal: quote.amountTotal,
    ratePerTonne: quote.ratePerTonne,
    ratePerKg: quote.ratePerKg,
    revised: quote.revisedFrom !== null,
    revisedFrom: quote.revisedFrom,
    createdAt: quote.createdAt,
    ...(quote.turnBeforeOffer && {
      isOffer: true,
      isLowestAnyway: finalRankOf(tender, quote) === 1,
    }),
  }));

/**
 * The rank that a transporter is told, unless `placeOf` places the quotes otherwise. On a lot, those
 * whose trucks went to linked requests count.
 */
export function finalRankOf({ seats }, { transporterCompanyId }, placeOf = standingOf) {
  const own = placeOf(seats.get(transporterCompanyId).quote);
  const counts = (other) => isRanked(other) || other?.status === 'allotted';
  const isAhead = ({ quote }) => counts(quote) && lowestFirst(placeOf(quote), own) < 0;
  return 1 + [...seats.values()].filter(isAhead).length;
}

/** The quotes whose award was taken back, each with the rank that it has if it is awarded again. */
export function takenBackOf(tender) {
  if (tender.request.state !== 'closed') return [];
  return [...tender.seats].flatMap(([companyId, seat]) => {
    if (seat.hasClosed || awardsOf(tender, companyId).at(-1)?.endKind !== 'taken_back') return [];
    const restored = { ...seat, quote: { ...seat.quote, status: 'active' } };
    const ranking = rankingOf({ seats: new Map(tender.seats).set(companyId, restored) });
    return { ...ranking.find(({ quoteId }) => quoteId === seat.quote.id), status: 'withdrawn' };
  });
}

/** A request whose quotes the shipper has seen never takes quotes again. */
export const canReopen = ({ request, seats }) =>
  request.state === 'closed' && ![...seats.values()].some(({ quote }) => quote && !quote.sealed);
