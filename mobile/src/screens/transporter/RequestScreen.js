import { createElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasActiveQuote } from '#domain/quoting.js';
import { isRunning } from '#domain/trip.js';
import { dataOf, Loaded, Screen } from '../../components';
import { useServerData } from '../../hooks';
import { serverNow } from '../../state/serverClock';
import { useNewsRead } from '../common/inbox/useNewsRead';
import { LiveAuction } from './auction/LiveAuction';
import { Invitation } from './invitation/Invitation';
import { useQueue } from './invitation/useQueue';
import { WonJob } from './job/WonJob';
import { Outcome } from './outcome/Outcome';
import { useQuoteSender } from './quoting/useQuoteSender';

function viewOf({ award, state, live, myQuote, quoteUntil }, isTyping) {
  if (isRunning(award)) return WonJob;
  if (live && !isTyping && hasActiveQuote({ quote: myQuote })) return LiveAuction;
  const mayQuoteAgain = quoteUntil && serverNow() < quoteUntil;
  return state === 'open' || mayQuoteAgain ? Invitation : Outcome;
}

/** One load as its transporter sees it, from the invitation to the job or the outcome. */
export function RequestScreen({ route, navigation }) {
  const { id } = route.params;
  const queue = useQueue(id, (nextId) => navigation.setParams({ id: nextId }));
  const { t } = useTranslation();
  const query = useServerData(`/requests/${id}`);
  const request = dataOf(query);
  useNewsRead(id);
  // It lives here so that a quote refused at the close is still reported by the view that follows.
  const sender = useQuoteSender(id, request);
  // Whatever happens to the load meanwhile, a price that is being typed stays in view.
  const [isTyping, setTyping] = useState(false);
  if (!request) {
    return (
      <Screen title={t('load.title')}>
        <Loaded query={query} />
      </Screen>
    );
  }
  const props = { query, request, sender, queue, isTyping, setTyping };
  return createElement(viewOf(request, isTyping), props);
}
