import assert from 'node:assert/strict';
import { describe } from 'node:test';
import fc from 'fast-check';
import { groupDigits } from '../money.js';
import { dayOf } from '../time.js';
import { parseDay } from '../typed/day.js';
import { parseWholeNumber } from '../typed/number.js';
import { parseWeight, weightMayBeTonnes } from '../typed/weight.js';
import { always, anyInstant, reads, refuses, suggests } from './support/tables.js';

describe('a weight', () => {
  reads(parseWeight, [
    [32_000, '32 MT', '32mt', '32 M.T.', '32 tons', '32T', '32 metric tonnes', 32_000],
    [9500, '9.5 टन', '९.५ टन', '9.500 MT'],
    [25_000, '250 qtl', '250 quintals', '250 क्विंटल', '250 कुंतल'],
    [10_000, '10,000 kg', '10000 Kgs.', '10 000', '10 हज़ार किलो', '10k kg', '10000 कि.ग्रा.'],
    [32, '32'],
  ]);
  suggests(parseWeight, [
    ['10.000 kg', '10,000 kg'],
    ['9,5 MT', '9.5 MT'],
    ['9.5', '9.5 MT'],
    ['9000.6 kg', '9,001 kg'],
  ]);
  refuses(parseWeight, [
    ['weight_unit_unknown', '500 bags', '32 ft', '200 बोरी', '500 l', '5000 L'],
    ['weight_zero', '0', '0 MT', 0],
    ['number_negative', '-5 MT'],
    ['weight_not_whole', '1.2345 MT'],
    ['weight_too_large', '9,500 MT'],
    ['weight_not_understood', 'heavy', '9-10 MT', 'kg', '9 MT 500 kg'],
    ['required', ''],
  ]);
  always('in kg or tonnes reads back the same', fc.integer({ min: 1, max: 1e6 }), (kg) => {
    assert.equal(parseWeight(`${groupDigits(kg)} kg`), kg);
    assert.equal(parseWeight(`${(kg / 1000).toFixed(3)} MT`), kg);
  });
});

describe('whether a weight may be in tonnes', () => {
  reads(weightMayBeTonnes, [
    [true, '32', ' ३२ ', '9.5', 32],
    [false, '32 kg', '32 MT', '9000', '0', '', undefined],
  ]);
});

describe('a whole number', () => {
  reads(parseWholeNumber, [
    [70, '70%', '70 %', '７０％', 70, '70.0'],
    [15, '१५', ' 15 ', '15 days', '15 दिन', '15 min'],
    [0, '0', 0],
  ]);
  refuses(parseWholeNumber, [
    ['number_not_whole', '7.5', 7.5, '1.000'],
    ['number_negative', '-1'],
    ['number_not_understood', 'ten', '10-15', '1e2', '7,5', '%', 1e21],
    ['required', ' '],
  ]);
});

describe('a day', () => {
  reads(parseDay, [
    ['2027-01-08', '2027-01-08', '8/1/2027', '08-01-27', '8.1.27', '८/१/२०२७', '2027/1/8'],
    ['2027-01-08', '8 Jan 2027', '8th January, 2027', '08-JAN-27', 'Jan 8, 2027', '8 जनवरी 2027'],
    ['2028-02-29', '29/2/2028', '29 फ़रवरी 2028'],
  ]);
  refuses(parseDay, [
    ['day_impossible', '29/2/2027', '2027-04-31', '1/13/2027', '0/1/2027', '8/1/0027', '8/1/1927'],
    ['day_not_understood', '8/1', 'tomorrow', '8 Foo 2027', '2027-01-08T20:00:00Z', 20270108],
    ['required', ''],
  ]);
  always('written day first reads back the same', anyInstant.map(dayOf), (day) => {
    assert.equal(parseDay(day), day);
    assert.equal(parseDay(day.split('-').reverse().join('/')), day);
  });
});
