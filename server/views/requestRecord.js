import { owedOn } from '#domain/ledger.js';
import { whyNoQuote } from '#domain/outcome.js';
import { trucksOn } from '#domain/lots.js';
import {
  closesAt,
  hasRoute,
  isAuction,
  isLive,
  latenessHours,
  roadKm,
  stateSeenByTransporter,
} from '#domain/requests.js';
import { rankedQuotes, runningAward } from '#domain/tender.js';
import { isRunning } from '#domain/trip.js';
import { merged } from '../merged.js';

/** The request as the API gives it, with the figures of one award: the latest that the viewer knows. */
export function requestRecordOf(request, award, now) {
  const { pickup, drop, expectedDelivery } = request;
  const job = isRunning(award) ? award : null;
  const deliveredAt = job?.deliveredAt ?? null;
  return merged(request, {
    requestId: request.id,
    unawardedCount: job ? 0 : trucksOn(request),
    closesAt: closesAt(request),
    live: isLive(request),
    minStep: request.publishedAt && !isAuction(request) ? undefined : request.minStep,
    distanceKm: hasRoute(request) ? roadKm(pickup, drop) : null,
    awardedQuoteId: job?.quoteId,
    tripStatus: job?.tripStatus,
    deliveredAt: job ? deliveredAt : undefined,
    latenessHours: job ? latenessHours({ expectedDelivery, deliveredAt }, now) : undefined,
    purchaseCost: award?.cost,
    owed: award ? owedOn(award) : undefined,
  });
}

export function shipperRecordOf(tender, now) {
  const { request, seats, awards } = tender;
  return merged(requestRecordOf(request, awards.at(-1), now), {
    quoteCount: rankedQuotes(tender).length,
    whyNoQuote: whyNoQuote(request, awards.at(-1)),
    transporterName: seats.get(runningAward(tender)?.transporterCompanyId)?.transporterName,
    invitedIds: request.publishedAt ? [...seats.keys()] : request.draftInvitedIds,
    groupIds: request.draftGroupIds,
  });
}

/** `award` is the transporter's own latest, if it has had one. */
export function transporterRecordOf(request, award, now) {
  const state = stateSeenByTransporter(request.state, { isWinner: isRunning(award) });
  return merged(requestRecordOf(request, award, now), { state });
}
