import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatRupees, priceOf } from '#domain/money.js';
import { BASES } from '#domain/quoting.js';
import { isAuction } from '#domain/requests.js';
import { basisTypedIn } from '#domain/typed/amount.js';
import { Button, failureOf, Inline, Segmented, Stack, TextField } from '../../../components';
import { formatPerKg, formatPerTonne, optionsOf } from '../../../format';
import { totalInWords } from './totalInWords';
import { TrucksField } from './TrucksField';

/** Whole truck, per tonne or per kg, with the other figure beside it. `quoteForm` is from useQuoteForm, and `offer` a button for the empty field. */
export function QuoteFields({ request, quoteForm, autoFocus, offer }) {
  const { t } = useTranslation();
  const { form, basis, typed, fill, onSubmit } = quoteForm;
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const price = typed && priceOf(typed, request.weightKg);
  const otherFigure =
    price && (basis === 'truck' ? formatPerKg(price.ratePerKg) : formatRupees(price.amountTotal));

  const perTonne = failureOf(errors.amount)?.params?.perTonne;
  const remedy = perTonne && (
    <Inline>
      <Button
        variant="tonal"
        label={t('common.useSuggestion', { suggestion: formatPerTonne(perTonne) })}
        onPress={() => fill({ basis: 'tonne', amount: perTonne })}
      />
    </Inline>
  );

  const { minStep } = request;
  const emptyHint =
    isAuction(request) && minStep
      ? t('auction.minStep', { step: formatRupees(minStep) })
      : t(`invitation.hints.${basis}`);

  function changeBasis(next) {
    // A typed unit would hold the form to its own basis.
    if (next !== basis && basisTypedIn(form.getValues('amount'))) form.setValue('amount', '');
    form.setValue('basis', next);
    if (isSubmitted) form.trigger('amount');
  }

  return (
    <Stack gap="sm">
      <TrucksField form={form} request={request} />
      <Segmented
        label={t('invitation.basis')}
        options={optionsOf(t, 'invitation.bases', BASES)}
        value={basis}
        onChange={changeBasis}
      />
      <TextField
        form={form}
        name="amount"
        kind="amount"
        label={t('invitation.amount')}
        placeholder={t('invitation.amount')}
        hideLabel
        large
        autoFocus={autoFocus}
        prefix="₹"
        suffix={otherFigure && `= ${otherFigure}`}
        hint={price ? totalInWords(price.amountTotal, request.terms) : emptyHint}
        right={offer}
        remedy={remedy}
        returnKeyType="send"
        onSubmitEditing={form.submit(onSubmit)}
      />
    </Stack>
  );
}
