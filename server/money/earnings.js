import { groupBy, tally } from '#domain/lists.js';
import { compare, sum } from '#domain/money.js';
import {
  daysOfFinancialYear,
  daysOfPeriod,
  financialYearOf,
  monthOf,
  monthsOfFinancialYear,
} from '#domain/time.js';
import { findEarnings, findFirstEarned, findRoutes, findTdsByQuarter } from './earnings.sql.js';

const AMOUNTS = ['earned', 'received', 'owed', 'tds'];

const totalOf = (rows) => ({
  jobCount: tally(rows, 'jobCount'),
  ...Object.fromEntries(AMOUNTS.map((name) => [name, sum(rows.map((row) => row[name]))])),
});

const groupsOf = (rows, key) => [...groupBy(rows, (row) => [row[key]]).values()];

/** Each group's first row with the group's totals, the highest earned first. */
const ranked = (rows, key) =>
  groupsOf(rows, key)
    .map((group) => ({ ...group[0], ...totalOf(group) }))
    .sort((a, b) => compare(b.earned, a.earned) || a[key].localeCompare(b[key]));

async function withTowns(tx, routes) {
  const examples = await findRoutes(
    tx,
    routes.map(({ exampleId }) => exampleId),
  );
  const townsOf = new Map(examples.map(({ id, ...towns }) => [id, towns]));
  return routes.map((route) => ({ ...route, ...townsOf.get(route.exampleId) }));
}

const tdsByShipper = (rows) =>
  groupsOf(rows, 'id').map((quarters) => ({
    ...quarters[0],
    tds: sum(quarters.map(({ tds }) => tds)),
    quarters,
  }));

export async function describeEarnings({ tx, viewer: { companyId }, input, now }) {
  const { month } = input;
  const thisMonth = monthOf(now);
  const year = month ? financialYearOf(month) : (input.year ?? financialYearOf(thisMonth));
  const daysOfYear = daysOfFinancialYear(year);
  const [ofYear, firstEarned, withheld] = await Promise.all([
    findEarnings(tx, companyId, daysOfYear),
    findFirstEarned(tx, companyId),
    findTdsByQuarter(tx, companyId, daysOfYear),
  ]);
  const ofMonth = (one) => ofYear.filter((row) => row.month === one);
  const rows = month ? ofMonth(month) : ofYear;
  return {
    ...totalOf(rows),
    ...daysOfPeriod(input, now),
    year,
    month,
    firstYear: financialYearOf(firstEarned.day ?? thisMonth),
    months: monthsOfFinancialYear(year, thisMonth).map((one) => ({
      month: one,
      ...totalOf(ofMonth(one)),
    })),
    shippers: ranked(rows, 'shipperId').map((row) => ({
      ...row,
      id: row.shipperId,
      name: row.shipperName,
    })),
    routes: await withTowns(tx, ranked(rows, 'routeKey')),
    withholders: tdsByShipper(withheld),
  };
}
