import { useTranslation } from 'react-i18next';
import { useCan } from '../../../hooks';
import { AwardLedger } from './AwardLedger';
import { jobOf } from './PaymentSheet';

const hasEntries = ({ payments, adjustments, claims }) =>
  payments.length + claims.length > 0 || adjustments.some(({ kind }) => kind !== 'award_ended');

/** A request's cost and payments, the same for both sides. Absent before an award, or without prices. */
export function MoneyCard({ request }) {
  const { t } = useTranslation();
  const [canManage, canClaim] = [useCan('managePayments'), useCan('billAndClaim')];
  const { award, payments, adjustments, claims, earlierAwards } = request;
  if (!award?.ledger) return null;

  // An ended award's empty ledger is of use only for a cancellation charge, or for claiming one.
  const mayCharge = (job) =>
    canManage || (canClaim && job.confirmedAt && job.endKind !== 'backed_out');
  const jobs = [{ ...award, payments, adjustments, claims }, ...[...earlierAwards].reverse()]
    .map((one) => jobOf(request, { ...one, claims: one.claims ?? [] }))
    .filter((job) => !job.endedAt || mayCharge(job) || hasEntries(job));
  return jobs.map((job) => (
    <AwardLedger
      key={job.id}
      job={job}
      request={request}
      title={job.endedAt ? t('money.endedAward', { name: job.transporterName }) : t('money.title')}
    />
  ));
}
