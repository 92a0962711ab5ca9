import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { roadKm } from '#domain/requests.js';
import { always, reads } from '#domain/test/support/tables.js';
import { neighboursOfPins } from '../../../scripts/data/places/neighbours.js';
import { placeById, searchPlaces } from '../../places/index.js';
import { readTowns } from '../../places/towns.js';

const idsFor = (query, limit) => searchPlaces(query, limit).map((place) => place.id);

describe('the first town found', () => {
  reads(
    (query) => idsFor(query)[0] ?? null,
    [
      ['gurugram-hr', 'Gurgaon', 'गुड़गांव', 'गुड़गाँव', 'गुडगांव', 'GURUGRAM', '122001'],
      ['bhiwandi-mh', 'Gala 7, Bhiwandi 421302', '421302', '४२१ ३०२', 'भिवण्डी', 'bhiw', 'भिव'],
      ['mumbai-mh', 'Bombay', 'Mumbia', 'Andheri East, Mumbai', '400069', 'm'],
      ['bengaluru-ka', 'Bangalore', 'Banglore', 'बैंगलोर', '5600'],
      ['aurangabad-br', 'Aurangabad Bihar', 'औरंगाबाद, बिहार', 'Aurangabad 824101'],
      ['aurangabad-mh', 'Chhatrapati Sambhajinagar'],
      ['nhava-sheva-mh', 'Nhava Sheva', 'JNPT', '400707'],
      ['mundra-gj', 'Mundra', 'Mundra Port, Kutch'],
      ['vapi-gj', 'Sample Mills, GIDC Vapi, Dist Valsad, Gujarat'],
      ['chakan-mh', 'Chakan MIDC, Pune'],
      ['meerut-up', 'Plot 12, Delhi Road, Meerut', 'Meerut, Delhi Road'],
      ['khopoli-mh', 'Mumbai Pune Highway, Khopoli'],
      ['navi-mumbai-mh', 'Navi Mumbai', 'navi mum'],
      ['indore-mp', 'सब्ज़ी मंडी, इंदौर'],
      ['khatauli-up', 'खतौली'],
      ['manesar-hr', 'Manesar 122050'],
      ['khopoli-mh', '410203', 'Plot 4, MIDC, Khopoli 410203'],
      ['panvel-mh', '410206'],
      ['roha-mh', '402109'],
      ['bhiwadi-rj', '301019'],
      ['morbi-gj', '363641'],
      ['mhasla-mh', '402105'],
      ['mahad-mh', '402302'],
      ['gyanpur-up', '221309'],
      ['dungarpur-rj', '314023'],
      ['ahmedabad-gj', 'Plot 9, 380001'],
      ['abu-road-rj', 'Abu Road'],
      [null, 'Xyzabadpur village', '', '%', '🚛', '000000', undefined],
    ],
  );
});

describe('the town taken without asking', () => {
  reads(
    (query) => searchPlaces(query).find(({ isCertain }) => isCertain)?.id ?? null,
    [
      ['vapi-gj', 'Plot 12,vapi-396195', 'GIDC Vapi, Dist Valsad, Gujarat', 'वापी'],
      ['gurugram-hr', 'Gurgaon 122001'],
      ['raipur-cg', 'Nagpur Road, Raipur'],
      ['khopoli-mh', 'Plot 4, MIDC, Khopoli 410203', 'Khopoli 410206'],
      ['chakan-mh', 'Chakan MIDC, Pune'],
      ['aurangabad-br', 'Aurangabad, Bihar', 'Aurangabad 824101'],
      ['aurangabad-mh', 'Aurangabad, Maharashtra', 'Waluj, Aurangabad 431001'],
      [null, 'Aurangabad', 'Bilaspur', 'Vapiwadi', 'Banglore', 'Plot 9, 380001', 'Indore, Gujarat'],
      [
        null,
        'Nagpur Road',
        'Jaipur Transport',
        'Bhiwandi 110006',
        'Gala 7, Anand Complex',
        'Shop 2, Ashok Nagar',
      ],
      [null, 'Survey 22, Jaipur Highway, Village Sidhrawali'],
    ],
  );
});

test('a town is not even offered for the name of a road', () => {
  assert.ok(!idsFor('Survey 22, Jaipur Highway, Village Sidhrawali').includes('jaipur-rj'));
  assert.deepEqual(idsFor('Nagpur Road'), []);
  assert.deepEqual(idsFor('जयपुर हाईवे'), []);
});

test("no PIN's town is far from the towns of the PINs next to it", () => {
  const placeOfPin = new Map(
    readTowns().flatMap(({ pins, place }) => pins.map((pin) => [pin, place])),
  );
  const strays = [...neighboursOfPins([...placeOfPin.keys()])].filter(([pin, neighbours]) => {
    const distances = neighbours.map((other) => roadKm(placeOfPin.get(pin), placeOfPin.get(other)));
    return distances.filter((km) => km <= 150).length < distances.length / 4;
  });
  assert.deepEqual(strays, []);
});

test('towns of one name come together, each with its state', () => {
  const found = searchPlaces('Aurangabad', 2).map(({ name, state }) => `${name}, ${state}`);
  assert.deepEqual(found, ['Aurangabad, Maharashtra', 'Aurangabad, Bihar']);
});

test('a name and a PIN that disagree are both offered, the name first', () => {
  assert.deepEqual(idsFor('Bhiwandi 110006', 2), ['bhiwandi-mh', 'delhi-dl']);
});

test('a place is found again by its id', () => {
  assert.deepEqual(placeById('mumbai-mh'), {
    id: 'mumbai-mh',
    name: 'Mumbai',
    nameHi: 'मुंबई',
    state: 'Maharashtra',
    stateHi: 'महाराष्ट्र',
    lat: 19.073,
    lon: 72.883,
  });
  assert.equal(placeById('constructor'), undefined);
});

test('every town has its own id and lies in India', () => {
  for (const { place } of readTowns()) {
    assert.deepEqual(placeById(place.id), place);
    assert.ok(place.lat > 6 && place.lat < 37 && place.lon > 68 && place.lon < 98, place.id);
  }
});

test('every freight town comes first for its name in either language', () => {
  for (const { place } of readTowns().filter((town) => town.place.nameHi)) {
    assert.equal(searchPlaces(place.name)[0].name, place.name);
    assert.equal(searchPlaces(place.nameHi)[0].nameHi, place.nameHi);
  }
});

always(
  'any text gives a list within the limit, with no town twice',
  fc.oneof(fc.string({ maxLength: 300 }), fc.string({ unit: 'binary' })),
  (query) => {
    const ids = idsFor(query, 5);
    assert.ok(ids.length <= 5);
    assert.equal(new Set(ids).size, ids.length);
  },
);
