import { below, run, sql, when } from '../db/sql.js';

// What a shipper owes, and has paid, load by load.

const loadsOf = (companyId, transporterId) => sql`
  select a.*, r.number, r.pickup, r.drop,
    (select name from companies where id = a.transporter_company_id) as transporter_name
  from awards a join requests r on r.id = a.request_id
  where a.shipper_company_id = ${companyId}
    ${when(transporterId, sql`and a.transporter_company_id = ${transporterId}`)}`;

/** Longest unpaid first, then the loads that are not yet delivered. */
export const findUnsettledLoads = (tx, companyId, { transporterId, cursor, limit }) =>
  run(
    tx,
    sql`${loadsOf(companyId, transporterId)} and a.cost <> a.paid
      ${when(
        cursor,
        sql`and (coalesce(a.earned_on, 'infinity'), a.seq) > (
          (select coalesce(earned_on, 'infinity') from awards
            where shipper_company_id = ${companyId} and seq = ${below(cursor)}),
          ${below(cursor)})`,
      )}
      order by coalesce(a.earned_on, 'infinity'), a.seq limit ${limit + 1}`,
  );

export const findPaidLoads = (tx, companyId, { transporterId, cursor, limit }) =>
  run(
    tx,
    sql`${loadsOf(companyId, transporterId)} and a.cost = a.paid and a.cost > 0
      and a.seq < ${below(cursor)} order by a.seq desc limit ${limit + 1}`,
  );

export const findUnsettledLedgers = (tx, companyId) =>
  tx.query(
    `select transporter_company_id, amount, cost, paid, advance_pct, balance_days,
       loaded_at, delivered_at, ended_at
     from awards where shipper_company_id = $1 and cost <> paid`,
    [companyId],
  );
