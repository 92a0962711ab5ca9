import { ensure } from '../errors.js';
import { dotMayBeComma, hasPlaces, readFigure, refuseIfMistyped } from './figure.js';
import { plainText } from './plain.js';

const UNIT = / ?(%|percent|प्रतिशत|days?|din|दिन|mins?|minutes?|मिनट)\.?$/;

/** A percentage, or a count of days or minutes: '70%' gives 70. The caller checks the range. */
export function parseWholeNumber(input) {
  const text = plainText(input).replace(UNIT, '');
  ensure(!/^- ?\d/.test(text), 'number_negative');
  const value = readFigure(text);
  ensure(value, 'number_not_understood');
  ensure(hasPlaces(value, 0) && !dotMayBeComma(text), 'number_not_whole');
  ensure(value.lte(Number.MAX_SAFE_INTEGER), 'number_not_understood');
  return value.toNumber();
}

/** A rate such as TDS: '0.75 %' gives 0.75. */
export function parsePercent(input) {
  const text = plainText(input).replace(/ ?(%|percent|प्रतिशत)$/, '');
  ensure(!/^- ?\d/.test(text), 'number_negative');
  const value = readFigure(text);
  if (!value) refuseIfMistyped(text);
  ensure(value && hasPlaces(value, 3), 'number_not_understood');
  return value.toNumber();
}
