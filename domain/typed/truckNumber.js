import { ensure, Refusal } from '../errors.js';
import { plainText } from './plain.js';

// Today's codes, and older ones that are still on the road.
const STATES = new Set(
  `AN AP AR AS BR CG CH DD DL DN GA GJ HP HR JH JK KA KL LA LD MH ML MN MP MZ NL OD OR PB PY RJ SK
   TG TN TR TS UA UK UP WB`.split(/\s+/),
);

// A series of three letters never ends in I or O, which would be read as the digits 1 and 0.
const WITH_SERIES = /^([A-Z]{2})(\d{1,2})([A-Z]{1,2}|[A-Z]{2}[A-HJ-NP-Z])(\d{1,4})$/;
const WITHOUT_SERIES = /^([A-Z]{2})(\d{1,2})(\d{4})$/;
const BHARAT_SERIES = /^(\d\d)(BH)(\d{4})([A-Z]{1,2})$/;

const partsOf = (number) =>
  (WITH_SERIES.exec(number) ?? WITHOUT_SERIES.exec(number) ?? BHARAT_SERIES.exec(number))?.slice(1);

const asDigits = (text) => text.replace(/O/g, '0').replace(/[IL]/g, '1');

function withLookAlikesMended(number) {
  return number
    .replace(/^0(?=[DR])/, 'O')
    .replace(/^([A-Z]{2})([\dOI]{2})/, (_, state, district) => state + asDigits(district))
    .replace(/^(\d\dBH)([\dOIL]{4})/, (_, year, serial) => year + asDigits(serial))
    .replace(/^([A-Z]{2}\d.*?)([\dOI][\dOIL]{3})$/, (_, start, serial) => start + asDigits(serial));
}

/** 'MH12AB1234' prints as 'MH 12 AB 1234'. */
export const formatTruckNumber = (number) => partsOf(number)?.join(' ') ?? number;

/** A registration number in capitals with no spaces: 'mh-12 ab 1234' gives 'MH12AB1234'. */
export function parseTruckNumber(input) {
  const number = plainText(input)
    .replace(/[ .\-/_]/g, '')
    .toUpperCase();
  const [state] = partsOf(number) ?? [];
  if (!state) {
    const mended = withLookAlikesMended(number);
    ensure(partsOf(mended), 'truck_number_not_understood');
    throw new Refusal('truck_number_unclear', {
      params: { suggestion: formatTruckNumber(mended) },
    });
  }
  ensure(STATES.has(state) || BHARAT_SERIES.test(number), 'truck_state_unknown', {
    params: { state },
  });
  return number;
}
