import { below, countUpToCap, run, sql } from '../db/sql.js';
import { inAccount, PARTY_NAMES } from './parts.sql.js';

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
