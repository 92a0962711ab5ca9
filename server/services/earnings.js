import { ZERO } from '../../domain/money.js';
import {
  addMonths,
  daysOfFinancialYear,
  daysOfMonth,
  financialYearOf,
  monthOf,
} from '../../domain/time.js';
import {
  findEarningsByMonth,
  findEarningsByRoute,
  findEarningsByShipper,
  findEarningsTotal,
} from '../queries/earnings.js';

const NOTHING = { jobCount: 0, earned: ZERO, received: ZERO, pending: ZERO };

/** Every month of the financial year so far, with or without earnings. */
function monthsOf(year, thisMonth, rows) {
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-04`, index));
  return months
    .filter((month) => month <= thisMonth)
    .map((month) => rows.find((row) => row.month === month) ?? { month, ...NOTHING });
}

export async function describeEarnings({ tx, viewer: { companyId }, input, now }) {
  const { month } = input;
  const thisMonth = monthOf(now);
  const year = month ? financialYearOf(month) : (input.year ?? financialYearOf(thisMonth));
  const days = month ? daysOfMonth(month) : daysOfFinancialYear(year);
  const [{ firstDay, ...total }, byMonth, shippers, routes] = await Promise.all([
    findEarningsTotal(tx, companyId, days),
    findEarningsByMonth(tx, companyId, daysOfFinancialYear(year)),
    findEarningsByShipper(tx, companyId, days),
    findEarningsByRoute(tx, companyId, days),
  ]);
  const months = monthsOf(year, thisMonth, byMonth);
  const firstYear = financialYearOf(firstDay ?? thisMonth);
  return { ...total, ...days, year, month, firstYear, months, shippers, routes };
}
