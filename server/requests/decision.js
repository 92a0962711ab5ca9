import { priceOf } from '#domain/money.js';
import { canSetAside, LOW_QUOTE } from '#domain/quoting.js';
import { DAY, later } from '#domain/time.js';
import { findRouteMedians } from '../writes/tenders.sql.js';
import { findBidders } from './detail.sql.js';

/** What helps to choose among the ranking's `rows`: the usual rate, and each bidder's record. */
export async function decisionFacts({ tx, tender: { request }, now }, rows) {
  if (!canSetAside(request) || rows.length === 0) return {};
  const [[{ samples, median }], bidders] = await Promise.all([
    findRouteMedians(tx, [request.id], later(now, -LOW_QUOTE.historyDays * DAY)),
    findBidders(tx, request.companyId, rows),
  ]);
  const usualRate = median && {
    ...priceOf({ basis: 'kg', amount: median }, request.weightKg),
    loadCount: samples,
  };
  return { usualRate, bidders };
}
