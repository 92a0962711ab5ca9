import { first, run, sql } from '../db/sql.js';

const indianDay = (instant) => sql`(${instant} at time zone interval '05:30')::date`;

/** All that moved an award's balance. A voided payment is listed, and moves nothing. */
const ENTRIES = sql`
  from awards a, lateral (
    select 1 as step, a.seq, ${indianDay(sql`a.awarded_at`)} as day, a.awarded_at as at,
      'freight' as type, null as kind, a.amount, a.amount as change,
      null as reference, null as reason, null::uuid as voided_by
    union all
    select 2, seq, ${indianDay(sql`created_at`)}, created_at, 'adjustment', kind, amount, amount,
      null, reason, null
    from adjustments where request_id = a.request_id and award_id = a.id
    union all
    select 3, seq, paid_on, created_at, case state when 'valid' then 'payment' else 'voided' end,
      method, amount, case state when 'valid' then -amount else 0 end,
      reference, void_reason, voided_by
    from payments where request_id = a.request_id and award_id = a.id
  ) e`;

const pair = ({ shipperId, transporterId }) =>
  sql`a.transporter_company_id = ${transporterId} and a.shipper_company_id = ${shipperId}`;

export const findBalanceBefore = async (tx, parties, day) =>
  (
    await first(
      run(
        tx,
        sql`select coalesce(sum(e.change), 0)::numeric(20, 2) as balance
          ${ENTRIES} where ${pair(parties)} and e.day < ${day}`,
      ),
    )
  ).balance;

export const findEntries = (tx, parties, { from, to }) =>
  run(
    tx,
    sql`select e.*, a.request_id, a.truck_number, r.number, r.pickup, r.drop, r.weight_kg,
        (select rate_per_tonne from quotes
         where id = a.quote_id and basis = 'tonne' and e.type = 'freight') as rate_per_tonne,
        (select name from users where id = e.voided_by) as voided_by_name
      ${ENTRIES}, requests r
      where r.id = a.request_id and ${pair(parties)} and e.day between ${from} and ${to}
      order by e.day, e.at, e.step, e.seq`,
  );
