import { formatRupees, isPositive, subtract } from '#domain/money.js';
import { dotted, formatDay, formatDays, formatRoute } from '../../../format';

const JOBS_IN_REMINDER = 10;

/** '₹20,000 overdue · ₹5,000 due today' */
export function dueText({ owed, due, overdue }, t) {
  const parts = [
    ['overdue', overdue],
    ['dueToday', subtract(due, overdue)],
  ].filter(([, amount]) => isPositive(amount));
  if (parts.length === 0) return isPositive(owed) ? t('money.status.notDue') : null;
  return dotted(
    ...parts.map(([words, amount]) => t(`money.status.${words}`, { amount: formatRupees(amount) })),
  );
}

/** 'Since 12 Dec · 25 days'. Empty until a job has been delivered. */
export const ageText = ({ unpaidSince, ageDays }, t) =>
  unpaidSince &&
  dotted(t('owed.since', { day: formatDay(unpaidSince) }), ageDays > 0 && formatDays(ageDays));

/** A WhatsApp message to the shipper that lists what it owes, oldest first. */
export function reminderText(balance, companyName, t) {
  const unpaid = balance.jobs.filter(({ ledger }) => isPositive(ledger.owed));
  const lines = unpaid
    .slice(0, JOBS_IN_REMINDER)
    .map((job) =>
      dotted(
        `#${job.number} ${formatRoute(job)}`,
        formatRupees(job.ledger.owed),
        job.deliveredAt && t('owed.delivered', { day: formatDay(job.deliveredAt) }),
      ),
    );
  const more = unpaid.length - lines.length;
  const paragraphs = [
    [t('owed.reminder.opening', { companyName, owed: formatRupees(balance.owed) })],
    [...lines, more > 0 && t('owed.reminder.more', { count: more })],
    [
      isPositive(balance.due)
        ? t('owed.reminder.due', { due: formatRupees(balance.due) })
        : t('owed.reminder.notDue'),
    ],
  ];
  return paragraphs.map((paragraph) => paragraph.filter(Boolean).join('\n')).join('\n\n');
}
