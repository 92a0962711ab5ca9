import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive } from '../../../../../domain/money.js';
import { Row } from '../../../components';
import { dotted, formatDay } from '../../../format';

const METHOD_ICONS = {
  bank: 'bank-outline',
  upi: 'cellphone',
  cash: 'cash',
  cheque: 'checkbook',
  tds: 'percent-outline',
};

/** '+₹1,500' or '−₹500'. */
export const formatChange = (amount) => `${isPositive(amount) ? '+' : ''}${formatRupees(amount)}`;

/** `about` names the job, in a list that holds several. A voided entry says by whom and why. */
export function PaymentRow({ payment, about, onPress }) {
  const { t } = useTranslation();
  const { method, reference, voidedByName: name, voidReason: reason } = payment;
  const isVoided = payment.state === 'voided';
  const voidNote = t(payment.corrected ? 'money.correctedBy' : 'money.undoneBy', { name, reason });
  return (
    <Row
      icon={isVoided ? 'close' : METHOD_ICONS[method]}
      tone={isVoided ? 'neutral' : 'good'}
      struck={isVoided}
      title={dotted(t(`money.methods.${method}`), formatDay(payment.paidOn))}
      hint={isVoided ? voidNote : null}
      meta={dotted(about, reference)}
      value={formatRupees(payment.amount)}
      chevron={false}
      onPress={onPress}
    />
  );
}

export function AdjustmentRow({ adjustment, about, onPress }) {
  const { t } = useTranslation();
  return (
    <Row
      icon="plus-minus-variant"
      tone="amber"
      title={dotted(t(`money.kinds.${adjustment.kind}`), formatDay(adjustment.createdAt))}
      hint={adjustment.reason}
      meta={dotted(about, adjustment.createdByName)}
      value={formatChange(adjustment.amount)}
      chevron={false}
      onPress={onPress}
    />
  );
}
