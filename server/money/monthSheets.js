import { can } from '#domain/access.js';
import { countsOnSheet, sheetOf } from '#domain/monthSheet.js';
import { monthOf } from '#domain/time.js';
import { withNamesApart } from '../db/namesakes.js';
import { below, pageOf } from '../db/sql.js';
import { KEEP_PLANS } from '../db/transaction.js';
import { merged } from '../merged.js';
import { findJobNames, findJobsOfMonth, findMonthSheet } from './monthSheets.sql.js';

async function thisMonth({ tx, viewer, now }) {
  const month = monthOf(now);
  const { companyCreatedAt, ...stored } = await findMonthSheet(tx, viewer.companyId, month);
  return { ...stored, month, isFirstMonth: monthOf(companyCreatedAt) >= month };
}

/** The month about which this viewer is still to be asked, if there is one. */
export async function monthToChoose(context) {
  if (!can(context.viewer, 'managePayments')) return undefined;
  const { month, choice, isFirstMonth } = await thisMonth(context);
  return choice || isFirstMonth ? undefined : month;
}

/** A page of the jobs that the sheet's figures are the sum of, each with its own part of them. */
async function rowsOf({ tx, viewer, input }, jobs, choice) {
  const before = below(input.cursor);
  const earlier = jobs.filter((job) => job.id && job.seq < before && countsOnSheet(job, choice));
  const page = pageOf(earlier, input.limit, ({ seq }) => seq);
  const [names, items] = await Promise.all([
    findJobNames(tx, page.items),
    withNamesApart({ tx, viewer }, page.items),
  ]);
  const rowOf = (job) =>
    merged(
      names.find(({ id }) => id === job.id),
      job,
      sheetOf([job], choice),
    );
  return { ...page, items: items.map(rowOf) };
}

async function sheetAndJobs({ tx, viewer, now, input: { cursor, limit = 0 } }) {
  const [, sheet, jobs] = await Promise.all([
    tx.query(KEEP_PLANS),
    thisMonth({ tx, viewer, now }),
    findJobsOfMonth(tx, viewer.companyId, monthOf(now), {
      before: below(cursor),
      limit: limit + 1,
    }),
  ]);
  return [sheet, jobs];
}

/** Worked out afresh, since a payment recorded today may have been paid last month. */
export async function describeMonthSheet(context) {
  const [sheet, jobs] = await sheetAndJobs(context);
  const rows = await rowsOf(context, jobs, sheet.choice);
  return { ...sheet, ...sheetOf(jobs, sheet.choice), ...rows };
}

export async function chooseMonthSheet(context) {
  const { unit, viewer, input, now } = context;
  const [sheet, jobs] = await sheetAndJobs(context);
  const figures = sheetOf(jobs, input.choice);
  const values = { month: sheet.month, choice: input.choice, carryOver: figures.carryOver };
  const audit = { action: 'monthSheet.chosen' };
  if (!sheet.id) {
    unit.create('month_sheets', { ...values, companyId: viewer.companyId, createdAt: now }, audit);
  } else if (sheet.choice !== input.choice) {
    unit.change('month_sheets', sheet, values, audit);
  }
  unit.companyChanged('monthSheet');
  return { ...sheet, ...values, ...figures };
}
