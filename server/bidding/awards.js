import { ensure, found } from '#domain/errors.js';
import { isPositive, negate, ZERO } from '#domain/money.js';
import { awardNeedsReason } from '#domain/ranking.js';
import { datesMovedTo } from '#domain/requests.js';
import { finalRankOf, rankingOf, runningAward, takenBackOf } from '#domain/tender.js';
import { dayOf } from '#domain/time.js';
import { canEndAward } from '#domain/trip.js';
import { addAdjustment } from '../money/index.js';
import { shipperRecordOf } from '../views/requestRecord.js';
import { ownAwards, ownTender } from '../writes/ownership.js';
import { recallLotQuotes } from './lotSeats.js';

/** A job must not start out overdue and late. Gives the names of the details that it changed. */
function replacePastDates({ input, now }, tender) {
  const today = dayOf(now);
  if (tender.request.loadDate >= today) return undefined;
  const { loadDate = today } = input;
  ensure(loadDate >= today, 'load_date_passed', { field: 'loadDate' });
  const dates = datesMovedTo(loadDate, tender.request);
  tender.changeRequest(dates, 'request.edited');
  return Object.keys(dates);
}

export function ensureAwardable(tender) {
  ensure(!runningAward(tender), 'already_awarded');
  ensure(tender.request.state === 'closed', 'not_closed');
}

export function award(context) {
  const { input, now } = context;
  const tender = ownTender(context);
  const { request } = tender;
  ensureAwardable(tender);
  const takenBack = takenBackOf(tender).find(({ quoteId }) => quoteId === input.quoteId);
  if (takenBack) tender.changeQuote(tender.seatOf(takenBack), { status: 'active' });
  const ranking = rankingOf(tender);
  const winner = ranking.find(({ quoteId }) => quoteId === input.quoteId);
  ensure(winner, 'quote_not_active', { field: 'quoteId' });
  ensure(!tender.seatOf(winner).hasClosed, 'company_closed');
  ensure(input.reason || !awardNeedsReason(winner), 'reason_required', { field: 'reason' });
  const changed = replacePastDates(context, tender);

  const values = {
    quoteId: winner.quoteId,
    shipperCompanyId: request.companyId,
    transporterCompanyId: winner.transporterCompanyId,
    routeKey: request.routeKey,
    amount: winner.amountTotal,
    ratePerKg: winner.ratePerKg,
    advancePct: request.terms.advancePct,
    balanceDays: request.terms.balanceDays,
    cost: winner.amountTotal,
    paid: ZERO,
    reason: input.reason ?? null,
    awardedBy: context.viewer.id,
    awardedAt: now,
    paperKinds: [],
  };
  tender.awards.push(tender.create('awards', tender.seatOf(winner), values, 'award.made'));
  tender.changeRequest({ state: 'awarded' });
  const { id: actorId, name: actorName } = context.viewer;
  tender.tellShipper('awarded', tender.seatOf(winner), { actorId, actorName });

  for (const seat of tender.seats.values()) {
    const { requoteUntil } = seat.invitation;
    if (!requoteUntil) continue;
    tender.changeInvitation(seat, { requoteUntil: null });
    tender.tell(seat, 'requote_ended');
  }
  for (const row of ranking) {
    const seat = tender.seatOf(row);
    const status = row === winner ? 'won' : 'lost';
    tender.changeQuote(seat, { status });
    const rank = finalRankOf(tender, row);
    tender.changeInvitation(seat, { finalRank: rank });
    tender.tell(seat, status, { rank, ...(row === winner && { changed }) });
  }
  return shipperRecordOf(tender, now);
}

/** The cost goes to zero. What was paid stays on that transporter's ledger, to be returned. */
export function endAward(context, ending, endKind) {
  const { tender, viewer, input, now } = context;
  const endReason = input.reason ?? null;
  const patch = { endedAt: now, endedBy: viewer.id, endKind, endReason, position: null };
  tender.changeAward(ending, patch, `award.${endKind}`);
  if (isPositive(ending.cost)) {
    addAdjustment(context, ending, { kind: 'award_ended', amount: negate(ending.cost) });
  }
}

/** The viewer's job on this request. Someone who never won it is told of no such job. */
export function runningJob(context) {
  const { viewer, tender } = context;
  const job = ownAwards(context).at(-1);
  if (viewer.companyId === tender.request.companyId) ensure(job, 'not_awarded');
  ensure(!found(job).endedAt, 'job_ended');
  return job;
}

async function returnToRanking(context, endKind) {
  const { tender } = context;
  const job = runningJob(context);
  ensure(canEndAward(job), 'already_loaded');
  endAward(context, job, endKind);
  tender.changeRequest({ state: 'closed' });
  for (const seat of tender.seats.values()) {
    const status = { won: 'withdrawn', lost: seat.hasClosed ? 'withdrawn' : 'active' }[
      seat.quote?.status
    ];
    if (!status) continue;
    tender.changeQuote(seat, { status });
    if (status === 'active') {
      tender.changeInvitation(seat, { finalRank: null });
      tender.tell(seat, 'quote_active_again');
    }
  }
  await recallLotQuotes(context);
  return job;
}

export async function takeBackAward(context) {
  const { tender, input, now } = context;
  const job = await returnToRanking(context, 'taken_back');
  tender.tell(tender.seatOf(job), 'award_taken_back', { reason: input.reason });
  return shipperRecordOf(tender, now);
}

export async function backOut(context) {
  const { tender, input } = context;
  const job = await returnToRanking(context, 'backed_out');
  tender.tellShipper('backed_out', tender.seatOf(job), { reason: input.reason });
  return job;
}

export function confirmJob(context) {
  const { tender, now } = context;
  const job = runningJob(context);
  ensure(!job.confirmedAt, 'already_confirmed');
  tender.tellShipper('job_confirmed', tender.seatOf(job));
  return tender.changeAward(job, { confirmedAt: now }, 'award.confirmed');
}
