import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatAmount, formatRupees, isPositive, subtract } from '#domain/money.js';
import { highestNextBid, lowerBySteps } from '#domain/quoting.js';
import { Button, Inline, Sheet, SubmitButton, Text } from '../../../components';
import { QuoteFields } from '../quoting/QuoteFields';
import { SendNotice } from '../quoting/SendNotice';
import { useQuoteForm } from '../quoting/useQuoteForm';
import { AutoBidButton } from './AutoBid';

function OtherAmountSheet({ request, sender, onClose }) {
  const { t } = useTranslation();
  const quoteForm = useQuoteForm({ request, sender, onDone: onClose });
  const { form, typed, news, onSubmit } = quoteForm;
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Sheet
      title={t('auction.otherAmount')}
      dirty={isDirty}
      footer={
        <>
          <SendNotice news={news} />
          <SubmitButton
            form={form}
            onSubmit={onSubmit}
            label={t(typed && sender.isRetry(typed) ? 'common.retry' : 'invitation.sendBid')}
          />
        </>
      }
      onClose={onClose}
    >
      <Text tone="muted">
        {t('auction.mustBeUnder', {
          total: formatRupees(request.myQuote.amountTotal),
          highest: formatRupees(highestNextBid(request, request.myQuote)),
        })}
      </Text>
      <QuoteFields request={request} quoteForm={quoteForm} autoFocus />
    </Sheet>
  );
}

/** Each button sends the total that it shows, never a difference, so a repeat cannot lower twice. */
export function BidButtons({ request, sender }) {
  const { t } = useTranslation();
  const [isTyping, setTyping] = useState(false);
  const { isSending, sendQuietly: bid } = sender;
  const news = isSending ? null : sender.news;

  const offers = lowerBySteps(request)
    .map((step) => ({
      step,
      amount: subtract(request.myQuote.amountTotal, step),
    }))
    .filter(({ amount }) => isPositive(amount));

  return (
    <>
      <SendNotice news={news} onRetry={bid} />
      {offers.length > 0 && !news && <Text bold>{t('auction.lowerBy')}</Text>}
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
            disabled={isSending}
            onPress={() => bid({ basis: 'truck', amount })}
          />
        ))}
      </Inline>
      <Inline align="stretch">
        <Button
          grow
          variant="outlined"
          label={t(isSending ? 'auction.sending' : 'auction.otherAmount')}
          busy={isSending}
          onPress={() => setTyping(true)}
        />
        <AutoBidButton grow request={request} />
      </Inline>
      {isTyping && (
        <OtherAmountSheet request={request} sender={sender} onClose={() => setTyping(false)} />
      )}
    </>
  );
}
