import pg from 'pg';

import { VERSION_TABLE } from '../db/migrate.js';

// Tables are read from the catalogue, so that a new one is backed up without a change here.
// Values travel as PostgreSQL's own text, which both engines read back exactly.

const ROWS_PER_PART = 2000;

const TABLES = `select c.relname::text as name,
    json_agg(json_build_object(
      'name', a.attname,
      'type', format_type(a.atttypid, a.atttypmod),
      'sequence', pg_get_serial_sequence(c.oid::regclass::text, a.attname)
    ) order by a.attnum) as columns
  from pg_class c
  join pg_attribute a on a.attrelid = c.oid
  where c.relnamespace = (select oid from pg_namespace where nspname = current_schema())
    and c.relkind = 'r' and c.relpersistence = 'p' and c.relname <> all($1)
    and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
  group by c.relname
  order by c.relname`;

const quoted = ({ name }) => pg.escapeIdentifier(name);

export const listTables = (tx) => tx.query(TABLES, [[VERSION_TABLE, 'uptime']]);

export async function countRows(tx, table) {
  const [{ count }] = await tx.query(`select count(*) from ${quoted(table)}`);
  return count;
}

/** Yields a table as JSON texts of the form `{ columns, rows }`. */
export async function* readParts(tx, table) {
  const values = table.columns.map((column) => `${quoted(column)}::text`);
  const columns = JSON.stringify(table.columns.map(({ name }) => name));
  await tx.script(`declare part no scroll cursor for
    select to_json(array[${values}])::text as line from ${quoted(table)}`);
  for (;;) {
    const rows = await tx.query(`fetch ${ROWS_PER_PART} from part`);
    if (rows.length === 0) break;
    const lines = rows.map(({ line }) => line).join(',\n');
    yield { count: rows.length, json: `{"columns":${columns},"rows":[\n${lines}\n]}` };
  }
  await tx.script('close part');
}

export async function writePart(tx, table, { columns: names, rows }) {
  const columns = names.map((name) => {
    const column = table.columns.find((known) => known.name === name);
    if (!column) throw new Error(`${table.name} has no column ${name}`);
    return column;
  });
  const values = columns.map(({ type }, index) => `(line ->> ${index})::${type}`);
  await tx.query(
    `insert into ${quoted(table)} (${columns.map(quoted)}) overriding system value
     select ${values} from jsonb_array_elements($1::text::jsonb) as line`,
    [JSON.stringify(rows)],
  );
}

/** Makes new rows number on from the restored ones. */
export async function advanceSequences(tx, table) {
  for (const column of table.columns.filter(({ sequence }) => sequence)) {
    await tx.query(`select setval($1::regclass, max(${quoted(column)})) from ${quoted(table)}`, [
      column.sequence,
    ]);
  }
}
