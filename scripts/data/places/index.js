// Makes server/places/towns.tsv. Run it with `node scripts/data/places/index.js`.
import { writeFileSync } from 'node:fs';
import { spellingOf } from '../../../server/places/spelling.js';
import { TOWNS_FILE } from '../../../server/places/towns.js';
import { pinsByTown } from './pins.js';
import { readSources } from './sources.js';
import { makeTowns } from './towns.js';

const HEADER = [
  '# Made by scripts/data/places from GeoNames (CC BY 4.0). See docs/credits.md.',
  '# id, name, Hindi name, latitude, longitude, weight, well-known names, other spellings, PINs',
];

function rowOf({ id, name, nameHi = '', lat, lon, weight, knownAs = [], aliases }, pins = []) {
  const known = [name, nameHi, ...knownAs].map(spellingOf);
  const others = [...new Set(aliases.map(spellingOf))].filter((alias) => !known.includes(alias));
  const figures = [lat.toFixed(3), lon.toFixed(3), weight.toFixed(1)];
  const lists = [knownAs, others, pins].map((list) => list.join('|'));
  return [id, name, nameHi, ...figures, ...lists].join('\t').trimEnd();
}

const sources = await readSources();
const towns = makeTowns(sources);
const pins = pinsByTown(towns, sources.postOffices);
const rows = towns.map((town) => rowOf(town, pins.get(town)));
writeFileSync(TOWNS_FILE, `${[...HEADER, ...rows].join('\n')}\n`);
console.log(`Wrote ${towns.length} towns and ${[...pins.values()].flat().length} PIN codes.`);
