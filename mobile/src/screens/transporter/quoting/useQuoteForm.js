import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isLot } from '#domain/lots.js';
import { formatAmount, formatRate, formatRupees, priceOf, typedFigureOf } from '#domain/money.js';
import { quoteFormSchemaFor } from '#domain/schemas/quote.js';
import { likelySlip } from '#domain/slips.js';
import { basisTypedIn } from '#domain/typed/amount.js';
import { confirm, useSchemaForm } from '../../../components';
import { formatPerKg, formatPerTonne } from '../../../format';
import { useUser } from '../../../hooks';
import { rememberBasis, useUsualBasis } from './usualBasis';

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

/** Holds what is typed. It gives the same object from one drawing to the next. */
export function useQuoteDraft(request, sender) {
  const { weightKg, myQuote } = request;
  const schema = useMemo(() => quoteFormSchemaFor(weightKg), [weightKg]);
  const usualBasis = useUsualBasis(request);
  // A quote that was not confirmed, or not sent, comes back into the field to be tried again.
  const [start] = useState(() => {
    const again = sender.news?.retry;
    return {
      id: myQuote?.id,
      basis: again?.basis ?? usualBasis,
      amount: again ? asTyped(again) : '',
      trucks: isLot(request) && {
        truckCount: Math.min((again ?? myQuote)?.truckCount ?? 1, request.truckCount),
      },
    };
  });
  const [form] = useState(
    useSchemaForm(schema, { basis: start.basis, amount: start.amount, ...start.trucks }),
  );
  // A form that was drawn out of sight takes the basis of the quote that was sent meanwhile.
  useEffect(() => {
    const { basis, amount } = form.getValues();
    const isUntouched = basis === start.basis && !amount;
    if (isUntouched && basis !== usualBasis) form.setValue('basis', usualBasis);
  }, [form, start, usualBasis]);
  return useMemo(() => ({ form, schema, start }), [form, schema, start]);
}

/**
 * The form of a quote or a bid. `typed` is what the field means at present, if it can be read.
 * `onSubmit` asks about a likely slip and sends; `onSent(quote)` follows if the reply says that it
 * was received. `onDone` is called once the typed quote stands, however the phone learns of it.
 */
export function useQuoteForm({ draft: { form, schema, start }, request, sender, onSent, onDone }) {
  const { t } = useTranslation();
  const user = useUser();
  const { weightKg, myQuote } = request;
  const values = useWatch({ control: form.control });
  const typed = schema.safeParse(values).data;

  const isOwnAndNew =
    myQuote?.id !== start.id && myQuote?.status === 'active' && myQuote.createdBy === user.id;
  const stands =
    isOwnAndNew &&
    typed?.basis === myQuote.basis &&
    typed.amount === typedFigureOf(myQuote) &&
    (typed.truckCount ?? myQuote.truckCount) === myQuote.truckCount;
  useEffect(() => {
    if (stands) onDone();
  }, [stands, onDone]);

  function fill(quote) {
    form.setValue('basis', quote.basis);
    form.setValue('amount', asTyped(quote), { shouldDirty: true, shouldValidate: true });
  }

  async function onSubmit(quote) {
    const meant = !sender.isRetry(quote) && likelySlip(quote, request);
    // The keyboard stays for the next invitation.
    if (meant || !onSent) Keyboard.dismiss();
    const wantsChange = meant ? await confirm(slipQuestion(quote, meant, weightKg, t)) : false;
    if (wantsChange) fill(meant);
    if (wantsChange !== false) return;
    rememberBasis(request, quote.basis);
    if (await sender.send(quote)) (onSent ?? onDone)(quote);
  }

  const basis = basisTypedIn(values.amount) ?? values.basis;
  // The field says what is wrong with an amount, and the button that it is being sent.
  const news = sender.news?.failure?.field || sender.news?.sending ? null : sender.news;
  return { form, basis, typed, news, isBlank: !values.amount, fill, onSubmit };
}
