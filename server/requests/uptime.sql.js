import { EVER } from '#domain/outage.js';

/** A database with no requests has had no outage that could matter. */
export const saveStretch = (db, { id, previousId, now, waiting }) =>
  db.query(
    `with ended as (update uptime set is_running = false where id = $2 and is_running),
     own as (
       insert into uptime (id, started_at, heard_until, waiting, is_running)
       values ($1, case when exists (select from requests) then $3 else $5::timestamptz end, $3, $4, true)
       on conflict (id) do update set heard_until = $3, waiting = $4
       returning *
     )
     select * from own union all select * from uptime where id <> $1`,
    [id, previousId, now, JSON.stringify(waiting), EVER],
  );

export const endStretch = (db, id) =>
  db.query('update uptime set is_running = false where id = $1', [id]);

export const forgetStretches = (db, before) =>
  db.query('delete from uptime where heard_until < $1', [before]);
