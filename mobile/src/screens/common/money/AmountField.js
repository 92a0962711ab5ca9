import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { amountInWords } from '#domain/amountInWords.js';
import { amount as amountSchema } from '#domain/schemas/fields.js';
import { TextField } from '../../../components';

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
