import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { ensure } from '../errors.js';
import { plainText } from './plain.js';

const MOBILE_DIGITS = 10;
const LABEL = /^(tel|ph|phone|mob|mobile|mo|m|फोन|मोबाइल|मो)[.: ]*(no[.: ]*)?-? ?/;

/** An Indian mobile number: '098765 43210' gives '+919876543210'. */
export function parsePhone(input) {
  const text = plainText(input).replace(LABEL, '');
  const digitCount = text.replace(/\D/g, '').length;
  const hasAlternative = /\d ?([/,;&|]|or|या) ?\+?\d/.test(text) && digitCount > MOBILE_DIGITS;
  ensure(!hasAlternative && digitCount < 2 * MOBILE_DIGITS, 'phone_several');
  ensure(/^\(?\+?[\d ().-]+$/.test(text) && digitCount > 0, 'phone_not_understood');
  ensure(digitCount >= MOBILE_DIGITS, 'phone_too_short');

  const phone = parsePhoneNumberFromString(text.replace(/[^+\d]/g, ''), 'IN');
  ensure(phone?.countryCallingCode === '91', 'phone_not_indian');
  ensure(phone.nationalNumber.length >= MOBILE_DIGITS, 'phone_too_short');
  ensure(phone.nationalNumber.length === MOBILE_DIGITS, 'phone_too_long');
  // The library's own list of mobile ranges lags behind the carriers, and would lock people out.
  ensure(/^[6-9]/.test(phone.nationalNumber), 'phone_not_mobile');
  return phone.number;
}
