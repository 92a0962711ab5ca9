export const findIdempotencyRecords = (tx, userIds, keys) =>
  tx.query(
    `select found.* from unnest($1::uuid[], $2::text[]) wanted (user_id, key),
     lateral (
       select * from idempotency_records where user_id = wanted.user_id and key = wanted.key limit 1
     ) found`,
    [userIds, keys],
  );

export const forgetIdempotencyRecords = (db, before) =>
  db.query('delete from idempotency_records where created_at < $1', [before]);
