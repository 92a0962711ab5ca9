import { atLeastZero, isPositive, min, negate, percentOf, subtract, sum, ZERO } from './money.js';
import { addDays, dayOf, daysBetween, earliest } from './time.js';

export const PAYMENT_METHODS = ['bank', 'upi', 'cash', 'cheque', 'tds'];
export const ADJUSTMENT_KINDS = [
  'detention',
  'shortage',
  'weighbridge',
  'cancellation_charge',
  'other',
];

/** Negative when more was paid than the load cost. */
export const owedOn = ({ cost, paid }) => subtract(cost, paid);

/** The day on which a job counts as earned: its delivery, or its ending if a charge was agreed. */
export function earnedOn({ deliveredAt, endedAt, cost }) {
  const at = deliveredAt ?? (isPositive(cost) ? endedAt : null);
  return at ? dayOf(at) : null;
}

function balanceDueOnFor({ deliveredAt, endedAt, balanceDays }) {
  if (deliveredAt) return addDays(dayOf(deliveredAt), balanceDays);
  return endedAt ? dayOf(endedAt) : null;
}

/** The money of one award on a given day. Both sides read their figures from here. */
export function ledgerOf(award, today) {
  const owed = owedOn(award);
  const advance = min(award.cost, percentOf(award.amount, award.advancePct));
  const startedAt = award.loadedAt ?? award.deliveredAt;
  const advanceDueOn = startedAt ? dayOf(startedAt) : null;
  const balanceDueOn = balanceDueOnFor(award);

  function unpaidOfDueBy(day) {
    const hasCome = (dueOn) => dueOn !== null && dueOn <= day;
    const advanceIfDue = hasCome(advanceDueOn) ? advance : ZERO;
    return atLeastZero(subtract(hasCome(balanceDueOn) ? award.cost : advanceIfDue, award.paid));
  }

  const unpaidSince = isPositive(owed) ? earnedOn(award) : null;
  return {
    owed,
    toReturn: atLeastZero(negate(owed)),
    advance,
    due: unpaidOfDueBy(today),
    overdue: unpaidOfDueBy(addDays(today, -1)),
    advanceDueOn,
    balanceDueOn,
    unpaidSince,
    ageDays: unpaidSince ? daysBetween(unpaidSince, today) : null,
  };
}

/** Which parts of a debt are still to be paid. An award that has ended has no advance. */
export const partsUnpaid = ({ ledger: { advance }, cost, paid, endedAt }) => ({
  awaitsAdvance: !endedAt && isPositive(subtract(advance, paid)),
  hasBalance: Boolean(endedAt) || isPositive(subtract(cost, advance)),
});

/** Several ledgers as one. What was overpaid on one job never cancels the debt on another. */
export function totalOf(ledgers, today) {
  const total = (figure) => sum(ledgers.map((ledger) => atLeastZero(ledger[figure])));
  const unpaidSince = ledgers.reduce((day, ledger) => earliest(day, ledger.unpaidSince), null);
  return {
    owed: total('owed'),
    toReturn: total('toReturn'),
    due: total('due'),
    overdue: total('overdue'),
    unpaidSince,
    ageDays: unpaidSince ? daysBetween(unpaidSince, today) : null,
    jobCount: ledgers.length,
  };
}
