import { inSlices } from '../db/slices.js';
import { below, first, run, sql } from '../db/sql.js';
import { sumOf } from '../db/ledgerParts.js';

const earnedIn = (companyId, { from, to }) =>
  sql`a.transporter_company_id = ${companyId} and a.earned_on between ${from} and ${to}`;

export const findJobCost = (tx, awardId) =>
  first(tx.query('select * from job_costs where award_id = $1', [awardId]));

/** By the day earned, newest first. The cursor is that day and the award's `seq`. */
export function findJobMargins(tx, companyId, days, { cursor, limit }) {
  const [day, seq] = cursor?.split(' ') ?? [days.to];
  return run(
    tx,
    sql`select a.request_id, a.seq, a.earned_on, a.cost as earned, a.truck_number, c.spent, r.number,
        r.pickup, r.drop, (select name from companies where id = r.company_id) as shipper_name
      from awards a join requests r on r.id = a.request_id left join job_costs c on c.award_id = a.id
      where ${earnedIn(companyId, days)} and (a.earned_on::text collate "C", a.seq) < (${day}, ${below(seq)})
      order by a.earned_on desc, a.seq desc limit ${limit + 1}`,
  );
}

/** Rows to add up, each of one shipper on one route. `earned` is of the jobs that have a cost. */
export function findMarginTotals(tx, companyId, days) {
  const own = earnedIn(companyId, days);
  const slicing = { rows: sql`from awards a where ${own}`, by: sql`a.earned_on`, size: 2000 };
  return inSlices(tx, slicing, (slice) =>
    run(
      tx,
      sql`select part.*, r.pickup, r.drop,
          (select name from companies where id = r.company_id) as shipper_name
        from (
          select a.shipper_company_id, a.route_key, min(a.request_id::text)::uuid as example_id,
            count(*) as job_count, count(c.spent) as costed_count, ${sumOf(sql`c.spent`)} as spent,
            ${sumOf(sql`case when c.spent is not null then a.cost end`)} as earned
          from awards a left join job_costs c on c.award_id = a.id
          where ${own} and ${slice} group by 1, 2
        ) part join requests r on r.id = part.example_id`,
    ),
  );
}
