import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatAmount, formatRupees } from '#domain/money.js';
import { answerFormSchema } from '#domain/schemas/claim.js';
import { ChoiceField, FormSheet, toast } from '../../../components';
import { dotted, formatKg } from '../../../format';
import { useWrite } from '../../../hooks';
import { claimName } from './EntryRows';
import { AmountField, ReasonField } from './MoneyFields';
import { JobHeading } from './PaymentSheet';

function AnswerFields({ form }) {
  const { t } = useTranslation();
  const accept = useWatch({ control: form.control, name: 'accept' });
  const options = [
    { value: true, label: t('claims.accept') },
    { value: false, label: t('claims.refuse') },
  ];
  return (
    <>
      <ChoiceField
        segmented
        hideLabel
        form={form}
        name="accept"
        label={t('claims.answer')}
        options={options}
      />
      {accept && <AmountField form={form} name="amount" />}
      <ReasonField
        form={form}
        placeholder={accept ? t('common.optional') : undefined}
        hint={t('money.bothSidesSee')}
      />
    </>
  );
}

export function AnswerSheet({ job, claim, onClose }) {
  const { t } = useTranslation();
  const { send } = useWrite('POST', `/claims/${claim.id}/answer`, {
    onSuccess: () => toast(t('claims.answered')),
  });
  const weighed = claim.weighedKg && t('claims.weighedAt', { weight: formatKg(claim.weighedKg) });
  return (
    <FormSheet
      title={dotted(claimName(claim, t), formatRupees(claim.amount))}
      schema={answerFormSchema}
      defaults={{ accept: true, amount: formatAmount(claim.amount), reason: '' }}
      submitLabel={t('common.send')}
      onSubmit={send}
      onClose={onClose}
    >
      {(form) => (
        <>
          <JobHeading job={job} hint={dotted(claim.reason, weighed)} />
          <AnswerFields form={form} />
        </>
      )}
    </FormSheet>
  );
}
