import { useTranslation } from 'react-i18next';
import { likelyPayment, PAYMENT_METHODS } from '#domain/ledger.js';
import { formatAmount, formatRupees, isPositive, negate } from '#domain/money.js';
import { paymentSchema, refundSchema, voidSchema } from '#domain/schemas/payment.js';
import { Captioned, FormSheet } from '../../../components';
import { dotted, formatRoute, reasonsOf, today } from '../../../format';
import { ReasonWriteSheet } from '../ReasonWriteSheet';
import { AmountField, PaidByFields, PaidOnField, ReasonField } from './MoneyFields';
import { usePaymentWrite } from './usePaymentWrite';

// A `job` here is an award with its request's `number`, `pickup` and `drop`.

export const jobOf = ({ number, pickup, drop }, award) => ({ ...award, number, pickup, drop });

export const jobName = (job) => `#${job.number} ${formatRoute(job)}`;

export const JobHeading = ({ job, hint }) => (
  <Captioned bold title={dotted(job.transporterName, jobName(job))} hint={hint} />
);

/** A FormSheet that names a job and asks for an `amount`, above any other fields. */
export const JobAmountSheet = ({ job, hint, children, ...sheet }) => (
  <FormSheet {...sheet}>
    {(form) => (
      <>
        <JobHeading job={job} hint={hint} />
        <AmountField form={form} name="amount" />
        {children?.(form)}
      </>
    )}
  </FormSheet>
);

export function PaymentSheet({ job, onClose }) {
  const { t } = useTranslation();
  const submit = usePaymentWrite(`/requests/${job.requestId}/payments`, t('money.recorded'));
  const likely = likelyPayment(job);
  const amount = likely ? formatAmount(likely) : '';
  return (
    <JobAmountSheet
      job={job}
      title={t('money.record')}
      hint={likely && t('money.owedNow', { owed: formatRupees(job.ledger.owed) })}
      schema={paymentSchema}
      defaults={{ awardId: job.id, amount, paidOn: today(), method: 'bank', reference: '' }}
      onSubmit={submit}
      onClose={onClose}
    >
      {(form) => <PaidByFields form={form} methods={PAYMENT_METHODS} />}
    </JobAmountSheet>
  );
}

export function RefundSheet({ job, onClose }) {
  const { t } = useTranslation();
  const submit = usePaymentWrite(`/requests/${job.requestId}/refunds`, t('money.refund.recorded'));
  const { toReturn } = job.ledger;
  const amount = isPositive(toReturn) ? formatAmount(toReturn) : '';
  return (
    <JobAmountSheet
      job={job}
      title={t('money.refund.title')}
      schema={refundSchema}
      defaults={{ awardId: job.id, amount, paidOn: today(), reason: '' }}
      onSubmit={submit}
      onClose={onClose}
    >
      {(form) => (
        <>
          <PaidOnField form={form} label={t('money.refund.day')} />
          <ReasonField form={form} placeholder={t('common.optional')} />
        </>
      )}
    </JobAmountSheet>
  );
}

export function CorrectionSheet({ payment, onClose }) {
  const { t } = useTranslation();
  const submit = usePaymentWrite(`/payments/${payment.id}/void`, t('money.corrected'));
  const { amount, paidOn, method, reference } = payment;
  const isRefund = method === 'refund';
  const replacement = isRefund
    ? { amount: formatAmount(negate(amount)), paidOn }
    : { amount: formatAmount(amount), paidOn, method, reference: reference ?? '' };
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
          <AmountField form={form} name="replacement.amount" />
          {isRefund ? (
            <PaidOnField form={form} prefix="replacement." label={t('money.refund.day')} />
          ) : (
            <PaidByFields form={form} methods={PAYMENT_METHODS} prefix="replacement." />
          )}
          <ReasonField form={form} hint={t('money.staysCrossedOut')} />
        </>
      )}
    </FormSheet>
  );
}

/** Undoes a payment, or with `transfer` all of one. */
export function UndoSheet({ payment, transfer, onClose }) {
  const { t } = useTranslation();
  const reasons = transfer ? ['bounced', 'twice'] : ['twice', 'wrongLoad', 'bounced'];
  return (
    <ReasonWriteSheet
      path={transfer ? `/transfers/${transfer.id}/void` : `/payments/${payment.id}/void`}
      title={t('money.undoAmount', { amount: formatRupees(transfer?.net ?? payment.amount) })}
      message={t('money.staysCrossedOut')}
      reasons={reasonsOf(t, 'money.undoReasons', reasons)}
      submitLabel={t('common.undo')}
      doneText={t('money.undone')}
      onClose={onClose}
    />
  );
}
