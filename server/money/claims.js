import { isPricedByWeight, openToObjection, weighbridgeDifference } from '#domain/claims.js';
import { ensure, found } from '#domain/errors.js';
import { LIMITS } from '#domain/limits.js';
import { compare, isPositive } from '#domain/money.js';
import { ensureWithinLimit } from '#domain/typed/amount.js';
import { findRecord } from '../db/records.js';
import { ownAwardRecord, ownAwards } from '../writes/ownership.js';
import { findAdjustments, findClaims } from './ledger.sql.js';
import { addAdjustment, announce, awardNamed } from './payments.js';

function amountOf({ tender, input }, award, entries) {
  if (input.amount) return input.amount;
  const { quote } = tender.seatOf(award);
  ensure(input.weighedKg && isPricedByWeight(award, quote), 'required', { field: 'amount' });
  const difference = weighbridgeDifference({ ...award, ...entries, quote }, input.weighedKg);
  ensure(isPositive(difference), 'weighed_no_more', { field: 'weighedKg' });
  ensureWithinLimit(difference, 'weighedKg');
  return difference;
}

export async function makeClaim(context) {
  const { tx, tender, viewer, input, now } = context;
  const award = found(awardNamed(ownAwards(context), input));
  const { kind, reason, weighedKg = null, documentId = null, deductionId = null } = input;
  const ofAward = ({ awardId }) => awardId === award.id;
  const [allAdjustments, allClaims, paper] = await Promise.all([
    findAdjustments(tx, award.requestId),
    findClaims(tx, award.requestId),
    documentId && findRecord(tx, 'documents', documentId),
  ]);
  const [adjustments, claims] = [allAdjustments.filter(ofAward), allClaims.filter(ofAward)];
  const limit = LIMITS.claimsPerRequest;
  ensure(claims.length < limit, 'too_many', { params: { limit } });
  if (documentId) found(paper && ofAward(paper) && !paper.removed, 'documentId');
  const amount = amountOf(context, award, { adjustments, claims });
  if (deductionId) {
    const deduction = adjustments.find(({ id }) => id === deductionId);
    const most = openToObjection(found(deduction, 'deductionId'), claims);
    ensure(compare(amount, most) <= 0, 'above_deduction', { field: 'amount', params: { most } });
  }

  const seat = tender.seatOf(award);
  const values = {
    awardId: award.id,
    shipperCompanyId: award.shipperCompanyId,
    transporterCompanyId: award.transporterCompanyId,
    ...{ kind, amount, reason, weighedKg, documentId, deductionId },
    ...{ state: 'open', createdBy: viewer.id, createdAt: now },
  };
  tender.tellShipper('claim_made', seat, { kind, amount, reason });
  return tender.create('claims', seat, values, 'claim.made');
}

async function openClaim(context) {
  const { record: claim, award } = await ownAwardRecord(context, 'claims');
  ensure(claim.state === 'open', 'claim_closed');
  return { claim, award };
}

function close({ tender, viewer, now }, { claim, award }, patch) {
  const closing = { ...patch, kind: claim.kind, answeredBy: viewer.id, answeredAt: now };
  return tender.change('claims', tender.seatOf(award), claim, closing, `claim.${patch.state}`);
}

/** What is accepted becomes an adjustment. */
export async function answerClaim(context) {
  const { claim, award } = await openClaim(context);
  const { accept, reason = null } = context.input;
  const { kind } = claim;
  const amount = (accept && context.input.amount) || claim.amount;
  ensure(compare(amount, claim.amount) <= 0, 'above_claim', {
    field: 'amount',
    params: { most: claim.amount },
  });
  const entry = { kind, amount, reason: claim.reason };
  const adjustment = accept && addAdjustment(context, award, entry, 'adjustment.made');
  const patch = accept
    ? { state: 'accepted', acceptedAmount: amount, adjustmentId: adjustment.id }
    : { state: 'refused' };
  announce(context.tender, award, `claim_${patch.state}`, { kind, amount, reason });
  return close(context, { claim, award }, { ...patch, answerReason: reason });
}

export const withdrawClaim = async (context) =>
  close(context, await openClaim(context), { state: 'withdrawn' });
