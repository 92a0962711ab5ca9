import { first } from '../db/sql.js';

/** Stores the code unless one was sent after `notSince`; gives the time of the one that stands. */
export async function storeSignInCode(tx, { phone, codeHash, sentAt, notSince }) {
  const stored = await first(
    tx.query(
      `insert into sign_in_codes as old (phone, code_hash, sent_at) values ($1, $2, $3)
       on conflict (phone) do update set code_hash = $2, sent_at = $3, wrong_tries = 0
       where old.sent_at <= $4 returning phone`,
      [phone, codeHash, sentAt, notSince],
    ),
  );
  return stored ? { stored: true } : { stored: false, ...(await lockSignInCode(tx, phone)) };
}

export const lockSignInCode = (tx, phone) =>
  first(tx.query('select * from sign_in_codes where phone = $1 for update', [phone]));

export const countWrongTry = (tx, phone) =>
  tx.query('update sign_in_codes set wrong_tries = wrong_tries + 1 where phone = $1', [phone]);

export const deleteSignInCode = (tx, phone, codeHash) =>
  tx.query('delete from sign_in_codes where phone = $1 and code_hash = $2', [phone, codeHash]);

export const forgetSignInCodes = (db, sentBefore) =>
  db.query('delete from sign_in_codes where sent_at < $1', [sentBefore]);

export const lockSession = (tx, id) =>
  first(tx.query('select * from sessions where id = $1 for update', [id]));

export const findOpenSessions = (tx, userId) =>
  tx.query('select * from sessions where user_id = $1 and ended_at is null', [userId]);
