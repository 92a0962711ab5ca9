import { mayBeSamePlace } from '#domain/consignees.js';
import { simplify } from '#domain/typed/plain.js';

const byName = ({ name }) => simplify(name);

/** One whose town is in doubt is the saved one that is in any of the towns that it may mean. */
function isSameConsignee(saved, record) {
  if (!record.fault) return mayBeSamePlace(saved, record);
  const isOffered = record.fault.params.towns.some(({ id }) => id === saved.placeId);
  return isOffered || simplify(saved.address) === simplify(record.address);
}

const SAMENESS = {
  consignees: { keyOf: byName, isSame: isSameConsignee },
  products: { keyOf: byName },
  transporters: { keyOf: ({ phone }) => phone },
  trucks: { keyOf: ({ number }) => number },
  drivers: { keyOf: ({ phone }) => phone },
};

/** A set of records of one kind, in which `find` gives the one that a record is the same as. */
export function recordSet(kind, records = []) {
  const { keyOf, isSame = () => true } = SAMENESS[kind];
  const shelves = new Map();
  function add(record) {
    const key = keyOf(record);
    if (!shelves.get(key)?.push(record)) shelves.set(key, [record]);
  }
  records.forEach(add);
  return { add, find: (record) => shelves.get(keyOf(record))?.find((one) => isSame(one, record)) };
}
