import { LIMITS } from './limits.js';

// A bill's number is a running `serial` inside a `series`: 'SRL/26-27/045' is 45 in 'SRL/26-27/#'.

const short = (year) => String(year).slice(2);

/** The ways in which a financial year is written in a number, longest first. */
const spellingsOf = (year) => [
  ...[
    [year, year + 1],
    [year, short(year + 1)],
    [short(year), short(year + 1)],
  ].flatMap((pair) => [pair.join('-'), pair.join('/')]),
  short(year) + short(year + 1),
];

const standingAlone = (digits) => new RegExp(`(^|\\D)${digits}(?!\\d)`);

/** The serial is the last run of digits that is not the year. */
export function splitBillNumber(number, year) {
  const written = spellingsOf(year).find((one) => standingAlone(one).test(number));
  const masked =
    written && number.replace(standingAlone(written), `$1${'_'.repeat(written.length)}`);
  const { 0: digits, index } = /\d+(?=\D*$)/.exec(/\d/.test(masked) ? masked : number);
  const series = `${number.slice(0, index)}#${number.slice(index + digits.length)}`;
  return { series, serial: Number(digits), width: digits.length };
}

function seriesInYear({ series, year: was }, year) {
  const at = spellingsOf(was).findIndex((one) => standingAlone(one).test(series));
  if (at < 0) return series;
  return series.replace(
    standingAlone(spellingsOf(was)[at]),
    (_, before) => before + spellingsOf(year)[at],
  );
}

/** The number after the `last` bill's. Each financial year starts again from 1. */
export function nextBillNumber(last, year) {
  const standard = `${short(year)}-${short(year + 1)}/0001`;
  if (!last) return standard;
  const { series, serial, width } = splitBillNumber(last.number, last.year);
  const padded = (next) => String(next).padStart(width, '0');
  if (last.year === year) return series.replace('#', padded(serial + 1));
  return seriesInYear({ series, year: last.year }, year).replace('#', padded(1));
}

export const fitsOnBill = (number) => number.length <= LIMITS.billNumberLength;
