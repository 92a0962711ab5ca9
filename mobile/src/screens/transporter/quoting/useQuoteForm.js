import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { formatAmount, formatRate, formatRupees } from '#domain/money.js';
import { quoteSchemaFor } from '#domain/schemas/quote.js';
import { likelySlip } from '#domain/typed/amount.js';
import { confirm, useSchemaForm } from '../../../components';
import { formatPerKg } from '../../../format';

const asTyped = ({ basis, amount }) => (basis === 'kg' ? formatRate(amount) : formatAmount(amount));
const inShort = ({ basis, amount }) =>
  basis === 'kg' ? formatPerKg(amount) : formatRupees(amount);

const slipQuestion = (typed, meant, t) => ({
  title: t(`invitation.slip.title.${meant.basis}`, { amount: inShort(meant) }),
  message: t(`invitation.slip.typed.${typed.basis}`, { amount: inShort(typed) }),
  confirmLabel: t('invitation.slip.change', { amount: inShort(meant) }),
  cancelLabel: t('invitation.slip.keep', { amount: inShort(typed) }),
});

/**
 * The form of a quote or a bid. `typed` is what the field means at present, if it can be read.
 * `onSubmit` asks about a likely slip, sends, and calls `onDone` unless the amount needs a change.
 */
export function useQuoteForm({ request, sender, onDone }) {
  const { t } = useTranslation();
  const { weightKg, myQuote } = request;
  const schema = useMemo(() => quoteSchemaFor(weightKg), [weightKg]);
  const form = useSchemaForm(schema, { basis: myQuote?.basis ?? 'truck', amount: '' });
  const values = useWatch({ control: form.control });

  function fill(quote) {
    form.setValue('basis', quote.basis);
    form.setValue('amount', asTyped(quote), { shouldDirty: true, shouldValidate: true });
  }

  async function onSubmit(quote) {
    Keyboard.dismiss();
    const meant = !sender.isRetry(quote) && likelySlip(quote, weightKg);
    const wantsChange = meant ? await confirm(slipQuestion(quote, meant, t)) : false;
    if (wantsChange) fill(meant);
    if (wantsChange === false && (await sender.send(quote))) onDone?.();
  }

  return { form, basis: values.basis, typed: schema.safeParse(values).data, fill, onSubmit };
}
