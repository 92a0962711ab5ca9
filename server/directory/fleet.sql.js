export const findTrucks = (tx, companyId) =>
  tx.query('select * from trucks where company_id = $1 and deleted_at is null order by number', [
    companyId,
  ]);

export const findDrivers = (tx, companyId) =>
  tx.query(
    'select * from drivers where company_id = $1 and deleted_at is null order by lower(name), id',
    [companyId],
  );

/** `table` and `column` are names from our own code. */
export const findByKey = (tx, table, companyId, column, keys) =>
  tx.query(
    `select * from ${table} where company_id = $1 and ${column} = any($2::text[]) and deleted_at is null`,
    [companyId, keys],
  );
