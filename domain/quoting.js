import Big from 'big.js';
import { compare, subtract, toMoney } from './money.js';
import { closesAt, isAuction } from './requests.js';
import { HOUR, later, MINUTE, msBetween } from './time.js';

// A seat is one transporter's place at a request: `{ invitation, quote }`, with its latest quote.

export const BASES = ['truck', 'tonne', 'kg'];
export const DECLINE_REASONS = [
  'no_truck',
  'rate_too_low',
  'route_not_served',
  'date_clash',
  'other',
];
export const DEFAULT_MIN_STEP = '100.00';
export const REQUOTE_WINDOW = 2 * HOUR;
export const AUCTION_EXTENSION = 2 * MINUTE;
export const LOW_QUOTE = { share: '0.7', minSamples: 3, historyDays: 90, maxComparisons: 5 };

const USUAL_STEP = '500.00';
const MUCH_LOWER = '0.8';

export const hasActiveQuote = ({ quote }) => quote?.status === 'active';

/** Until when this transporter may quote: the close, or the end of its window after a set-aside. */
export function quoteOpenUntil(request, { invitation }) {
  if (invitation.isLeftOut) return null;
  if (request.state === 'open') return closesAt(request);
  return request.state === 'closed' ? invitation.requoteUntil : null;
}

export function canQuote(request, seat, now) {
  const until = quoteOpenUntil(request, seat);
  return Boolean(until) && now < until;
}

export const canWithdraw = (request, seat) =>
  request.state === 'open' && !isAuction(request) && hasActiveQuote(seat);

/** A bid binds the bidder, unless the shipper's own change to the request withdrew it. */
export const canDecline = (request, { quote }) =>
  request.state === 'open' && !(isAuction(request) && quote && !quote.outdated);

export const mustUndercut = (request, seat) => isAuction(request) && hasActiveQuote(seat);

export const highestNextBid = ({ minStep = DEFAULT_MIN_STEP }, bid) =>
  subtract(bid.amountTotal, minStep);

/** The three "Lower by" buttons: 500, 1,000 and 2,000, unless the least step is larger. */
export function lowerBySteps({ minStep = DEFAULT_MIN_STEP }) {
  const least = compare(minStep, USUAL_STEP) > 0 ? minStep : USUAL_STEP;
  return [1, 2, 4].map((times) => toMoney(new Big(least).times(times)));
}

export const isMuchLower = (amount, than) => new Big(than).times(MUCH_LOWER).gt(amount);

export const canSetAside = ({ state }) => state === 'open' || state === 'closed';

/** After the close there is one chance to quote again, and a revised quote has used it. */
export function chanceAfterSetAside({ state }, { revised }) {
  if (state === 'open') return 'untilClose';
  return revised ? 'noMore' : 'once';
}

/** The auction's new end after a bid at that instant, or null if the bid does not move it. */
export function extendedEnd(request, now) {
  if (!isAuction(request) || request.state !== 'open') return null;
  const inLastMinutes = msBetween(now, request.auctionEndsAt) <= AUCTION_EXTENSION;
  return inLastMinutes ? later(request.auctionEndsAt, AUCTION_EXTENSION) : null;
}

export const isLowQuote = (amountTotal, weightKg, medianRate) =>
  new Big(medianRate).times(LOW_QUOTE.share).times(weightKg).gt(amountTotal);

export function clockUrgency(msLeft) {
  if (msLeft < MINUTE) return 'red';
  return msLeft < 5 * MINUTE ? 'amber' : 'calm';
}
