import { can } from '#domain/access.js';
import { sheetOf } from '#domain/monthSheet.js';
import { monthOf } from '#domain/time.js';
import { findJobsOfMonth, findMonthSheet } from './monthSheets.sql.js';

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

const figuresOf = async ({ tx, viewer }, month, choice) =>
  sheetOf(await findJobsOfMonth(tx, viewer.companyId, month), choice);

/** Worked out afresh, since a payment recorded today may have been paid last month. */
export async function describeMonthSheet(context) {
  const sheet = await thisMonth(context);
  return { ...sheet, ...(await figuresOf(context, sheet.month, sheet.choice)) };
}

export async function chooseMonthSheet(context) {
  const { unit, viewer, input, now } = context;
  const sheet = await thisMonth(context);
  const figures = await figuresOf(context, sheet.month, input.choice);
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
