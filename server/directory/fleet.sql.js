// `table` and `column` are names from our own code.
const ORDER = { trucks: 'number', drivers: 'lower(name), id' };
const standing = (table) => `select * from ${table} where company_id = $1 and deleted_at is null`;

export const findFleet = (tx, table, companyId) =>
  tx.query(`${standing(table)} order by ${ORDER[table]}`, [companyId]);

/** Those that have the same `column` as any of the records. */
export const findTwins = (tx, table, companyId, column, records) =>
  tx.query(`${standing(table)} and ${column} = any($2::text[])`, [
    companyId,
    records.map((record) => record[column]),
  ]);
