const tablesOf = async (db, column) =>
  (
    await db.query(
      `select distinct table_name::text as name from information_schema.columns
       where table_schema = 'public' and column_name::text like $1`,
      [column],
    )
  ).map(({ name }) => name);

/** Gives a function whose answer changes whenever any row is added, changed or deleted. */
export async function changeDetector(db) {
  const tables = (await tablesOf(db, '%')).filter(
    (table) => !['call_counts', 'uptime'].includes(table),
  );
  const marks = tables.map(
    (table) =>
      `(select count(*) || ' ' || coalesce(sum(xmin::text::bigint), 0) from ${table}) as ${table}`,
  );
  return async () => (await db.query(`select ${marks}`))[0];
}

/** `{ kind, id }` of every record, where `kind` is its table. The two feeds are read as lists. */
export async function allRecords(db) {
  const feeds = ['audit_entries', 'notifications'];
  const tables = (await tablesOf(db, 'id')).filter((table) => !feeds.includes(table));
  return db.query(
    tables.map((table) => `select '${table}' as kind, id::text from ${table}`).join(' union all '),
  );
}
