const columnNames = new Map();

function columnOf(key) {
  if (!columnNames.has(key)) {
    columnNames.set(
      key,
      key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
    );
  }
  return columnNames.get(key);
}

function assignColumns(target, values) {
  for (const key in values) target[columnOf(key)] = values[key] ?? null;
  return target;
}

const quoted = (column) => `"${column}"`;
const rowsOf = (table) => `json_populate_recordset(null::${table}, $1::text::json)`;

function insertRows(tx, table, columns, rows) {
  const list = columns.map(quoted).join();
  return tx.query(`insert into ${table} (${list}) select ${list} from ${rowsOf(table)}`, [
    JSON.stringify(rows),
  ]);
}

function updateRows(tx, table, columns, rows) {
  const settings = columns
    .filter((column) => column !== 'id')
    .map((column) => `${quoted(column)} = new.${quoted(column)}`);
  return tx.query(
    `update ${table} old set ${settings} from ${rowsOf(table)} new
     where old.id = new.id and old.id = any($2::uuid[])`,
    [JSON.stringify(rows), rows.map(({ id }) => id)],
  );
}

/** One statement for all the rows of a table that set the same columns. */
function writeAll(tx, pending, write) {
  const groups = new Map();
  for (const { table, row } of pending) {
    const columns = Object.keys(row);
    const key = `${table} ${columns}`;
    if (!groups.has(key)) groups.set(key, { table, columns, rows: [] });
    groups.get(key).rows.push(row);
  }
  return [...groups.values()].map(({ table, columns, rows }) => write(tx, table, columns, rows));
}

/** Inserts and updates, held back so that a whole transaction's rows go out in one round trip. */
export class StagedRows {
  #inserts = [];
  #updates = [];
  #rowsById = new Map();
  count = 0;

  insert(table, values) {
    this.#stage(this.#inserts, table, assignColumns({}, values));
  }

  update(table, id, patch) {
    const row = this.#rowsById.get(id) ?? this.#stage(this.#updates, table, { id });
    assignColumns(row, patch);
    this.count += 1;
  }

  #stage(pending, table, row) {
    pending.push({ table, row });
    if (row.id) this.#rowsById.set(row.id, row);
    this.count += 1;
    return row;
  }

  /** Updates go first: a quote must stop being the latest before its successor is inserted. */
  flush(tx) {
    return [...writeAll(tx, this.#updates, updateRows), ...writeAll(tx, this.#inserts, insertRows)];
  }
}
