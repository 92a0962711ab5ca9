import { IS_UNSETTLED, OWED, sumOf } from '../db/ledgerParts.js';
import { below, first, run, sql } from '../db/sql.js';
import { inAccount, PARTY_NAMES, userName } from './parts.sql.js';

export const findBillingDetails = (tx, companyId) =>
  first(tx.query('select * from billing_details where company_id = $1', [companyId]));

const BILL = sql`b.id, b.seq, b.shipper_company_id, b.transporter_company_id, b.number, b.year,
  b.issued_on, b.total, b.line_count, b.created_at, b.cancelled_at, b.cancel_reason, ${PARTY_NAMES},
  ${userName(sql`b.cancelled_by`)} as cancelled_by_name,
  (select ${sumOf(OWED)} from awards a where a.bill_id = b.id) as owed`;

export const findBill = (tx, id) =>
  first(run(tx, sql`select ${BILL}, b.content from bills b where id = ${id}`));

export const findBills = (tx, account, { cursor, limit }) =>
  run(
    tx,
    sql`select ${BILL} from bills b where ${inAccount(account)} and seq < ${below(cursor)}
      order by seq desc limit ${limit + 1}`,
  );

export const findLastBill = (tx, account) =>
  first(
    run(
      tx,
      sql`select number, year from bills where ${inAccount(account)} order by seq desc limit 1`,
    ),
  );

/** A cancelled bill may never have been read, so its account counts only where none stands. */
export const findLastBilledBank = (tx, account) =>
  first(
    run(
      tx,
      sql`select content -> 'transporter' -> 'bank' as bank from bills where id = (
        select id from bills where ${inAccount(account)}
        order by cancelled_at is null desc, seq desc limit 1
      )`,
    ),
  );

export const findLastOfSeries = (tx, transporterId, { year, series }) =>
  first(
    tx.query(
      `select number, year, serial from bills
       where transporter_company_id = $1 and year = $2 and series = $3 order by serial desc limit 1`,
      [transporterId, year, series],
    ),
  );

export const findBilledAwards = (tx, billId) =>
  tx.query('select * from awards where bill_id = $1', [billId]);

/** Earned, on no bill, and either unpaid or earned since that day. */
const unbilled = (account, since) => sql`(
    select * from awards a where ${inAccount(account)} and earned_on >= ${since}
    union all select * from awards a where ${inAccount(account)} and earned_on < ${since}
      and ${IS_UNSETTLED} and ${OWED} > 0
  ) a join requests r on r.id = a.request_id where a.bill_id is null and a.cost > 0`;

export const countUnbilled = (tx, account, since) =>
  run(
    tx,
    sql`select a.shipper_company_id as id, count(*) as job_count, ${sumOf(sql`a.cost`)} as cost,
        (select name from companies where id = a.shipper_company_id)
      from ${unbilled(account, since)} group by 1 order by job_count desc, name, 1`,
  );

export const findUnbilled = (tx, account, since, limit) =>
  run(
    tx,
    sql`select a.*, r.number, r.pickup, r.drop from ${unbilled(account, since)}
      order by a.earned_on, r.number limit ${limit}`,
  );

/** What a bill prints of each award, beside what its tender holds. */
export const findBillFacts = (tx, awardIds) =>
  tx.query(
    `select a.id, q.basis, q.amount_total, q.rate_per_tonne, q.rate_per_kg,
       (select name from products where id = r.product_id) as product_name,
       (select name from consignees where id = r.consignee_id) as consignee_name,
       (select coalesce(json_agg(json_build_object('kind', kind, 'amount', amount::text) order by seq), '[]')
        from adjustments where request_id = a.request_id and award_id = a.id) as adjustments
     from awards a join requests r on r.id = a.request_id join quotes q on q.id = a.quote_id
     where a.id = any($1::uuid[])`,
    [awardIds],
  );
