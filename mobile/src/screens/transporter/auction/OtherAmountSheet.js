import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '#domain/money.js';
import { hasActiveQuote, highestNextBid } from '#domain/quoting.js';
import { Sheet, SubmitButton, Text } from '../../../components';
import { LoadChanged } from '../quoting/LoadChanged';
import { QuoteFields } from '../quoting/QuoteFields';
import { SendNotice } from '../quoting/SendNotice';
import { useQuoteDraft, useQuoteForm } from '../quoting/useQuoteForm';

/** It outlasts a change to the load, and the bid that it was to lower, so that nothing typed is lost. */
export function OtherAmountSheet({ request, sender, onClose }) {
  const { t } = useTranslation();
  const draft = useQuoteDraft(request, sender);
  const quoteForm = useQuoteForm({ draft, request, sender, onDone: onClose });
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
      <LoadChanged request={request} lines={4} />
      {hasActiveQuote({ quote: request.myQuote }) && (
        <Text tone="muted">
          {t('auction.mustBeUnder', {
            total: formatRupees(request.myQuote.amountTotal),
            highest: formatRupees(highestNextBid(request, request.myQuote)),
          })}
        </Text>
      )}
      <QuoteFields request={request} quoteForm={quoteForm} autoFocus />
    </Sheet>
  );
}
