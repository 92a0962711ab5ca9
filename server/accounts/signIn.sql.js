import { first } from '../db/sql.js';

/** Locks the phone's row, which is made first if there is none. */
export const lockPhone = (tx, phone, now) =>
  first(
    tx.query(
      `insert into sign_in_codes (phone, sent_at) values ($1, $2)
       on conflict (phone) do update set phone = $1 returning *`,
      [phone, now],
    ),
  );

export const lockSignInCode = (tx, phone) =>
  first(tx.query('select * from sign_in_codes where phone = $1 for update', [phone]));

export const storeSignInCode = (tx, { phone, codeHash, sentAt, sentTimes, wrongTimes }) =>
  tx.query(
    `update sign_in_codes set code_hash = $2, sent_at = $3, sent_times = $4, wrong_times = $5,
       wrong_tries = 0, receipt_hash = null
     where phone = $1`,
    [phone, codeHash, sentAt, sentTimes, wrongTimes],
  );

export const countWrongTry = (tx, phone, now) =>
  tx.query(
    `update sign_in_codes
     set wrong_tries = wrong_tries + 1, wrong_times = wrong_times || $2::timestamptz where phone = $1`,
    [phone, now],
  );

export const useUpSignInCode = (tx, phone, receiptHash) =>
  tx.query('update sign_in_codes set code_hash = null, receipt_hash = $2 where phone = $1', [
    phone,
    receiptHash,
  ]);

/** `sentTimes` is what should stay counted against the phone. */
export const dropSignInCode = (db, { phone, codeHash, sentTimes }) =>
  db.query(
    'update sign_in_codes set code_hash = null, sent_times = $3 where phone = $1 and code_hash = $2',
    [phone, codeHash, sentTimes],
  );

export const forgetSignInCodes = (db, before) =>
  db.query('delete from sign_in_codes where sent_at < $1 and $1 > all(wrong_times)', [before]);

export const lockSession = (tx, id) =>
  first(tx.query('select * from sessions where id = $1 for update', [id]));

export const findOpenSessions = (tx, userId) =>
  tx.query('select * from sessions where user_id = $1 and ended_at is null', [userId]);
