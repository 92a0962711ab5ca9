import { ensure, Refusal } from '../errors.js';
import { plainText } from './plain.js';

// Today's codes, and older ones that are still on the road.
const STATES = new Set(
  `AN AP AR AS BR CG CH DD DL DN GA GJ HP HR JH JK KA KL LA LD MH ML MN MP MZ NL OD OR PB PY RJ SK
   TG TN TR TS UA UK UP WB`.split(/\s+/),
);

const SHAPES = [
  // A series of three letters never ends in I or O, which would be read as the digits 1 and 0.
  { parts: /^([A-Z]{2})(\d{1,2})([A-Z]{1,2}|[A-Z]{2}[A-HJ-NP-Z])(\d{1,4})$/, stateAt: 0 },
  { parts: /^([A-Z]{2})(\d\d)(\d{4})$/, stateAt: 0 },
  // Rajasthan's older series begin with a digit.
  { parts: /^(RJ)(\d\d)(\d[A-Z])(\d{1,4})$/, stateAt: 0 },
  // The Bharat series, a temporary number, and a plate from before 1989.
  { parts: /^(\d\d)(BH)(\d{4})([A-Z]{1,2})$/ },
  { parts: /^(T\d{4})([A-Z]{2})(\d{4})([A-Z]{1,2})$/, stateAt: 1 },
  { parts: /^([A-DGHJKM-PR-UW][A-Z]{2})(\d{1,4})$/ },
];

const shapeOf = (number) => SHAPES.find(({ parts }) => parts.test(number));
const partsOf = (number) => shapeOf(number)?.parts.exec(number).slice(1);

// A to Z as they are said in Hindi and Marathi.
const LETTER_OF_NAME = new Map(
  `ए बी सी डी ई|इ एफ जी एच आई|आय जे के एल एम एन ओ पी क्यू आर एस टी यू|यु वी|व्ही डब्ल्यू|डब्लू एक्स वाई|वाय जेड|झेड`
    .split(' ')
    .flatMap((names, at) => names.split('|').map((name) => [name, String.fromCharCode(65 + at)])),
);
// A name is never followed by a vowel sign: 'एसी' is A and C, not S.
const LETTER_NAME = new RegExp(
  `(?:${[...LETTER_OF_NAME.keys()].sort((a, b) => b.length - a.length).join('|')})(?![\u093e-\u094d])`,
  'g',
);

const asDigits = (text) => text.replace(/O/g, '0').replace(/[IL]/g, '1');

function withLookAlikesMended(number) {
  return number
    .replace(/^0(?=[DR])/, 'O')
    .replace(/^([A-Z]{2})([\dOI]{2})/, (_, state, district) => state + asDigits(district))
    .replace(/^(\d\dBH)([\dOIL]{4})/, (_, year, serial) => year + asDigits(serial))
    .replace(/^([A-Z]{2}\d.*?)([\dOI][\dOIL]{3})$/, (_, start, serial) => start + asDigits(serial));
}

/** Where digits follow digits, as in 'HR 55 123', only the gap shows which zeros were left out. */
const joined = (spaced) =>
  spaced
    .replace(/^([A-Z]{2}) ?(\d)(?= \d{1,4}$| \d[A-Z])/, (_, state, digit) => `${state}0${digit}`)
    .replace(/^([A-Z]{2} ?\d\d) (\d{1,3})$/, (_, start, serial) => start + serial.padStart(4, '0'))
    .replaceAll(' ', '');

/** As the national register writes it: four digits last, and two for any district but Delhi's. */
function zeroPadded([first, ...rest]) {
  const parts = [first, ...rest].map((part, at) =>
    at === rest.length && /^\d+$/.test(part) ? part.padStart(4, '0') : part,
  );
  if (STATES.has(first)) parts[1] = parts[1].padStart(2, '0');
  return parts.join('').replace(/^DL0(?=\d[A-Z])/, 'DL');
}

/** 'MH12AB1234' prints as 'MH 12 AB 1234'. */
export const formatTruckNumber = (number) => partsOf(number)?.join(' ') ?? number;

/** A registration number in its one spelling: 'gj-5 bt 123' gives 'GJ05BT0123'. */
export function parseTruckNumber(input) {
  const number = joined(
    plainText(input)
      .replace(LETTER_NAME, (name) => LETTER_OF_NAME.get(name))
      .replace(/[ .\-/_॰]+/g, ' ')
      .toUpperCase(),
  );
  const parts = partsOf(number);
  if (!parts) {
    const mended = withLookAlikesMended(number);
    ensure(partsOf(mended), 'truck_number_not_understood');
    throw new Refusal('truck_number_unclear', {
      params: { suggestion: formatTruckNumber(mended) },
    });
  }
  const state = parts[shapeOf(number).stateAt];
  ensure(!state || STATES.has(state), 'truck_state_unknown', { params: { state } });
  return zeroPadded(parts);
}
