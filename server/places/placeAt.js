import { ensure } from '#domain/errors.js';
import { placeOfTown } from '#domain/place.js';
import { placeById, searchPlaces } from './index.js';

/** An address as typed, beside the town that it is in. */
export function placeAt({ placeId, text }, field) {
  const town = placeById(placeId);
  ensure(town, 'unknown_place', { field });
  return { text: text || town.name, ...placeOfTown(town) };
}

/** The towns that a search may mean by an old name or another spelling. */
export function placeIdsNamed(text) {
  const isNumber = !text || /^[#\d\s]+$/.test(text);
  return isNumber ? [] : searchPlaces(text, 1).map(({ id }) => id);
}
