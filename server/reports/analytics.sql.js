// `starts` holds the instant at which each month began in India. A row's `month` counts from 1.

export const findSpendByMonth = (tx, companyId, starts) =>
  tx.query(
    `select width_bucket(awarded_at, $2::timestamptz[]) as month, sum(cost) as spend,
       count(*) filter (where ended_at is null) as load_count
     from awards where shipper_company_id = $1 and awarded_at >= $3 group by 1`,
    [companyId, starts, starts[0]],
  );

export const findRatesByRoute = (tx, companyId, starts) =>
  tx.query(
    `select route.*, r.pickup, r.drop from (
       select route_key, count(*) as load_count, round(avg(rate_per_kg), 2) as rate_per_kg,
         min(request_id::text)::uuid as example_id
       from awards where shipper_company_id = $1 and awarded_at >= $2 and ended_at is null
       group by 1
     ) route join requests r on r.id = route.example_id order by load_count desc, route.route_key`,
    [companyId, starts[0]],
  );

export const findDeliveries = (tx, companyId, starts) =>
  tx.query(
    `select width_bucket(a.delivered_at, $2::timestamptz[]) as month,
       a.transporter_company_id, count(*) as delivered_count,
       count(*) filter (where a.on_time) as on_time_count
     from awards a
     where a.shipper_company_id = $1 and a.delivered_at >= $3 group by 1, 2`,
    [companyId, starts, starts[0]],
  );

export const findQuoteCountsByMonth = (tx, companyId, starts) =>
  tx.query(
    `select width_bucket(closed_at, $2::timestamptz[]) as month, count(*) as closed_count,
       sum(quote_count) as quote_count, count(*) filter (where quote_count = 0) as unquoted_count
     from requests where company_id = $1 and closed_at >= $3 group by 1`,
    [companyId, starts, starts[0]],
  );
