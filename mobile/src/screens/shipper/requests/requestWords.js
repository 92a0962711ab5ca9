import { priceOf } from '#domain/money.js';
import { hasRoute } from '#domain/requests.js';
import { TimeLeft } from '../../../components';
import { formatInstant, formatPrice, formatRoute } from '../../../format';

export const titleOf = (request, t) =>
  hasRoute(request) ? formatRoute(request) : t('requests.noRoute');

function punctualityOf({ state, latenessHours, expectedDelivery }, t) {
  if (latenessHours > 0) return [t('requests.late', { count: latenessHours }), 'red'];
  if (state === 'delivered') return [t('analytics.onTime'), 'good'];
  return [t('requests.due', { time: formatInstant(expectedDelivery) }), undefined];
}

/** Without price access the timing is the figure, so nothing is missing where the price would be. */
function jobFigure(request, t) {
  const [timing, tone] = punctualityOf(request, t);
  if (!request.purchaseCost) return { figure: timing, figureTone: tone };
  // The rate follows the cost, which adjustments may have changed since the award.
  const price = priceOf({ basis: 'truck', amount: request.purchaseCost }, request.weightKg);
  return { figure: formatPrice(price), note: timing, noteTone: tone };
}

/** The one thing to read first in each state, as a RecordCard's props. */
export function keyFigureOf(request, t) {
  const { state, quoteCount: count } = request;
  const quotesIn = t('requests.quotesIn', { count });
  switch (state) {
    case 'draft':
      return { figure: t('requests.notSent') };
    case 'open':
      return { figure: quotesIn, note: <TimeLeft until={request.closesAt} /> };
    case 'closed':
      return count > 0
        ? { figure: quotesIn, note: t('requests.awaitsAward'), noteTone: 'amber' }
        : {
            figure: t(`requests.noQuote.${request.whyNoQuote ?? 'none_sent'}`),
            figureTone: 'amber',
          };
    case 'cancelled':
      return { figure: t('requests.cancelledAt', { time: formatInstant(request.cancelledAt) }) };
    default:
      return jobFigure(request, t);
  }
}
