import { ensure } from '../../domain/errors.js';
import { placeById, searchPlaces } from '../places/index.js';

/** An address as typed, beside the town that it is in. */
export function placeAt({ placeId, text }, field) {
  const town = placeById(placeId);
  ensure(town, 'unknown_place', { field });
  const { name, nameHi, state, stateHi, lat, lon } = town;
  return {
    text: text || name,
    placeId: town.id,
    town: name,
    townHi: nameHi,
    state,
    stateHi,
    lat,
    lon,
  };
}

/** The towns that a search may mean by an old name or another spelling. */
export function placeIdsNamed(text) {
  const isNumber = !text || /^[#\d\s]+$/.test(text);
  return isNumber ? [] : searchPlaces(text, 1).map(({ id }) => id);
}
