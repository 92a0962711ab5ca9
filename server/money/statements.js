import { isShipper } from '#domain/access.js';
import { ensure } from '#domain/errors.js';
import { sum } from '#domain/money.js';
import { dayOf, daysOfFinancialYear, financialYearOf } from '#domain/time.js';
import { findPartners } from '../accounts/index.js';
import { partnersApart } from '../db/namesakes.js';
import { wholeList } from '../db/sql.js';
import { partnerOf } from './bothSides.js';
import { accountOf } from './parts.sql.js';
import {
  findEarnedJobs,
  findEntries,
  findPaymentsMade,
  findTransferEntries,
} from './statements.sql.js';

export async function listPartners({ tx, viewer }) {
  const partners = await findPartners(tx, viewer.companyId);
  return wholeList(await partnersApart({ tx, viewer }, partners));
}

/** Left out, the period ends today and starts with that day's financial year. */
function periodOf(input, now) {
  const to = input.to ?? dayOf(now);
  const from = input.from ?? daysOfFinancialYear(financialYearOf(to)).from;
  ensure(from <= to, 'period_reversed', { field: 'to' });
  return { from, to };
}

function reportOf({ viewer, input, now }, other, usualFormat) {
  const names = [viewer.companyName, other?.name];
  const [shipperName, transporterName] = isShipper(viewer) ? names : names.reverse();
  return {
    ...periodOf(input, now),
    format: input.format ?? usualFormat,
    language: input.language ?? viewer.language,
    madeOn: dayOf(now),
    shipperName,
    transporterName,
  };
}

/** The account between the viewer's company and another. Both get the same lines. */
export async function statementOf(context) {
  const { tx, viewer, id } = context;
  const report = reportOf(context, await partnerOf(context, id), 'pdf');
  const account = accountOf(viewer, id);
  const rows = [
    ...(await findEntries(tx, account, report)),
    ...(await findTransferEntries(tx, account, report)),
  ];
  const opening = sum(rows.filter(({ type }) => !type).map(({ amount }) => amount));
  return { ...report, opening, lines: rows.filter(({ type }) => type) };
}

const exportOf = (find) => async (context) => {
  const { partyId } = context.input;
  const partner = partyId && (await partnerOf(context, partyId, 'partyId'));
  const report = reportOf(context, partner, 'csv');
  return { ...report, lines: await find(context.tx, accountOf(context.viewer, partyId), report) };
};

export const exportLoads = exportOf(findEarnedJobs);
export const exportPayments = exportOf(findPaymentsMade);
