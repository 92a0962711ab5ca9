import { readFileSync } from 'node:fs';
import { roadKm } from '#domain/requests.js';
import { spellingOf, withoutAccents } from '../../../server/places/spelling.js';
import { STATES } from '../../../server/places/states.js';
import { rowsOf } from '../../../server/places/towns.js';

const SAME_TOWN_KM = 20;
const UNKNOWN_POPULATION = 3000;
// GeoNames gives some villages the population of their district, and a port has almost none.
const LARGE_TOWN = 100_000;
// Leaves out airport codes and the machine transliterations of other scripts.
const USEFUL_ALIAS = /^([A-Z][a-z][A-Za-z .-]+|[\p{Script=Devanagari} ]+)$/u;

const isSameSpot = (a, b) => Math.abs(a.lat - b.lat) + Math.abs(a.lon - b.lon) < 0.005;
const byWeight = (a, b) => b.weight - a.weight;

function fromGeonames(city, { details, districts }) {
  const name = withoutAccents(city.name);
  const position = { lat: Number(city.lat), lon: Number(city.lng) };
  const detail =
    details.find((old) => old.names.includes(name) && roadKm(old, position) <= SAME_TOWN_KM) ??
    details.find((old) => isSameSpot(old, position));
  const population = detail?.population || UNKNOWN_POPULATION;
  return {
    ...position,
    name,
    state: STATES.find((state) => state.geonamesCode === city.admin1),
    districtCode: city.admin2,
    district: districts.find(({ code }) => code === `IN.${city.admin1}.${city.admin2}`)?.name,
    aliases: (detail?.names ?? []).filter((alias) => USEFUL_ALIAS.test(alias)),
    population,
    weight: Math.log10(Math.min(population, LARGE_TOWN)),
  };
}

function addFreightTown(towns, [code, name, nameHi, otherNames, roughly]) {
  const state = STATES.find((candidate) => candidate.code === code);
  const aliases = otherNames ? otherNames.split('|') : [];
  const [lat, lon] = roughly?.split(',').map(Number) ?? [];
  const spellings = [name, ...aliases].map(spellingOf);
  const isNamed = (names) => names.some((other) => spellings.includes(spellingOf(other)));
  const nearby = towns
    .filter((town) => town.state === state && !town.nameHi)
    .filter((town) => !roughly || roadKm(town, { lat, lon }) <= SAME_TOWN_KM)
    .sort((a, b) => b.population - a.population);

  let town =
    nearby.find((one) => isNamed([one.name])) ?? nearby.find((one) => isNamed(one.aliases));
  if (!town) {
    if (!roughly) throw new Error(`GeoNames has no ${name} in ${state.name}: give its position.`);
    town = { name, state, lat, lon, aliases: [], population: 0 };
    towns.push(town);
  }
  Object.assign(town, {
    name,
    nameHi,
    knownAs: aliases,
    aliases: [town.name, ...town.aliases],
    weight: Math.log10(Math.max(town.population, LARGE_TOWN)) + 1,
  });
}

// A list of towns must never show two lines that read alike.
function distinguishNamesakes(towns) {
  const kept = new Map();
  for (const town of towns) {
    const idOf = (name) => `${name}-${town.state.code}`.toLowerCase().replace(/[^a-z\d]+/g, '-');
    const namesake = kept.get(idOf(town.name));
    if (namesake) {
      if (!town.district || roadKm(town, namesake) <= SAME_TOWN_KM) continue;
      town.name = `${town.name} (${withoutAccents(town.district).replace(/ (division|district)$/i, '')})`;
    }
    town.id = idOf(town.name);
    if (!kept.has(town.id)) kept.set(town.id, town);
  }
  return [...kept.values()];
}

/** GeoNames' towns with the freight towns laid over them, most important first. */
export function makeTowns(sources) {
  const towns = sources.cities.map((city) => fromGeonames(city, sources)).filter((t) => t.state);
  const freightTowns = rowsOf(readFileSync(new URL('freightTowns.tsv', import.meta.url), 'utf8'));
  for (const row of freightTowns) addFreightTown(towns, row);
  return distinguishNamesakes(towns.sort(byWeight));
}
