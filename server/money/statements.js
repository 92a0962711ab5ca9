import { isShipper } from '#domain/access.js';
import { ensure, found } from '#domain/errors.js';
import { add, sum } from '#domain/money.js';
import { dayOf, daysOfFinancialYear, financialYearOf } from '#domain/time.js';
import { findPartners } from '../accounts/index.js';
import { wholeList } from '../db/sql.js';
import { findBalanceBefore, findEntries } from './statements.sql.js';

export const listPartners = async ({ tx, viewer }) =>
  wholeList(await findPartners(tx, viewer.companyId));

/** Left out, the period ends today and starts with that day's financial year. */
function periodOf(input, now) {
  const to = input.to ?? dayOf(now);
  const from = input.from ?? daysOfFinancialYear(financialYearOf(to)).from;
  ensure(from <= to, 'period_reversed', { field: 'to' });
  return { from, to };
}

/** The account between the viewer's company and another. Both get the same lines. */
export async function statementOf({ tx, viewer, id, input, now }) {
  const other = found((await findPartners(tx, viewer.companyId)).find((one) => one.id === id));
  const own = { id: viewer.companyId, name: viewer.companyName };
  const [shipper, transporter] = isShipper(viewer) ? [own, other] : [other, own];
  const parties = { shipperId: shipper.id, transporterId: transporter.id };
  const period = periodOf(input, now);
  const [opening, entries] = await Promise.all([
    findBalanceBefore(tx, parties, period.from),
    findEntries(tx, parties, period),
  ]);

  let balance = opening;
  const lines = entries.map((entry) => ({
    ...entry,
    balance: (balance = add(balance, entry.change)),
  }));
  const totalOf = (...types) =>
    sum(entries.filter(({ type }) => types.includes(type)).map(({ amount }) => amount));
  return {
    ...period,
    format: input.format ?? 'pdf',
    language: input.language ?? viewer.language,
    madeOn: dayOf(now),
    shipperName: shipper.name,
    transporterName: transporter.name,
    opening,
    charged: totalOf('freight', 'adjustment'),
    paid: totalOf('payment'),
    closing: balance,
    lines,
  };
}
