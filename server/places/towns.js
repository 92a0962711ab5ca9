import { readFileSync } from 'node:fs';
import { STATES } from './states.js';

export const TOWNS_FILE = new URL('towns.tsv', import.meta.url);

const STATE_OF_ID_ENDING = new Map(STATES.map((state) => [state.code.toLowerCase(), state]));

export const rowsOf = (text) =>
  text
    .split(/\r?\n/)
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split('\t'));

const listOf = (cell) => (cell ? cell.split('|') : []);

/** Every town, most important first. `weight` is roughly the logarithm of its population. */
export function readTowns() {
  const rows = rowsOf(readFileSync(TOWNS_FILE, 'utf8'));
  return rows.map(([id, name, nameHi, lat, lon, weight, knownAs, otherSpellings, pins]) => {
    const state = STATE_OF_ID_ENDING.get(id.slice(-2));
    return {
      place: Object.freeze({
        id,
        name,
        nameHi: nameHi || null,
        state: state.name,
        stateHi: state.nameHi,
        lat: Number(lat),
        lon: Number(lon),
      }),
      weight: Number(weight),
      // A namesake's district, in brackets, is not part of what people type.
      names: [name.replace(/ \(.*/, ''), ...listOf(nameHi), ...listOf(knownAs)],
      otherSpellings: listOf(otherSpellings),
      pins: listOf(pins).map(Number),
    };
  });
}
