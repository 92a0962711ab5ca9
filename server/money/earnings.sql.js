import { OWED, RECEIVED, sumOf } from '../db/ledgerParts.js';
import { inSlices } from '../db/slices.js';
import { first, run, sql } from '../db/sql.js';
import { companyName } from './parts.sql.js';
import { TDS_OF_AWARD } from './statements.sql.js';

/** A period's jobs, added up in groups that each have one month, one shipper and one route. */
export function findEarnings(tx, companyId, { from, to }) {
  const rows = sql`from awards a
    where a.transporter_company_id = ${companyId} and a.earned_on between ${from} and ${to}`;
  return inSlices(tx, { rows, by: sql`a.earned_on`, size: 2500 }, (slice) =>
    run(
      tx,
      sql`select to_char(a.earned_on, 'YYYY-MM') as month, a.shipper_company_id as shipper_id,
          a.route_key, ${companyName(sql`a.shipper_company_id`)} as shipper_name,
          min(a.request_id::text) as example_id, count(*) as job_count,
          ${sumOf(sql`a.cost`)} as earned, ${sumOf(RECEIVED)} as received, ${sumOf(OWED)} as owed,
          ${sumOf(TDS_OF_AWARD)} as tds
        ${rows} and ${slice} group by 1, 2, 3`,
    ),
  );
}

export const findFirstEarned = (tx, companyId) =>
  first(
    tx.query('select min(earned_on) as day from awards where transporter_company_id = $1', [
      companyId,
    ]),
  );

export const findRoutes = (tx, requestIds) =>
  tx.query('select id, pickup, "drop" from requests where id = any($1::uuid[])', [requestIds]);

/** By the day of payment, as the tax statement counts it. The first quarter begins in April. */
export const findTdsByQuarter = (tx, companyId, { from, to }) =>
  run(
    tx,
    sql`select payer_company_id as id, (extract(quarter from paid_on)::int + 2) % 4 + 1 as quarter,
        ${companyName(sql`payer_company_id`)} as name, ${sumOf(sql`tds`)} as tds
      from payments
      where payee_company_id = ${companyId} and paid_on between ${from} and ${to}
        and tds > 0 and state = 'valid'
      group by 1, 2 order by name, 1, 2`,
  );
