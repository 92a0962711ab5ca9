import { ensure } from '#domain/errors.js';
import { placeOfTown } from '#domain/place.js';
import { placeById } from './index.js';

/** An address as typed, beside the town that it is in. */
export function placeAt({ placeId, text }, field) {
  const town = placeById(placeId);
  ensure(town, 'unknown_place', { field });
  return { text: text || town.name, ...placeOfTown(town) };
}
