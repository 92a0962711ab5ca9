import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { always, reads } from '#domain/test/support/tables.js';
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
      [null, 'Xyzabadpur village', '', '%', '🚛', '000000', undefined],
    ],
  );
});

test('towns of one name come together, each with its state', () => {
  const found = searchPlaces('Aurangabad', 2).map(({ name, state }) => `${name}, ${state}`);
  assert.deepEqual(found, ['Aurangabad, Maharashtra', 'Aurangabad, Bihar']);
});

test('a name and a PIN that disagree are both offered', () => {
  assert.deepEqual(idsFor('Bhiwandi 110006', 2), ['delhi-dl', 'bhiwandi-mh']);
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
