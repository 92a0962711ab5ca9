import { ensure } from '#domain/errors.js';
import { placeOfTown } from '#domain/place.js';
import { createSearch } from './search.js';
import { readTowns } from './towns.js';
import { createTownsByWord } from './townsByWord.js';

const USUAL_LIMIT = 10;

// Each is made at first use, so that the server starts without them.
let towns;
let search;
let placeOfId;
let townsByWord;

/** What a name, a PIN or a whole address says of its town, in English or Hindi. See search.js. */
export function readTownOf(query, options) {
  towns ??= readTowns();
  search ??= createSearch(towns);
  return search(query ?? '', options);
}

/** The towns that it may mean, best first. One that can be taken without asking `isCertain`. */
export function searchPlaces(query, limit = USUAL_LIMIT) {
  const { places, certain } = readTownOf(query);
  return places.slice(0, limit).map((one) => (one === certain ? { ...one, isCertain: true } : one));
}

/** The ids of the towns that one word of a list's search names, also by an old name, or begins. */
export function placeIdsOfWord(word) {
  towns ??= readTowns();
  townsByWord ??= createTownsByWord(towns);
  return townsByWord(word);
}

/** The place, or undefined when no town has that id. */
export function placeById(id) {
  towns ??= readTowns();
  placeOfId ??= new Map(towns.map(({ place }) => [place.id, place]));
  return placeOfId.get(id);
}

/** An address as typed, beside the town that it is in. */
export function placeAt({ placeId, text }, field) {
  const town = placeById(placeId);
  ensure(town, 'unknown_place', { field });
  return { text: text || town.name, ...placeOfTown(town) };
}
