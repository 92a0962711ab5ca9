import { formatRupees, isPositive } from '#domain/money.js';

/** A pill's props for the most pressing fact about a ledger, or about a sum of ledgers. */
export function dueStatus({ owed, toReturn, due, overdue }, t) {
  const pill = (tone, icon, words, amount) => ({
    tone,
    icon,
    label: t(`money.status.${words}`, { amount: amount && formatRupees(amount) }),
  });
  if (isPositive(overdue)) return pill('red', 'alert-circle-outline', 'overdue', overdue);
  if (isPositive(due)) return pill('amber', 'clock-outline', 'dueToday', due);
  if (isPositive(owed)) return pill('info', 'calendar-blank-outline', 'notDue');
  if (isPositive(toReturn)) return pill('amber', 'cash-refund', 'overpaid');
  return pill('good', 'check', 'settled');
}
