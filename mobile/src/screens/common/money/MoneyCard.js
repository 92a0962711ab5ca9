import { useTranslation } from 'react-i18next';
import { useCan } from '../../../hooks';
import { AwardLedger } from './AwardLedger';

const hasEntries = ({ payments, adjustments }) =>
  payments.length > 0 || adjustments.some(({ kind }) => kind !== 'award_ended');

/** A request's cost and payments, the same for both sides. Absent before an award, or without prices. */
export function MoneyCard({ request }) {
  const { t } = useTranslation();
  const canManage = useCan('managePayments');
  const { award, payments, adjustments, earlierAwards } = request;
  if (!award?.ledger) return null;

  // An empty ledger of an ended award is of use only for adding a cancellation charge to it.
  const ledgers = [{ ...award, payments, adjustments }, ...[...earlierAwards].reverse()].filter(
    (one) => !one.endedAt || canManage || hasEntries(one),
  );
  return ledgers.map((one) => (
    <AwardLedger
      key={one.id}
      award={one}
      terms={request.terms}
      title={one.endedAt ? t('money.endedAward', { name: one.transporterName }) : t('money.title')}
    />
  ));
}
