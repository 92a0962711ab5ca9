import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatDuration as durationInWords } from 'date-fns/formatDuration';
import {
  DAY,
  dayOf,
  daysBetween,
  HOUR,
  MINUTE,
  msBetween,
  SECOND,
  wallClock,
} from '#domain/time.js';
import { i18n } from '../locales';
import { serverNow } from '../state/serverClock';

// Everything here is Indian time with the digits 0-9, whatever the phone's zone and language.

/** The day in India by the server's clock. */
export const today = () => dayOf(serverNow());

const NEAR_DAYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

const twoDigits = (number) => String(number).padStart(2, '0');

/** 'Jan', from a month or a day. */
export const formatMonthName = (month) => i18n.t(`common.months.${Number(month.slice(5, 7))}`);

/** 'Jan 2027' */
export const formatMonth = (month) => `${formatMonthName(month)} ${month.slice(0, 4)}`;

/** '2026-27' */
export const formatFinancialYear = (year) => `${year}-${twoDigits((year + 1) % 100)}`;

/** '8 Jan', with the year when it is not this one. Takes a day or an instant. */
export function formatDay(dayOrInstant) {
  const day = dayOrInstant.includes('T') ? dayOf(dayOrInstant) : dayOrInstant;
  const thisYear = day.slice(0, 4) === today().slice(0, 4);
  return `${Number(day.slice(8))} ${thisYear ? formatMonthName(day) : formatMonth(day)}`;
}

/** 'Today', 'Tomorrow', 'Yesterday' or '8 Jan'. */
export function formatNearDay(day) {
  const key = NEAR_DAYS[daysBetween(today(), day)];
  return key ? i18n.t(key) : formatDay(day);
}

/** '14:02', or '14:02:11'. */
export const formatTime = (instant, { seconds = false } = {}) =>
  wallClock(instant).slice(11, seconds ? 19 : 16);

/** '8 Jan, 14:02' */
export const formatInstant = (instant) => `${formatDay(instant)}, ${formatTime(instant)}`;

/** '1 day' or '19 days'. */
export const formatDays = (count) => i18n.t('common.units.days', { count });

// date-fns names units 'xMinutes' and so on. Its own Hindi would print Devanagari digits.
const OUR_UNITS = {
  formatDistance: (token, count) =>
    i18n.t(`common.units.${token.slice(1).toLowerCase()}`, { count }),
};

/** The two largest units of a span: '2 days 3 h', '2 h 10 min', '5 min', '40 s'. */
export function formatDuration(ms) {
  const count = (unit, within = Infinity) => Math.floor((Math.max(0, ms) % within) / unit);
  const inWords = (parts) => durationInWords(parts, { locale: OUR_UNITS, zero: ms < MINUTE });
  if (ms < MINUTE) return inWords({ seconds: count(SECOND) });
  if (ms < DAY) return inWords({ hours: count(HOUR), minutes: count(MINUTE, HOUR) });
  return inWords({ days: count(DAY), hours: count(HOUR, DAY) });
}

/** A countdown's face: '3:42' or '1:03:42'. */
export function formatCountdown(ms) {
  const seconds = Math.max(0, Math.ceil(ms / SECOND));
  const minutes = Math.floor(seconds / 60);
  const head = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${head}:${twoDigits(seconds % 60)}`;
}

/** 'just now' or '5 min ago'. */
export function formatAge(instant, now = serverNow()) {
  if (msBetween(instant, now) < MINUTE) return i18n.t('common.justNow');
  const duration = formatDistanceStrict(instant, now, {
    roundingMethod: 'floor',
    locale: OUR_UNITS,
  });
  return i18n.t('common.ago', { duration });
}
