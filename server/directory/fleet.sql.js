export const findTrucks = (tx, companyId) =>
  tx.query('select * from trucks where company_id = $1 and deleted_at is null order by number', [
    companyId,
  ]);

export const findDrivers = (tx, companyId) =>
  tx.query(
    'select * from drivers where company_id = $1 and deleted_at is null order by lower(name), id',
    [companyId],
  );
