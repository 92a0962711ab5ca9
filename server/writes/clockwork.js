import { closeAfterOutages } from '#domain/outage.js';
import { hasActiveQuote } from '#domain/quoting.js';
import { closesAt, isAuction, opensAt } from '#domain/requests.js';
import { rankedQuotes } from '#domain/tender.js';

const stillInterested = (tender) =>
  [...tender.seats.values()].filter(({ invitation }) => !invitation.declineReason);

function remind(tender) {
  tender.changeRequest({ remindAt: null }, 'request.reminded', { quietly: true });
  for (const seat of stillInterested(tender)) {
    if (!hasActiveQuote(seat)) tender.tell(seat, 'deadline_soon');
  }
  tender.tellShipper('deadline_near', undefined, { quoteCount: rankedQuotes(tender).length });
}

/** Quotes replaced, withdrawn or set aside before this moment stay sealed for ever. */
function unseal(tender) {
  tender.changeRequest({ openedAt: opensAt(tender.request) }, 'request.opened');
  for (const seat of tender.seats.values()) {
    if (hasActiveQuote(seat)) tender.changeQuote(seat, { sealed: false });
  }
}

function close(tender) {
  if (!tender.request.openedAt) unseal(tender);
  const closedAt = closesAt(tender.request);
  tender.changeRequest({ state: 'closed', closedAt, remindAt: null }, 'request.closed');
  tender.tellShipper('request_closed', undefined, { quoteCount: rankedQuotes(tender).length });
}

function postpone(tender, until) {
  const moved = isAuction(tender.request) ? { auctionEndsAt: until } : { deadline: until };
  tender.changeRequest({ ...moved, remindAt: null }, 'request.postponed');
  tender.tellShipper('close_postponed');
  for (const seat of tender.seats.values()) tender.tell(seat, 'close_postponed');
}

/** Its time has passed, but it is not closed: quotes that arrived in time may be under way. */
export const isOverdue = ({ request }, at) =>
  Boolean(request.dueAt) && request.dueAt <= at && closesAt(request) <= at;

/** Makes the changes that time alone brings to a locked request, short of closing it. */
export function applyClock(tender, now) {
  const { request } = tender;
  if (!request.dueAt || request.dueAt > now || isOverdue(tender, now)) return;
  if (!request.openedAt && opensAt(request) <= now) {
    unseal(tender);
    stillInterested(tender).forEach((seat) => tender.tell(seat, 'auction_live'));
  }
  if (request.remindAt && request.remindAt <= now) remind(tender);
}

/**
 * Makes all those changes, or moves the close if an outage spoiled it. Gives false, and does
 * nothing, while some process has not yet decided all the quotes that reached it before the close.
 */
export function settleClock(tender, now, { heardUntil, outages }) {
  const { request } = tender;
  if (request.state !== 'open') return true;
  if (isOverdue(tender, now) && !isOverdue(tender, heardUntil)) return false;

  const fairClose = closeAfterOutages(request, outages);
  if (fairClose !== closesAt(request)) postpone(tender, fairClose);
  applyClock(tender, now);
  if (isOverdue(tender, now)) close(tender);
  return true;
}
