import { agesOf, totalOf } from '#domain/ledger.js';
import { groupBy } from '#domain/lists.js';
import { compare } from '#domain/money.js';
import { addDays, dayOf } from '#domain/time.js';
import { findContact, findPartners } from '../accounts/index.js';
import { pageOf } from '../db/sql.js';
import { merged } from '../merged.js';
import { partnerOf, withLedgers } from './bothSides.js';
import { findDaysTaken, findDueBy, findOwnAdjustments, findPassbook } from './dues.sql.js';
import { countOpenClaims, findUnsettledJobs, findUnsettledLedgers } from './ledger.sql.js';
import { accountOf } from './parts.sql.js';
import { findTransfersByIds } from './transfers.sql.js';

const mostPressingFirst = (a, b) => compare(b.overdue, a.overdue) || compare(b.owed, a.owed);

/** Each partner with the total of the jobs whose `key` names it. */
export function totalsByPartner(partners, jobs, key, now) {
  const jobsOf = groupBy(jobs, (job) => [job[key]]);
  return partners.map((partner) =>
    merged(partner, totalOf(jobsOf.get(partner.id) ?? [], dayOf(now))),
  );
}

async function balances(context) {
  const { tx, viewer, input, now } = context;
  const account = accountOf(viewer, input.shipperId);
  const [awards, openClaimCount] = await Promise.all([
    (input.shipperId ? findUnsettledJobs : findUnsettledLedgers)(tx, account),
    countOpenClaims(tx, account),
  ]);
  const jobs = withLedgers(awards, now);
  const total = { ...totalOf(jobs, dayOf(now)), ages: agesOf(jobs, dayOf(now)), openClaimCount };
  if (input.shipperId) {
    const shipper = await partnerOf(context, input.shipperId, 'shipperId');
    return { ...total, shipper, jobs, contact: await findContact(tx, shipper.id) };
  }
  const partners = await findPartners(tx, viewer.companyId);
  const shippers = totalsByPartner(partners, jobs, 'shipperCompanyId', now);
  return {
    ...total,
    shippers: shippers.filter(({ jobCount }) => jobCount > 0).sort(mostPressingFirst),
  };
}

const pageFrom = async (find, { tx, viewer, input }) =>
  pageOf(await find(tx, accountOf(viewer, input.shipperId), input), input.limit, ({ seq }) => seq);

/** A transfer is one row, as in the bank's passbook. */
async function withWholeTransfers(tx, payments) {
  const ids = payments.map(({ transferId }) => transferId).filter(Boolean);
  const transfers = ids.length > 0 ? await findTransfersByIds(tx, ids) : [];
  return payments.map((payment) => {
    const transfer = transfers.find(({ id }) => id === payment.transferId);
    if (!transfer) return payment;
    const { payeeCompanyId, transferId } = payment;
    return { ...transfer, payeeCompanyId, transferId, corrected: Boolean(transfer.replacementId) };
  });
}

/** The payments received. The first page adds what is owed: by shipper, or for one shipper by job. */
export async function describeMoney(context) {
  const [{ items, nextCursor }, owed] = await Promise.all([
    pageFrom(findPassbook, context),
    !context.input.cursor && balances(context),
  ]);
  return { ...owed, nextCursor, items: await withWholeTransfers(context.tx, items) };
}

export const listAdjustments = (context) => pageFrom(findOwnAdjustments, context);

/**
 * How a shipper pays the viewer: the average `days` from delivery over some `jobs`, and what it has
 * `overdue`. A delivered job whose balance is overdue counts with the days that it has waited so far.
 */
export async function payingRecordOf({ tx, viewer, now }, shipperId) {
  const account = accountOf(viewer, shipperId);
  const today = dayOf(now);
  const [paid, unpaid] = await Promise.all([
    findDaysTaken(tx, account),
    findDueBy(tx, account, addDays(today, -1)),
  ]);
  const late = withLedgers(unpaid, now);
  const waiting = late.filter(
    ({ deliveredAt, ledger }) => deliveredAt && ledger.balanceDueOn < today,
  );
  const taken = [...paid.map(({ days }) => days), ...waiting.map(({ ledger }) => ledger.ageDays)];
  if (taken.length + late.length === 0) return undefined;
  const days = taken.length > 0 ? Math.round(taken.reduce((a, b) => a + b) / taken.length) : null;
  return { days, jobs: taken.length, overdue: totalOf(late, dayOf(now)).overdue };
}
