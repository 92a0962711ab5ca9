// Prints the town search's accuracy and speed. Run it with `node scripts/data/places/trial.js`.
import { readFileSync } from 'node:fs';
import { groupBy } from '#domain/lists.js';
import { searchPlaces } from '../../../server/places/index.js';
import { rowsOf } from '../../../server/places/towns.js';
import { median } from './median.js';

function timedSearch(query) {
  const start = performance.now();
  const ids = searchPlaces(query, 5).map((place) => place.id);
  return { ids, ms: performance.now() - start };
}

console.log(`First search, which builds the index: ${timedSearch('a').ms.toFixed(0)} ms`);

const rows = rowsOf(readFileSync(new URL('trialQueries.tsv', import.meta.url), 'utf8'));
const results = rows.map(([kind, query, meant]) => ({ kind, query, meant, ...timedSearch(query) }));
const isFirst = ({ ids, meant }) => ids[0] === meant;

for (const { query, meant, ids } of results.filter((result) => !isFirst(result))) {
  console.log(`Missed ${query}: meant ${meant}, got ${ids.join(', ')}`);
}
console.table(
  [...groupBy(results, ({ kind }) => [kind, 'All'])].map(([kind, group]) => ({
    kind,
    queries: group.length,
    first: group.filter(isFirst).length,
    inFirstFive: group.filter(({ ids, meant }) => ids.includes(meant)).length,
    medianMs: median(group.map(({ ms }) => ms)).toFixed(1),
  })),
);
