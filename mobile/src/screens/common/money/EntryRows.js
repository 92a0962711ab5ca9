import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { Row } from '../../../components';
import { dotted, formatDay, formatReason, formatSigned } from '../../../format';

const METHOD_ICONS = {
  bank: 'bank-outline',
  upi: 'cellphone',
  cash: 'cash',
  cheque: 'checkbook',
  tds: 'percent-outline',
};

// In a list of several jobs, `about` names the job and comes first.
const linesOf = (about, what, detail) =>
  about ? { title: about, meta: dotted(what, detail) } : { title: what, meta: detail };

/** A voided entry is crossed out, and says by whom and why. */
export function PaymentRow({ payment, about, onPress }) {
  const { t } = useTranslation();
  const { method, reference, voidedByName: name, voidReason } = payment;
  const reason = formatReason(voidReason);
  const what = dotted(t(`money.methods.${method}`), formatDay(payment.paidOn));
  const isVoided = payment.state === 'voided';
  const voidNote = t(payment.corrected ? 'money.correctedBy' : 'money.undoneBy', { name, reason });
  return (
    <Row
      icon={isVoided ? 'close' : METHOD_ICONS[method]}
      tone={isVoided ? 'neutral' : 'good'}
      struck={isVoided}
      {...linesOf(about, what, reference)}
      hint={isVoided ? voidNote : null}
      value={formatRupees(payment.amount)}
      chevron={false}
      onPress={onPress}
    />
  );
}

export function AdjustmentRow({ adjustment, about, onPress }) {
  const { t } = useTranslation();
  const what = dotted(t(`money.kinds.${adjustment.kind}`), formatDay(adjustment.createdAt));
  return (
    <Row
      icon="plus-minus-variant"
      tone="amber"
      {...linesOf(about, what, adjustment.createdByName)}
      hint={adjustment.reason}
      value={formatSigned(adjustment.amount)}
      chevron={false}
      onPress={onPress}
    />
  );
}
