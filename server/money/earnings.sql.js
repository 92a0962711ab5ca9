import { first, run, sql } from '../db/sql.js';

const money = (total) => sql`coalesce(${total}, 0)::numeric(20, 2)`;

// What was paid beyond a job's cost is to be returned, so it is not received.
const FIGURES = sql`count(*) as job_count, ${money(sql`sum(a.cost)`)} as earned,
  ${money(sql`sum(least(a.paid, a.cost))`)} as received,
  ${money(sql`sum(greatest(a.cost - a.paid, 0))`)} as pending`;

const earnedIn = (companyId, { from, to }) =>
  sql`a.transporter_company_id = ${companyId} and a.earned_on between ${from} and ${to}`;

export const findEarningsTotal = (tx, companyId, days) =>
  first(
    run(
      tx,
      sql`select ${FIGURES},
          ${money(sql`sum((select sum(amount) from payments where request_id = a.request_id
            and award_id = a.id and method = 'tds' and state = 'valid'))`)} as tds,
          (select min(earned_on) from awards where transporter_company_id = ${companyId}) as first_day
        from awards a where ${earnedIn(companyId, days)}`,
    ),
  );

export const findEarningsByMonth = (tx, companyId, days) =>
  run(
    tx,
    sql`select to_char(a.earned_on, 'YYYY-MM') as month, ${FIGURES}
      from awards a where ${earnedIn(companyId, days)} group by 1`,
  );

export const findEarningsByShipper = (tx, companyId, days) =>
  run(
    tx,
    sql`select a.shipper_company_id as id, ${FIGURES},
        (select name from companies where id = a.shipper_company_id)
      from awards a where ${earnedIn(companyId, days)} group by 1 order by earned desc, 1`,
  );

export const findEarningsByRoute = (tx, companyId, days) =>
  run(
    tx,
    sql`select route.*, r.pickup, r.drop from (
        select a.route_key, min(a.request_id::text)::uuid as example_id, ${FIGURES}
        from awards a where ${earnedIn(companyId, days)} group by 1
      ) route join requests r on r.id = route.example_id order by earned desc, route.route_key`,
  );
