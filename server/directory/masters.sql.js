import { first } from '../db/sql.js';

// `table` is 'products' or 'consignees'.

const REFERENCE = { products: 'product_id', consignees: 'consignee_id' };

export const findMasters = (tx, table, companyId) =>
  tx.query(
    `select * from ${table} where company_id = $1 and merged_into is null order by lower(name), id`,
    [companyId],
  );

/** The share lock makes a merge wait, so that it finds the request that is being saved. */
export const holdMaster = (tx, table, companyId, id) =>
  first(
    tx.query(`select * from ${table} where id = $1 and company_id = $2 for share`, [id, companyId]),
  );

/** Points the duplicate, those merged into it before, and their requests at the keeper. */
export async function repointToKeeper(tx, table, { companyId, duplicateId, keeperId }) {
  const column = REFERENCE[table];
  await tx.query(
    `update ${table} set merged_into = $3 where company_id = $1 and $2 in (id, merged_into)`,
    [companyId, duplicateId, keeperId],
  );
  const moved = await tx.query(
    `update requests set ${column} = $3 where company_id = $1 and ${column} = $2 returning id`,
    [companyId, duplicateId, keeperId],
  );
  return moved.length;
}
