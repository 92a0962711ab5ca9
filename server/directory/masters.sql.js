import { first, run, sql, when } from '../db/sql.js';
import { hasWords, pageByName } from './byName.sql.js';

// `table` is 'products' or 'consignees'.

const TABLES = { products: sql`products`, consignees: sql`consignees` };
const REFERENCE = { products: 'product_id', consignees: 'consignee_id' };

const unmerged = (table, companyId) =>
  sql`from ${TABLES[table]} r where r.company_id = ${companyId} and r.merged_into is null`;

/** A consignee is also found by its address, and by its town if that is among `placeIds`. */
export function findMasters(tx, table, companyId, { q, placeIds, ...page }) {
  const matches = () =>
    table === 'products'
      ? hasWords(sql`r.name`, q)
      : sql`(${hasWords(sql`concat_ws(' ', r.name, r.address, r.place_id)`, q)} or r.place_id = any(${placeIds}::text[]))`;
  const rows = sql`${unmerged(table, companyId)} ${when(q, q && sql`and ${matches()}`)}`;
  return pageByName(tx, { rows, namedIn: TABLES[table] }, page);
}

export const findMasterNames = (tx, table, companyId) =>
  run(
    tx,
    sql`select r.id, r.name ${when(table === 'consignees', sql`, r.place_id`)} ${unmerged(table, companyId)}`,
  );

export const findMastersById = (tx, table, companyId, ids) =>
  run(tx, sql`select r.* ${unmerged(table, companyId)} and r.id = any(${ids}::uuid[])`);

/** Merged ones too, so that a duplicate does not come back with the next import. */
export const findMastersNamed = (tx, table, companyId, records) =>
  tx.query(
    `select r.* from (select distinct lower(unnest($2::text[])) as name) wanted, lateral (
       select * from ${table} where company_id = $1 and lower(name) = wanted.name offset 0
     ) r`,
    [companyId, records.map(({ name }) => name)],
  );

/** The share lock makes a merge wait, so that it finds the request that is being saved. */
export const holdMaster = (tx, table, companyId, id) =>
  first(
    tx.query(`select * from ${table} where id = $1 and company_id = $2 for share`, [id, companyId]),
  );

/** Points the duplicate, those merged into it before, and their requests at the keeper. */
export async function repointToKeeper(tx, table, companyId, { duplicateId, keeperId }) {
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
