import { LIMITS } from '#domain/limits.js';
import { isPositive, subtract, ZERO } from '#domain/money.js';
import { partnersApart } from '../db/namesakes.js';
import { findBill, findBillingDetails } from './bills.sql.js';
import { ofEitherSide, partnerOf, withLedgers } from './bothSides.js';
import { findUnsettledJobs } from './ledger.sql.js';
import { accountOf } from './parts.sql.js';
import { totalPayables } from './payables.js';
import { describeTransfer } from './transfers.js';
import { findLastTransfer } from './transfers.sql.js';

const transportersToPay = async (context) =>
  (await totalPayables(context)).transporters.filter(({ owed }) => isPositive(owed));

/** What the transfer's form starts from. A correction sees each ledger as if its transfer were undone. */
export async function transferChoices(context) {
  const { tx, viewer, input, now } = context;
  const { billId, replacesId } = input;
  const bill = billId && ofEitherSide(context, await findBill(tx, billId), 'billId');
  const replaces = replacesId && (await describeTransfer({ ...context, id: replacesId }));
  const transporterId = (bill ?? replaces)?.transporterCompanyId ?? input.transporterId;
  if (!transporterId) return { transporters: await transportersToPay(context) };
  const partner = await partnerOf(context, transporterId, 'transporterId');
  const [transporter] = await partnersApart(context, [partner]);
  const account = accountOf(viewer, transporterId);
  const lines = replaces?.state === 'valid' ? replaces.lines : [];
  const paidBefore = new Map(lines.map(({ awardId, amount }) => [awardId, amount]));
  const [awards, last, details] = await Promise.all([
    findUnsettledJobs(tx, account, [...paidBefore.keys()]),
    findLastTransfer(tx, account),
    findBillingDetails(tx, transporterId),
  ]);

  const suggestedFor = ({ id, ledger }) => {
    if (replaces) return paidBefore.get(id) ?? ZERO;
    return bill ? ledger.owed : ledger.due;
  };
  const asIfUndone = (award) => ({
    ...award,
    paid: subtract(award.paid, paidBefore.get(award.id) ?? ZERO),
  });
  const jobs = withLedgers(awards.map(asIfUndone), now)
    .filter((job) => isPositive(job.ledger.owed) && (!bill || job.billId === bill.id))
    .map((job) => ({ ...job, suggested: suggestedFor(job) }));
  // Where there are more than a transfer takes, those that would be ticked are kept.
  const kept = new Set(
    jobs
      .toSorted((a, b) => isPositive(b.suggested) - isPositive(a.suggested))
      .slice(0, LIMITS.linesPerRecord),
  );
  const isBankNew = details?.bankChangedAt > (last.createdAt ?? '');
  return {
    transporter,
    bill,
    replaces,
    tdsPct: last.tdsPct,
    bank: (jobs.length > 0 && details?.bank) || null,
    bankChangedAt: isBankNew ? details.bankChangedAt : null,
    items: jobs.filter((job) => kept.has(job)),
  };
}
