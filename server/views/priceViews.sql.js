export const findPriceViewers = (tx, requestId) =>
  tx.query(
    `select u.id as user_id, u.name, u.role, v.first_at
     from price_views v join users u on u.id = v.user_id
     where v.request_id = $1 order by v.first_at, u.id`,
    [requestId],
  );

export const insertPriceViews = (db, userId, requestIds, now) =>
  db.query(
    `insert into price_views (request_id, user_id, first_at)
     select id, $1, $3 from unnest($2::uuid[]) id order by id on conflict do nothing`,
    [userId, requestIds, now],
  );
