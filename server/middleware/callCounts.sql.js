/** Adds one call for each key given, and answers with each key's count in its current window. */
export const countCalls = (db, keys, { now, resetsAt }) =>
  db.query(
    `insert into call_counts as old (key, calls, resets_at)
     select key, count(*), $3 from unnest($1::text[]) key group by key order by key
     on conflict (key) do update set
       calls = excluded.calls + case when old.resets_at > $2 then old.calls else 0 end,
       resets_at = case when old.resets_at > $2 then old.resets_at else $3 end
     returning key, calls, resets_at`,
    [keys, now, resetsAt],
  );

export const forgetCallCounts = (db, now) =>
  db.query('delete from call_counts where resets_at < $1', [now]);
