import { groupBy } from '#domain/lists.js';
import { formatRupees, isPositive, subtract, sum } from '#domain/money.js';
import { dotted, formatDay, formatDays, formatRoute } from '../../../format';

// A link to WhatsApp holds only so much. Past the first count, lines are shorter; past the second,
// the rest are added up in one.
const [LONG_LINES, MOST_LINES] = [15, 80];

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

const overdueOn = (jobs) => formatRupees(sum(jobs.map(({ ledger }) => ledger.overdue)));

/** Each bill's overdue jobs together, and each job with no bill alone, oldest first. */
function byBill(jobs) {
  const overdue = jobs.filter(({ ledger }) => isPositive(ledger.overdue));
  return [...groupBy(overdue, (job) => [job.billNumber ?? job.id]).values()];
}

/** A message to the shipper whose lines add up to what is overdue. */
export function reminderText(balance, companyName, t) {
  const groups = byBill(balance.jobs);
  function lineOf(jobs) {
    const [{ billNumber, number, deliveredAt }] = jobs;
    if (billNumber) {
      return dotted(
        t('bills.named', { number: billNumber }),
        t('money.loads', { count: jobs.length }),
        overdueOn(jobs),
      );
    }
    if (groups.length > LONG_LINES) return `#${number} ${overdueOn(jobs)}`;
    const delivery = deliveredAt && t('owed.delivered', { day: formatDay(deliveredAt) });
    return dotted(`#${number} ${formatRoute(jobs[0])}`, delivery, overdueOn(jobs));
  }
  const lines = groups.slice(0, MOST_LINES).map(lineOf);
  const rest = groups.slice(MOST_LINES).flat();
  if (rest.length > 0)
    lines.push(dotted(t('owed.reminder.more', { count: rest.length }), overdueOn(rest)));
  const opening = t('owed.reminder.opening', {
    companyName,
    overdue: formatRupees(balance.overdue),
  });
  return [opening, lines.join('\n'), t('owed.reminder.closing')].join('\n\n');
}
