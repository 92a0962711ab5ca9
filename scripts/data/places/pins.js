import { roadKm } from '#domain/requests.js';
import { groupBy } from '../../../server/places/groupBy.js';
import { spellingOf, wordsOf } from '../../../server/places/spelling.js';
import { median } from './median.js';

// Many post offices' coordinates are far out, so a PIN is tied to a town by name where it can be.
const SAME_DISTRICT_KM = 80;
const SUBURB_KM = 20;
const OFFICE_SUFFIX =
  /\(.*|\b(H\.?O|G\.?P\.?O|S\.?O|B\.?O|City|Town|Kty|Cantt|R\.?S|Bazar|I\.E|MIDC)\b.*/i;
// 'Morbi Nani Bazar' is in Morbi, but 'Agra Road' and 'Anand Nagar' may be anywhere.
const TOWN_THEN_QUARTER = /^(\w+) (?!.*\b(road|rd|gate|naka|nagar|vihar|khurd|kalan)\b)/i;
const TALUK_SUFFIX = /\(.*| (north|south|east|west|city|urban|rural|central)\b.*/i;

const commonestFirst = (names) =>
  [...groupBy(names, (name) => [name])].sort((a, b) => b[1].length - a[1].length).map(([n]) => n);

function townOfPin(offices, townsByName, townsByState) {
  const [{ geonamesState, district }] = offices;
  const centre = {
    lat: median(offices.map((office) => office.lat)),
    lon: median(offices.map((office) => office.lon)),
  };
  const isInDistrict = (town) =>
    town.state.geonamesCode === geonamesState &&
    offices.some((office) => office.districtCode === town.districtCode);
  const named = (names) =>
    names
      .flatMap((name) => townsByName.get(spellingOf(name)) ?? [])
      .filter((town) => isInDistrict(town) || roadKm(town, centre) <= SAME_DISTRICT_KM);

  const taluks = commonestFirst(offices.map((office) => office.taluk.replace(TALUK_SUFFIX, '')));
  const firstWords = offices.flatMap(({ name }) => TOWN_THEN_QUARTER.exec(name)?.[1] ?? []);
  const byOffice = [
    ...named(offices.map((office) => office.name.replace(OFFICE_SUFFIX, ''))),
    ...named(firstWords)
      .filter((town) => town.nameHi && firstWords.includes(town.name))
      .filter((town) => isInDistrict(town) || roadKm(town, centre) <= SUBURB_KM),
  ];
  const [byDistrict] = named([district, ...wordsOf(district)]);
  const inState = townsByState.get(geonamesState);
  const degreesAway = (town) => Math.hypot(town.lat - centre.lat, town.lon - centre.lon);
  const nearest = (towns) => towns.sort((a, b) => degreesAway(a) - degreesAway(b))[0];

  const [ofOffice] = byOffice.sort((a, b) => b.weight - a.weight);
  const [ofTaluk] = named(taluks);
  // 421302 has an office in Kalher, but everyone knows it as Bhiwandi.
  const isSuburb =
    ofOffice && !ofOffice.nameHi && ofTaluk?.nameHi && roadKm(ofOffice, ofTaluk) <= SUBURB_KM;

  return (
    (isSuburb ? ofTaluk : ofOffice) ??
    ofTaluk ??
    byDistrict ??
    nearest(inState.filter(isInDistrict)) ??
    nearest(inState)
  );
}

/** The PIN codes of each town: the one named by an office, else by the taluk, else the district. */
export function pinsByTown(towns, postOffices) {
  const townsByName = groupBy(towns, ({ name, knownAs = [], aliases }) =>
    [name.replace(/\(.*/, ''), ...knownAs, ...aliases].map(spellingOf),
  );
  const townsByState = groupBy(towns, (town) => [town.state.geonamesCode]);
  const officesByPin = groupBy(postOffices, (office) => [office.pin]);
  return groupBy([...officesByPin.keys()].sort(), (pin) => [
    townOfPin(officesByPin.get(pin), townsByName, townsByState),
  ]);
}
