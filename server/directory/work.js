// What takes too long on a long list for the thread that takes calls. See worker.js.
import { likelyDuplicates, likelyPairs } from '#domain/typed/text.js';

export { readImport } from './imports/read.js';

const MOST_OFFERED = 3;

/** A few of `[id]` for those like `name`, or without one `[id of a duplicate, of its original]`. */
export function likelyAmong({ records, name }) {
  const likely = name
    ? likelyDuplicates(name, records).map(({ id }) => [id])
    : likelyPairs(records).map(([original, duplicate]) => [duplicate.id, original.id]);
  return likely.slice(0, MOST_OFFERED);
}
