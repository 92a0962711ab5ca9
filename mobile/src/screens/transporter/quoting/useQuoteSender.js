import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees, priceOf } from '#domain/money.js';
import { hasActiveQuote } from '#domain/quoting.js';
import { pricedOnOf } from '#domain/requests.js';
import { SECOND } from '#domain/time.js';
import { confirm } from '../../../components';
import { formatRateOf } from '../../../format';
import { afterDrawing, useIsLive, useUser, useWrite } from '../../../hooks';
import { vibrate } from '../../../platform/haptics';
import { patchCachedRequest, refetchOnScreen } from '../../../services/queryClient';
import { dismissLastWrite, settleLastWrite, useLastWrites } from '../../../services/writes';
import { quotePlaceOf } from './sentQuotes';
import { isInViewOf, sendNewsOf } from './sendNews';

// Asking gives up a call that has not been stored, so one that waits in the server gets this long.
const GIVE_UP_AFTER = 10 * SECOND;

/** A cached request that has moved on already holds this quote, or a later one. */
const showAsReceived = (myQuote, attempt) =>
  patchCachedRequest(myQuote.requestId, (request) => {
    if (request.myQuote?.id === myQuote.id) return { myQuote };
    if (!isInViewOf(attempt, request.myQuote)) return {};
    return { myQuote, myDecline: null, changed: request.live ? request.changed : [] };
  });

function lowQuoteQuestion({ compared }, price, t) {
  const figures = { total: formatRupees(price.amountTotal), rate: formatRateOf(price) };
  const words = compared ? 'invitation.low' : 'invitation.check';
  return {
    title: t(`${words}.title`),
    message: t(`${words}.message`, figures),
    confirmLabel: t('invitation.sendAmount', figures),
  };
}

function colleagueQuestion({ amountTotal, createdByName: name }, price, t) {
  const figures = {
    name,
    other: formatRupees(amountTotal),
    total: formatRupees(price.amountTotal),
  };
  return {
    title: t('invitation.replace.title', figures),
    message: t('invitation.replace.message', figures),
    confirmLabel: t('invitation.sendAmount', figures),
  };
}

/** Once there is a signal, finds out what became of a quote that got no answer. */
function useSettling(place, last, isOvertaken) {
  const isLive = useIsLive();
  const since = isLive && last?.state === 'unconfirmed' && last.at;
  useEffect(() => {
    if (!since) return undefined;
    // If this gets no answer either, the quote stays unconfirmed until the next signal.
    const settle = () =>
      settleLastWrite(place).then(
        () => refetchOnScreen(),
        () => {},
      );
    const timer = setTimeout(settle, isOvertaken ? 0 : since + GIVE_UP_AFTER - Date.now());
    return () => clearTimeout(timer);
  }, [place, since, isOvertaken]);
}

/**
 * Sends quotes and bids, each as `{basis, amount}`. `send` resolves to whether it was received, and
 * throws only what is wrong with the amount itself. All else is told by `news`; see sendNews.js.
 */
export function useQuoteSender(id, request) {
  const { t } = useTranslation();
  const user = useUser();
  const isLive = useIsLive();
  const place = quotePlaceOf(id);
  const last = useLastWrites((writes) => writes[place]);
  const write = useWrite('POST', `/requests/${id}/quotes`, {
    body: ({ quote, replacesId, pricedOn, confirmLow }) => ({
      ...quote,
      replacesId,
      pricedOn,
      confirmLow,
    }),
    // A quote follows one that was stored only when its sender has had that one in view.
    mayFollow: (earlier, attempt) => earlier.input.replacesId !== attempt.replacesId,
    keepsInput: true,
    onSuccess(quote, attempt) {
      showAsReceived(quote, attempt);
      if (!(request?.live && isLive)) afterDrawing(() => refetchOnScreen());
    },
    refetch: false,
  });

  const myQuote = request?.myQuote;
  const news = request && sendNewsOf({ myQuote, last, attempt: write.input, failure: write.error });
  const isOvertaken = Boolean(
    last &&
    request &&
    (!isInViewOf(last.input, myQuote) || !request.quoteUntil || write.error?.status < 500),
  );
  useSettling(place, last, isOvertaken);

  const isRetry = (quote) =>
    ['basis', 'amount', 'truckCount'].every((name) => news?.retry?.[name] === quote[name]);

  async function outcomeOf(reply, attempt) {
    try {
      await reply;
      vibrate('success');
      return true;
    } catch (failure) {
      if (failure.code === 'low_quote') {
        const confirmed = { ...attempt, confirmLow: true };
        const isMeant = await confirm(lowQuoteQuestion(failure.params, attempt.price, t));
        return Boolean(isMeant) && outcomeOf(write.send(confirmed), confirmed);
      }
      vibrate('error');
      if (failure.field) throw failure;
      return false;
    }
  }

  async function send(quote) {
    const price = { basis: quote.basis, ...priceOf(quote, request.weightKg) };
    const attempt = {
      quote,
      price,
      replacesId: myQuote?.id ?? null,
      pricedOn: pricedOnOf(request),
    };
    const { input: before } = write;
    const isSame = isRetry(quote) && before?.price.amountTotal === price.amountTotal;
    if (isSame && before.pricedOn === attempt.pricedOn && isInViewOf(before, myQuote)) {
      return outcomeOf(write.retry(), before);
    }
    const isColleagues =
      hasActiveQuote({ quote: myQuote }) && myQuote.createdByName && myQuote.createdBy !== user.id;
    if (isColleagues && !(await confirm(colleagueQuestion(myQuote, price, t)))) return false;
    return outcomeOf(write.send(attempt), attempt);
  }

  /** Drops the word that a quote was not sent. A doubt about one stays until it is settled. */
  function forget() {
    write.reset();
    dismissLastWrite(place);
  }

  // With no field to show it in, a refused amount is told by `news` too.
  const sendQuietly = (quote) => send(quote).catch(() => false);

  return {
    send,
    sendQuietly,
    isRetry,
    news,
    forget,
    /** Before a withdrawal or a decline, which a quote that arrived late would undo. */
    giveUp: () => settleLastWrite(place),
    isSending: write.isPending || Boolean(news?.sending),
  };
}
