export const findIdempotencyRecords = (tx, userIds, keys) =>
  tx.query(
    `select found.* from unnest($1::uuid[], $2::text[]) wanted (user_id, key),
     lateral (
       select * from idempotency_records where user_id = wanted.user_id and key = wanted.key limit 1
     ) found`,
    [userIds, keys],
  );

/** Waits for a transaction that is storing the same key, and then leaves its record alone. */
export const insertUnlessKeyIsUsed = (tx, { userId, key, fingerprint, now }) =>
  tx.query(
    `insert into idempotency_records (user_id, key, fingerprint, result, created_at)
     values ($1, $2, $3, '{}', $4) on conflict do nothing`,
    [userId, key, fingerprint, now],
  );

/** Deletes some of the old ones, so that no call waits long behind it, and gives a row for each. */
export const forgetIdempotencyRecords = (db, before) =>
  db.query(
    `delete from idempotency_records where ctid = any(array(
       select ctid from idempotency_records where created_at < $1 order by created_at limit 1000
     )) returning 1`,
    [before],
  );
