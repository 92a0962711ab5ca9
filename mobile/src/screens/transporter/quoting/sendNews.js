import { hasActiveQuote } from '#domain/quoting.js';

// An attempt is one quote as it was sent: `{ quote, price, replacesId, pricedOn, confirmLow }`.

const CAN_BE_TRIED_AGAIN = ['earlier_saved', 'changed_meanwhile', 'rate_limited'];
const NEVER_ARRIVED = { code: 'unreachable' };

const canRetry = (failure) => !(failure.status < 500) || CAN_BE_TRIED_AGAIN.includes(failure.code);

/** Whether the quote in view is still the one that this attempt was to replace. */
export const isInViewOf = (attempt, myQuote) => attempt.replacesId === (myQuote?.id ?? null);

/** The quote that has come into view since the attempt was made, if one has. */
const newerThan = (attempt, quote) =>
  !isInViewOf(attempt, quote) && hasActiveQuote({ quote }) ? quote : undefined;

const hasTurnedUp = (attempt, myQuote) =>
  newerThan(attempt, myQuote)?.amountTotal === attempt.price.amountTotal;

function findUnsent({ last, attempt, failure }) {
  const hasFailed = failure && failure.code !== 'low_quote';
  if (hasFailed && last?.input !== attempt) return { attempt, failure };
  if (last?.state !== 'dropped' && last?.state !== 'offline') return undefined;
  return { attempt: last.input, failure: hasFailed && failure.status ? failure : NEVER_ARRIVED };
}

/**
 * What must be said beside the quote in view, as totals: `{ sending?, received?, unconfirmed?,
 * unsent? }`, with the `failure` of the unsent one and the quote to `retry`. Null if nothing must.
 * `last` is the last call that left the phone (see services/writes.js). `attempt` is this screen's
 * latest, which may not have left, and `failure` is what it met.
 */
export function sendNewsOf({ myQuote, last, attempt, failure }) {
  const lastTotal = last?.input.price.amountTotal;
  if (last?.state === 'sending') return { sending: lastTotal };

  const news = {};
  if (last?.state === 'stored' && isInViewOf(last.input, myQuote)) news.received = lastTotal;
  if (last?.state === 'unconfirmed' && !hasTurnedUp(last.input, myQuote)) {
    Object.assign(news, { unconfirmed: lastTotal, retry: last.input.quote });
  }

  const unsent = findUnsent({ last, attempt, failure });
  if (unsent) {
    const { quote, price } = unsent.attempt;
    news.received ??= newerThan(unsent.attempt, myQuote)?.amountTotal;
    // The same amount, typed again, shares the fate of the first.
    const hasSameTrucks = !last || last.input.quote.truckCount === quote.truckCount;
    if (!hasSameTrucks || ![news.received, news.unconfirmed].includes(price.amountTotal)) {
      const retry = canRetry(unsent.failure) ? quote : undefined;
      return { ...news, unsent: price.amountTotal, failure: unsent.failure, retry };
    }
    if (hasTurnedUp(unsent.attempt, myQuote)) delete news.received;
  }
  return news.received || news.unconfirmed ? news : null;
}
