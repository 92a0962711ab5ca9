import { isShipper } from '#domain/access.js';
import { idList, run, sql } from './sql.js';

// Of a shipper's transporters, two of one name get the end of their phone after it, so that the
// wrong one is not awarded or paid. A transporter is never shown this, since it tells of a rival.

const DIGITS_SHOWN = 5;

/** Of a transporter's company `c`: its owner's, or the invited one until it joins. */
export const PHONE_OF_COMPANY = sql`coalesce(c.invited_phone, (
  select phone from users where company_id = c.id and removed_at is null
  order by is_founder desc, created_at limit 1
))`;

/** By id, the name to show for each of these transporters that has a namesake. */
async function findNamesApart(tx, shipperId, ids) {
  // Asked for equal names, the planner works out the key of every one of a short list, for each id.
  const rows = await run(
    tx,
    sql`select c.id, c.name, right(${PHONE_OF_COMPANY}, ${DIGITS_SHOWN}) as ending
      from unnest(${idList([...new Set(ids)])}) asked (id),
        lateral (select *, name_key(name) as key from companies where id = asked.id offset 0) c
      where (
        select bool_or(name_key(name) = c.key and transporter_company_id <> c.id) from (
          select * from transporter_links where shipper_company_id = ${shipperId}
            and name_key(name) >= c.key order by name_key(name) limit 2
        ) nearest
      )`,
  );
  return new Map(rows.map(({ id, name, ending }) => [id, ending ? `${name} (${ending})` : name]));
}

const renaming = (idField, nameField) =>
  async function withNamesApart({ tx, viewer }, rows) {
    if (!isShipper(viewer) || rows.length === 0) return rows;
    const ids = rows.map((row) => row[idField]).filter(Boolean);
    const names = await findNamesApart(tx, viewer.companyId, ids);
    return rows.map((row) =>
      names.has(row[idField]) ? { ...row, [nameField]: names.get(row[idField]) } : row,
    );
  };

/** For records that name a transporter: awards, bills, claims and transfers. */
export const withNamesApart = renaming('transporterCompanyId', 'transporterName');

/** For the companies themselves, each `{ id, name }`. */
export const partnersApart = renaming('id', 'name');

/** Renames a tender's seats. */
export async function tellSeatsApart(tx, { request, seats }) {
  for (const [id, name] of await findNamesApart(tx, request.companyId, [...seats.keys()])) {
    seats.get(id).transporterName = name;
  }
}
