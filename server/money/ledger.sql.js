import { IS_UNSETTLED } from '../db/ledgerParts.js';
import { below, countUpToCap, run, sql } from '../db/sql.js';
import { inAccount, JOB, PARTY_NAMES } from './parts.sql.js';

/** Finds a request's entries, oldest first, each with the names of the users in those columns. */
function entriesIn(table, ...actors) {
  const names = actors.map((by) => `(select name from users where id = e.${by}) as ${by}_name`);
  const query = `select e.*, ${names} from ${table} e where request_id = $1 order by seq`;
  return (tx, requestId) => tx.query(query, [requestId]);
}

export const findPayments = entriesIn('payments', 'recorded_by', 'voided_by');
export const findAdjustments = entriesIn('adjustments', 'created_by');
export const findClaims = entriesIn('claims', 'created_by', 'answered_by');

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

export const findOpenClaims = (tx, account, { cursor, limit }) =>
  run(
    tx,
    sql`select c.*, r.number, r.pickup, r.drop, ${PARTY_NAMES}
      from claims c join requests r on r.id = c.request_id
      where ${inAccount(account)} and c.state = 'open' and c.seq < ${below(cursor)}
      order by c.seq desc limit ${limit + 1}`,
  );

export const countOpenClaims = (tx, account) =>
  countUpToCap(tx, sql`from claims where ${inAccount(account)} and state = 'open'`);
