import { hash } from 'node:crypto';
import { Refusal } from '#domain/errors.js';
import { compare } from '#domain/money.js';
import { isLowQuote, isMuchLower, LOW_QUOTE, mustUndercut } from '#domain/quoting.js';
import { isAuction } from '#domain/requests.js';
import { DAY, later } from '#domain/time.js';
import { findRouteMedians } from '../writes/tenders.sql.js';

/** The usual rate on each request's route, for the requests that have enough history. */
export async function loadMedians(tx, requestIds, now) {
  const rows = await findRouteMedians(tx, requestIds, later(now, -LOW_QUOTE.historyDays * DAY));
  const known = rows.filter(({ samples }) => samples >= LOW_QUOTE.minSamples);
  return new Map(known.map(({ requestId, median }) => [requestId, median]));
}

const question = (compared) => new Refusal('low_quote', { field: 'amount', params: { compared } });

/**
 * The question to ask before taking an amount, or null. Each answer says a little about the median,
 * so after a few the server stops comparing and asks about every amount. In an auction only the
 * low answers count, since any other bid binds the bidder, and one who has confirmed a low bid is
 * asked again only about a much lower one.
 */
export function lowQuoteQuestion({ tender, input, prepared: medians }, seat, amountTotal) {
  const { request } = tender;
  const { comparisons, confirmedLow, id } = seat.invitation;
  const median = medians.get(request.id);
  if (!median) return null;
  const isLow = isLowQuote(amountTotal, request.weightKg, median);
  const hasTriesLeft = comparisons.length < LOW_QUOTE.maxComparisons;
  if (input.confirmLow) {
    const wasAsked = isAuction(request) && (isLow || !hasTriesLeft);
    if (wasAsked) tender.notePrivately(seat, { confirmedLow: amountTotal });
    return null;
  }
  // A bid above the confirmed one began afresh, after a set-aside or a change to the load.
  const followsConfirmed =
    confirmedLow &&
    mustUndercut(request, seat) &&
    compare(seat.quote.amountTotal, confirmedLow) <= 0;
  if (followsConfirmed && !isMuchLower(amountTotal, confirmedLow)) return null;
  if (!hasTriesLeft) return question(false);

  if (isAuction(request) && !isLow) return null;
  const digest = hash('sha256', id + amountTotal, 'base64url').slice(0, 12);
  if (isAuction(request) || !comparisons.includes(digest)) {
    tender.notePrivately(seat, { comparisons: [...comparisons, digest] });
  }
  return isLow ? question(true) : null;
}
