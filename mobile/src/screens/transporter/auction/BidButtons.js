import { useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatAmount, formatRupees, isPositive, subtract } from '#domain/money.js';
import { LOWER_BY_STEPS } from '#domain/quoting.js';
import { Button, Inline, Sheet, SubmitButton, Text } from '../../../components';
import { NotSent } from '../quoting/NotSent';
import { QuoteFields } from '../quoting/QuoteFields';
import { useQuoteForm } from '../quoting/useQuoteForm';

// On a good signal a bid is answered between the two halves of a double tap.
const REST_AFTER_BID_MS = 700;

function OtherAmountSheet({ request, sender, onClose }) {
  const { t } = useTranslation();
  const quoteForm = useQuoteForm({ request, sender, onDone: onClose });
  const { form, onSubmit } = quoteForm;
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Sheet
      title={t('auction.otherAmount')}
      dirty={isDirty}
      footer={<SubmitButton form={form} onSubmit={onSubmit} label={t('invitation.sendBid')} />}
      onClose={onClose}
    >
      <Text tone="muted">
        {t('auction.mustBeUnder', { total: formatRupees(request.myQuote.amountTotal) })}
      </Text>
      <QuoteFields request={request} quoteForm={quoteForm} autoFocus />
    </Sheet>
  );
}

/** Each button sends the total that it shows, never a difference, so a repeat cannot lower twice. */
export function BidButtons({ request, sender }) {
  const { t } = useTranslation();
  const [isTyping, setTyping] = useState(false);
  const [isResting, setResting] = useState(false);
  const restTimer = useRef(null);
  const isSending = isResting && sender.isSending;

  async function bid(quote) {
    clearTimeout(restTimer.current);
    setResting(true);
    // A refusal shows as `sender.unsent`.
    await sender.send(quote).catch(() => {});
    restTimer.current = setTimeout(() => setResting(false), REST_AFTER_BID_MS);
  }

  const offers = LOWER_BY_STEPS.map((step) => ({
    step,
    amount: subtract(request.myQuote.amountTotal, step),
  })).filter(({ amount }) => isPositive(amount));

  return (
    <>
      <NotSent unsent={sender.unsent} onRetry={bid} />
      {offers.length > 0 && !sender.unsent && <Text bold>{t('auction.lowerBy')}</Text>}
      <Inline align="stretch">
        {offers.map(({ step, amount }) => (
          <Button
            key={step}
            grow
            label={`−${formatAmount(step)}`}
            hint={t('auction.makes', { total: formatRupees(amount) })}
            aria-label={t('auction.lowerByTo', {
              step: formatAmount(step),
              total: formatRupees(amount),
            })}
            disabled={isResting}
            onPress={() => bid({ basis: 'truck', amount })}
          />
        ))}
      </Inline>
      <Button
        variant="outlined"
        label={t(isSending ? 'auction.sending' : 'auction.otherAmount')}
        busy={isSending}
        onPress={() => setTyping(true)}
      />
      {isTyping && (
        <OtherAmountSheet request={request} sender={sender} onClose={() => setTyping(false)} />
      )}
    </>
  );
}
