import { ensure } from '../errors.js';
import { plainText } from './plain.js';

const MONTHS = [
  /^(jan|january|जन|जनवरी)$/,
  /^(feb|february|फर|फरवरी)$/,
  /^(mar|march|मार्च)$/,
  /^(apr|april|अप्रैल)$/,
  /^(may|मई)$/,
  /^(jun|june|जून)$/,
  /^(jul|july|जुल|जुलाई)$/,
  /^(aug|august|अग|अगस्त)$/,
  /^(sept?|september|सित|सित(ं|म्)बर)$/,
  /^(oct|october|अक्(ट|त)ू(बर)?)$/,
  /^(nov|november|नव|नव(ं|म्)बर)$/,
  /^(dec|december|दिस|दिस(ं|म्)बर)$/,
];

const GAP = "[-/.,' ॰]";
const DAY = '(\\d\\d?)(?:st|nd|rd|th)?';
const MONTH_NAME = "([^-/.,' ॰\\d]+)";
const YEAR = '(\\d{4}|\\d\\d)';

const SPELLINGS = [
  [/^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/, ([year, month, day]) => [day, month, year]],
  [new RegExp(`^${DAY}${GAP}+(\\d\\d?)${GAP}+${YEAR}$`), (parts) => parts],
  [new RegExp(`^${DAY}${GAP}*${MONTH_NAME}${GAP}*${YEAR}$`), (parts) => parts],
  [
    new RegExp(`^${MONTH_NAME}${GAP}*${DAY}${GAP}+(\\d{4})$`),
    ([month, day, year]) => [day, month, year],
  ],
];

function monthNumber(month) {
  if (/^\d/.test(month)) return Number(month);
  const index = MONTHS.findIndex((names) => names.test(month));
  ensure(index >= 0, 'day_not_understood');
  return index + 1;
}

/** A day as 'YYYY-MM-DD'. Figures are read day first, as in India: '8/1/27' is 8 January 2027. */
export function parseDay(input) {
  const text = plainText(input);
  const [spelling, dayFirst] = SPELLINGS.find(([pattern]) => pattern.test(text)) ?? [];
  ensure(spelling, 'day_not_understood');
  const [day, monthText, yearText] = dayFirst(spelling.exec(text).slice(1));

  const year = yearText.length === 2 ? `20${yearText}` : yearText;
  const month = monthNumber(monthText) - 1;
  const date = new Date(Date.UTC(Number(year), month, Number(day)));
  const exists = date.getUTCMonth() === month && date.getUTCDate() === Number(day);
  ensure(exists && year.startsWith('20'), 'day_impossible');
  return date.toISOString().slice(0, 10);
}
