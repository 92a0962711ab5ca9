import Big from 'big.js';
import { ensure } from '../errors.js';

const SHORT_FIELD_LENGTH = 64;
export const PASTED_MESSAGE_LENGTH = 2000;

const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const NUKTA = /\u093c/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

// Arabic, Urdu, Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada, Malayalam,
// Ol Chiki and Meetei Mayek.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0x1c50, 0xabf0,
];

function asciiDigit(character) {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((first) => code >= first && code <= first + 9);
  return zero ? String(code - zero) : character;
}

/**
 * Lower case with ASCII digits, single spaces, and no invisible marks or nuktas.
 * NFKC would be shorter, but it turns '5²' into 52.
 */
export function simplify(text) {
  const visible = /^[ -~]*$/.test(text)
    ? text
    : text
        .normalize('NFC')
        .replace(INVISIBLE, '')
        .replace(NUKTA, '')
        .replace(DASHES, '-')
        .replace(FULL_WIDTH, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
        .replace(/[\u0660-\uabf9]/g, asciiDigit);
  return visible.replace(/\s+/g, ' ').trim().toLowerCase();
}

/** Every parser starts here: a string or JSON number becomes simplified text that is not empty. */
export function plainText(input, limit = SHORT_FIELD_LENGTH) {
  if (Number.isFinite(input)) return new Big(input).toFixed();
  ensure(input != null, 'required');
  ensure(typeof input === 'string', 'invalid');
  ensure(input.length <= limit, 'too_long', { params: { limit } });
  const text = simplify(input);
  ensure(text, 'required');
  return text;
}

/** The value that every match agrees on, or undefined when there is none or they differ. */
export const onlyOne = (values) => (new Set(values).size === 1 ? values[0] : undefined);
