import { found } from '#domain/errors.js';
import { ledgerOf, totalOf } from '#domain/ledger.js';
import { compare } from '#domain/money.js';
import { dayOf } from '#domain/time.js';
import { findContact, findPartners } from '../accounts/index.js';
import { pageOf } from '../db/sql.js';
import { findOwnAdjustments, findPaymentsReceived, findUnsettledJobs } from './dues.sql.js';

const mostPressingFirst = (a, b) => compare(b.overdue, a.overdue) || compare(b.owed, a.owed);

async function balances({ tx, viewer, input, now }) {
  const today = dayOf(now);
  const [awards, partners] = await Promise.all([
    findUnsettledJobs(tx, viewer.companyId, input),
    findPartners(tx, viewer.companyId),
  ]);
  const jobs = awards.map((award) => ({ ...award, ledger: ledgerOf(award, today) }));
  const totalOfJobs = (some) =>
    totalOf(
      some.map(({ ledger }) => ledger),
      today,
    );
  if (input.shipperId) {
    const shipper = found(
      partners.find(({ id }) => id === input.shipperId),
      'shipperId',
    );
    return { ...totalOfJobs(jobs), shipper, jobs, contact: await findContact(tx, shipper.id) };
  }
  const shippers = partners
    .map((shipper) => ({
      ...shipper,
      ...totalOfJobs(jobs.filter(({ shipperCompanyId }) => shipperCompanyId === shipper.id)),
    }))
    .filter(({ jobCount }) => jobCount > 0)
    .sort(mostPressingFirst);
  return { ...totalOfJobs(jobs), shippers };
}

const pageFrom = async (find, { tx, viewer, input }) =>
  pageOf(await find(tx, viewer.companyId, input), input.limit, ({ seq }) => seq);

/** The payments received. The first page adds what is owed: by shipper, or for one shipper by job. */
export async function describeMoney(context) {
  const page = await pageFrom(findPaymentsReceived, context);
  return context.input.cursor ? page : { ...page, ...(await balances(context)) };
}

export const listAdjustments = (context) => pageFrom(findOwnAdjustments, context);
