import { useTranslation } from 'react-i18next';
import { Card, Inline, TextField } from '../../../../components';

export function TermsFields({ form }) {
  const { t } = useTranslation();
  return (
    <Card title={t('requestForm.terms')} icon="file-sign" gap="md">
      <Inline align="flex-start" gap="md">
        <TextField
          grow
          form={form}
          name="terms.advancePct"
          kind="number"
          label={t('requestForm.advance')}
          suffix="%"
        />
        <TextField
          grow
          form={form}
          name="terms.balanceDays"
          kind="number"
          label={t('requestForm.balance')}
          suffix={t('requestForm.days')}
        />
      </Inline>
      <TextField
        form={form}
        name="terms.note"
        label={t('load.paymentNote')}
        placeholder={t('common.optional')}
      />
      <TextField
        form={form}
        name="instructions"
        kind="note"
        label={t('load.instructions')}
        placeholder={t('requestForm.instructionsExample')}
      />
    </Card>
  );
}
