import { createElement, memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasActiveQuote } from '#domain/quoting.js';
import { isRunning } from '#domain/trip.js';
import { dataOf, Loaded, Screen } from '../../components';
import { useCan, useServerData } from '../../hooks';
import { serverNow } from '../../state/serverClock';
import { useNewsRead } from '../common/inbox/useNewsRead';
import { LiveAuction } from './auction/LiveAuction';
import { OtherAmountSheet } from './auction/OtherAmountSheet';
import { Invitation } from './invitation/Invitation';
import { useQueue } from './invitation/useQueue';
import { NotAJob } from './job/NotAJob';
import { WonJob } from './job/WonJob';
import { Outcome } from './outcome/Outcome';
import { useQuoteSender } from './quoting/useQuoteSender';

function viewOf({ award, state, live, myQuote, quoteUntil }, isTyping, mayQuote) {
  if (isRunning(award)) return WonJob;
  if (!mayQuote) return NotAJob;
  if (live && !isTyping && hasActiveQuote({ quote: myQuote })) return LiveAuction;
  const mayQuoteAgain = quoteUntil && serverNow() < quoteUntil;
  return state === 'open' || mayQuoteAgain ? Invitation : Outcome;
}

// Apart from the screen, so that clearing the bell does not draw a new invitation a second time.
function NewsRead({ id }) {
  useNewsRead(id);
  return null;
}

const CurrentView = memo(function CurrentView({ props }) {
  const { request, isTyping } = props;
  return createElement(viewOf(request, isTyping, useCan('quote')), props);
});

/** One load as its transporter sees it, from the invitation to the job or the outcome. */
export function RequestScreen({ route, navigation }) {
  const { id } = route.params;
  const queue = useQueue(id, (nextId) => navigation.setParams({ id: nextId }));
  const { t } = useTranslation();
  const query = useServerData(`/requests/${id}`);
  const request = dataOf(query);
  // It lives here so that a quote refused at the close is still reported by the view that follows.
  const sender = useQuoteSender(id, request);
  // Whatever happens to the load meanwhile, a price that is being typed stays in view.
  const [isTyping, setTyping] = useState(false);
  const [isNamingBid, setNamingBid] = useState(false);
  if (isNamingBid && request?.state !== 'open') setNamingBid(false);
  const onOtherAmount = () => setNamingBid(true);
  const props = { query, request, sender, queue, isTyping, setTyping, onOtherAmount };
  // Drawing each step of a send would hold up the call, and then the next invitation.
  const unhurried = useDeferredValue(isTyping && queue.next ? props : null);
  if (!request) {
    return (
      <Screen title={t('load.title')}>
        <Loaded query={query} />
      </Screen>
    );
  }
  return (
    <>
      <CurrentView props={(isTyping && unhurried) || props} />
      {isNamingBid && (
        <OtherAmountSheet request={request} sender={sender} onClose={() => setNamingBid(false)} />
      )}
      <NewsRead id={id} />
    </>
  );
}
