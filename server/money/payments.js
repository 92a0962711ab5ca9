import { ensure, found } from '#domain/errors.js';
import { earnedOn, owedOn } from '#domain/ledger.js';
import { add, atLeastZero, compare, isNegative, subtract, ZERO } from '#domain/money.js';
import { dayOf } from '#domain/time.js';
import { ensureWithinLimit } from '#domain/typed/amount.js';
import { ownAwardRecord, ownTender } from '../writes/ownership.js';

function awardNamed(context) {
  const { awardId } = context.input;
  const { awards } = ownTender(context);
  ensure(awards.length > 0, 'not_awarded');
  return awardId
    ? found(
        awards.find(({ id }) => id === awardId),
        'awardId',
      )
    : awards.at(-1);
}

function announce(tender, award, type, params) {
  const seat = tender.seatOf(award);
  tender.tell(seat, type, params);
  tender.emit({ type: 'payment.changed' }, [seat]);
}

function addPayment({ tender, viewer, now }, award, entry, { action, fieldPrefix = '' }) {
  const { amount, paidOn, confirmOver } = entry;
  ensure(paidOn <= dayOf(now), 'future_date', { field: `${fieldPrefix}paidOn` });
  const owed = owedOn(award);
  ensure(confirmOver || compare(amount, owed) <= 0, 'overpayment', {
    field: `${fieldPrefix}amount`,
    params: { owed: atLeastZero(owed) },
  });
  tender.changeAward(award, { paid: add(award.paid, amount) });
  const values = {
    awardId: award.id,
    payerCompanyId: award.shipperCompanyId,
    payeeCompanyId: award.transporterCompanyId,
    amount,
    paidOn,
    method: entry.method ?? 'bank',
    tds: entry.method === 'tds' ? amount : ZERO,
    reference: entry.reference || null,
    state: 'valid',
    replacesId: entry.replacesId ?? null,
    recordedBy: viewer.id,
    createdAt: now,
  };
  return tender.create('payments', tender.seatOf(award), values, action);
}

export function recordPayment(context) {
  const award = awardNamed(context);
  const payment = addPayment(context, award, context.input, { action: 'payment.recorded' });
  announce(context.tender, award, 'payment_recorded', { amount: payment.amount });
  return payment;
}

/** Undoes a payment, or with a replacement corrects it. The voided entry stays, and is final. */
export async function voidPayment(context) {
  const { tender, viewer, input, now } = context;
  const { record: payment, award } = await ownAwardRecord(context, 'payments');
  ensure(payment.state === 'valid', 'already_voided');
  const { reason, confirmOver } = input;
  const patch = { state: 'voided', voidedBy: viewer.id, voidedAt: now, voidReason: reason };
  // The amount is unchanged; naming it puts it in the audit entry.
  const named = { ...patch, amount: payment.amount };
  tender.change('payments', tender.seatOf(award), payment, named, 'payment.voided');
  tender.changeAward(award, { paid: subtract(award.paid, payment.amount) });
  if (!input.replacement) {
    announce(tender, award, 'payment_removed', { amount: payment.amount, reason });
    return payment;
  }

  const entry = {
    reference: payment.reference,
    confirmOver,
    ...input.replacement,
    method: input.replacement.method ?? payment.method,
    replacesId: payment.id,
  };
  const options = { action: 'payment.corrected', fieldPrefix: 'replacement.' };
  const replacement = addPayment(context, award, entry, options);
  announce(tender, award, 'payment_corrected', { amount: replacement.amount, reason });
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
  const award = awardNamed(context);
  const adjustment = addAdjustment(context, award, context.input, 'adjustment.made');
  announce(context.tender, award, 'cost_adjusted', { kind, amount, reason });
  return adjustment;
}
