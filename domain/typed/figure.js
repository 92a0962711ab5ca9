import Big from 'big.js';
import { Refusal } from '../errors.js';
import { groupDigits } from '../money.js';

// The numeric part of an amount or weight: '1,25,000.50', '45k', '1 लाख 20 हज़ार'.

const MULTIPLIERS = [
  [1e7, /^(crores?|cr|करोड)$/],
  [1e5, /^(lakhs?|lacs?|lk|l|लाख)$/],
  [1e3, /^(thousands?|ha[zj]aa?r|k|हजार)$/],
  [1e2, /^(hundred|sau|सौ)$/],
];

const UNGROUPED = /^(\d+\.?\d*|\.\d+)$/;
const INDIAN_GROUPS = /^[1-9]\d?([, ])(\d\d\1)*\d{3}(\.\d*)?$/;
const WESTERN_GROUPS = /^[1-9]\d{0,2}([, ])(\d{3}\1)*\d{3}(\.\d*)?$/;
const DOTS_FOR_COMMAS = /^[1-9]\d{0,2}(\.\d{2,3})*\.\d{3}(,\d\d?)?$/;
const COMMA_FOR_DOT = /^\d+,\d\d?$/;
const TERM = /^([\d.][\d,. ]*?) ?([^\d,. ]+)\.? ?(.*)$/;

const isWellFormed = (digits) =>
  UNGROUPED.test(digits) || INDIAN_GROUPS.test(digits) || WESTERN_GROUPS.test(digits);

const valueOf = (digits) => new Big(digits.replace(/[, ]/g, ''));

/** '50.000' is fifty with three places, or fifty thousand. */
export const dotMayBeComma = (text) => DOTS_FOR_COMMAS.test(text);

function likelyDigits(text) {
  if (dotMayBeComma(text)) return text.replace(/\./g, '').replace(',', '.');
  if (COMMA_FOR_DOT.test(text)) return text.replace(',', '.');
  if (/^\d+(, ?\d+)+(\.\d+)?$/.test(text)) return text.replace(/[, ]/g, '');
  if (/^\d[\d,]*o[\do,]*$/.test(text)) return text.replace(/o/g, '0').replace(/,/g, '');
  if (/^\d+(\.\d+)?e\+?\d$/.test(text)) return new Big(text).toFixed();
  return null;
}

/** Refuses digits that were probably meant as another figure, and offers it with its unit. */
export function refuseIfMistyped(text, { before = '', after = '' } = {}) {
  const digits = likelyDigits(text);
  if (!digits) return;
  const suggestion = before + groupDigits(digits.replace(/^0+(?=\d)/, '')) + after;
  throw new Refusal('number_unclear', { params: { suggestion } });
}

// Each term needs its word and must fit under the one before: '1 lakh 20' may mean 1,20,000.
function sumOfTerms(text, ceiling) {
  const [, digits, word, rest] = TERM.exec(text) ?? [];
  const [multiplier] = MULTIPLIERS.find(([, words]) => words.test(word)) ?? [];
  if (!multiplier || !isWellFormed(digits)) return null;
  const value = valueOf(digits).times(multiplier);
  if (ceiling && value.gte(ceiling)) return null;
  return rest ? (sumOfTerms(rest, multiplier)?.plus(value) ?? null) : value;
}

/** The exact value as a Big, or null when the text is not one figure. */
export const readFigure = (text) => (isWellFormed(text) ? valueOf(text) : sumOfTerms(text));

export const hasPlaces = (value, places) => value.round(places).eq(value);
