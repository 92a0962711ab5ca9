import { ensure } from '#domain/errors.js';
import { subtract } from '#domain/money.js';
import { addDays } from '#domain/time.js';
import { shareTds, tdsOf } from '#domain/transfer.js';
import { withNamesApart } from '../db/namesakes.js';
import { entryFor, ofEitherSide, partnerOf, tellOtherSide } from './bothSides.js';
import {
  correctionOf,
  emitChange,
  ensureLikelyDay,
  ensureNoRefundStands,
  ensureNotRepeated,
  enter,
  strikeOut,
  voidingOf,
} from './entries.js';
import { findUnsettledLedgers } from './ledger.sql.js';
import { lockJobs } from './manyJobs.sql.js';
import { accountOf } from './parts.sql.js';
import { linesOf } from './transferLines.js';
import {
  findLines,
  findLonePayments,
  findTransfer,
  findTransfersOfAmount,
  lockTransfer,
} from './transfers.sql.js';

const DAYS_COMPARED = 90;

/** Locks the requests that the entry could pay, and those of the payments that are being undone. */
async function lockRequests(context, transporterId, entry, undone = []) {
  const { tx, viewer } = context;
  const payable =
    entry && (entry.lines ?? (await findUnsettledLedgers(tx, accountOf(viewer, transporterId))));
  const ids = [...undone, ...(payable ?? [])].map(({ requestId }) => requestId);
  return lockJobs(context, ids, transporterId);
}

/** It may have been recorded before as a transfer, as one payment, or as one request's share of it. */
async function ensureTransferIsNew({ tx }, account, entry, lines) {
  if (!entry.reference) return;
  const amounts = [entry, ...lines].map(({ amount }) => amount);
  const [transfers, payments] = await Promise.all([
    findTransfersOfAmount(tx, account, entry.amount),
    findLonePayments(tx, account, { amounts, since: addDays(entry.paidOn, -DAYS_COMPARED) }),
  ]);
  ensureNotRepeated(entry, [...transfers, ...payments]);
  for (const { award, amount } of lines) {
    const onAward = payments.filter(({ awardId }) => awardId === award.id);
    ensureNotRepeated({ ...entry, amount }, onAward);
  }
}

async function addTransfer(context, transporter, tenders, entry) {
  const { unit, viewer, now } = context;
  const { amount, tdsPct = null, paidOn, method = 'bank', replacesId = null } = entry;
  const lines = linesOf(tenders, transporter.id, entry, now);
  const requests = lines.map(({ tender }) => tender.request);
  ensureLikelyDay(context, entry, requests);
  const account = accountOf(viewer, transporter.id);
  await ensureTransferIsNew(context, account, entry, lines);

  const paid = { paidOn, method, reference: entry.reference || null };
  const values = {
    shipperCompanyId: viewer.companyId,
    transporterCompanyId: transporter.id,
    ...{ amount, tdsPct, tds: tdsOf(amount, tdsPct), lineCount: lines.length, ...paid },
    ...{ state: 'valid', replacesId, recordedBy: viewer.id, createdAt: now, notReceivedAt: null },
  };
  const action = replacesId ? 'transfer.corrected' : 'transfer.recorded';
  const transfer = unit.create('transfers', values, entryFor(values, action, transporter.name));
  const amounts = lines.map((line) => line.amount);
  const shares = shareTds(transfer.tds, amounts);
  for (const { tender, award } of lines) emitChange(tender, award);
  const payments = lines.map(({ tender, award, amount: settled }, index) => {
    const share = { amount: settled, tds: shares[index] };
    const line = { ...paid, ...share, transferId: transfer.id, line: index + 1 };
    const { id, requestId } = enter({ ...context, tender }, award, line, 'payment.recorded');
    return { id, requestId, awardId: award.id, number: tender.request.number, ...share };
  });
  return { ...transfer, net: subtract(amount, transfer.tds), lines: payments };
}

/** The other side is told the sum that its bank shows. */
const tell = (context, transfer, type, reason) =>
  tellOtherSide(context, transfer, type, { transferId: transfer.id, amount: transfer.net, reason });

export async function recordTransfer(context) {
  const { input } = context;
  const transporter = await partnerOf(context, input.transporterId, 'transporterId');
  const tenders = await lockRequests(context, transporter.id, input);
  const transfer = await addTransfer(context, transporter, tenders, input);
  tell(context, transfer, 'transfer_recorded');
  return transfer;
}

async function standingTransfer(context) {
  const { tx, id } = context;
  const [, stored] = await Promise.all([lockTransfer(tx, id), findTransfer(tx, id)]);
  const transfer = ofEitherSide(context, stored);
  ensure(transfer.state === 'valid', 'already_voided');
  return transfer;
}

function change({ unit }, transfer, patch, action) {
  unit.change('transfers', transfer, patch, entryFor(transfer, action, transfer.transporterName));
}

/** Undoes every line, and with a replacement records that in the same write. */
export async function voidTransfer(context) {
  const { tx, input } = context;
  const transfer = await standingTransfer(context);
  const transporter = { id: transfer.transporterCompanyId, name: transfer.transporterName };
  const payments = await findLines(tx, transfer.id);
  const tenders = await lockRequests(context, transporter.id, input.replacement, payments);
  const patch = { ...voidingOf(transfer, context), notReceivedAt: null };
  change(context, transfer, patch, 'transfer.voided');
  const undone = payments.map((payment) => {
    const tender = tenders.get(payment.requestId);
    const award = tender.awards.find(({ id }) => id === payment.awardId);
    strikeOut({ ...context, tender }, award, payment);
    emitChange(tender, award);
    return { tender, award };
  });

  const entry = input.replacement && correctionOf(transfer, input);
  const replacement = entry && (await addTransfer(context, transporter, tenders, entry));
  for (const { tender, award } of undone) ensureNoRefundStands(tender, award);
  const type = replacement ? 'transfer_corrected' : 'transfer_removed';
  tell(context, replacement ?? transfer, type, input.reason);
  return { ...transfer, replacement };
}

/** It changes no figure. The shipper settles it by undoing the transfer, or the transporter by `received`. */
const flag = (verb) =>
  async function flagTransfer(context) {
    const transfer = await standingTransfer(context);
    const isMissing = verb === 'not_received';
    if (isMissing === Boolean(transfer.notReceivedAt)) return transfer;
    const patch = { amount: transfer.amount, notReceivedAt: isMissing ? context.now : null };
    change(context, transfer, patch, `transfer.${verb}`);
    tell(context, transfer, `transfer_${verb}`);
    return transfer;
  };

export const markNotReceived = flag('not_received');
export const markReceived = flag('received');

export async function describeTransfer(context) {
  const stored = ofEitherSide(context, await findTransfer(context.tx, context.id));
  const [transfer] = await withNamesApart(context, [stored]);
  return { ...transfer, lines: await findLines(context.tx, transfer.id) };
}
