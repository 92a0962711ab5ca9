import { addDays } from '#domain/time.js';
import { IS_UNSETTLED, isDueBy } from '../db/ledgerParts.js';
import { below, run, sql, when } from '../db/sql.js';
import { inAccount, JOB, PARTY_NAMES } from './parts.sql.js';

// What a shipper owes, and has paid, job by job.

const jobsOf = (account) => sql`select a.*, ${JOB}, ${PARTY_NAMES}
  from awards a join requests r on r.id = a.request_id where ${inAccount(account)}`;

/** Longest unpaid first, then those that are not yet delivered. */
export const findUnpaid = (tx, account, { show, cursor, limit }, today) =>
  run(
    tx,
    sql`${jobsOf(account)} and ${show === 'overdue' ? isDueBy(addDays(today, -1)) : IS_UNSETTLED}
      ${when(
        cursor,
        sql`and (coalesce(a.earned_on, 'infinity'), a.seq) > (
          (select coalesce(earned_on, 'infinity') from awards
            where shipper_company_id = ${account.shipperId} and seq = ${below(cursor)}),
          ${below(cursor)})`,
      )}
      order by coalesce(a.earned_on, 'infinity'), a.seq limit ${limit + 1}`,
  );

export const findPaid = (tx, account, { cursor, limit }) =>
  run(
    tx,
    sql`${jobsOf(account)} and a.cost = a.paid and a.cost > 0
      and a.seq < ${below(cursor)} order by a.seq desc limit ${limit + 1}`,
  );
