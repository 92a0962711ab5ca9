import { useTranslation } from 'react-i18next';
import { ChoiceField, DayField, Inline, TextField } from '../../../components';
import { optionsOf, today } from '../../../format';

export function PaidOnField({ form, prefix = '', ...field }) {
  const { t } = useTranslation();
  return (
    <DayField
      form={form}
      name={`${prefix}paidOn`}
      label={t('money.paidOn')}
      max={today()}
      {...field}
    />
  );
}

/** How and when money was paid, and its reference. */
export function PaidByFields({ form, methods, prefix = '' }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        form={form}
        name={`${prefix}method`}
        label={t('money.method')}
        options={optionsOf(t, 'money.methods', methods)}
      />
      <Inline align="flex-start">
        <PaidOnField grow form={form} prefix={prefix} />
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
