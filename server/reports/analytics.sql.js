import { add } from '#domain/money.js';
import { inSlices, joinSlices, plus } from '../db/slices.js';
import { run, sql } from '../db/sql.js';

// `starts` holds the instant at which each month began in India. A row's `month` counts from 1.
// A month may come in several rows, one for each slice.

const ROWS_PER_SLICE = 5000;

/** Reads the rows of `table` that are `owned`, and whose time `at` falls in the months. */
function inMonths(tx, { table, owned, at, starts }, query) {
  const where = sql`${owned} and ${at} >= ${starts[0]}`;
  const month = sql`width_bucket(${at}, ${starts}::timestamptz[]) as month`;
  const slicing = { rows: sql`from ${table} where ${where}`, by: at, size: ROWS_PER_SLICE };
  return inSlices(tx, slicing, (slice) => run(tx, query(sql`${where} and ${slice}`, month)));
}

const awardsBy = (at, companyId, starts) => ({
  table: sql`awards a`,
  owned: sql`a.shipper_company_id = ${companyId}`,
  at,
  starts,
});

/** By month and route: the spend, and the count and summed rates of the jobs that stand. */
export const findAwarded = (tx, companyId, starts) =>
  inMonths(
    tx,
    awardsBy(sql`a.awarded_at`, companyId, starts),
    (where, month) => sql`select ${month}, route_key, max(seq) as latest, sum(cost) as spend,
        count(*) filter (where ended_at is null) as load_count,
        sum(rate_per_kg) filter (where ended_at is null) as rate_sum
      from awards a where ${where} group by 1, 2`,
  );

/** Joins the rows of `findAwarded` by route, and adds each route's two ends. */
export async function findRoutes(tx, companyId, awarded) {
  const standing = awarded.filter(({ loadCount }) => loadCount > 0);
  const routes = joinSlices(standing, ({ routeKey }) => routeKey, {
    loadCount: plus,
    rateSum: add,
  });
  const ends = await tx.query(
    `select r.pickup, r.drop from unnest($2::bigint[]) with ordinality wanted (latest, place)
     join requests r on r.id = (select request_id from awards where shipper_company_id = $1 and seq = latest)
     order by place`,
    [companyId, routes.map(({ latest }) => latest)],
  );
  return routes.map(({ routeKey, loadCount, rateSum }, index) => ({
    routeKey,
    loadCount,
    rateSum,
    ...ends[index],
  }));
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
// None has been if there are as many in it as were ever sent.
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
    },
    (where, month) => sql`select month, count(*) as closed_count,
        sum(quotes)::int as quote_count, count(*) filter (where quotes = 0) as unquoted_count
      from (
        select ${month}, quote_count + case last_turn when quote_count then 0 else ${QUOTES_USED_UP} end as quotes
        from requests r where ${where} and coalesce(lot_id, id) = id offset 0
      ) closed group by 1`,
  );
