import { priceOf } from '#domain/money.js';
import { hasRoute } from '#domain/requests.js';
import { addDays } from '#domain/time.js';
import { TimeLeft } from '../../../components';
import {
  dotted,
  formatDay,
  formatInstant,
  formatLoad,
  formatNearDay,
  formatPrice,
  formatRoute,
  today,
  wholePercent,
} from '../../../format';

export const titleOf = (request, t) =>
  hasRoute(request) ? formatRoute(request) : t('requests.noRoute');

/** The load dates that are a tap away. */
export function nearDayOptions() {
  const days = [0, 1, 2].map((ahead) => addDays(today(), ahead));
  return days.map((day) => ({ value: day, label: formatNearDay(day) }));
}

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

const awaitedOf = ({ unawardedCount: trucks }, t) =>
  trucks > 1 ? t('requests.trucksToAward', { trucks }) : t('requests.awaitsAward');

/** '#1042 · Sealed bid', or for one of several trucks '#1043 · One of 5 trucks'. */
export function captionOf({ number, mode, lotId, unawardedCount, truckCount: total }, t) {
  const isOneOfLot = lotId && unawardedCount <= 1;
  const kind = isOneOfLot ? t('load.oneOfTrucks', { total }) : mode && t(`requests.modes.${mode}`);
  return dotted(`#${number}`, kind);
}

export const bidderOf = ({ bidders }, row) =>
  bidders?.find(({ transporterCompanyId }) => transporterCompanyId === row.transporterCompanyId);

/** How a bidder's latest jobs for this shipper went: '90% on time (9 of 10) · 1 back-out'. */
export function recordTextOf(request, row, t) {
  const bidder = bidderOf(request, row);
  if (!bidder) return null;
  const { onTimeCount: part, deliveredCount: whole, backOutCount: count } = bidder;
  const onTime =
    whole > 0
      ? t('ranking.record.onTime', { percent: wholePercent(part, whole), part, whole })
      : t('ranking.record.none');
  return dotted(onTime, count + whole > 0 && t('ranking.record.backOuts', { count }));
}

/** The one thing to read first in each state, as a RecordCard's props. */
export function keyFigureOf(request, t) {
  const { state, quoteCount: count } = request;
  const quotesIn = t('requests.quotesIn', { count });
  switch (state) {
    case 'draft':
      return {
        figure: t('requests.notSent'),
        note:
          request.deadline &&
          t('requests.draft.deadline', { time: formatInstant(request.deadline) }),
      };
    case 'open':
      return { figure: quotesIn, note: <TimeLeft until={request.closesAt} /> };
    case 'closed':
      return count > 0
        ? { figure: quotesIn, note: awaitedOf(request, t), noteTone: 'amber' }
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

/** It may be forwarded to anyone, so it holds no amounts, terms or free text that might name one. */
export const invitationText = (request, t) =>
  t('requests.invitation', {
    shipper: request.shipperName,
    number: request.number,
    route: formatRoute(request),
    load: formatLoad(request),
    day: formatDay(request.loadDate),
    time: formatInstant(request.closesAt),
    link: request.link,
  });
