import { useTranslation } from 'react-i18next';
import { PAYMENT_METHODS } from '#domain/ledger.js';
import { formatAmount, formatRupees, isPositive } from '#domain/money.js';
import { paymentSchema, voidSchema } from '#domain/schemas/payment.js';
import { dayOf } from '#domain/time.js';
import {
  ChoiceField,
  DayField,
  FormSheet,
  Inline,
  ReasonSheet,
  Text,
  TextField,
} from '../../../components';
import { optionsOf, reasonsOf } from '../../../format';
import { serverNow } from '../../../state/serverClock';
import { AmountField } from './AmountField';
import { usePaymentWrite } from './usePaymentWrite';

const UNDO_REASONS = ['twice', 'wrongLoad', 'bounced', 'returned'];

function EntryFields({ form, prefix = '' }) {
  const { t } = useTranslation();
  const methods = optionsOf(t, 'money.methods', PAYMENT_METHODS);
  return (
    <>
      <AmountField form={form} name={`${prefix}amount`} />
      <ChoiceField
        form={form}
        name={`${prefix}method`}
        label={t('money.method')}
        options={methods}
      />
      <Inline align="flex-start">
        <DayField
          grow
          form={form}
          name={`${prefix}paidOn`}
          label={t('money.paidOn')}
          max={dayOf(serverNow())}
        />
        <TextField
          grow
          form={form}
          name={`${prefix}reference`}
          kind="code"
          label={t('money.reference')}
          placeholder={t('common.optional')}
        />
      </Inline>
    </>
  );
}

/** Records a payment. The amount starts as what is `due` now, or else all that is `owed`. */
export function PaymentSheet({ requestId, awardId, owed, due, onClose }) {
  const { t } = useTranslation();
  const submit = usePaymentWrite(`/requests/${requestId}/payments`, t('money.recorded'));
  const likely = [due, owed].find((amount) => amount && isPositive(amount));
  const defaults = {
    awardId,
    amount: likely ? formatAmount(likely) : '',
    paidOn: dayOf(serverNow()),
    method: 'bank',
    reference: '',
  };
  return (
    <FormSheet
      title={t('money.record')}
      schema={paymentSchema}
      defaults={defaults}
      onSubmit={submit}
      onClose={onClose}
    >
      {(form) => (
        <>
          {likely && <Text tone="muted">{t('money.owedNow', { owed: formatRupees(owed) })}</Text>}
          <EntryFields form={form} />
        </>
      )}
    </FormSheet>
  );
}

export function CorrectionSheet({ payment, onClose }) {
  const { t } = useTranslation();
  const submit = usePaymentWrite(`/payments/${payment.id}/void`, t('money.corrected'));
  const { amount, paidOn, method, reference } = payment;
  const replacement = { amount: formatAmount(amount), paidOn, method, reference: reference ?? '' };
  return (
    <FormSheet
      title={t('money.correctAmount', { amount: formatRupees(amount) })}
      schema={voidSchema}
      defaults={{ reason: '', replacement }}
      onSubmit={submit}
      onClose={onClose}
    >
      {(form) => (
        <>
          <EntryFields form={form} prefix="replacement." />
          <TextField
            form={form}
            name="reason"
            label={t('common.reason')}
            hint={t('money.staysCrossedOut')}
          />
        </>
      )}
    </FormSheet>
  );
}

export function UndoSheet({ payment, onClose }) {
  const { t } = useTranslation();
  const submit = usePaymentWrite(`/payments/${payment.id}/void`, t('money.undone'));
  return (
    <ReasonSheet
      destructive
      title={t('money.undoAmount', { amount: formatRupees(payment.amount) })}
      message={t('money.staysCrossedOut')}
      reasons={reasonsOf(t, 'money.undoReasons', UNDO_REASONS)}
      submitLabel={t('common.undo')}
      onSubmit={({ text }) => submit({ reason: text })}
      onClose={onClose}
    />
  );
}
