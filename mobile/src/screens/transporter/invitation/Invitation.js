import { hasActiveQuote } from '#domain/quoting.js';
import { Declined } from './Declined';
import { QuoteEntry } from './QuoteEntry';
import { QuoteReceived } from './QuoteReceived';

/** A load that still takes this transporter's quote. While a price is being typed, the form stays. */
export function Invitation(props) {
  const { request, isTyping } = props;
  if (!isTyping && request.myDecline) return <Declined {...props} />;
  if (!isTyping && hasActiveQuote({ quote: request.myQuote })) return <QuoteReceived {...props} />;
  return <QuoteEntry {...props} />;
}
