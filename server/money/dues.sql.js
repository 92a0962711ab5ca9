import { isDueBy } from '../db/ledgerParts.js';
import { below, run, sql, when } from '../db/sql.js';
import { companyName, inAccount, paidInAccount, userName } from './parts.sql.js';

// One transporter's money, with all its shippers or with one.

const JOBS_AVERAGED = 10;

const JOB = sql`r.number, r.pickup, r.drop, ${companyName(sql`r.company_id`)} as shipper_name`;

// With `exists` for `corrected`, PostgreSQL would read every payment to build a hash table.
/** Payments, newest first. Of a transfer, only its first line. */
export const findPassbook = (tx, account, { cursor, limit }) =>
  run(
    tx,
    sql`select p.*, ${JOB}, ${userName(sql`p.voided_by`)} as voided_by_name,
        (select id from payments where replaces_id = p.id) is not null as corrected
      from payments p join requests r on r.id = p.request_id
      where ${paidInAccount(account)} and p.line = 1 and p.seq < ${below(cursor)}
      order by p.seq desc limit ${limit + 1}`,
  );

export const findOwnAdjustments = (tx, { transporterId, shipperId }, { cursor, limit }) =>
  run(
    tx,
    sql`select j.*, ${JOB}, ${userName(sql`j.created_by`)} as created_by_name
      from adjustments j join requests r on r.id = j.request_id
      where j.transporter_company_id = ${transporterId} and j.seq < ${below(cursor)}
        ${when(shipperId, sql`and r.company_id = ${shipperId}`)}
      order by j.seq desc limit ${limit + 1}`,
  );

/** From delivery to the last payment, for each of the latest jobs that were paid in full. */
export const findDaysTaken = (tx, account) =>
  run(
    tx,
    sql`select greatest(0, (
        select max(paid_on) from payments
        where request_id = a.request_id and award_id = a.id and state = 'valid' and amount > 0
      ) - a.earned_on) as days
      from awards a
      where ${inAccount(account)} and delivered_at is not null and paid >= cost and paid > 0
      order by seq desc limit ${JOBS_AVERAGED}`,
  );

export const findDueBy = (tx, account, day) =>
  run(tx, sql`select a.* from awards a where ${inAccount(account)} and ${isDueBy(day)}`);
