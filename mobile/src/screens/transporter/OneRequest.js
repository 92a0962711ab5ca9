import { createElement, memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasActiveQuote } from '#domain/quoting.js';
import { isRunning } from '#domain/trip.js';
import { dataOf, Loaded, Screen } from '../../components';
import { afterDrawing, useCan, useServerData } from '../../hooks';
import { serverNow } from '../../state/serverClock';
import { useNewsRead } from '../common/inbox/useNewsRead';
import { LiveAuction } from './auction/LiveAuction';
import { OtherAmountSheet } from './auction/OtherAmountSheet';
import { Invitation } from './invitation/Invitation';
import { usePlaceInQueue } from './invitation/useQueue';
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

/** One request as its transporter sees it, from the invitation to the job or the outcome. */
export const OneRequest = memo(function OneRequest({ moves, ...turn }) {
  const { id } = turn;
  const queue = usePlaceInQueue(turn, moves);
  const { t } = useTranslation();
  // The next invitation is shown from the phone's copy first, and only then fetched again.
  const [isDrawn, setDrawn] = useState(turn.position === 1);
  useEffect(() => afterDrawing(() => setDrawn(true)), []);
  const enabled = isDrawn || (({ state }) => !state.data);
  const query = useServerData(`/requests/${id}`, {}, { enabled });
  const request = dataOf(query);
  // It lives here so that a quote refused at the close is still reported by the view that follows.
  const sender = useQuoteSender(id, request);
  // Whatever happens to the load meanwhile, a price that is being typed stays in view.
  const [isTyping, setTyping] = useState(false);
  const [isNamingBid, setNamingBid] = useState(false);
  if (isNamingBid && request?.state !== 'open') setNamingBid(false);
  const onOtherAmount = () => setNamingBid(true);
  const props = { query, request, sender, queue, isTyping, setTyping, onOtherAmount };
  const mayQuote = useCan('quote');
  if (!request) {
    return (
      <Screen title={t('load.title')}>
        <Loaded query={query} />
      </Screen>
    );
  }
  return (
    <>
      {createElement(viewOf(request, isTyping, mayQuote), props)}
      {isNamingBid && (
        <OtherAmountSheet request={request} sender={sender} onClose={() => setNamingBid(false)} />
      )}
      <NewsRead id={id} />
    </>
  );
});
