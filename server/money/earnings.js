import { ZERO } from '#domain/money.js';
import {
  daysOfFinancialYear,
  daysOfMonth,
  financialYearOf,
  monthOf,
  monthsOfFinancialYear,
} from '#domain/time.js';
import {
  findEarningsByMonth,
  findEarningsByRoute,
  findEarningsByShipper,
  findEarningsTotal,
} from './earnings.sql.js';

const NOTHING = { jobCount: 0, earned: ZERO, received: ZERO, pending: ZERO };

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
  const months = monthsOfFinancialYear(year, thisMonth).map(
    (one) => byMonth.find((row) => row.month === one) ?? { month: one, ...NOTHING },
  );
  const firstYear = financialYearOf(firstDay ?? thisMonth);
  return { ...total, ...days, year, month, firstYear, months, shippers, routes };
}
