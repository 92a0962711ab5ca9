// An instant is an ISO string in UTC with milliseconds, so instants compare as strings.
// A day is 'YYYY-MM-DD' and a month 'YYYY-MM', both in India Standard Time.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const IST_OFFSET = 5 * HOUR + 30 * MINUTE;
const FIRST_MONTH_OF_FINANCIAL_YEAR = 4;

export const toInstant = (time) => new Date(time).toISOString();
export const later = (instant, ms) => toInstant(Date.parse(instant) + ms);
export const msBetween = (from, to) => Date.parse(to) - Date.parse(from);
export const earliest = (...instants) => instants.filter(Boolean).sort()[0] ?? null;
export const latest = (...instants) => instants.filter(Boolean).sort().pop() ?? null;

/** What a clock on an Indian wall shows at that instant: 'YYYY-MM-DDTHH:mm:ss'. */
export const wallClock = (instant) => later(instant, IST_OFFSET).slice(0, 19);
export const dayOf = (instant) => wallClock(instant).slice(0, 10);
export const monthOf = (instant) => wallClock(instant).slice(0, 7);

export const instantOn = (day, time = '00:00') => toInstant(`${day}T${time}:00+05:30`);
export const endOfDay = (day) => instantOn(day, '23:59');
export const addDays = (day, days) => dayOf(later(instantOn(day), days * DAY));
export const daysBetween = (fromDay, toDay) => msBetween(fromDay, toDay) / DAY;

export function addMonths(month, months) {
  const [year, number] = month.split('-').map(Number);
  return toInstant(Date.UTC(year, number - 1 + months)).slice(0, 7);
}

/** The year in whose April the financial year of that day or month began. */
export function financialYearOf(dayOrMonth) {
  const [year, month] = dayOrMonth.split('-').map(Number);
  return month >= FIRST_MONTH_OF_FINANCIAL_YEAR ? year : year - 1;
}

export const daysOfMonth = (month) => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, 1)}-01`, -1),
});

export const daysOfFinancialYear = (year) => ({ from: `${year}-04-01`, to: `${year + 1}-03-31` });

/** April to March, as far as `lastMonth`. */
export const monthsOfFinancialYear = (year, lastMonth) =>
  Array.from({ length: 12 }, (_, index) => addMonths(`${year}-04`, index)).filter(
    (month) => month <= lastMonth,
  );

/** The days of a month, or else of a financial year: this one unless another is named. */
export const daysOfPeriod = ({ year, month }, now) =>
  month ? daysOfMonth(month) : daysOfFinancialYear(year ?? financialYearOf(monthOf(now)));
