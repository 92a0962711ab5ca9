import { setTimeout as sleep } from 'node:timers/promises';

import pLimit from 'p-limit';

import { queuesByKey } from '../queues.js';
import { first, run, sql, when } from './sql.js';

const ROWS_PER_SLICE = 1000;
const LONGEST_REST_MS = 50;

// Fewer than PostgreSQL's pool holds, so that reports never take a quote's connection.
const LANES = { embedded: 1, postgres: 4 };

/**
 * Gives the `tx` of a read whose work grows with history. It is no snapshot: each query goes by
 * itself, and companies take turns, so another call waits for one query at most.
 */
export function createHeavyReads({ db, config: { rowsPerSlice } }) {
  const lanes = LANES[db.engine] ?? 1;
  const lane = pLimit(lanes);
  const companies = queuesByKey(Math.ceil(lanes / 2));

  /** A call needs the embedded engine several times, so one that had to wait gets time to finish. */
  async function queryAndRest(text, params, answer) {
    const startedAt = performance.now();
    const rows = db.query(text, params);
    const { turnsAsked } = db;
    answer(rows);
    await Promise.allSettled([rows]);
    if (db.turnsAsked === turnsAsked) return;
    await sleep(Math.min(performance.now() - startedAt, LONGEST_REST_MS));
  }

  const enqueue = (companyId, task) => companies.run(companyId, () => lane(task));

  return (companyId) => ({
    rowsPerSlice,
    query: (text, params) =>
      new Promise((answer, fail) =>
        enqueue(companyId, () => queryAndRest(text, params, answer)).catch(fail),
      ),
  });
}

/**
 * Runs `read(slice)` over `rows` (`from … where …`) a stretch of the column `by` at a time, where
 * `slice` is the condition for that stretch. Gives all the rows read. An index must serve `rows` in
 * the order of `by`, which is never null. `size` is how many of them make a slice.
 */
export async function inSlices(tx, { rows, by, size = ROWS_PER_SLICE }, read) {
  const last = (tx.rowsPerSlice ?? size) - 1;
  async function slicesFrom(start) {
    const fromStart = start ? sql`${by} > ${start.key}` : sql`true`;
    // A plan made for the average company sorts all of a large one's rows, for every slice.
    const next = sql`/* plan afresh */ select ${by}::text as key ${rows} and ${fromStart}
      order by ${by} offset ${last} limit 1`;
    const end = await first(run(tx, next));
    const [slice, later] = await Promise.all([
      read(sql`${fromStart} ${when(end, sql`and ${by} <= ${end?.key}`)}`),
      end ? slicesFrom(end) : [],
    ]);
    return [slice, ...later];
  }
  return (await slicesFrom()).flat();
}

/** Joins the rows of slices that share a key. `joiners` gives each figure's `(a, b) => total`. */
export function joinSlices(rows, keyOf, joiners) {
  const joined = new Map();
  for (const row of rows) {
    const earlier = joined.get(keyOf(row));
    if (!earlier) joined.set(keyOf(row), { ...row });
    else for (const name in joiners) earlier[name] = joiners[name](earlier[name], row[name]);
  }
  return [...joined.values()];
}

export const plus = (a, b) => a + b;

/** For a query that gives one row of counts. */
export async function countInSlices(tx, slicing, query) {
  const rows = await inSlices(tx, slicing, (slice) => run(tx, query(slice)));
  const totalOf = (name) => rows.reduce((total, row) => total + row[name], 0);
  return Object.fromEntries(Object.keys(rows[0]).map((name) => [name, totalOf(name)]));
}
