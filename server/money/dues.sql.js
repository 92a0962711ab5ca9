import { below, run, sql, when } from '../db/sql.js';

// One transporter's money, with all its shippers or with one.

const JOB = sql`r.number, r.pickup, r.drop,
  (select name from companies where id = r.company_id) as shipper_name`;

export const findUnsettledJobs = (tx, companyId, { shipperId }) =>
  run(
    tx,
    sql`select a.* ${when(shipperId, sql`, r.number, r.pickup, r.drop`)}
      from awards a ${when(shipperId, sql`join requests r on r.id = a.request_id`)}
      where a.transporter_company_id = ${companyId} and a.cost <> a.paid
        ${when(shipperId, sql`and a.shipper_company_id = ${shipperId}`)}
      order by a.earned_on nulls last, a.seq`,
  );

// With `exists` for `corrected`, PostgreSQL would read every payment to build a hash table.
export const findPaymentsReceived = (tx, companyId, { shipperId, cursor, limit }) =>
  run(
    tx,
    sql`select p.*, ${JOB},
        (select name from users where id = p.voided_by) as voided_by_name,
        (select id from payments where replaces_id = p.id) is not null as corrected
      from payments p join requests r on r.id = p.request_id
      where p.payee_company_id = ${companyId} and p.line = 1 and p.seq < ${below(cursor)}
        ${when(shipperId, sql`and p.payer_company_id = ${shipperId}`)}
      order by p.seq desc limit ${limit + 1}`,
  );

export const findOwnAdjustments = (tx, companyId, { shipperId, cursor, limit }) =>
  run(
    tx,
    sql`select j.*, ${JOB},
        (select name from users where id = j.created_by) as created_by_name
      from adjustments j join requests r on r.id = j.request_id
      where j.transporter_company_id = ${companyId} and j.seq < ${below(cursor)}
        ${when(shipperId, sql`and r.company_id = ${shipperId}`)}
      order by j.seq desc limit ${limit + 1}`,
  );
