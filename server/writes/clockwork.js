import { hasActiveQuote } from '#domain/quoting.js';
import { closesAt, opensAt } from '#domain/requests.js';
import { rankedQuotes } from '#domain/tender.js';

const stillInterested = (tender) =>
  [...tender.seats.values()].filter(({ invitation }) => !invitation.declineReason);

function remind(tender) {
  tender.changeRequest({ remindAt: null }, 'request.reminded', { quietly: true });
  for (const seat of stillInterested(tender)) {
    if (!hasActiveQuote(seat)) tender.tell(seat, 'deadline_soon');
  }
}

/** Quotes replaced, withdrawn or set aside before this moment stay sealed for ever. */
function unseal(tender) {
  tender.changeRequest({ openedAt: opensAt(tender.request) }, 'request.opened');
  for (const seat of tender.seats.values()) {
    if (hasActiveQuote(seat)) tender.changeQuote(seat, { sealed: false });
  }
}

function close(tender) {
  const closedAt = closesAt(tender.request);
  tender.changeRequest({ state: 'closed', closedAt, remindAt: null }, 'request.closed');
  tender.tellShipper('request_closed', undefined, { quoteCount: rankedQuotes(tender).length });
}

/** Makes the changes that time alone brings to a locked request. */
export function applyClock(tender, now) {
  const { request } = tender;
  if (!request.dueAt || request.dueAt > now) return;
  const isOver = closesAt(request) <= now;

  if (!request.openedAt && opensAt(request) <= now) {
    unseal(tender);
    if (!isOver) stillInterested(tender).forEach((seat) => tender.tell(seat, 'auction_live'));
  }
  if (isOver) close(tender);
  else if (request.remindAt && request.remindAt <= now) remind(tender);
}
