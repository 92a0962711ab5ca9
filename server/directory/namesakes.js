import { simplify } from '#domain/typed/plain.js';
import { findPhones } from './transporters.sql.js';

const DIGITS_SHOWN = 5;

/**
 * A shipper's transporters, each `{ id, name }`. Two of one name get the end of their phone after
 * it, so that the wrong one is not awarded or paid.
 */
export async function withNamesakesApart(tx, transporters) {
  const counts = new Map();
  const keys = transporters.map(({ name }) => simplify(name));
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  const namesakeIds = transporters.filter((_, at) => counts.get(keys[at]) > 1).map(({ id }) => id);
  if (namesakeIds.length === 0) return transporters;

  const phones = new Map((await findPhones(tx, namesakeIds)).map(({ id, phone }) => [id, phone]));
  return transporters.map((one) => {
    const ending = phones.get(one.id)?.slice(-DIGITS_SHOWN);
    return ending ? { ...one, name: `${one.name} (${ending})` } : one;
  });
}

/** The same for a tender's seats, which it renames. For reads only. */
export async function tellSeatsApart(tx, { seats }) {
  const named = [...seats].map(([id, { transporterName: name }]) => ({ id, name }));
  for (const { id, name } of await withNamesakesApart(tx, named))
    seats.get(id).transporterName = name;
}
