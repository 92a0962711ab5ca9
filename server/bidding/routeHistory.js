import Big from 'big.js';
import { found } from '#domain/errors.js';
import { tally } from '#domain/lists.js';
import { add, compare, min, toMoney } from '#domain/money.js';
import { findPartners } from '../accounts/index.js';
import { joinSlices, plus } from '../db/slices.js';
import { routeCondition } from '../search/index.js';
import { pageOfBids } from './history.js';
import { findInvitedRequest, findQuoteFigures } from './history.sql.js';

// What a transporter's own quotes say of its routes. A quote that it withdrew, or that was set
// aside as a slip, says nothing.

const ofThoseWon = (choose) => (a, b) => (a && b ? choose(a, b) : (a ?? b));
const JOINERS = {
  ...{ quoteCount: plus, won: plus, decided: plus, ranked: plus, rankSum: plus },
  ...{ quotedSum: add, wonSum: add },
  lowestWon: ofThoseWon(min),
  highestWon: ofThoseWon((a, b) => (compare(a, b) < 0 ? b : a)),
  lastWon: ofThoseWon((_earlier, later) => later),
};

const averageOf = (total, count) => (count > 0 ? toMoney(new Big(total).div(count)) : null);

const figuresBy = (keyOf, rows) =>
  joinSlices(rows, keyOf, JOINERS).map((row) => ({
    ...row,
    averageRank: row.ranked > 0 ? Math.round((10 * row.rankSum) / row.ranked) / 10 : null,
    averageQuoted: averageOf(row.quotedSum, row.quoteCount),
    averageWon: averageOf(row.wonSum, row.won),
  }));

export async function winRates({ tx, viewer, input }) {
  const [rows, shippers] = await Promise.all([
    findQuoteFigures(tx, viewer.companyId, input, 'route'),
    findPartners(tx, viewer.companyId),
  ]);
  const routes = figuresBy(({ key }) => key, rows)
    .map((route) => ({ ...route, routeKey: route.key }))
    .sort((a, b) => b.decided - a.decided || b.won - a.won || a.key.localeCompare(b.key));
  return { won: tally(routes, 'won'), decided: tally(routes, 'decided'), routes, shippers };
}

export async function describeRoute(context) {
  const { tx, viewer, id, input } = context;
  const request = found(await findInvitedRequest(tx, viewer.companyId, id));
  const searched = await routeCondition(context, request);
  const page = await pageOfBids(context, searched);
  if (input.cursor) return page;

  const rows = await findQuoteFigures(tx, viewer.companyId, { ...input, searched }, 'month');
  rows.sort((a, b) => a.key.localeCompare(b.key));
  const months = figuresBy(({ key }) => key, rows).map((one) => ({ ...one, month: one.key }));
  const [overall = null] = figuresBy(() => 'all', rows);
  return { ...page, ...request, overall, months };
}
