import { ensure } from '../errors.js';
import { plainText } from './plain.js';

/** Capitals and digits, without the label that is often pasted with them. */
const compact = (input, label) =>
  plainText(input)
    .replace(label, '')
    .replace(/[\s.:/-]/g, '')
    .toUpperCase();

const PAN = /^[A-Z]{5}\d{4}[A-Z]$/;
const BASE = 36;

export function parsePan(input) {
  const pan = compact(input, /^pan( no)?\b/);
  ensure(PAN.test(pan), 'pan_not_understood');
  return pan;
}

/** Luhn's check in base 36, over a GSTIN's first 14 characters. */
function checkCharacterOf(body) {
  const total = [...body].reduce((sum, character, index) => {
    const product = parseInt(character, BASE) * (1 + (index % 2));
    return sum + Math.floor(product / BASE) + (product % BASE);
  }, 0);
  return ((BASE - (total % BASE)) % BASE).toString(BASE).toUpperCase();
}

/** A transporter that is not registered has an id that starts with 88, and no check character. */
export const isTransporterId = (gstin) => gstin.startsWith('88');

export function parseGstin(input) {
  const gstin = compact(input, /^gst(in)?( no)?\b/);
  ensure(/^\d\d[A-Z\d]{13}$/.test(gstin), 'gstin_not_understood');
  ensure(
    isTransporterId(gstin) || gstin[14] === checkCharacterOf(gstin.slice(0, 14)),
    'gstin_mistyped',
  );
  return gstin;
}

/** The PAN inside a GSTIN, where it holds one. */
export const panOfGstin = (gstin) => gstin.slice(2, 12).match(PAN)?.[0];

export function parseIfsc(input) {
  const ifsc = compact(input, /^ifsc( code)?\b/);
  ensure(/^[A-Z]{4}[0O][A-Z\d]{6}$/.test(ifsc), 'ifsc_not_understood');
  // The fifth character is always a zero, and is often read as the letter.
  return `${ifsc.slice(0, 4)}0${ifsc.slice(5)}`;
}

export function parseAccountNumber(input) {
  const number = compact(input, /^(a\/c|account)( no)?\b/);
  ensure(/^(?=(.*\d){6})[A-Z\d]{6,20}$/.test(number), 'account_number_not_understood');
  return number;
}

/** What GST's rules allow: at most 16 letters, digits, dashes and slashes. */
export function parseBillNumber(input) {
  const number = plainText(input).replace(/^#|\s/g, '').toUpperCase();
  ensure(/^(?=.*\d)[A-Z\d/-]{1,16}$/.test(number), 'bill_number_not_understood');
  return number;
}
