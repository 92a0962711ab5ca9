import Big from 'big.js';
import { tally } from '#domain/lists.js';
import { sum, toMoney } from '#domain/money.js';
import { addMonths, instantOn, monthOf } from '#domain/time.js';
import { findPartners } from '../accounts/index.js';
import { partnersApart } from '../db/namesakes.js';
import * as queries from './analytics.sql.js';

const COUNTS = [
  'loadCount',
  'deliveredCount',
  'onTimeCount',
  'closedCount',
  'quoteCount',
  'unquotedCount',
];

/** Adds up rows of any of the queries, each of which holds only some of the figures. */
function figuresOf(rows) {
  const counts = Object.fromEntries(COUNTS.map((name) => [name, tally(rows, name)]));
  const { quoteCount, closedCount } = counts;
  return {
    ...counts,
    spend: sum(rows.map((row) => row.spend ?? 0)),
    quotesPerRequest: closedCount ? Math.round((10 * quoteCount) / closedCount) / 10 : null,
  };
}

export async function describeAnalytics({ tx, viewer, input, now }) {
  const { companyId } = viewer;
  const months = Array.from({ length: input.months }, (_, index) =>
    addMonths(monthOf(now), index + 1 - input.months),
  );
  const starts = months.map((month) => instantOn(`${month}-01`));
  const [awarded, deliveries, quotes, partners] = await Promise.all([
    queries.findAwarded(tx, companyId, starts),
    queries.findDeliveries(tx, companyId, starts),
    queries.findQuoteCountsByMonth(tx, companyId, starts),
    findPartners(tx, companyId).then((all) => partnersApart({ tx, viewer }, all)),
  ]);
  const routes = await queries.findRoutes(tx, companyId, awarded);
  const rows = [...awarded, ...deliveries, ...quotes];
  const transporters = partners.map((partner) => ({
    ...partner,
    ...figuresOf(deliveries.filter((row) => row.transporterCompanyId === partner.id)),
  }));
  return {
    ...figuresOf(rows),
    months: months.map((month, index) => ({
      month,
      ...figuresOf(rows.filter((row) => row.month === index + 1)),
    })),
    routes: routes
      .map((route) => ({ ...route, ratePerKg: toMoney(Big(route.rateSum).div(route.loadCount)) }))
      .sort((a, b) => b.loadCount - a.loadCount || a.routeKey.localeCompare(b.routeKey)),
    transporters: transporters
      .filter(({ deliveredCount }) => deliveredCount > 0)
      .sort((a, b) => b.deliveredCount - a.deliveredCount),
  };
}
