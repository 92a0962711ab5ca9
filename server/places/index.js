import { createSearch } from './search.js';
import { readTowns } from './towns.js';

const USUAL_LIMIT = 10;

// Each is made at first use, so that the server starts without them.
let towns;
let search;
let placeOfId;

/** Towns for a name, a PIN or a whole address, in English or Hindi, best first. */
export function searchPlaces(query, limit = USUAL_LIMIT) {
  towns ??= readTowns();
  search ??= createSearch(towns);
  return search(query ?? '').slice(0, limit);
}

/** The place, or undefined when no town has that id. */
export function placeById(id) {
  towns ??= readTowns();
  placeOfId ??= new Map(towns.map(({ place }) => [place.id, place]));
  return placeOfId.get(id);
}
