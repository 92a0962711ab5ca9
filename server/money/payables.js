import { totalOf } from '#domain/ledger.js';
import { compare } from '#domain/money.js';
import { dayOf } from '#domain/time.js';
import { findPartners } from '../accounts/index.js';
import { partnersApart, withNamesApart } from '../db/namesakes.js';
import { pageOf } from '../db/sql.js';
import { withLedgers } from './bothSides.js';
import { totalsByPartner } from './dues.js';
import { countOpenClaims, findUnsettledLedgers } from './ledger.sql.js';
import { accountOf } from './parts.sql.js';
import { findPaid, findUnpaid } from './payables.sql.js';
import { findNotReceived } from './transfers.sql.js';

export async function listPayables({ tx, viewer, input, now }) {
  const find = input.show === 'paid' ? findPaid : findUnpaid;
  const awards = await find(tx, accountOf(viewer, input.transporterId), input, dayOf(now));
  const named = await withNamesApart({ tx, viewer }, awards);
  return pageOf(withLedgers(named, now), input.limit, ({ seq }) => seq);
}

export async function totalPayables({ tx, viewer, now }) {
  const account = accountOf(viewer);
  const [awards, partners, openClaimCount, missingTransfers] = await Promise.all([
    findUnsettledLedgers(tx, account),
    findPartners(tx, viewer.companyId).then((all) => partnersApart({ tx, viewer }, all)),
    countOpenClaims(tx, account),
    findNotReceived(tx, account).then((all) => withNamesApart({ tx, viewer }, all)),
  ]);
  const jobs = withLedgers(awards, now);
  const transporters = totalsByPartner(partners, jobs, 'transporterCompanyId', now);
  transporters.sort((a, b) => compare(b.owed, a.owed));
  return { ...totalOf(jobs, dayOf(now)), transporters, openClaimCount, missingTransfers };
}
