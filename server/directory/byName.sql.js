import { id as idSchema } from '#domain/schemas/fields.js';
import { ensure } from '#domain/errors.js';
import { simplify } from '#domain/typed/plain.js';
import { containing, countUpToCap, pageOf, run, sql, when } from '../db/sql.js';

/** Whether `text` holds every word of the search. */
export const hasWords = (text, q) =>
  sql`${text} ilike all(${q.split(/\s+/).map(containing)}::text[])`;

/** The digits of a search for a phone, or nothing if it is not one. */
export const digitsIn = (q) => /^\d{3,}$/.exec(simplify(q).replace(/[ +-]/g, ''))?.[0].slice(-10);

/**
 * A page by name, with the `count` on the first. `rows` is a `from … where …` over a table called
 * `r`. The cursor is the last row's id, whose name is looked up in `namedIn`.
 */
export async function pageByName(tx, list, { cursor, limit }) {
  const { columns = sql`r.*`, id = sql`r.id`, rows, namedIn } = list;
  ensure(!cursor || idSchema.safeParse(cursor).success, 'invalid', { field: 'cursor' });
  const last = sql`(select lower(name) from ${namedIn} where id = ${cursor})`;
  const rest = when(cursor, sql`and (lower(r.name), ${id}) > (${last}, ${cursor}::uuid)`);
  const [found, count] = await Promise.all([
    run(
      tx,
      sql`select ${columns} ${rows} ${rest} order by lower(r.name), ${id} limit ${limit + 1}`,
    ),
    cursor ? undefined : countUpToCap(tx, rows),
  ]);
  return { ...pageOf(found, limit, (row) => row.id), count };
}
