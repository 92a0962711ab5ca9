import { ensure } from '../errors.js';
import { onlyOne, PASTED_MESSAGE_LENGTH, plainText } from './plain.js';

// Crockford's base 32 has no I, L or O, so a look-alike can only mean one thing.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const CODE = '([a-z\\d]{4}-[a-z\\d]{4})(?![a-z\\d-])';
// Most certain first: a message may also hold a name or a number that is shaped like a code.
const PLACES_IN_A_MESSAGE = [
  /\/join\/([a-z\d]{4}-?[a-z\d]{4})(?![a-z\d-])/g,
  new RegExp(`(?:code|कोड)(?: is| है)?[ :*"'-]*${CODE}`, 'g'),
  new RegExp(`(?:^|[^a-z\\d-])${CODE}`, 'g'),
];

const withDash = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;

const compact = (text) =>
  text
    .replace(/[ .*_"'-]/g, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1')
    .toUpperCase();

const isCode = (code) => code?.length === 8 && [...code].every((sign) => ALPHABET.includes(sign));

function codeInMessage(text) {
  const candidates = PLACES_IN_A_MESSAGE.map((place) =>
    [...text.matchAll(place)].map(([, code]) => compact(code)),
  );
  return onlyOne(candidates.find((codes) => codes.length > 0) ?? []);
}

/** The code as 'ABCD-2345', from the code alone, its link, or the whole invitation message. */
export function parseInviteCode(input) {
  const text = plainText(input, PASTED_MESSAGE_LENGTH);
  const code = isCode(compact(text)) ? compact(text) : codeInMessage(text);
  ensure(isCode(code), 'invite_code_not_understood');
  return withDash(code);
}

/** Makes a code from 8 random bytes. 32 divides 256, so every code is equally likely. */
export const inviteCodeFromBytes = (bytes) =>
  withDash(Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join(''));
