import { useState } from 'react';
import { hasActiveQuote } from '#domain/quoting.js';
import { Declined } from './Declined';
import { QuoteEntry } from './QuoteEntry';
import { QuoteReceived } from './QuoteReceived';

/** A load that still takes this transporter's quote. */
export function Invitation(props) {
  const { request, sender } = props;
  const { myQuote, myDecline } = request;
  // Changing ends by itself when a newer quote arrives, whether by the reply or by the socket.
  const [changingId, setChangingId] = useState(null);

  function stopChanging() {
    sender.forget();
    setChangingId(null);
  }

  if (myDecline) return <Declined {...props} />;
  if (!hasActiveQuote({ quote: myQuote })) return <QuoteEntry {...props} />;
  if (changingId === myQuote.id) return <QuoteEntry {...props} onCancel={stopChanging} />;
  return <QuoteReceived {...props} onChange={() => setChangingId(myQuote.id)} />;
}
