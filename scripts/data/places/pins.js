import { groupBy } from '#domain/lists.js';
import { roadKm } from '#domain/requests.js';
import { spellingOf, wordsOf } from '../../../server/places/spelling.js';
import { median } from './median.js';
import { neighboursOfPins } from './neighbours.js';

// A third of the post offices' coordinates are far out, and names repeat all over a state. So a PIN
// is tied to a town by name, and only where its district and its neighbours point the same way.
const SAME_DISTRICT_KM = 80;
const FAR_KM = 150;
const NEARBY_KM = 40;
const SUBURB_KM = 20;
const FEW_VOTES = 6;
// The post offices' list still has Ladakh in Jammu and Kashmir.
const POSTAL_STATE = { 41: '12' };
const OFFICE_SUFFIX =
  /\(.*|\b(H\.?O|G\.?P\.?O|S\.?O|B\.?O|City|Town|Kty|Cantt|R\.?S|Bazar|I\.E|MIDC)\b.*/i;
// 'Morbi Nani Bazar' is in Morbi, but 'Agra Road' and 'Anand Nagar' may be anywhere.
const TOWN_THEN_QUARTER = /^(\w+) (?!.*\b(road|rd|gate|naka|nagar|vihar|khurd|kalan)\b)/i;
const TALUK_SUFFIX = /\(.*| (north|south|east|west|city|urban|rural|central|municipality|mc)\b.*/i;

const commonestFirst = (names) =>
  [...groupBy(names, (name) => [name])].sort((a, b) => b[1].length - a[1].length).map(([n]) => n);

const isWithin = (km, town, others) => others.some((other) => roadKm(town, other) <= km);

/** The towns that a PIN's offices, taluks and district are named after, wherever those lie. */
function cluesOf(offices, townsByName) {
  const centre = {
    lat: median(offices.map((office) => office.lat)),
    lon: median(offices.map((office) => office.lon)),
  };
  const [district] = commonestFirst(offices.map((office) => office.district));
  const { geonamesCode, districtCode } = offices.find((office) => office.district === district);
  const isInState = ({ state }) =>
    [state.geonamesCode, POSTAL_STATE[state.geonamesCode]].includes(geonamesCode);
  const named = (names) =>
    commonestFirst(names)
      .flatMap((name) => townsByName.get(spellingOf(name)) ?? [])
      .filter((town) => isInState(town) || roadKm(town, centre) <= SAME_DISTRICT_KM);
  const firstWords = offices.flatMap(({ name }) => TOWN_THEN_QUARTER.exec(name)?.[1] ?? []);
  return {
    centre,
    district: `${geonamesCode} ${district}`,
    isInDistrict: (town) => isInState(town) && town.districtCode === districtCode,
    ofOffices: named(offices.map(({ name }) => name.replace(OFFICE_SUFFIX, ''))),
    ofQuarters: named(firstWords).filter(
      ({ name, nameHi, knownAs }) =>
        nameHi && [name, ...knownAs].some((one) => firstWords.includes(one)),
    ),
    ofTaluks: named(offices.map(({ taluk }) => taluk.replace(TALUK_SUFFIX, ''))),
    ofDistrict: named([district, ...wordsOf(district.replace(/\(.*/, ''))]),
  };
}

/**
 * How well a town lies among the others that a district's PINs name, from 0 to 1, or null if they are
 * too few to tell. Each counts once, or one taluk's twenty offices would vote in its far namesake.
 */
function supportIn(clues) {
  const once = (kind) => [...new Set(clues.flatMap((one) => one[kind]))];
  const landmarks = ['ofOffices', 'ofTaluks', 'ofTaluks', 'ofDistrict', 'ofDistrict'].flatMap(once);
  const votesFor = (town) =>
    landmarks.filter((other) => other !== town && roadKm(town, other) <= SAME_DISTRICT_KM).length;
  const most = Math.max(...landmarks.map(votesFor));
  return (town) => (most > FEW_VOTES ? votesFor(town) / most : null);
}

/** Whether a town can be this PIN's. Districts have been split since, so their codes do not settle it. */
const fitting =
  ({ centre, isInDistrict }, support) =>
  (town) => {
    const isNearby = isWithin(NEARBY_KM, town, [centre]);
    if (isInDistrict(town)) return true;
    return support(town) === null ? isNearby : support(town) > (isNearby ? 0 : 0.25);
  };

function namedTown({ centre, isInDistrict, ofOffices, ofQuarters, ofTaluks }, fits) {
  const [ofTaluk] = ofTaluks.filter(fits).sort((a, b) => isInDistrict(b) - isInDistrict(a));
  // A village may share its name with a town in the next district.
  const isHere = (town) =>
    isInDistrict(town) || isWithin(SUBURB_KM, town, [centre, ofTaluk ?? centre]);
  const [ofOffice] = [
    ...ofOffices.filter((town) => !ofTaluk || isHere(town)),
    ...ofQuarters.filter(isHere),
  ]
    .filter(fits)
    .sort((a, b) => b.weight - a.weight);
  // 421302 has an office in Kalher, but everyone knows it as Bhiwandi.
  const isSuburb =
    ofOffice && !ofOffice.nameHi && ofTaluk?.nameHi && roadKm(ofOffice, ofTaluk) <= SUBURB_KM;
  return (isSuburb ? ofTaluk : ofOffice) ?? ofTaluk;
}

/**
 * The PIN codes of each town: the one named by an office, else by the taluk, else the district,
 * else a neighbour's. A PIN whose town is far from all its neighbours' towns is left out.
 */
export function pinsByTown(towns, postOffices) {
  const townsByName = groupBy(towns, ({ name, knownAs = [], aliases }) =>
    [name.replace(/\(.*/, ''), ...knownAs, ...aliases].map(spellingOf),
  );
  const officesByPin = groupBy(postOffices, (office) => [office.pin]);
  const pins = [...officesByPin.keys()].sort();
  const neighbours = neighboursOfPins(pins);
  const ofEachPin = (valueOf) => new Map(pins.map((pin) => [pin, valueOf(pin)]));

  const clues = ofEachPin((pin) => cluesOf(officesByPin.get(pin), townsByName));
  const districts = groupBy(clues.values(), ({ district }) => [district]);
  const supports = new Map([...districts].map(([name, its]) => [name, supportIn(its)]));
  const fitsAt = (pin) => fitting(clues.get(pin), supports.get(clues.get(pin).district));
  const named = ofEachPin((pin) => namedTown(clues.get(pin), fitsAt(pin)));

  const chosen = ofEachPin((pin) => {
    const { ofDistrict, centre, isInDistrict } = clues.get(pin);
    const around = neighbours.get(pin).flatMap((other) => named.get(other) ?? []);
    // A city's PINs run on into the districts around it.
    const city = around.find((town) => around.filter((other) => other === town).length >= 6);
    const nearest = () =>
      towns
        .filter(isInDistrict)
        .filter((town) => around.length === 0 || isWithin(SAME_DISTRICT_KM, town, around))
        .sort((a, b) => roadKm(a, centre) - roadKm(b, centre))[0];
    return named.get(pin) ?? city ?? ofDistrict.find(fitsAt(pin)) ?? nearest() ?? around[0];
  });
  const isSound = (pin) => {
    const others = neighbours.get(pin).flatMap((other) => chosen.get(other) ?? []);
    const near = others.filter((other) => roadKm(chosen.get(pin), other) <= FAR_KM);
    return near.length >= others.length / 3;
  };
  const sound = pins.filter((pin) => chosen.get(pin) && isSound(pin));
  return groupBy(sound, (pin) => [chosen.get(pin)]);
}
