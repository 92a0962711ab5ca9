import { can } from '#domain/access.js';
import { countsOnSheet, sheetOf } from '#domain/monthSheet.js';
import { monthOf } from '#domain/time.js';
import { withNamesApart } from '../db/namesakes.js';
import { below, pageOf } from '../db/sql.js';
import { findJobsOfMonth, findMonthSheet } from './monthSheets.sql.js';
import { accountOf } from './parts.sql.js';
import { findJobsByIds } from './payables.sql.js';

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
  const earlier = jobs.filter((job) => job.seq < before && countsOnSheet(job, choice));
  earlier.sort((a, b) => b.seq - a.seq);
  const page = pageOf(earlier, input.limit, ({ seq }) => seq);
  const ids = page.items.map(({ id }) => id);
  const named = await withNamesApart(
    { tx, viewer },
    await findJobsByIds(tx, accountOf(viewer), ids),
  );
  const rowOf = (job) => ({ ...named.find(({ id }) => id === job.id), ...sheetOf([job], choice) });
  return { ...page, items: page.items.map(rowOf) };
}

/** Worked out afresh, since a payment recorded today may have been paid last month. */
export async function describeMonthSheet(context) {
  const sheet = await thisMonth(context);
  const jobs = await findJobsOfMonth(context.tx, context.viewer.companyId, sheet.month);
  return {
    ...sheet,
    ...sheetOf(jobs, sheet.choice),
    ...(await rowsOf(context, jobs, sheet.choice)),
  };
}

export async function chooseMonthSheet(context) {
  const { tx, unit, viewer, input, now } = context;
  const sheet = await thisMonth(context);
  const figures = sheetOf(await findJobsOfMonth(tx, viewer.companyId, sheet.month), input.choice);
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
