/** Like Map.groupBy, which Node 20 lacks, but an item may have several keys. */
export function groupBy(items, keysOf) {
  const groups = new Map();
  for (const item of items) {
    for (const key of new Set(keysOf(item))) {
      if (groups.has(key)) groups.get(key).push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

/** The total of a count over rows, some of which may lack it. Money is added with `sum`. */
export const tally = (rows, name) => rows.reduce((total, row) => total + (row[name] ?? 0), 0);
