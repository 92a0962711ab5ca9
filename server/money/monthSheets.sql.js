import { instantOn } from '#domain/time.js';
import { first, idList, run, sql } from '../db/sql.js';
import { JOB, PARTY_NAMES } from './parts.sql.js';

/** The month's row if it has one, beside the instant at which the company began. */
export const findMonthSheet = (tx, companyId, month) =>
  first(
    tx.query(
      `select s.id, s.choice, s.carry_over, c.created_at as company_created_at
       from companies c left join month_sheets s on s.company_id = c.id and s.month = $2
       where c.id = $1`,
      [companyId, month],
    ),
  );

/**
 * The month's own jobs, and earlier ones that are unsettled or have moved in it, newest first. Of its
 * own that are paid in full, `limit` from `before` down come singly, and the rest as one with no id.
 */
export function findJobsOfMonth(tx, companyId, month, { before, limit }) {
  const firstDay = `${month}-01`;
  return tx.query(
    `with own as (
       select id, seq, transporter_company_id, cost, paid from awards
       where shipper_company_id = $1 and awarded_at >= $2
     ), moves as (
       select id as award_id, 0 as cost, 0 as paid from awards
         where shipper_company_id = $1 and cost <> paid
       union all select award_id, amount, 0 from adjustments j where created_at >= $2
         and (select shipper_company_id from awards where id = j.award_id) = $1
       union all select award_id, 0, amount from payments
         where payer_company_id = $1 and paid_on >= $3 and state = 'valid'
     ), single as (
       select * from own where cost <> paid union all
       (select * from own where cost = paid and cost <> 0 and seq < $4 order by seq desc limit $5)
     )
     select *, true as is_new, cost as cost_in_month, paid as paid_in_month from (
       table single union all
       select null, null, null, sum(cost), sum(paid) from own
       where id not in (select id from single) having count(*) > 0
     ) new_jobs
     union all
     select a.id, a.seq, a.transporter_company_id, a.cost, a.paid, false, m.cost, m.paid from (
       select award_id, sum(cost) as cost, sum(paid) as paid from moves
       where award_id not in (select id from own) group by 1
     ) m join awards a on a.id = m.award_id
     order by seq desc`,
    [companyId, instantOn(firstDay), firstDay, before, limit],
  );
}

export const findJobNames = (tx, jobs) =>
  run(
    tx,
    sql`select a.id, a.request_id, ${JOB}, ${PARTY_NAMES}
      from awards a join requests r on r.id = a.request_id
      where a.id = any(${idList(jobs.map(({ id }) => id))})`,
  );
