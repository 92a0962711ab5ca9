import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPositive } from '#domain/money.js';
import { Button, Card, Divider, Inline, Row, StatusPill } from '../../../components';
import { useCan } from '../../../hooks';
import { AdjustmentSheet } from './AdjustmentSheet';
import { ClaimSheet } from './ClaimSheet';
import { dueStatus } from './dueStatus';
import { LedgerEntries } from './LedgerEntries';
import { LedgerFigures } from './LedgerFigures';
import { PaymentSheet, RefundSheet } from './PaymentSheet';

function LedgerActions({ job, onOpen }) {
  const { t } = useTranslation();
  const [canManage, canClaim] = [useCan('managePayments'), useCan('billAndClaim')];
  const actions = [
    canManage &&
      (!job.endedAt || isPositive(job.ledger.owed)) && [PaymentSheet, 'plus', 'money.addPayment'],
    canManage && [AdjustmentSheet, 'plus-minus-variant', 'money.adjust'],
    canManage && isPositive(job.paid) && [RefundSheet, 'cash-refund', 'money.refund.title'],
    canClaim && [ClaimSheet, 'cash-plus', 'claims.make'],
  ].filter(Boolean);
  if (actions.length === 0) return null;
  return (
    <Inline wrap gap="none" justify="space-between">
      {actions.map(([Sheet, icon, words]) => (
        <Button
          key={words}
          variant="text"
          icon={icon}
          label={t(words)}
          onPress={() => onOpen(Sheet)}
        />
      ))}
    </Inline>
  );
}

/** One award's figures and its bill, then its claims, adjustments and payments. */
export function AwardLedger({ job, request, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(null);
  const openSheet = (Sheet, props) => setOpen({ Sheet, props });
  const { ledger, payments, adjustments, claims, billId, billNumber } = job;
  return (
    <Card title={title} icon="wallet-outline" role="group" aria-label={title}>
      <LedgerFigures award={job} terms={request.terms} />
      {isPositive(job.cost) || isPositive(job.paid) ? (
        <Inline>
          <StatusPill soft {...dueStatus(ledger, t)} />
        </Inline>
      ) : null}
      {billId && (
        <Row
          icon="receipt-text-outline"
          title={t('bills.named', { number: billNumber })}
          onPress={() => navigation.navigate('Bill', { id: billId })}
        />
      )}
      {adjustments.length + payments.length + claims.length > 0 && <Divider />}
      <LedgerEntries job={job} request={request} onOpen={openSheet} />
      <LedgerActions job={job} onOpen={openSheet} />
      {open && (
        <open.Sheet job={job} request={request} {...open.props} onClose={() => setOpen(null)} />
      )}
    </Card>
  );
}
