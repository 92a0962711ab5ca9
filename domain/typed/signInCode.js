import { ensure } from '../errors.js';
import { MINUTE } from '../time.js';
import { onlyOne, PASTED_MESSAGE_LENGTH, plainText } from './plain.js';

export const SIGN_IN_CODE_VALID_FOR = 5 * MINUTE;

const isCode = (digits) => /^\d{6}$/.test(digits);

/** Six digits, typed with any spacing or pasted with the SMS around them. */
export function parseSignInCode(input) {
  const text = plainText(input, PASTED_MESSAGE_LENGTH);
  const typed = text.replace(/[ -]/g, '');
  const inMessage = /^[\d -]+$/.test(text) ? [] : (text.match(/\d{3}[ -]\d{3}(?!\d)|\d+/g) ?? []);
  const code = onlyOne([typed, ...inMessage.map((run) => run.replace(/\D/, ''))].filter(isCode));
  ensure(code, 'sign_in_code_not_understood');
  return code;
}
