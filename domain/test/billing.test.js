import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { nextBillNumber } from '../billNumbers.js';
import { compare, isNegative, sum } from '../money.js';
import { shareTds, tdsOf } from '../transfer.js';
import { parseAccountNumber, parseGstin, parseIfsc, parsePan } from '../typed/billing.js';
import { parsePercent } from '../typed/number.js';
import { always, anyAmount } from './support/tables.js';

const GSTIN = '24AAAAA0000A1Z8';

test('tax and bank numbers are taken as people type them', () => {
  for (const typed of ['24 aaaaa 0000 a1z8', `GSTIN: ${GSTIN}`, '२४-AAAAA-0000-A1Z8'])
    assert.equal(parseGstin(typed), GSTIN);
  assert.equal(parseGstin('88aaaaa0000a1z1'), '88AAAAA0000A1Z1');
  assert.equal(parsePan('PAN No. abcde 1234 f'), 'ABCDE1234F');
  assert.equal(parsePan('panpa1234f'), 'PANPA1234F');
  assert.equal(parseIfsc('sampo 001234'), 'SAMP0001234');
  assert.equal(parseAccountNumber('A/c 0012 3456 7890'), '001234567890');
  assert.deepEqual(['2', '0.75 %', '१%', 0].map(parsePercent), [2, 0.75, 1, 0]);
});

test('what cannot be one of those is refused by name', () => {
  const refusals = [
    [parseGstin, GSTIN.slice(1), 'gstin_not_understood'],
    [parsePan, 'ABCD1234F', 'pan_not_understood'],
    [parseIfsc, 'SAMP1001234', 'ifsc_not_understood'],
    [parseAccountNumber, '1.23457E+11', 'account_number_not_understood'],
    [parseAccountNumber, 'XXXXXX1234', 'account_number_not_understood'],
    [parsePercent, '0,75', 'number_unclear'],
  ];
  for (const [parse, typed, code] of refusals) assert.throws(() => parse(typed), { code }, typed);
});

test('any one wrong character of a GSTIN is caught', () => {
  for (let at = 0; at < GSTIN.length; at += 1) {
    for (const wrong of '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'.replace(GSTIN[at], '')) {
      assert.throws(() => parseGstin(GSTIN.slice(0, at) + wrong + GSTIN.slice(at + 1)), /gstin_/);
    }
  }
});

test("the next bill's number keeps the series, wherever its year stands", () => {
  const rows = [
    ['145', '146', '001'],
    ['26-27/0009', '26-27/0010', '27-28/0001'],
    ['45/2026-27', '46/2026-27', '01/2027-28'],
    ['SRL/2627/99', 'SRL/2627/100', 'SRL/2728/01'],
    ['A2626', 'A2627', 'A0001'],
    ['A2627', 'A2628', 'A0001'],
    ['7B/26/27', '8B/26/27', '1B/27/28'],
  ];
  const after = (number) =>
    [2026, 2027].map((year) => nextBillNumber({ number, year: 2026 }, year));
  assert.deepEqual(
    rows.map(([number]) => [number, ...after(number)]),
    rows,
  );
});

test('TDS is rounded half up to the rupee', () => {
  assert.deepEqual(
    ['49.99', '50.00', '149.99'].map((amount) => tdsOf(amount, 1)),
    ['0.00', '1.00', '1.00'],
  );
});

always(
  "the lines' shares of TDS add up, and none is above its line",
  fc.array(anyAmount, { minLength: 1 }),
  fc.integer({ min: 0, max: 9900 }),
  (amounts, hundredths) => {
    const tds = tdsOf(sum(amounts), hundredths / 100);
    const shares = shareTds(tds, amounts);
    assert.equal(sum(shares), tds);
    assert.ok(shares.every((share, at) => !isNegative(share) && compare(share, amounts[at]) <= 0));
  },
);
