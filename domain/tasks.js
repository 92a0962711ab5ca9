import { owedOn } from './ledger.js';
import { isPositive } from './money.js';
import { openOfferOf } from './offers.js';
import { hasActiveQuote, quoteOpenUntil } from './quoting.js';
import { isAuction } from './requests.js';
import { DAY, dayOf, endOfDay, HOUR, later } from './time.js';
import { isRunning } from './trip.js';

export const TASK_TYPES = ['quote', 'offer', 'confirm', 'dispatch', 'upload'];

/** The kinds of work, each with its types of task and of what is under way. */
export const JOB_KINDS = {
  quotes: ['quote', 'offer', 'auction'],
  trips: ['confirm', 'dispatch', 'trip'],
  papers: ['upload'],
};

export const kindOf = ({ type }) =>
  Object.keys(JOB_KINDS).find((kind) => JOB_KINDS[kind].includes(type));

const ANSWER_WITHIN = 2 * HOUR;
const PAPERS_OWED = [
  { paperKind: 'lr', from: 'loadedAt', within: DAY },
  { paperKind: 'pod', from: 'deliveredAt', within: 3 * DAY },
];

function jobTasks(request, award) {
  if (!award.loadedAt && !award.deliveredAt) {
    return award.confirmedAt
      ? [{ type: 'dispatch', dueAt: endOfDay(request.loadDate) }]
      : [{ type: 'confirm', dueAt: later(award.awardedAt, ANSWER_WITHIN) }];
  }
  // The papers are chased for the balance, so nothing waits on them once it is paid.
  return award.deliveredAt && !isPositive(owedOn(award)) ? [] : paperTasks(award);
}

export function paperTasks(award) {
  return PAPERS_OWED.filter(
    ({ paperKind, from }) => award[from] && !award.paperKinds.includes(paperKind),
  ).map(({ paperKind, from, within }) => ({
    type: 'upload',
    paperKind,
    dueAt: later(award[from], within),
  }));
}

/** What a transporter still has to do. A quote task lapses when it falls due; others go overdue. */
export function tasksOf(request, seat, award) {
  if (isRunning(award)) return jobTasks(request, award);
  const offer = openOfferOf(request, seat);
  if (offer) return [{ type: 'offer', dueAt: later(offer.madeAt, ANSWER_WITHIN) }];
  const dueAt = quoteOpenUntil(request, seat);
  const answered = hasActiveQuote(seat) || seat.invitation.declineReason;
  return dueAt && !answered ? [{ type: 'quote', dueAt }] : [];
}

/** What is under way for a transporter and needs no action yet: an auction it bid in, or a trip. */
export function ongoingOf(request, seat, award) {
  if (isRunning(award)) return request.state === 'in_transit' ? 'trip' : null;
  return isAuction(request) && request.state === 'open' && hasActiveQuote(seat) ? 'auction' : null;
}

export const hasLapsed = ({ type, dueAt }, now) => type === 'quote' && dueAt <= now;

export const isOverduePaper = ({ type, dueAt }, now) => type === 'upload' && dueAt <= now;

export function dueGroupOf({ dueAt }, now) {
  if (dueAt <= now) return 'overdue';
  return dayOf(dueAt) === dayOf(now) ? 'today' : 'later';
}
