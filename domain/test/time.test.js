import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as time from '../time.js';
import { always, anyInstant } from './support/tables.js';

const anyDay = anyInstant.map(time.dayOf);
const indianDay = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Kolkata' });

test('00:10 IST on 1 April is in April and the new financial year, though March in UTC', () => {
  const instant = '2027-03-31T18:40:00.000Z';
  assert.equal(time.monthOf(instant), '2027-04');
  assert.equal(time.financialYearOf(time.dayOf(instant)), 2027);
  assert.equal(time.financialYearOf(time.dayOf(time.later(instant, -11 * time.MINUTE))), 2026);
});

test('February ends on the 29th in a leap year, and months run on across the year', () => {
  assert.deepEqual(time.daysOfMonth('2028-02'), { from: '2028-02-01', to: '2028-02-29' });
  assert.equal(time.addMonths('2027-01', -1), '2026-12');
  assert.equal(time.addMonths('2027-12', 1), '2028-01');
});

always("an instant's day agrees with the time zone database", anyInstant, (instant) => {
  assert.equal(time.dayOf(instant), indianDay.format(new Date(instant)));
});

always('a day starts and ends on that day', anyDay, (day) => {
  assert.equal(time.dayOf(time.instantOn(day)), day);
  assert.equal(time.dayOf(time.endOfDay(day)), day);
  assert.equal(time.dayOf(time.later(time.instantOn(day), -1)), time.addDays(day, -1));
});

always('days added can be counted back', anyDay, fc.integer({ min: -999, max: 999 }), (day, n) => {
  assert.equal(time.daysBetween(day, time.addDays(day, n)), n);
});

always('a day lies inside its month and its financial year', anyDay, (day) => {
  const month = time.daysOfMonth(day.slice(0, 7));
  const year = time.daysOfFinancialYear(time.financialYearOf(day));
  for (const { from, to } of [month, year]) assert.ok(from <= day && day <= to);
});

always('earliest and latest go by time and skip gaps', anyInstant, anyInstant, (a, b) => {
  const inOrder = time.msBetween(a, b) >= 0 ? [a, b] : [b, a];
  assert.deepEqual([time.earliest(a, null, b), time.latest(a, null, b)], inOrder);
});
