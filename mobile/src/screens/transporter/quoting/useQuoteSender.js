import { useTranslation } from 'react-i18next';
import { formatRupees, priceOf } from '#domain/money.js';
import { pricedOnOf } from '#domain/requests.js';
import { confirm } from '../../../components';
import { formatRateOf } from '../../../format';
import { useIsLive, useWrite } from '../../../hooks';
import { vibrate } from '../../../platform/haptics';
import { queryClient } from '../../../services/queryClient';

function showAsReceived(myQuote) {
  queryClient.setQueriesData({ queryKey: [`/requests/${myQuote.requestId}`] }, (request) => {
    const isNewest = request && !(request.myQuote?.createdAt >= myQuote.createdAt);
    return isNewest ? { ...request, myQuote, myDecline: null, changed: [] } : undefined;
  });
}

function lowQuoteQuestion({ compared }, price, t) {
  const figures = { total: formatRupees(price.amountTotal), rate: formatRateOf(price) };
  const words = compared ? 'invitation.low' : 'invitation.check';
  return {
    title: t(`${words}.title`),
    message: t(`${words}.message`, figures),
    confirmLabel: t('invitation.sendAmount', figures),
  };
}

/**
 * Sends quotes and bids, each as `{basis, amount}`. `send` resolves to false if the user thinks
 * better of a low one, and throws only what is wrong with the amount itself. Every failure is
 * kept as `unsent`: `{quote, total, failure, canRetry}`.
 */
export function useQuoteSender(id, request) {
  const { t } = useTranslation();
  const isLive = useIsLive();
  const write = useWrite('POST', `/requests/${id}/quotes`, {
    body: ({ quote, pricedOn, confirmLow }) => ({ ...quote, pricedOn, confirmLow }),
    onSuccess: showAsReceived,
    refetch: !(request?.live && isLive),
  });

  function findUnsent() {
    const { error: failure, input } = write;
    if (!failure || failure.code === 'low_quote') return null;
    const canRetry = !(failure.status < 500) || failure.status === 429;
    // When only the reply was lost, the quote turns up by itself.
    if (canRetry && request?.myQuote?.id !== input.replacesId) return null;
    return { quote: input.quote, total: input.price.amountTotal, failure, canRetry };
  }
  const unsent = findUnsent();

  const isRetry = ({ basis, amount }) =>
    Boolean(unsent?.canRetry) && unsent.quote.basis === basis && unsent.quote.amount === amount;

  async function settle(reply, attempt) {
    try {
      await reply;
      vibrate('success');
    } catch (failure) {
      if (failure.code === 'low_quote') {
        const confirmed = { ...attempt, confirmLow: true };
        const isMeant = await confirm(lowQuoteQuestion(failure.params, attempt.price, t));
        return isMeant ? settle(write.send(confirmed), confirmed) : false;
      }
      vibrate('error');
      if (failure.field) throw failure;
    }
    return true;
  }

  function send(quote) {
    if (isRetry(quote)) return settle(write.retry(), write.input);
    if (write.error) write.reset();
    const price = { basis: quote.basis, ...priceOf(quote, request.weightKg) };
    const attempt = {
      quote,
      price,
      pricedOn: pricedOnOf(request),
      replacesId: request.myQuote?.id,
    };
    return settle(write.send(attempt), attempt);
  }

  return { send, isRetry, unsent, forget: write.reset, isSending: write.isPending };
}
