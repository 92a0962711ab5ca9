import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { parseAmount } from '../typed/amount.js';
import { parseDay } from '../typed/day.js';
import { parseInviteCode } from '../typed/inviteCode.js';
import { parseWholeNumber } from '../typed/number.js';
import { parsePhone } from '../typed/phone.js';
import { parseSignInCode } from '../typed/signInCode.js';
import { cleanText, likelyDuplicates, likelyPairs } from '../typed/text.js';
import { parseTruckNumber } from '../typed/truckNumber.js';
import { parseWeight } from '../typed/weight.js';
import { always, reads, unlessRefused } from './support/tables.js';

const anyCodeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));

describe('free text', () => {
  const kept = ['श्री बालाजी रोडलाइन्स 🚛', '<b>A&B</b>', '=1+1', 'क्\u200dष 👨\u200d🔧', 'a  b\nc'];
  reads(cleanText, [
    ...kept.map((text) => [text, text, ` ${text}\n`]),
    ['ab', 'a\0b', 'a\ud83db', 'ab\udc00'],
    ['', ' ', '\u200b\u200e', '\0'],
  ]);
  always('can always be stored', fc.string({ unit: anyCodeUnit }), (text) => {
    const clean = cleanText(text);
    assert.ok(clean.isWellFormed() && !clean.includes('\0'));
    assert.equal(cleanText(clean), clean);
  });
});

describe('likely duplicates', () => {
  const records = ['Sample Traders', 'Sample Godown 1', 'Rice', 'नमूना ट्रेडर्स', '🚛'].map((name) => ({
    name,
  }));
  const namesLike = (name) => likelyDuplicates(name, records).map((record) => record.name);

  reads(namesLike, [
    [['Sample Traders'], 'M/s. SAMPLE  Traders', 'Sample Trader', 'Sample Traders Pvt. Ltd.'],
    [['Sample Traders'], 'Sampel Traders', 'SampleTraders', 'Sample Traders & Co.'],
    [['नमूना ट्रेडर्स'], 'मेसर्स नमूना ट्रेडर्स'],
    [[], 'Sample Mills', 'Sample Godown 2', 'Ice', '📦', ''],
  ]);

  test('a list pairs each duplicate with the shortest name like it', () => {
    const names = [
      'M/s. Sample Traders',
      'Godown 1',
      'Sample Traders',
      'Godown 2',
      'Sampel Traders Ltd',
    ];
    const pairs = likelyPairs(names.map((name) => ({ name })));
    assert.deepEqual(
      pairs.map((pair) => pair.map(({ name }) => name)),
      [
        ['Sample Traders', 'Sampel Traders Ltd'],
        ['Sample Traders', 'M/s. Sample Traders'],
      ],
    );
  });
});

describe('every parser', () => {
  const parsers = {
    parseAmount,
    parseWeight,
    parseWholeNumber,
    parsePhone,
    parseTruckNumber,
    parseInviteCode,
    parseSignInCode,
    parseDay,
  };
  const pieces = [...'0159.,-+/ eoO₹k४\n', '000', '91', 'Rs', 'lakh', 'MT', 'kg', 'MH', 'jan'];
  const anyInput = fc.oneof(fc.jsonValue(), fc.string({ unit: anyCodeUnit }), {
    arbitrary: fc.string({ unit: fc.constantFrom(...pieces) }),
    weight: 4,
  });

  for (const [name, parse] of Object.entries(parsers)) {
    always(`${name} refuses, or gives a value that it reads the same again`, anyInput, (input) => {
      const value = unlessRefused(parse, input);
      if (value !== undefined) assert.equal(parse(value), value);
    });
  }
});
