import { ensure } from '#domain/errors.js';
import { DEFAULT_MIN_STEP, hasActiveQuote } from '#domain/quoting.js';
import { changesBetween } from '#domain/requestChanges.js';
import { canCancel, isAuction, remindAtFor } from '#domain/requests.js';
import { FIELDS_NEEDED_TO_PUBLISH, QUOTING_FIELDS } from '#domain/schemas/request.js';
import { canReopen, runningAward } from '#domain/tender.js';
import { latest } from '#domain/time.js';
import { endAward, NOT_DECLINED, noteRequestChanged } from '../bidding/index.js';
import { findRecord } from '../db/records.js';
import { resolveInvitees } from '../directory/index.js';
import { shipperRecordOf } from '../views/requestRecord.js';
import { ownTender } from '../writes/ownership.js';
import { changedMeanwhile, nextRevision } from '../writes/revision.js';
import { leaveOutBlocked, letBackIn } from './blocked.js';
import { detailsFrom, given } from './columns.js';
import { findRequestNames } from './lists.sql.js';
import {
  addInvitees,
  ensureComplete,
  ensureDeadlineAhead,
  ensureLoadDateAhead,
  publish,
} from './publishing.js';

/** In a draft, a field that is sent empty is cleared; one that is left out stays. */
function clearedBy(input) {
  const blank = FIELDS_NEEDED_TO_PUBLISH.filter((name) => name in input && !input[name]);
  return Object.fromEntries(blank.map((name) => [name, null]));
}

async function saveDraft(context, tender, action) {
  const { input } = context;
  const { request } = tender;
  await resolveInvitees(context, input);
  const patch = {
    ...(await detailsFrom(context, request, clearedBy(input))),
    ...given(input, [...QUOTING_FIELDS, 'deadline']),
    draftInvitedIds: input.invitedIds ?? request.draftInvitedIds,
    draftGroupIds: input.groupIds ?? request.draftGroupIds,
  };
  tender.changeRequest(patch, action);
  if (input.publish) await publish(context, tender);
}

export async function createRequest(context) {
  const { unit, tx, viewer, now } = context;
  const company = await findRecord(tx, 'companies', viewer.companyId);
  unit.change('companies', company, { lastRequestNumber: company.lastRequestNumber + 1 });
  const blank = unit.create('requests', {
    companyId: company.id,
    number: company.lastRequestNumber,
    state: 'draft',
    expectedDelivery: null,
    instructions: '',
    minStep: DEFAULT_MIN_STEP,
    draftInvitedIds: [],
    draftGroupIds: [],
    quoteCount: 0,
    lastTurn: 0,
    version: 0,
    revision: 1,
    truckCount: 1,
    trucksElsewhere: 0,
    createdBy: viewer.id,
    createdAt: now,
  });
  const request = { ...blank, shipperName: company.name };
  const tender = context.adopt({ request, seats: new Map(), awards: [] });
  await saveDraft(context, tender, 'request.created');
  return shipperRecordOf(tender, now);
}

function askAgain(tender, seat, changed) {
  if (hasActiveQuote(seat)) {
    tender.changeQuote(seat, { status: 'withdrawn', outdated: true }, 'quote.outdated');
    if (seat.invitation.isLeftOut) tender.tell(seat, 'quote_voided', { changed });
  } else if (seat.quote) {
    tender.changeQuote(seat, { outdated: true });
  }
  tender.changeInvitation(seat, NOT_DECLINED);
  tender.tell(seat, 'quote_again', { changed });
}

async function changeDetails(context, tender) {
  const { request } = tender;
  const patch = await detailsFrom(context, request);
  const next = { ...request, ...patch };
  ensureComplete(next);
  const { changed, needsNewQuotes } = changesBetween(request, next);
  if (changed.length === 0) return;
  if (changed.includes('loadDate')) ensureLoadDateAhead(patch, context.now);
  if (needsNewQuotes) await leaveOutBlocked(context, tender);
  tender.changeRequest(patch, 'request.edited');
  for (const seat of tender.seats.values()) {
    noteRequestChanged(context, seat, { changed, needsNewQuotes });
    if (needsNewQuotes) askAgain(tender, seat, changed);
    else tender.tell(seat, 'request_changed', { changed });
  }
}

/** Also opens again a request that closed with no quotes. An auction's start never moves. */
function moveDeadline({ input: { deadline }, now }, tender) {
  const { request } = tender;
  ensure(deadline > request.deadline, 'deadline_shortened', { field: 'deadline' });
  ensureDeadlineAhead({ deadline }, now);
  const patch = { deadline, state: 'open', closedAt: null, remindAt: remindAtFor(deadline, now) };
  const ofMode = isAuction(request)
    ? { auctionEndsAt: latest(request.auctionEndsAt, deadline) }
    : { openedAt: null };
  if (request.state === 'closed') {
    for (const seat of tender.seats.values()) tender.changeInvitation(seat, NOT_DECLINED);
  }
  tender.changeRequest({ ...patch, ...ofMode }, 'request.extended');
  for (const seat of tender.seats.values()) tender.tell(seat, 'deadline_extended');
}

const movesDeadline = ({ deadline }, request) => deadline && deadline !== request.deadline;

async function editPublished(context, tender) {
  const { input } = context;
  const { request } = tender;
  for (const field of QUOTING_FIELDS.filter((name) => request[name] !== null)) {
    ensure((input[field] ?? request[field]) === request[field], 'mode_is_fixed', { field });
  }
  if (request.state === 'closed') await leaveOutBlocked(context, tender);
  if (movesDeadline(input, request)) moveDeadline(context, tender);
  await changeDetails(context, tender);
  await letBackIn(context, tender);
  await addInvitees(context, tender, input);
}

export async function editRequest(context) {
  const { unit, tx, input, now } = context;
  const tender = ownTender(context);
  const { request } = tender;
  const isDraft = request.state === 'draft';
  const reopens = movesDeadline(input, request) && canReopen(tender);
  ensure(isDraft || request.state === 'open' || reopens, 'not_editable');

  const current = { ...shipperRecordOf(tender, now), ...(await findRequestNames(tx, request.id)) };
  const revised = nextRevision(context, current);
  // Whoever saves a draft has not heard that it was published, and must not withdraw its quotes.
  if (!isDraft && input.publish === false) throw changedMeanwhile(context, current);

  const { auditCount } = unit;
  await (isDraft ? saveDraft(context, tender, 'request.edited') : editPublished(context, tender));
  if (unit.auditCount > auditCount) unit.change('requests', request, revised);
  return shipperRecordOf(tender, now);
}

export function cancelRequest(context) {
  const { input, now } = context;
  const tender = ownTender(context);
  ensure(canCancel(tender.request), 'cannot_cancel');
  const award = runningAward(tender);
  if (award) endAward(context, award, 'cancelled');
  const { reason: cancelReason = null, cause: cancelCause = null } = input;
  const cancelledBy = context.viewer.id;
  const patch = { state: 'cancelled', cancelledAt: now, cancelledBy, cancelReason, cancelCause };
  tender.changeRequest(patch, 'request.cancelled');
  for (const seat of tender.seats.values()) {
    const isOut =
      ['lost', 'allotted'].includes(seat.quote?.status) || seat.invitation.declineReason;
    if (!isOut) tender.tell(seat, 'request_cancelled', { cancelCause });
  }
  return shipperRecordOf(tender, now);
}
