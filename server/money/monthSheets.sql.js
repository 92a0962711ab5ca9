import { instantOn } from '#domain/time.js';
import { first } from '../db/sql.js';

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

/** The jobs that are unsettled, or whose cost or payments have moved since the month began. */
export function findJobsOfMonth(tx, companyId, month) {
  const firstDay = `${month}-01`;
  return tx.query(
    `with moves as (
       select id as award_id, 0 as cost, 0 as paid from awards
         where shipper_company_id = $1 and cost <> paid
       union all select id, amount, 0 from awards where shipper_company_id = $1 and awarded_at >= $2
       union all select award_id, amount, 0 from adjustments j where created_at >= $2
         and (select shipper_company_id from awards where id = j.award_id) = $1
       union all select award_id, 0, amount from payments
         where payer_company_id = $1 and paid_on >= $3 and state = 'valid'
     )
     select a.id, a.seq, a.cost, a.paid, a.awarded_at >= $2 as is_new, m.cost_in_month, m.paid_in_month
     from (
       select award_id, sum(cost) as cost_in_month, sum(paid) as paid_in_month from moves group by 1
     ) m join awards a on a.id = m.award_id`,
    [companyId, instantOn(firstDay), firstDay],
  );
}
