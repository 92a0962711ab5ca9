import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { amountInWords } from '#domain/amountInWords.js';
import { amount as amountSchema } from '#domain/schemas/fields.js';
import { ChoiceField, DayField, Inline, TextField } from '../../../components';
import { optionsOf, today } from '../../../format';

/** Rupees, read back in words so that a slipped zero is seen. */
export function AmountField({ form, name }) {
  const { t, i18n } = useTranslation();
  const { data: amount } = amountSchema.safeParse(useWatch({ control: form.control, name }));
  return (
    <TextField
      large
      selectTextOnFocus
      form={form}
      name={name}
      kind="amount"
      prefix="₹"
      label={t('money.amount')}
      hint={amount && amountInWords(amount, i18n.language)}
    />
  );
}

export function ReasonField(field) {
  const { t } = useTranslation();
  return <TextField name="reason" label={t('common.reason')} {...field} />;
}

export function PaidOnField({ prefix = '', ...field }) {
  const { t } = useTranslation();
  return <DayField name={`${prefix}paidOn`} label={t('money.paidOn')} max={today()} {...field} />;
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
