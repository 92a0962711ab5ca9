import { below, first, run, sql } from '../db/sql.js';
import { inAccount, JOB, paidInAccount, PARTY_NAMES, userName } from './parts.sql.js';

const TRANSFERS = sql`select t.*, t.amount - t.tds as net, ${PARTY_NAMES},
    ${userName(sql`t.recorded_by`)} as recorded_by_name,
    ${userName(sql`t.voided_by`)} as voided_by_name,
    (select id from transfers where replaces_id = t.id) as replacement_id
  from transfers t`;

export const findTransfer = (tx, id) => first(run(tx, sql`${TRANSFERS} where id = ${id}`));

export const findTransfersByIds = (tx, ids) =>
  run(tx, sql`${TRANSFERS} where id = any(${ids}::uuid[])`);

export const findTransfers = (tx, account, { cursor, limit }) =>
  run(
    tx,
    sql`${TRANSFERS} where ${inAccount(account)} and seq < ${below(cursor)}
      order by seq desc limit ${limit + 1}`,
  );

export const findNotReceived = (tx, account) =>
  run(
    tx,
    sql`${TRANSFERS} where ${inAccount(account)} and not_received_at is not null order by seq`,
  );

export const findTransfersOfAmount = (tx, account, amount) =>
  run(tx, sql`select * from transfers where ${inAccount(account)} and amount = ${amount}`);

/** Those of one of the amounts that were recorded by themselves, with a reference. */
export const findLonePayments = (tx, account, { amounts, since }) =>
  run(
    tx,
    sql`select * from payments p where ${paidInAccount(account)} and paid_on >= ${since}
      and transfer_id is null and reference is not null and amount = any(${amounts}::numeric[])`,
  );

/** When the last transfer that stands was recorded, and the TDS percent that was last typed. */
export const findLastTransfer = (tx, account) =>
  first(
    run(
      tx,
      sql`select
        (select created_at from transfers where ${inAccount(account)} and state = 'valid'
          order by seq desc limit 1),
        (select tds_pct from transfers where ${inAccount(account)} and tds_pct is not null
          order by seq desc limit 1)`,
    ),
  );

export const findLines = (tx, transferId) =>
  run(
    tx,
    sql`select p.*, ${JOB}
      from payments p join awards a on a.id = p.award_id join requests r on r.id = p.request_id
      where p.transfer_id = ${transferId} order by p.line`,
  );

/** Of a transfer and a flag on it at the same moment, one waits for the other. */
export const lockTransfer = (tx, id) =>
  tx.query('select 1 from transfers where id = $1 for no key update', [id]);
