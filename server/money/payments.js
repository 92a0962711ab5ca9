import { ensure, found } from '#domain/errors.js';
import { earnedOn, owedOn } from '#domain/ledger.js';
import { add, atLeastZero, compare, isNegative, isPositive, negate, ZERO } from '#domain/money.js';
import { ensureWithinLimit } from '#domain/typed/amount.js';
import { ownAwardRecord, ownTender } from '../writes/ownership.js';
import {
  correctionOf,
  emitChange,
  ensureLikelyDay,
  ensureNoRefundStands,
  ensureNotRepeated,
  enter,
  fieldOf,
  strikeOut,
} from './entries.js';
import { findPayments } from './ledger.sql.js';

/** The award that the call names, or else the latest that is `likely`, or else the latest. */
export function awardNamed(awards, { awardId }, ...likely) {
  const named = awards.find(({ id }) => id === awardId);
  if (awardId) return found(named, 'awardId');
  return likely.map((isLikely) => awards.findLast(isLikely)).find(Boolean) ?? awards.at(-1);
}

function shippersAward(context, ...likely) {
  const { awards } = ownTender(context);
  ensure(awards.length > 0, 'not_awarded');
  return awardNamed(awards, context.input, ...likely);
}

export function announce(tender, award, type, params) {
  tender.tell(tender.seatOf(award), type, params);
  emitChange(tender, award);
}

async function addPayment(context, award, entry) {
  const { tender, tx } = context;
  const { amount, paidOn, method = 'bank', replacesId } = entry;
  ensureLikelyDay(context, entry, [tender.request]);
  const earlier = entry.reference ? await findPayments(tx, tender.request.id) : [];
  ensureNotRepeated(entry, earlier);
  const owed = owedOn(award);
  ensure(entry.confirmOver || compare(amount, owed) <= 0, 'overpayment', {
    field: fieldOf(entry, 'amount'),
    params: { owed: atLeastZero(owed) },
  });
  const tds = method === 'tds' ? amount : ZERO;
  const values = { amount, tds, paidOn, method, reference: entry.reference, replacesId };
  return enter(context, award, values, replacesId ? 'payment.corrected' : 'payment.recorded');
}

function addRefund(context, award, entry) {
  const { amount, paidOn, reason, replacesId } = entry;
  ensureLikelyDay(context, entry, [context.tender.request]);
  ensure(compare(amount, award.paid) <= 0, 'refund_above_paid', {
    field: fieldOf(entry, 'amount'),
    params: { paid: award.paid },
  });
  const values = { amount: negate(amount), paidOn, method: 'refund', reason, replacesId };
  return enter(context, award, values, 'payment.refunded');
}

export async function recordPayment(context) {
  const award = shippersAward(context);
  const payment = await addPayment(context, award, context.input);
  announce(context.tender, award, 'payment_recorded', { amount: payment.amount });
  return payment;
}

/** Money that came back is an entry on its own day, so earlier statements stay as they were. */
export function recordRefund(context) {
  const { amount, reason } = context.input;
  const award = shippersAward(
    context,
    (one) => isNegative(owedOn(one)),
    ({ paid }) => isPositive(paid),
  );
  const refund = addRefund(context, award, context.input);
  announce(context.tender, award, 'refund_recorded', { amount, reason });
  return refund;
}

/** Undoes a payment or refund, or with a replacement corrects it. The voided entry stays, and is final. */
export async function voidPayment(context) {
  const { tender, input } = context;
  const { record: payment, award } = await ownAwardRecord(context, 'payments');
  ensure(payment.state === 'valid', 'already_voided');
  ensure(!payment.transferId, 'part_of_transfer', { params: { transferId: payment.transferId } });
  strikeOut(context, award, payment);
  const addEntry = payment.method === 'refund' ? addRefund : addPayment;
  const correction = input.replacement && correctionOf(payment, input);
  const replacement = correction && (await addEntry(context, award, correction));
  ensureNoRefundStands(tender, award);
  const type = replacement ? 'payment_corrected' : 'payment_removed';
  announce(tender, award, type, { amount: (replacement ?? payment).amount, reason: input.reason });
  return { ...payment, replacement };
}

export function addAdjustment({ tender, viewer, now }, award, { kind, amount, reason }, action) {
  const cost = add(award.cost, amount);
  ensure(!isNegative(cost), 'cost_below_zero', { field: 'amount' });
  ensureWithinLimit(cost, 'amount');
  tender.changeAward(award, { cost, earnedOn: earnedOn({ ...award, cost }) });
  const values = {
    awardId: award.id,
    transporterCompanyId: award.transporterCompanyId,
    kind,
    amount,
    reason,
    createdBy: viewer.id,
    createdAt: now,
  };
  return tender.create('adjustments', tender.seatOf(award), values, action);
}

export function adjustCost(context) {
  const { kind, amount, reason } = context.input;
  const award = shippersAward(context);
  const adjustment = addAdjustment(context, award, context.input, 'adjustment.made');
  announce(context.tender, award, 'cost_adjusted', { kind, amount, reason });
  return adjustment;
}
