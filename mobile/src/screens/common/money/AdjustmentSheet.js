import { useTranslation } from 'react-i18next';
import { ADJUSTMENT_KINDS } from '#domain/ledger.js';
import { ADJUSTMENT_DIRECTIONS, adjustmentFormSchema } from '#domain/schemas/payment.js';
import { ChoiceField, FormSheet, toast } from '../../../components';
import { optionsOf } from '../../../format';
import { useWrite } from '../../../hooks';
import { AmountField, ReasonField } from './MoneyFields';

const USUAL_DIRECTIONS = {
  detention: 'add',
  unloading: 'add',
  shortage: 'deduct',
  cancellation_charge: 'add',
};

export function AdjustmentSheet({ job, onClose }) {
  const { t } = useTranslation();
  const { send } = useWrite('POST', `/requests/${job.requestId}/adjustments`, {
    onSuccess: () => toast(t('money.adjusted')),
  });
  const kind = job.endedAt ? 'cancellation_charge' : 'detention';

  function chooseKind(form, chosen) {
    form.fill('kind', chosen);
    if (USUAL_DIRECTIONS[chosen]) form.setValue('direction', USUAL_DIRECTIONS[chosen]);
  }
  return (
    <FormSheet
      title={t('money.adjust')}
      schema={adjustmentFormSchema}
      defaults={{ awardId: job.id, kind, direction: 'add', amount: '', reason: '' }}
      onSubmit={send}
      onClose={onClose}
    >
      {(form) => (
        <>
          <ChoiceField
            form={form}
            name="kind"
            label={t('money.kind')}
            options={optionsOf(t, 'money.kinds', ADJUSTMENT_KINDS)}
            onChange={(chosen) => chooseKind(form, chosen)}
          />
          <ChoiceField
            segmented
            hideLabel
            form={form}
            name="direction"
            label={t('money.direction')}
            options={optionsOf(t, 'money.directions', ADJUSTMENT_DIRECTIONS)}
          />
          <AmountField form={form} name="amount" />
          <ReasonField form={form} hint={t('money.bothSidesSee')} />
        </>
      )}
    </FormSheet>
  );
}
