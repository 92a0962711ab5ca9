import { owedOn, totalOwedOn } from './ledger.js';
import { add, compare, subtract, sum, ZERO } from './money.js';

export const SHEET_CHOICES = ['carry', 'fresh'];

/** A job as it stood when the month began. Payments count by the day they were paid on. */
const atStart = ({ cost, paid, costInMonth, paidInMonth }) => ({
  cost: subtract(cost, costInMonth),
  paid: subtract(paid, paidInMonth),
});

const isOnSheet = ({ isNew }, choice) => isNew || choice !== 'fresh';

/** Whether a job adds to any of the sheet's figures. One that was awarded and ended unpaid does not. */
export const countsOnSheet = (job, choice) =>
  isOnSheet(job, choice) &&
  [job.costInMonth, job.paidInMonth, owedOn(job)].some((amount) => compare(amount, 0) !== 0);

/**
 * The running month's sheet, from the jobs that are unsettled or that moved in it. A `fresh` sheet
 * covers only the month's own jobs (`isNew`), and gives the rest of the debt as `owedOffSheet`.
 */
export function sheetOf(jobs, choice) {
  const earlier = jobs.filter(({ isNew }) => !isNew);
  const isFresh = choice === 'fresh';
  const covered = jobs.filter((job) => isOnSheet(job, choice));
  const leftover = totalOwedOn(earlier.map(atStart));
  const carryOver = isFresh ? ZERO : leftover;
  const freight = sum(covered.map((job) => job.costInMonth));
  // An advance may be dated before the month of its award.
  const paid = sum(covered.map((job) => (job.isNew ? job.paid : job.paidInMonth)));
  const balance = totalOwedOn(covered);
  return {
    leftover,
    carryOver,
    freight,
    paid,
    // What was overpaid on one job settles no other, so it is added back.
    overpaid: subtract(add(balance, paid), add(carryOver, freight)),
    balance,
    owedOffSheet: isFresh ? totalOwedOn(earlier) : ZERO,
  };
}
