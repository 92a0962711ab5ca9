import { ensure } from '#domain/errors.js';
import { add, isNegative, subtract, ZERO } from '#domain/money.js';
import { dayOf } from '#domain/time.js';
import { simplify } from '#domain/typed/plain.js';

// What a payment, a refund and a line of a transfer have in common.

/** A correction's fields are sent inside `replacement`. */
export const fieldOf = (entry, name) => (entry.replacesId ? `replacement.${name}` : name);

/** The entry that corrects a payment, refund or transfer, and keeps what it does not name. */
export function correctionOf(
  original,
  { replacement, confirmOver, confirmDuplicate, confirmEarly },
) {
  const { id: replacesId, reference, reason } = original;
  const { method = original.method, tdsPct = original.tdsPct } = replacement;
  const answers = { confirmOver, confirmDuplicate, confirmEarly };
  return { reference, reason, ...answers, ...replacement, method, tdsPct, replacesId };
}

export const emitChange = (tender, award) =>
  tender.emit({ type: 'payment.changed' }, [tender.seatOf(award)]);

export function enter({ tender, viewer, now }, award, entry, action) {
  tender.changeAward(award, { paid: add(award.paid, entry.amount) });
  const values = {
    awardId: award.id,
    payerCompanyId: award.shipperCompanyId,
    payeeCompanyId: award.transporterCompanyId,
    tds: ZERO,
    transferId: null,
    ...entry,
    reference: entry.reference || null,
    reason: entry.reason ?? null,
    replacesId: entry.replacesId ?? null,
    state: 'valid',
    recordedBy: viewer.id,
    createdAt: now,
  };
  return tender.create('payments', tender.seatOf(award), values, action);
}

/** The amount is unchanged; naming it puts it in the audit entry. */
export const voidingOf = ({ amount }, { viewer, input, now }) => ({
  amount,
  state: 'voided',
  voidedBy: viewer.id,
  voidedAt: now,
  voidReason: input.reason,
});

export function strikeOut(context, award, payment) {
  const { tender } = context;
  const patch = voidingOf(payment, context);
  tender.change('payments', tender.seatOf(award), payment, patch, 'payment.voided');
  tender.changeAward(award, { paid: subtract(award.paid, payment.amount) });
}

/** No more can have come back than was paid. */
export function ensureNoRefundStands({ request }, award) {
  ensure(!isNegative(award.paid), 'refund_stands', { params: { number: request.number } });
}

/** A day in the future is refused, and one before any of the requests was published is asked about. */
export function ensureLikelyDay({ now }, entry, requests) {
  const { paidOn, confirmEarly } = entry;
  const field = fieldOf(entry, 'paidOn');
  ensure(paidOn <= dayOf(now), 'future_date', { field });
  for (const { number, publishedAt } of confirmEarly ? [] : requests) {
    const publishedOn = dayOf(publishedAt);
    ensure(paidOn >= publishedOn, 'early_payment', { field, params: { number, publishedOn } });
  }
}

const plainReference = (reference) => simplify(reference ?? '').replace(/[\s/-]/g, '');

/** Asks if one of the `earlier` entries that stand has the same amount and reference. */
export function ensureNotRepeated(entry, earlier) {
  const reference = plainReference(entry.reference);
  if (!reference || entry.confirmDuplicate) return;
  const same = earlier.find(
    (one) =>
      one.state === 'valid' &&
      one.id !== entry.replacesId &&
      one.amount === entry.amount &&
      plainReference(one.reference) === reference,
  );
  ensure(!same, 'duplicate_payment', {
    field: fieldOf(entry, 'reference'),
    params: { paidOn: same?.paidOn },
  });
}
