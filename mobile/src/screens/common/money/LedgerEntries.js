import { useTranslation } from 'react-i18next';
import { openToObjection } from '#domain/claims.js';
import { formatRupees, isPositive } from '#domain/money.js';
import { Button, confirm, Inline, Stack } from '../../../components';
import { useCan, useWrite } from '../../../hooks';
import { PaperSheet } from '../job/PaperSheet';
import { toastFailure } from '../toastFailure';
import { AnswerSheet } from './AnswerSheet';
import { ClaimSheet } from './ClaimSheet';
import { AdjustmentRow, ClaimRow, PaymentRow } from './EntryRows';
import { CorrectionSheet, UndoSheet } from './PaymentSheet';

// `onOpen(Sheet, props)` opens a sheet, which is also given the `job` and its `request`.

/** An entry's row, above those of its buttons that apply. */
function Entry({ actions, children }) {
  const shown = actions.filter(Boolean);
  return (
    <Stack gap="none">
      {children}
      {shown.length > 0 && (
        <Inline justify="flex-end" wrap gap="none">
          {shown.map((action) => (
            <Button key={action.label} variant="text" {...action} />
          ))}
        </Inline>
      )}
    </Stack>
  );
}

function Payment({ payment, onOpen }) {
  const { t } = useTranslation();
  const canChange = useCan('managePayments') && payment.state === 'valid' && !payment.transferId;
  const amount = formatRupees(payment.amount);
  const correct = {
    icon: 'pencil-outline',
    label: t('money.correct'),
    'aria-label': t('money.correctAmount', { amount }),
    onPress: () => onOpen(CorrectionSheet, { payment }),
  };
  const undo = {
    tone: 'red',
    icon: 'undo',
    label: t('common.undo'),
    'aria-label': t('money.undoAmount', { amount }),
    onPress: () => onOpen(UndoSheet, { payment }),
  };
  return (
    <Entry actions={canChange ? [correct, undo] : []}>
      <PaymentRow payment={payment} />
    </Entry>
  );
}

function Adjustment({ adjustment, claims, onOpen }) {
  const { t } = useTranslation();
  const most = openToObjection(adjustment, claims);
  const object = useCan('billAndClaim') &&
    isPositive(most) && {
      icon: 'hand-back-left-outline',
      label: t('claims.object'),
      onPress: () => onOpen(ClaimSheet, { deduction: { ...adjustment, most } }),
    };
  return (
    <Entry actions={[object]}>
      <AdjustmentRow adjustment={adjustment} />
    </Entry>
  );
}

function Claim({ claim, request, onOpen }) {
  const { t } = useTranslation();
  const [canAnswer, canWithdraw] = [useCan('managePayments'), useCan('billAndClaim')];
  const withdrawal = useWrite('POST', `/claims/${claim.id}/withdraw`, { onError: toastFailure });
  const paper = request.documents.find(({ id, removed }) => id === claim.documentId && !removed);
  const isOpen = claim.state === 'open';

  async function withdraw() {
    const question = { title: t('claims.withdrawQuestion'), confirmLabel: t('claims.withdraw') };
    if (await confirm(question)) withdrawal.send();
  }
  const actions = [
    paper && {
      icon: 'paperclip',
      label: t('claims.paper'),
      onPress: () => onOpen(PaperSheet, { paper }),
    },
    isOpen &&
      canWithdraw && {
        icon: 'undo',
        label: t('claims.withdraw'),
        busy: withdrawal.isPending,
        onPress: withdraw,
      },
    isOpen &&
      canAnswer && {
        variant: 'tonal',
        label: t('claims.answer'),
        onPress: () => onOpen(AnswerSheet, { claim }),
      },
  ];
  return (
    <Entry actions={actions}>
      <ClaimRow claim={claim} />
    </Entry>
  );
}

export function LedgerEntries({ job: { claims, adjustments, payments }, request, onOpen }) {
  const isCorrected = ({ id }) => payments.some(({ replacesId }) => replacesId === id);
  return (
    <>
      {claims.map((claim) => (
        <Claim key={claim.id} claim={claim} request={request} onOpen={onOpen} />
      ))}
      {adjustments.map((adjustment) => (
        <Adjustment key={adjustment.id} adjustment={adjustment} claims={claims} onOpen={onOpen} />
      ))}
      {payments.map((payment) => (
        <Payment
          key={payment.id}
          payment={{ ...payment, corrected: isCorrected(payment) }}
          onOpen={onOpen}
        />
      ))}
    </>
  );
}
