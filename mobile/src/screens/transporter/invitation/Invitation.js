import { memo } from 'react';
import { hasActiveQuote } from '#domain/quoting.js';
import { Declined } from './Declined';
import { QuoteEntry } from './QuoteEntry';
import { QuoteReceived } from './QuoteReceived';

// `query` and `sender` are new at each step of a call, and to draw for each would hold up the next
// invitation. The form's buttons show by themselves that its quote is on its way.
const looksTheSame = (before, after) =>
  ['request', 'queue', 'isTyping'].every((name) => before[name] === after[name]) &&
  [before, after].every(({ query }) => !query.error) &&
  !before.sender.news &&
  !before.sender.isSending &&
  (after.sender.isSending ? after.isTyping : !after.sender.news);

/** A request that still takes this transporter's quote. While a price is being typed, the form stays. */
export const Invitation = memo(function Invitation(props) {
  const { request, isTyping } = props;
  if (!isTyping && request.myDecline) return <Declined {...props} />;
  if (!isTyping && hasActiveQuote({ quote: request.myQuote })) return <QuoteReceived {...props} />;
  return <QuoteEntry {...props} />;
}, looksTheSame);
