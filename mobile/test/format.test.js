import { DAY, HOUR, later, MINUTE, SECOND } from '#domain/time.js';
import {
  errorText,
  formatAge,
  formatCountdown,
  formatDay,
  formatDuration,
  formatInstant,
  formatNearDay,
  formatReason,
  formatTruckType,
  formatRoute,
  formatShortRupees,
  formatWeight,
  wholePercent,
} from '../src/format';
import { i18n } from '../src/locales';
import { reminderText } from '../src/screens/transporter/money/balanceText';

const NOW = '2027-01-06T06:00:00.000Z';
const ROUTE = {
  pickup: { town: 'Vapi', townHi: 'वापी' },
  drop: { town: 'Pithampur', townHi: null },
};

jest.mock('../src/state/serverClock', () => ({ serverNow: () => '2027-01-06T06:00:00.000Z' }));

beforeEach(() => i18n.changeLanguage('en'));

test('days and times are Indian, with the year only when it is another', () => {
  expect(formatInstant('2027-03-31T18:40:00.000Z')).toBe('1 Apr, 00:10');
  expect(formatDay('2026-12-31')).toBe('31 Dec 2026');
  expect(formatNearDay('2027-01-07')).toBe('Tomorrow');
});

test.each([
  [-SECOND, '0 s'],
  [59 * SECOND, '59 s'],
  [MINUTE + 30 * SECOND, '1 min'],
  [2 * HOUR, '2 h'],
  [2 * HOUR + 10 * MINUTE, '2 h 10 min'],
  [DAY + 5 * MINUTE, '1 day'],
  [2 * DAY + 3 * HOUR + MINUTE, '2 days 3 h'],
])('a span of %i ms reads %s', (ms, words) => {
  expect(formatDuration(ms)).toBe(words);
});

test('a countdown shows zero only when the time is up', () => {
  expect([0, 1, 222 * SECOND, HOUR + 5 * SECOND].map(formatCountdown)).toEqual([
    '0:00',
    '0:01',
    '3:42',
    '1:00:05',
  ]);
});

test('ages round down, and a time slightly ahead of the clock is just now', () => {
  const ages = [-5 * SECOND, 5.9 * MINUTE, 30 * HOUR, 95 * DAY];
  expect(ages.map((age) => formatAge(later(NOW, -age)))).toEqual([
    'just now',
    '5 min ago',
    '1 day ago',
    '3 months ago',
  ]);
});

test('chart figures use thousands, lakhs and crores', () => {
  expect(['950.40', '48500.00', '125000.00', '30000000.00'].map(formatShortRupees)).toEqual([
    '₹950',
    '₹48.5k',
    '₹1.3L',
    '₹3Cr',
  ]);
  const nearAUnit = ['999.60', '99940.00', '99990.00', '9999000.00'];
  expect(nearAUnit.map(formatShortRupees)).toEqual(['₹1k', '₹99.9k', '₹1L', '₹1Cr']);
});

test('Hindi keeps the digits 0-9, and the English name of a town that has no other', async () => {
  await i18n.changeLanguage('hi');
  expect(formatDay('2027-01-08')).toBe('8 जनवरी');
  expect(formatAge(later(NOW, -2 * HOUR))).toBe('2 घंटे पहले');
  expect([800, 9250, 125000].map(formatWeight)).toEqual(['800 किलो', '9.25 टन', '125 टन']);
  expect(formatRoute(ROUTE)).toBe('वापी → Pithampur');
});

test("a one-tap reason is shown in the reader's language, and a typed one as it was typed", async () => {
  expect(formatReason('गाड़ी खराब हो गई')).toBe(i18n.t('trip.delay.reasons.breakdown'));
  await i18n.changeLanguage('hi');
  expect(formatReason('Looks like a typo')).toBe(i18n.t('ranking.setAside.reasons.typo'));
  expect(formatReason('typo')).toBe('typo');
  expect(formatReason('Entered twice')).toBe(i18n.t('money.undoReasons.twice'));
  expect(formatTruckType('32FT Container')).toBe(i18n.t('load.truckTypes.6'));
  expect(formatTruckType('Own design')).toBe('Own design');
});

test('a code from a newer server still gives a sentence', () => {
  expect(errorText({ code: 'not_invented_yet' })).toBe(i18n.t('errors.internal'));
});

test('one loss or one win among hundreds is never rounded away', () => {
  expect([0, 1, 250, 499, 500].map((part) => wholePercent(part, 500))).toEqual([0, 1, 50, 99, 100]);
});

test('a reminder lists each of fifty overdue jobs, none that is not started, and adds up', async () => {
  await i18n.changeLanguage('en');
  const jobOf = (number, overdue) => ({ ...ROUTE, id: number, number, ledger: { overdue } });
  const late = Array.from({ length: 50 }, (_, at) => jobOf(1001 + at, '1000.00'));
  const balance = { owed: '90000.00', overdue: '50000.00', jobs: [jobOf(999, '0.00'), ...late] };
  const [opening, lines] = reminderText(balance, 'Sample Roadlines', i18n.t).split('\n\n');
  expect(opening).toContain('₹50,000');
  expect(lines.split('\n')).toEqual(late.map(({ number }) => `#${number} ₹1,000`));
});
