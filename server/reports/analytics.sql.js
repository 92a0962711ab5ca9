import { add } from '#domain/money.js';
import { inSlices, joinSlices, plus } from '../db/slices.js';
import { run, sql } from '../db/sql.js';

// `starts` holds the instant at which each month began in India. A row's `month` counts from 1.
// A month may come in several rows, one for each slice.

const ROWS_PER_SLICE = 3000;

/** Reads the rows of `table` that are `owned`, and whose time `at` falls in the months. */
function inMonths(tx, { table, owned, at, starts, size = ROWS_PER_SLICE }, query) {
  const where = sql`${owned} and ${at} >= ${starts[0]}`;
  const month = sql`width_bucket(${at}, ${starts}::timestamptz[]) as month`;
  const slicing = { rows: sql`from ${table} where ${where}`, by: at, size };
  return inSlices(tx, slicing, (slice) => run(tx, query(sql`${where} and ${slice}`, month)));
}

const awardsBy = (at, companyId, starts) => ({
  table: sql`awards a`,
  owned: sql`a.shipper_company_id = ${companyId}`,
  at,
  starts,
});

export const findSpendByMonth = (tx, companyId, starts) =>
  inMonths(
    tx,
    awardsBy(sql`a.awarded_at`, companyId, starts),
    (where, month) => sql`select ${month}, sum(cost) as spend,
        count(*) filter (where ended_at is null) as load_count
      from awards a where ${where} group by 1`,
  );

/** Each route's loads, and the sum of their rates. */
export async function findRatesByRoute(tx, companyId, starts) {
  const rows = await inMonths(
    tx,
    awardsBy(sql`a.awarded_at`, companyId, starts),
    (where) => sql`select route.*, r.pickup, r.drop from (
        select route_key, count(*) as load_count, sum(rate_per_kg) as rate_sum,
          min(request_id::text)::uuid as example_id
        from awards a where ${where} and ended_at is null group by 1
      ) route join requests r on r.id = route.example_id`,
  );
  return joinSlices(rows, ({ routeKey }) => routeKey, { loadCount: plus, rateSum: add });
}

export const findDeliveries = (tx, companyId, starts) =>
  inMonths(
    tx,
    awardsBy(sql`a.delivered_at`, companyId, starts),
    (where, month) => sql`select ${month}, a.transporter_company_id, count(*) as delivered_count,
        count(*) filter (where a.on_time) as on_time_count
      from awards a where ${where} group by 1, 2`,
  );

// An award that ended, or went to a lot's linked requests, takes its quote out of the ranking.
const QUOTES_USED_UP = sql`(select count(*) from quotes
  where request_id = r.id and is_latest and not sealed and not outdated
    and status in ('withdrawn', 'allotted'))`;

/** A lot counts once: its linked requests asked nobody. */
export const findQuoteCountsByMonth = (tx, companyId, starts) =>
  inMonths(
    tx,
    {
      table: sql`requests`,
      owned: sql`company_id = ${companyId}`,
      at: sql`closed_at`,
      starts,
      size: ROWS_PER_SLICE / 4,
    },
    (where, month) => sql`select month, count(*) as closed_count,
        sum(quotes)::int as quote_count, count(*) filter (where quotes = 0) as unquoted_count
      from (
        select ${month}, quote_count + ${QUOTES_USED_UP} as quotes
        from requests r where ${where} and coalesce(lot_id, id) = id offset 0
      ) closed group by 1`,
  );
