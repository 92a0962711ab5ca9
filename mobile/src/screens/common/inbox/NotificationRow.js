import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { Row } from '../../../components';
import {
  dotted,
  formatCancelCause,
  formatChanges,
  formatDecline,
  formatInstant,
  formatReason,
} from '../../../format';
import { messageOf } from '../../../services/notificationText';

const LOOKS = {
  invited: ['email-outline', 'primary'],
  request_changed: ['pencil-outline', 'info'],
  quote_again: ['pencil-outline', 'amber'],
  quote_voided: ['pencil-outline', 'amber'],
  deadline_extended: ['clock-plus-outline', 'info'],
  close_postponed: ['clock-plus-outline', 'amber'],
  deadline_soon: ['clock-alert-outline', 'amber'],
  auction_live: ['gavel', 'primary'],
  outbid: ['trending-down', 'amber'],
  set_aside: ['alert-outline', 'amber'],
  won: ['trophy-outline', 'good'],
  lost: ['close', 'neutral'],
  requote_ended: ['close', 'neutral'],
  quote_active_again: ['restore', 'info'],
  award_taken_back: ['undo', 'red'],
  request_cancelled: ['cancel', 'red'],
  trip_corrected: ['truck-alert-outline', 'amber'],
  paper_removed: ['file-remove-outline', 'amber'],
  payment_recorded: ['cash-check', 'good'],
  payment_corrected: ['cash-sync', 'amber'],
  payment_removed: ['cash-remove', 'red'],
  cost_adjusted: ['plus-minus-variant', 'info'],
  refund_recorded: ['cash-refund', 'info'],
  transfer_recorded: ['bank-transfer', 'good'],
  transfer_corrected: ['cash-sync', 'amber'],
  transfer_removed: ['cash-remove', 'red'],
  transfer_not_received: ['alert-circle-outline', 'red'],
  transfer_received: ['cash-check', 'good'],
  claim_made: ['cash-plus', 'amber'],
  claim_accepted: ['cash-plus', 'good'],
  claim_refused: ['cash-remove', 'red'],
  bill_issued: ['receipt-text-outline', 'primary'],
  bill_cancelled: ['cancel', 'amber'],
  bank_changed: ['bank-outline', 'amber'],
  quote_received: ['tag-outline', 'primary'],
  declined: ['close', 'neutral'],
  deadline_near: ['clock-alert-outline', 'amber'],
  awarded: ['trophy-outline', 'good'],
  request_closed: ['lock-open-outline', 'primary'],
  job_confirmed: ['check', 'good'],
  backed_out: ['undo', 'red'],
  trip_status: ['truck-outline', 'info'],
  trip_undone: ['undo', 'amber'],
  truck_changed: ['truck-alert-outline', 'amber'],
  transporter_joined: ['handshake-outline', 'good'],
  paper_added: ['file-document-outline', 'info'],
  staff_imported_transporters: ['account-plus-outline', 'info'],
  staff_invited_transporter: ['account-plus-outline', 'info'],
  staff_blocked_transporter: ['account-cancel-outline', 'amber'],
};

/** What the inbox adds to a message, since only its owner reads it. */
function detailOf({ amount, reason, changed, declineReason, cancelCause, rank }, t) {
  return dotted(
    amount && formatRupees(amount),
    rank && t('inbox.finalRank', { rank }),
    changed?.length > 0 && formatChanges(changed),
    declineReason && formatDecline({ reason: declineReason }),
    formatCancelCause(cancelCause),
    reason && t('inbox.reason', { reason: formatReason(reason) }),
  );
}

export function NotificationRow({ notification, isNew }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { title, body, path } = messageOf(notification);
  const [icon, tone] = LOOKS[notification.type] ?? ['bell-outline', 'primary'];
  return (
    <Row
      icon={icon}
      tone={tone}
      title={title}
      hint={[detailOf(notification.params, t), body].filter(Boolean).join('\n')}
      meta={formatInstant(notification.createdAt)}
      unread={isNew ? t('inbox.unread') : undefined}
      onPress={() => linkTo(path)}
    />
  );
}
