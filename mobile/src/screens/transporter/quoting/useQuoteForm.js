import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { formatAmount, formatRate, formatRupees, priceOf } from '#domain/money.js';
import { quoteFormSchemaFor } from '#domain/schemas/quote.js';
import { likelySlip } from '#domain/slips.js';
import { basisTypedIn } from '#domain/typed/amount.js';
import { confirm, useSchemaForm } from '../../../components';
import { formatPerKg, formatPerTonne } from '../../../format';

const asTyped = ({ basis, amount }) => (basis === 'kg' ? formatRate(amount) : formatAmount(amount));
const FORMATS = { truck: formatRupees, tonne: formatPerTonne, kg: formatPerKg };

/** '₹47,700', '₹2,650/tonne' or '₹2.65/kg' */
export const inShort = ({ basis, amount }) => FORMATS[basis](amount);

function slipQuestion(typed, meant, weightKg, t) {
  const kindOf = ({ basis }) => (basis === 'truck' ? 'truck' : 'rate');
  const figuresOf = (quote) => ({
    amount: inShort(quote),
    total: formatRupees(priceOf(quote, weightKg).amountTotal),
  });
  return {
    title: t(`invitation.slip.title.${kindOf(meant)}`, figuresOf(meant)),
    message: t(`invitation.slip.typed.${kindOf(typed)}`, figuresOf(typed)),
    confirmLabel: t('invitation.slip.change', figuresOf(meant)),
    cancelLabel: t('invitation.slip.keep', figuresOf(typed)),
  };
}

/**
 * The form of a quote or a bid. `typed` is what the field means at present, if it can be read.
 * `onSubmit` asks about a likely slip, sends, and calls `onDone` unless the amount needs a change.
 */
export function useQuoteForm({ request, sender, onDone }) {
  const { t } = useTranslation();
  const { weightKg, myQuote } = request;
  const schema = useMemo(() => quoteFormSchemaFor(weightKg), [weightKg]);
  const form = useSchemaForm(schema, { basis: myQuote?.basis ?? 'truck', amount: '' });
  const values = useWatch({ control: form.control });

  function fill(quote) {
    form.setValue('basis', quote.basis);
    form.setValue('amount', asTyped(quote), { shouldDirty: true, shouldValidate: true });
  }

  async function onSubmit(quote) {
    Keyboard.dismiss();
    const meant = !sender.isRetry(quote) && likelySlip(quote, request);
    const wantsChange = meant ? await confirm(slipQuestion(quote, meant, weightKg, t)) : false;
    if (wantsChange) fill(meant);
    if (wantsChange === false && (await sender.send(quote))) onDone?.();
  }

  const basis = basisTypedIn(values.amount) ?? values.basis;
  return { form, basis, typed: schema.safeParse(values).data, fill, onSubmit };
}
