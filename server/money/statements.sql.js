import { indianDay, OWED, RECEIVED, sumOf } from '../db/ledgerParts.js';
import { inSlices } from '../db/slices.js';
import { run, sql } from '../db/sql.js';
import { companyName, inAccount, paidInAccount, PARTY_NAMES, userName } from './parts.sql.js';

const AWARDS_PER_SLICE = 400;

const TOWNS = sql`r.pickup - array['text', 'placeId', 'state', 'stateHi', 'lat', 'lon'] as pickup,
  r.drop - array['text', 'placeId', 'state', 'stateHi', 'lat', 'lon'] as "drop"`;

const numbersOf = (transferId) => sql`array(
  select (select number from requests where id = l.request_id) from payments l
  where l.transfer_id = ${transferId} order by l.line)`;

/** All that moved an award's balance, but for transfers. A voided payment is listed, and moves nothing. */
const ENTRIES = sql`lateral (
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
      reference, coalesce(void_reason, reason), voided_by
    from payments where request_id = a.request_id and award_id = a.id and transfer_id is null
  ) e`;

/**
 * The period's entries, and rows with no `type` whose amounts add up to the balance before it. One
 * query reads all of an award, so a correction made meanwhile is seen whole or not at all.
 */
export const findEntries = (tx, account, { from, to }) =>
  inSlices(
    tx,
    {
      rows: sql`from awards a where ${inAccount(account)}`,
      by: sql`a.seq`,
      size: AWARDS_PER_SLICE,
    },
    (slice) =>
      run(
        tx,
        sql`with e as materialized (
            select e.*, a.request_id, a.quote_id, a.truck_number from awards a, ${ENTRIES}
            where ${inAccount(account)} and ${slice} and e.day <= ${to}
          )
          select e.step, e.seq, e.day, e.at, e.type, e.kind, e.reference, e.reason, e.request_id,
            e.truck_number, coalesce(e.amount, earlier.balance) as amount, r.*,
            ${userName(sql`e.voided_by`)} as voided_by_name,
            (select rate_per_tonne from quotes
             where e.type = 'freight' and id = e.quote_id and basis = 'tonne')
          from (select * from e where day >= ${from}) e
            full join (select ${sumOf(sql`change`)} as balance from e where day < ${from}) earlier on false
            left join lateral (
              select r.number, r.weight_kg, ${TOWNS} from requests r where r.id = e.request_id limit 1
            ) r on true`,
      ),
  );

/** As `findEntries`. A transfer stands as the bank shows it: the sum that was sent, then its TDS. */
export const findTransferEntries = (tx, account, { from, to }) =>
  inSlices(
    tx,
    { rows: sql`from transfers t where ${inAccount(account)}`, by: sql`t.seq`, size: 25 },
    (slice) =>
      run(
        tx,
        sql`select 4 + part.step as step, t.seq, t.paid_on as day, t.created_at as at, part.kind,
            case when t.paid_on < ${from} then null when t.state = 'valid' then 'payment' else 'voided' end as type,
            case when t.paid_on < ${from} then -part.amount else part.amount end as amount,
            t.reference, t.void_reason as reason, ${userName(sql`t.voided_by`)} as voided_by_name,
            case when part.step = 0 and t.paid_on >= ${from} then ${numbersOf(sql`t.id`)} end as numbers
          from transfers t,
            lateral (values (0, t.method, t.amount - t.tds), (1, 'tds', t.tds)) part (step, kind, amount)
          where ${inAccount(account)} and ${slice} and t.paid_on <= ${to} and part.amount > 0
            and (t.state = 'valid' or t.paid_on >= ${from})`,
      ),
  );

const VALID_PAYMENTS = sql`from payments where request_id = a.request_id and award_id = a.id and state = 'valid'`;

export const TDS_OF_AWARD = sql`(select ${sumOf(sql`tds`)} from payments
  where award_id = a.id and tds <> 0 and state = 'valid')`;

/** The jobs that were earned in the period, as Earnings counts them. */
export function findEarnedJobs(tx, account, { from, to }) {
  const earned = sql`${inAccount(account)} and a.earned_on between ${from} and ${to}`;
  const slicing = {
    rows: sql`from awards a where ${earned}`,
    by: sql`a.earned_on`,
    size: AWARDS_PER_SLICE,
  };
  return inSlices(tx, slicing, (slice) =>
    run(
      tx,
      sql`select a.request_id, a.earned_on as day, ${PARTY_NAMES}, r.number, ${TOWNS}, r.weight_kg,
          a.lr_number, a.truck_number, a.amount, a.cost, ${RECEIVED} as received, ${OWED} as owed,
          a.paid - ${RECEIVED} as to_return, ${TDS_OF_AWARD} as tds,
          array(select distinct reference ${VALID_PAYMENTS} and reference is not null) as "references",
          (select number from bills where id = a.bill_id) as bill_number,
          (select name from products where id = r.product_id) as product_name
        from awards a join requests r on r.id = a.request_id
        where ${earned} and ${slice} order by a.earned_on, r.number`,
    ),
  );
}

/** The period's payments as a passbook has them: a transfer is one row. */
export function findPaymentsMade(tx, account, { from, to }) {
  const made = sql`${paidInAccount(account)} and p.paid_on between ${from} and ${to}`;
  return inSlices(tx, { rows: sql`from payments p where ${made}`, by: sql`p.paid_on` }, (slice) =>
    run(
      tx,
      sql`select p.paid_on as day, p.method, p.reference, p.reason, p.void_reason, t.not_received_at,
          ${companyName(sql`p.payer_company_id`)} as shipper_name,
          ${companyName(sql`p.payee_company_id`)} as transporter_name,
          ${userName(sql`p.voided_by`)} as voided_by_name,
          coalesce(t.amount, p.amount) as amount, coalesce(t.tds, p.tds) as tds,
          case when t.id is null then p.request_id end as request_id,
          case when t.id is null then array(select number from requests where id = p.request_id)
            else ${numbersOf(sql`t.id`)} end as numbers
        from payments p left join transfers t on t.id = p.transfer_id
        where ${made} and p.line = 1 and ${slice} order by p.paid_on, p.seq`,
    ),
  );
}
