import assert from 'node:assert/strict';
import { describe } from 'node:test';
import fc from 'fast-check';
import { inviteCodeFromBytes, parseInviteCode } from '../typed/inviteCode.js';
import { formatPhone } from '../formatPhone.js';
import { parsePhone } from '../typed/phone.js';
import { parseSignInCode } from '../typed/signInCode.js';
import { formatTruckNumber, parseTruckNumber } from '../typed/truckNumber.js';
import { always, reads, refuses, suggests } from './support/tables.js';

describe('a phone', () => {
  reads(parsePhone, [
    ['+919876543210', '+91 98765-43210', '\u202a+91\u00a098765\u201143210\u202c', '09876543210'],
    ['+919876543210', '919876543210', '0091 98765 43210', '(+91) 98765.43210', '+91 0 9876543210'],
    ['+919876543210', '९८७६५ ४३२१०', 9876543210, 'Mob. 9876543210', 'tel:+919876543210'],
    ['+919198765432', '9198765432'],
  ]);
  refuses(parsePhone, [
    ['phone_too_short', '98765 4321', '+91 98765 4321', '+9198765432', '0987654321'],
    ['phone_too_long', '98765432101'],
    ['phone_several', '9876543210/9876543211', '9876543210/11', '9876543210 9876543211'],
    ['phone_not_indian', '+977 9812345678', '+1 202 555 0123'],
    ['phone_not_mobile', '022 2345 6789', '1234567890'],
    ['phone_not_understood', '98765 4321O', '9876543210 ext 2', 'none'],
    ['required', ''],
  ]);
  always('of any mobile reads back the same', fc.integer({ min: 6e9, max: 1e10 - 1 }), (digits) => {
    const phone = `+91${digits}`;
    for (const typed of [digits, `0${digits}`, `91${digits}`, formatPhone(phone)]) {
      assert.equal(parsePhone(typed), phone);
    }
  });
});

describe('a truck number', () => {
  reads(parseTruckNumber, [
    ['MH12AB1234', 'mh-12 ab 1234', 'MH 12 AB 1234', 'M.H.12/AB/१२३४', 'एमएच 12 एबी 1234'],
    ['UP32AC0045', 'यू.पी. ३२ एसी ४५'],
    ['DL1LAB0123', 'DL 1L AB 123', 'DL01LAB0123'],
    ['HR55AN0007', 'HR55AN7', 'HR55AN0007'],
    ['GJ05BT0123', 'GJ5BT123', 'GJ05BT0123'],
    ['RJ142G1234', 'RJ14 2G 1234'],
    ['RJ021G0123', 'RJ 2 1G 123'],
    ['MHW1234', 'MHW 1234'],
    ['T0124MH1234A', 'T0124MH1234A'],
    ['HR550123', 'HR 55 123'],
    ['HR055123', 'HR 5 5123'],
    ['22BH1234AA', '22 BH 1234 AA'],
    ['TG09T1234', 'TG09T1234'],
    ['HR551234', 'HR 55 1234'],
  ]);
  suggests(parseTruckNumber, [
    ['MH12AB12O4', 'MH 12 AB 1204'],
    ['MHO4ABI234', 'MH 04 AB 1234'],
    ['0D02AB1234', 'OD 02 AB 1234'],
    ['22BH12O4AA', '22 BH 1204 AA'],
  ]);
  refuses(parseTruckNumber, [
    ['truck_number_not_understood', '1234', 'MH12AB', 'MH12AB12345', 'MH1234', 'HR55123'],
    ['truck_state_unknown', 'HM12AB1234', 'T0124HM1234A'],
    ['required', ''],
  ]);
  always(
    'printed with spaces reads back the same',
    fc.stringMatching(/^(MH|GJ|DL)\d{1,2}[A-H]{1,3}\d{1,4}$/),
    (typed) => {
      const number = parseTruckNumber(typed);
      assert.match(number, /[A-Z]\d{4}$/);
      assert.equal(parseTruckNumber(formatTruckNumber(number)), number);
    },
  );
});

describe('an invitation code', () => {
  const link = 'https://freight.example/join/ABCD-2345';
  reads(parseInviteCode, [
    ['ABCD-2345', 'abcd-2345', ' abcd 2345 ', 'ABCD2345', 'ABCD–२३४५', '*ABCD-2345*', link],
    ['ABCD-2345', `Sample-Agro Mill-Yard invites you (2027-2028).\nCode: ABCD-2345\n${link}.`],
    ['ABCD-2345', 'Agro-Tech ने आपको बुलाया है। आपका कोड ABCD-2345 है।', 'Use ABCD-2345 today'],
    ['AB01-1345', 'ABOI-l345'],
  ]);
  refuses(parseInviteCode, [
    ['invite_code_not_understood', 'ABCD-234', 'ABCD-23456', 'hello', 'ABCD-2345 or WXYZ-6789'],
    ['too_long', 'a'.repeat(5000)],
    ['required', ''],
  ]);
  always('that was made reads back', fc.uint8Array({ minLength: 8, maxLength: 8 }), (bytes) => {
    const code = inviteCodeFromBytes(bytes);
    assert.match(code, /^[^ILOU]{4}-[^ILOU]{4}$/);
    assert.equal(parseInviteCode(code.toLowerCase().replace('-', ' ')), code);
  });
});

describe('a sign-in code', () => {
  reads(parseSignInCode, [
    ['012345', '012345', '012 345', '0 1 2 3 4 5', '०१२३४५', '012-345'],
    ['123456', 123456, '123456 is your code. Valid 5 minutes.', 'आपका कोड 123 456 है। 9876543210'],
  ]);
  refuses(parseSignInCode, [
    ['sign_in_code_not_understood', '12345', '1234567', '123456 7', 'abcdef', '123456 or 654321'],
    ['required', ''],
  ]);
});
