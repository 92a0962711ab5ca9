import { ensure } from '#domain/errors.js';
import { LIMITS } from '#domain/limits.js';

export const first = async (rows) => (await rows)[0];

class Fragment {
  constructor(strings, values) {
    this.strings = strings;
    this.values = values;
  }

  render(params) {
    return this.strings.reduce((text, string, index) => {
      const value = this.values[index - 1];
      return (
        text +
        (value instanceof Fragment ? value.render(params) : `$${params.push(value)}`) +
        string
      );
    });
  }
}

/** SQL with optional parts. A value always becomes a parameter; only another `sql` becomes text. */
export const sql = (strings, ...values) => new Fragment(strings, values);

/** The fragment if the filter is given, or else nothing. */
export const when = (filter, fragment) => (filter ? fragment : sql``);

/** Hides the list's length. Told of a short one, PostgreSQL would plan the query anew each time. */
export const idList = (ids) => sql`(select ${ids}::uuid[])::uuid[]`;

export function run(tx, fragment) {
  const params = [];
  const text = fragment.render(params);
  return tx.query(text, params);
}

export const countUpToCap = async (tx, rows) =>
  (
    await first(
      run(tx, sql`select count(*) from (select 1 ${rows} limit ${LIMITS.countCap}) capped`),
    )
  ).count;

/** A LIKE pattern in which the user's `%`, `_` and `\` are plain text. */
export const containing = (text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** A cursor over a column of whole numbers, for lists that run from the highest down. */
export function below(cursor) {
  if (cursor === undefined) return Number.MAX_SAFE_INTEGER;
  ensure(/^\d{1,15}$/.test(cursor), 'invalid', { field: 'cursor' });
  return Number(cursor);
}

/** Turns `limit + 1` rows into a page. */
export function pageOf(rows, limit, cursorOf) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(cursorOf(items.at(-1))) : null };
}

export const wholeList = (items) => ({ items, nextCursor: null });
