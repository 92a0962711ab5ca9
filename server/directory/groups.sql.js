import { first, run, sql, when } from '../db/sql.js';
import { hasWords, pageByName } from './byName.sql.js';
import { membersOf } from './transporters.sql.js';

const standing = (shipperId) =>
  sql`from groups r where r.shipper_company_id = ${shipperId} and r.deleted_at is null`;

export function findGroups(tx, shipperId, { q, ...page }) {
  const rows = sql`${standing(shipperId)} ${when(q, q && sql`and ${hasWords(sql`r.name`, q)}`)}`;
  return pageByName(tx, { rows, namedIn: sql`groups` }, page);
}

export const findGroupsById = (tx, shipperId, ids) =>
  run(
    tx,
    sql`with named as materialized (select * from groups where id = any(${ids}::uuid[]))
        select * from named where shipper_company_id = ${shipperId} and deleted_at is null
        order by lower(name), id`,
  );

export const summariseGroup = (tx, shipperId, id, { now, brief }) =>
  first(
    run(
      tx,
      sql`select count(*) as member_count,
            coalesce((array_agg(name order by lower(name)))[1:3], '{}') as first_names
            ${when(!brief, sql`, coalesce(array_agg(id::text order by lower(name), id), '{}') as member_ids`)}
          ${membersOf(shipperId, [id], { now, columns: sql`c.id, r.name` })}`,
    ),
  );

export const emptyGroup = (tx, id) =>
  tx.query(
    `update transporter_links set group_ids = array_remove(group_ids, $1::uuid)
     where group_ids && array[$1::uuid]`,
    [id],
  );

export const findGroupsNamed = (tx, shipperId, names) =>
  run(
    tx,
    sql`select r.* ${standing(shipperId)}
        and lower(r.name) = any(array(select lower(unnest(${names}::text[])))) order by r.id`,
  );
