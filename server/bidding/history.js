import { isVoid } from '#domain/outcome.js';
import { stateSeenByTransporter } from '#domain/requests.js';
import { findPartners } from '../accounts/index.js';
import { pageOf } from '../db/sql.js';
import { merged } from '../merged.js';
import { searchCondition } from '../search/index.js';
import { countBids, findBids, findLastQuotes, findRecentWinRate } from './history.sql.js';

function bidOf(row, allQuotes) {
  const quotes = allQuotes.filter(({ requestId }) => requestId === row.requestId);
  const latest = quotes.at(-1);
  const offer = latest && !isVoid(latest, row.outcome) ? latest : {};
  const { basis, amountTotal = null, ratePerTonne, ratePerKg = null } = offer;
  const quotesSent = latest?.total ?? 0;
  const state = stateSeenByTransporter(row.state, { isWinner: row.outcome === 'won' });
  return merged(row, { state, basis, amountTotal, ratePerTonne, ratePerKg, quotes, quotesSent });
}

/** What comes with the first page is bounded, so that it costs the same after years of bids. */
async function summaryOf({ tx, viewer: { companyId }, input }) {
  const [count, recentWinRate, shippers] = await Promise.all([
    input.q ? undefined : countBids(tx, companyId, input),
    findRecentWinRate(tx, companyId),
    findPartners(tx, companyId),
  ]);
  return { count, recentWinRate, shippers };
}

export async function pageOfBids({ tx, viewer, input }, searched) {
  const rows = await findBids(tx, viewer.companyId, { ...input, searched });
  const { items, nextCursor } = pageOf(rows, input.limit, ({ seq }) => seq);
  const requestIds = items.map(({ requestId }) => requestId);
  const quotes = await findLastQuotes(tx, viewer.companyId, requestIds);
  return { items: items.map((row) => bidOf(row, quotes)), nextCursor };
}

export async function listBids(context) {
  const [page, summary] = await Promise.all([
    pageOfBids(context, await searchCondition(context)),
    context.input.cursor ? undefined : summaryOf(context),
  ]);
  return { ...page, ...summary };
}
