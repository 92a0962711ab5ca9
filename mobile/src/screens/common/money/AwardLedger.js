import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees, isPositive } from '#domain/money.js';
import { Button, Card, Divider, Inline, Stack, StatusPill } from '../../../components';
import { useCan } from '../../../hooks';
import { AdjustmentSheet } from './AdjustmentSheet';
import { dueStatus } from './dueStatus';
import { AdjustmentRow, PaymentRow } from './EntryRows';
import { LedgerFigures } from './LedgerFigures';
import { CorrectionSheet, PaymentSheet, UndoSheet } from './PaymentSheet';

function PaymentActions({ payment, onOpen }) {
  const { t } = useTranslation();
  const amount = formatRupees(payment.amount);
  return (
    <Inline justify="flex-end" wrap>
      <Button
        variant="text"
        icon="pencil-outline"
        label={t('money.correct')}
        aria-label={t('money.correctAmount', { amount })}
        onPress={() => onOpen({ Sheet: CorrectionSheet, props: { payment } })}
      />
      <Button
        variant="text"
        tone="red"
        icon="undo"
        label={t('common.undo')}
        aria-label={t('money.undoAmount', { amount })}
        onPress={() => onOpen({ Sheet: UndoSheet, props: { payment } })}
      />
    </Inline>
  );
}

function LedgerActions({ award, onOpen }) {
  const { t } = useTranslation();
  const { owed, due } = award.ledger;
  const payable = { requestId: award.requestId, awardId: award.id, owed, due };
  return (
    <Inline wrap gap="none" justify="space-between">
      {(!award.endedAt || isPositive(owed)) && (
        <Button
          variant="text"
          icon="plus"
          label={t('money.addPayment')}
          onPress={() => onOpen({ Sheet: PaymentSheet, props: payable })}
        />
      )}
      <Button
        variant="text"
        icon="plus-minus-variant"
        label={t('money.adjust')}
        onPress={() => onOpen({ Sheet: AdjustmentSheet, props: { award } })}
      />
    </Inline>
  );
}

/** One award's figures, then its adjustments and payments. */
export function AwardLedger({ award, terms, title }) {
  const { t } = useTranslation();
  const canManage = useCan('managePayments');
  const [open, setOpen] = useState(null);
  const { ledger, payments, adjustments } = award;
  const isCorrected = ({ id }) => payments.some(({ replacesId }) => replacesId === id);
  return (
    <Card title={title} icon="wallet-outline" role="group" aria-label={title}>
      <LedgerFigures award={award} terms={terms} />
      {isPositive(award.cost) || isPositive(award.paid) ? (
        <Inline>
          <StatusPill soft {...dueStatus(ledger, t)} />
        </Inline>
      ) : null}
      {adjustments.length + payments.length > 0 && <Divider />}
      {adjustments.map((adjustment) => (
        <AdjustmentRow key={adjustment.id} adjustment={adjustment} />
      ))}
      {payments.map((payment) => (
        <Stack key={payment.id} gap="none">
          <PaymentRow payment={{ ...payment, corrected: isCorrected(payment) }} />
          {canManage && payment.state === 'valid' && (
            <PaymentActions payment={payment} onOpen={setOpen} />
          )}
        </Stack>
      ))}
      {canManage && <LedgerActions award={award} onOpen={setOpen} />}
      {open && <open.Sheet {...open.props} onClose={() => setOpen(null)} />}
    </Card>
  );
}
