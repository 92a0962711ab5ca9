import { AUDIT_REASONS } from '#domain/audit.js';
import { formatRupees, isNegative, negate } from '#domain/money.js';
import { formatPhone } from '#domain/formatPhone.js';
import { formatTruckNumber } from '#domain/typed/truckNumber.js';
import {
  dotted,
  formatDecline,
  formatDelay,
  formatInstant,
  formatMonth,
  formatReason,
} from '../../../format';
import { i18n } from '../../../locales';

/** Which wording of an action fits. The plain one needs no amount, so it serves every reader. */
function variantOf(after, amount) {
  if (amount) return isNegative(amount) ? 'deduction' : 'amount';
  return after.choice ?? after.status;
}

const amountOf = (after) =>
  after.amountTotal ?? after.amount ?? after.acceptedAmount ?? after.offer?.amountTotal;

const inRupees = (amount) => amount && formatRupees(isNegative(amount) ? negate(amount) : amount);

function sentenceOf({ action, entity, actorName, subject, after }) {
  const amount = amountOf(after);
  return i18n.t(`audit.actions.${action}`, {
    context: variantOf(after, amount),
    replace: {
      actor: actorName,
      subject: entity === 'invite' ? formatPhone(subject) : subject,
      name: after.name,
      amount: inRupees(amount),
      month: after.month && formatMonth(after.month),
      paper: entity === 'document' && i18n.t(`papers.kinds.${after.kind}`),
    },
  });
}

function detailOf({ action, entity, before, after }) {
  const wasRenamed = before?.name && before.name !== after.name;
  const closesAt = /extended$|postponed$/.test(action) && (after.auctionEndsAt ?? after.deadline);
  const isDelay = after.status === 'delayed';
  const reasons = isDelay ? ['note', 'undoReason'] : AUDIT_REASONS;
  return dotted(
    after.method && i18n.t(`money.methods.${after.method}`),
    entity === 'bill' && after.number,
    ['adjustment', 'claim'].includes(entity) && after.kind && i18n.t(`money.kinds.${after.kind}`),
    after.declineReason && formatDecline({ reason: after.declineReason }),
    after.truckNumber && formatTruckNumber(after.truckNumber),
    after.driverName,
    after.lrNumber && i18n.t('papers.numbered', { number: after.lrNumber }),
    after.movedRequests > 0 && i18n.t('audit.moved', { count: after.movedRequests }),
    ...['joinedNames', 'leftNames'].map(
      (field) =>
        after[field]?.length > 0 && i18n.t(`audit.${field}`, { names: after[field].join(', ') }),
    ),
    wasRenamed && i18n.t('audit.was', { name: before.name }),
    closesAt && i18n.t('audit.closesAt', { time: formatInstant(closesAt) }),
    isDelay && formatDelay({ reason: after.reason }),
    ...reasons.map((field) => after[field] && `“${formatReason(after[field])}”`),
  );
}

/** An entry in words: one `sentence`, and a line of `detail` if the reader was sent any. */
export function auditText(entry) {
  const whole = { ...entry, after: entry.after ?? {} };
  const sentence = sentenceOf(whole);
  // An amount that was sent has counted as a look at the prices, so it is always shown.
  const amount = inRupees(amountOf(whole.after));
  return { sentence, detail: dotted(!sentence.includes(amount) && amount, detailOf(whole)) };
}
