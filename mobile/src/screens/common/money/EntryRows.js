import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive } from '#domain/money.js';
import { Row } from '../../../components';
import { dotted, formatDay, formatReason, formatSigned } from '../../../format';
import { jobName } from './PaymentSheet';

const METHOD_ICONS = {
  bank: 'bank-outline',
  upi: 'cellphone',
  cash: 'cash',
  cheque: 'checkbook',
  tds: 'percent-outline',
  refund: 'cash-refund',
};

// In a list of several jobs, `about` names the job and comes first.
const linesOf = (about, what, detail) =>
  about ? { title: about, meta: dotted(what, detail) } : { title: what, meta: detail };

export const voidNote = ({ corrected, replacementId, voidedByName: name, voidReason }, t) =>
  t(corrected || replacementId ? 'money.correctedBy' : 'money.undoneBy', {
    name,
    reason: formatReason(voidReason),
  });

/** A voided entry is crossed out, and says by whom and why. */
function PaidRow({ entry, about, amount, hint, look, onPress }) {
  const { t } = useTranslation();
  const { method, reference } = entry;
  const what = dotted(t(`money.methods.${method}`), formatDay(entry.paidOn));
  const isVoided = entry.state === 'voided';
  const standing = {
    icon: METHOD_ICONS[method],
    tone: method === 'refund' ? 'amber' : 'good',
    hint,
    ...look,
  };
  return (
    <Row
      {...(isVoided ? { icon: 'close', tone: 'neutral', hint: voidNote(entry, t) } : standing)}
      {...linesOf(about, what, reference)}
      struck={isVoided}
      value={formatRupees(amount)}
      chevron={false}
      onPress={onPress}
    />
  );
}

const tdsText = ({ tds }, t) =>
  isPositive(tds) && t('transfers.tdsOf', { amount: formatRupees(tds) });

/** One that is a line of a transfer opens that transfer. */
export function PaymentRow({ payment, about, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { transferId: id, amount, reason } = payment;
  return (
    <PaidRow
      entry={payment}
      about={about}
      amount={amount}
      hint={id ? dotted(t('transfers.partOf'), tdsText(payment, t)) : reason}
      onPress={id ? () => navigation.navigate('Transfer', { id }) : onPress}
    />
  );
}

/** As the bank shows it: the sum that was sent, its day and its reference. */
export function TransferRow({ transfer, about }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requests = dotted(t('money.loads', { count: transfer.lineCount }), tdsText(transfer, t));
  return (
    <PaidRow
      entry={transfer}
      about={about}
      amount={transfer.net}
      hint={transfer.notReceivedAt ? dotted(t('transfers.notReceived'), requests) : requests}
      look={transfer.notReceivedAt && { icon: 'alert-circle-outline', tone: 'red' }}
      onPress={() => navigation.navigate('Transfer', { id: transfer.id })}
    />
  );
}

/** One job's `amount` on a bill, a transfer or the month sheet. It opens the job's request. */
export function JobLine({ line, amount, ...row }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Request', { id: line.requestId });
  return <Row title={jobName(line)} value={formatRupees(amount)} onPress={open} {...row} />;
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

const CLAIM_LOOKS = {
  open: { icon: 'clock-outline', tone: 'amber' },
  accepted: { icon: 'check', tone: 'good' },
  refused: { icon: 'close', tone: 'red', struck: true },
  withdrawn: { icon: 'undo', tone: 'neutral', struck: true },
};

export const claimName = ({ kind, deductionId }, t) =>
  t(deductionId ? 'claims.objectionTo' : 'claims.claimFor', { kind: t(`money.kinds.${kind}`) });

export function ClaimRow({ claim, about, onPress }) {
  const { t } = useTranslation();
  const { state, acceptedAmount, answerReason } = claim;
  const standing = t(`claims.states.${state}`, {
    amount: acceptedAmount && formatRupees(acceptedAmount),
  });
  return (
    <Row
      {...CLAIM_LOOKS[state]}
      {...linesOf(about, dotted(claimName(claim, t), formatDay(claim.createdAt)), claim.reason)}
      hint={dotted(standing, answerReason)}
      value={formatRupees(claim.amount)}
      chevron={false}
      onPress={onPress}
    />
  );
}
