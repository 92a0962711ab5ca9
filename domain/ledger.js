import { atLeastZero, isPositive, min, negate, percentOf, subtract, sum, ZERO } from './money.js';
import { addDays, dayOf, daysBetween, earliest } from './time.js';

export const TRANSFER_METHODS = ['bank', 'upi', 'cash', 'cheque'];
export const PAYMENT_METHODS = [...TRANSFER_METHODS, 'tds'];
export const ADJUSTMENT_KINDS = [
  'detention',
  'unloading',
  'shortage',
  'weighbridge',
  'cancellation_charge',
  'other',
];

/** Negative when more was paid than the request cost. */
export const owedOn = ({ cost, paid }) => (cost === paid ? ZERO : subtract(cost, paid));

/** What was overpaid on one award never cancels the debt on another. */
export const totalOwedOn = (awards) => sum(awards.map((award) => atLeastZero(owedOn(award))));

/** The day on which a job counts as earned: its delivery, or its ending if a charge was agreed. */
export function earnedOn({ deliveredAt, endedAt, cost }) {
  const at = deliveredAt ?? (isPositive(cost) ? endedAt : null);
  return at ? dayOf(at) : null;
}

function balanceDueOnFor({ deliveredAt, endedAt, balanceDays }) {
  if (deliveredAt) return addDays(dayOf(deliveredAt), balanceDays);
  return endedAt ? dayOf(endedAt) : null;
}

function scheduleOf(award) {
  const startedAt = award.loadedAt ?? award.deliveredAt;
  return {
    advance: min(award.cost, percentOf(award.amount, award.advancePct)),
    advanceDueOn: startedAt ? dayOf(startedAt) : null,
    balanceDueOn: balanceDueOnFor(award),
  };
}

function unpaidOfDueBy(award, { advance, advanceDueOn, balanceDueOn }, day) {
  const hasCome = (dueOn) => dueOn !== null && dueOn <= day;
  const advanceIfDue = hasCome(advanceDueOn) ? advance : ZERO;
  return atLeastZero(subtract(hasCome(balanceDueOn) ? award.cost : advanceIfDue, award.paid));
}

/** The money of one award on a given day. Both sides read their figures from here. */
export function ledgerOf(award, today) {
  const owed = owedOn(award);
  const schedule = scheduleOf(award);
  const unpaidSince = isPositive(owed) ? earnedOn(award) : null;
  return {
    owed,
    toReturn: atLeastZero(negate(owed)),
    ...schedule,
    due: unpaidOfDueBy(award, schedule, today),
    overdue: unpaidOfDueBy(award, schedule, addDays(today, -1)),
    unpaidSince,
    ageDays: unpaidSince ? daysBetween(unpaidSince, today) : null,
  };
}

/** Which parts of a debt are still to be paid. An award that has ended has no advance. */
export const partsUnpaid = ({ ledger: { advance }, cost, paid, endedAt }) => ({
  awaitsAdvance: !endedAt && isPositive(subtract(advance, paid)),
  hasBalance: Boolean(endedAt) || isPositive(subtract(cost, advance)),
});

/** What a payment most likely is: what is due, or else before loading the advance, or else all. */
export function likelyPayment({ ledger: { due, owed, advance }, paid, endKind }) {
  const amounts = [due, endKind ? ZERO : subtract(advance, paid), owed];
  return amounts.find(isPositive);
}

export const AGES = ['notDue', 'upTo30', 'upTo60', 'older'];

/** What is owed on awards that have their `ledger`, by the days since each part of it fell due. */
export function agesOf(awards, today) {
  const [due, over30, over60] = [0, 31, 61]
    .map((days) => addDays(today, -days))
    .map((day) => sum(awards.map((award) => unpaidOfDueBy(award, award.ledger, day))));
  return {
    notDue: subtract(totalOwedOn(awards), due),
    upTo30: subtract(due, over30),
    upTo60: subtract(over30, over60),
    older: over60,
  };
}

/** Awards that have their `ledger`, as one. As in `totalOwedOn`, none below zero counts. */
export function totalOf(awards, today) {
  const ledgers = awards.map(({ ledger }) => ledger);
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
