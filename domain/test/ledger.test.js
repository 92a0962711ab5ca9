import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ledgerOf } from '../ledger.js';
import { add, atLeastZero, compare } from '../money.js';
import { addDays, dayOf, instantOn } from '../time.js';
import { always, anyAmount, anyInstant } from './support/tables.js';

const job = {
  amount: '50000.00',
  cost: '50000.00',
  paid: '0.00',
  advancePct: 70,
  balanceDays: 15,
  loadedAt: instantOn('2027-03-28', '10:00'),
  deliveredAt: instantOn('2027-04-01', '00:10'),
};

test('the advance falls due on loading, and the rest after the balance days', () => {
  const dues = (changes, day) => {
    const { due, overdue } = ledgerOf({ ...job, ...changes }, day);
    return [due, overdue];
  };
  assert.deepEqual(dues({ loadedAt: null, deliveredAt: null }, '2027-03-28'), ['0.00', '0.00']);
  assert.deepEqual(dues({ deliveredAt: null }, '2027-03-28'), ['35000.00', '0.00']);
  assert.deepEqual(dues({ paid: '30000.00' }, '2027-04-15'), ['5000.00', '5000.00']);
  assert.deepEqual(dues({ paid: '35000.00' }, '2027-04-16'), ['15000.00', '0.00']);
  assert.deepEqual(dues({ paid: '35000.00' }, '2027-04-17'), ['15000.00', '15000.00']);
});

test('age counts Indian days from delivery, while anything is owed', () => {
  assert.equal(ledgerOf(job, '2027-04-11').ageDays, 10);
  assert.equal(ledgerOf({ ...job, paid: '50000.00' }, '2027-04-11').ageDays, null);
});

const anyJob = fc.record({
  amount: anyAmount,
  cost: anyAmount,
  paid: anyAmount,
  advancePct: fc.nat(100),
  balanceDays: fc.nat(60),
  loadedAt: anyInstant,
  deliveredAt: fc.option(anyInstant),
});

always(
  'overdue ≤ due ≤ owed, and what is due never shrinks with time',
  anyJob,
  fc.nat(90),
  (award, days) => {
    const today = addDays(dayOf(award.deliveredAt ?? award.loadedAt), days);
    const { owed, due, overdue, toReturn } = ledgerOf(award, today);
    assert.equal(add(owed, award.paid), award.cost);
    assert.equal(add(owed, toReturn), atLeastZero(owed));
    assert.ok(compare(overdue, due) <= 0 && compare(due, atLeastZero(owed)) <= 0);
    assert.equal(ledgerOf(award, addDays(today, 1)).overdue, due);
  },
);
