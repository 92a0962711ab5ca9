import { ledgerOf, totalOf } from '#domain/ledger.js';
import { compare, isPositive } from '#domain/money.js';
import { dayOf } from '#domain/time.js';
import { findPartners } from '../accounts/index.js';
import { pageOf } from '../db/sql.js';
import { findPaidLoads, findUnsettledLedgers, findUnsettledLoads } from './payables.sql.js';

export async function listPayables({ tx, viewer, input, now }) {
  const { show, limit } = input;
  const find = show === 'paid' ? findPaidLoads : findUnsettledLoads;
  const isWanted = ({ ledger }) => show !== 'overdue' || isPositive(ledger.overdue);

  // Only the ledger knows what is overdue, so that list reads on until its page is full.
  const loads = [];
  for (let { cursor } = input; cursor !== null && loads.length <= limit;) {
    const rows = await find(tx, viewer.companyId, { ...input, cursor });
    loads.push(
      ...rows.map((row) => ({ ...row, ledger: ledgerOf(row, dayOf(now)) })).filter(isWanted),
    );
    cursor = rows.length > limit ? String(rows.at(-1).seq) : null;
  }
  return pageOf(loads, limit, ({ seq }) => seq);
}

export async function totalPayables({ tx, viewer, now }) {
  const today = dayOf(now);
  const [awards, partners] = await Promise.all([
    findUnsettledLedgers(tx, viewer.companyId),
    findPartners(tx, viewer.companyId),
  ]);
  const ledgers = new Map(partners.map(({ id }) => [id, []]));
  for (const award of awards) ledgers.get(award.transporterCompanyId).push(ledgerOf(award, today));
  const transporters = partners
    .map((partner) => ({ ...partner, ...totalOf(ledgers.get(partner.id), today) }))
    .sort((a, b) => compare(b.owed, a.owed));
  return { ...totalOf(transporters, today), jobCount: awards.length, transporters };
}
