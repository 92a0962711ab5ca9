import { IS_UNSETTLED } from '../db/ledgerParts.js';
import { run, sql } from '../db/sql.js';
import { inAccount, JOB, userName } from './parts.sql.js';

// A request's entries, oldest first, each with the names of those who acted.

export const findPayments = (tx, requestId) =>
  run(
    tx,
    sql`select p.*, ${userName(sql`p.recorded_by`)} as recorded_by_name,
        ${userName(sql`p.voided_by`)} as voided_by_name
      from payments p where request_id = ${requestId} order by seq`,
  );

export const findAdjustments = (tx, requestId) =>
  run(
    tx,
    sql`select j.*, ${userName(sql`j.created_by`)} as created_by_name
      from adjustments j where request_id = ${requestId} order by seq`,
  );

export const findClaims = (tx, requestId) =>
  run(
    tx,
    sql`select c.*, ${userName(sql`c.created_by`)} as created_by_name,
        ${userName(sql`c.answered_by`)} as answered_by_name
      from claims c where request_id = ${requestId} order by seq`,
  );

/** The entries of the request that these awards are of, and the bills that stand for them. */
export async function findLedgerRecords(tx, awards) {
  const billIds = awards.map(({ billId }) => billId).filter(Boolean);
  const [payments, adjustments, claims, bills] = await Promise.all([
    ...[findPayments, findAdjustments, findClaims].map((find) =>
      awards.length > 0 ? find(tx, awards[0].requestId) : [],
    ),
    billIds.length > 0
      ? tx.query('select id, number from bills where id = any($1::uuid[])', [billIds])
      : [],
  ]);
  return { payments, adjustments, claims, bills };
}

/** The columns from which domain/ledger.js works. */
const LEDGER = sql`a.id, a.request_id, a.shipper_company_id, a.transporter_company_id,
  a.amount, a.cost, a.paid, a.advance_pct, a.balance_days, a.loaded_at, a.delivered_at, a.ended_at`;

export const findUnsettledLedgers = (tx, account) =>
  run(tx, sql`select ${LEDGER} from awards a where ${inAccount(account)} and ${IS_UNSETTLED}`);

/** Longest unpaid first, then those not yet delivered. `alsoIds` adds awards that may be settled. */
export const findUnsettledJobs = (tx, account, alsoIds = []) =>
  run(
    tx,
    sql`select a.*, ${JOB} from (
        select * from awards a where ${inAccount(account)} and ${IS_UNSETTLED}
        union all select * from awards a where id = any(${alsoIds}::uuid[]) and not ${IS_UNSETTLED}
      ) a join requests r on r.id = a.request_id
      order by a.earned_on nulls last, r.number, a.seq`,
  );
