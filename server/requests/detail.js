import { can, isShipper } from '#domain/access.js';
import { ledgerOf } from '#domain/ledger.js';
import { isLot } from '#domain/lots.js';
import { shownOfferOf } from '#domain/offers.js';
import { quoteOpenUntil } from '#domain/quoting.js';
import { isRanked } from '#domain/ranking.js';
import { isLive } from '#domain/requests.js';
import { canReopen, rankingOf, takenBackOf } from '#domain/tender.js';
import { dayOf } from '#domain/time.js';
import { isRunning } from '#domain/trip.js';
import { findContact } from '../accounts/index.js';
import {
  invitationFactsOf,
  declineOf,
  findLotJobs,
  withSpares,
  markSeen,
} from '../bidding/index.js';
import { tellSeatsApart, withNamesApart } from '../db/namesakes.js';
import { notJoinedAmong } from '../directory/index.js';
import { merged } from '../merged.js';
import { findLedgerRecords, jobCostOf, payingRecordOf } from '../money/index.js';
import { dropSeen, findReach } from '../notices/index.js';
import { driverLinkOf, findTripEvents, fleetForJob, papersOf } from '../trips/index.js';
import { findPriceViewers } from '../views/priceViews.sql.js';
import { shipperRecordOf, transporterRecordOf } from '../views/requestRecord.js';
import { ownAwards, ownSeat } from '../writes/ownership.js';
import { findTender } from '../writes/tenders.sql.js';
import { decisionFacts } from './decision.js';
import { findBlockedIds, findDraftInvitees, findOwnTender, findRank } from './detail.sql.js';
import { findRequestNames } from './lists.sql.js';

/** Both sides get a job's trip, papers and money from here, so their figures cannot differ. */
async function jobRecords({ tx, viewer, tender, now }, awards) {
  const { id } = tender.request;
  const hasJob = awards.length > 0;
  const [documents, tripEvents, money] = await Promise.all([
    papersOf({ tx, viewer }, tender.request, awards),
    hasJob ? findTripEvents(tx, id) : [],
    findLedgerRecords(tx, awards),
  ]);
  const of = (award, records) => records.filter(({ awardId }) => awardId === award?.id);
  const describe = (award) =>
    merged(award, {
      transporterName: tender.seats.get(award.transporterCompanyId).transporterName,
      ledger: ledgerOf(award, dayOf(now)),
      billNumber: money.bills.find(({ id }) => id === award.billId)?.number ?? null,
    });
  const recordsOf = (award) => ({
    tripEvents: of(award, tripEvents),
    payments: of(award, money.payments),
    adjustments: of(award, money.adjustments),
    claims: of(award, money.claims),
  });
  const latest = awards.at(-1);
  return {
    award: latest ? describe(latest) : null,
    ...recordsOf(latest),
    earlierAwards: awards
      .slice(0, -1)
      .map((award) => ({ ...describe(award), ...recordsOf(award) })),
    documents,
  };
}

const inviteeOf = ({ invitation, quote, transporterName }) => ({
  transporterCompanyId: invitation.transporterCompanyId,
  transporterName,
  isLeftOut: invitation.isLeftOut,
  seenAt: invitation.seenAt,
  requoteUntil: invitation.requoteUntil,
  decline: declineOf(invitation),
  quote,
});

/** The lot's other requests. A transporter gets only those whose truck is its own. */
function linkedRequestsOf({ viewer, tender, lotJobs }) {
  const latest = new Map(lotJobs.map((job) => [job.requestId, job]));
  latest.delete(tender.request.id);
  const linked = [...latest.values()].map(({ requestId, number, state, ...job }) => ({
    requestId,
    number,
    state,
    ...(!job.endKind && job),
  }));
  return isShipper(viewer)
    ? linked
    : linked
        .filter((job) => job.transporterCompanyId === viewer.companyId)
        .map((job) => ({ ...job, transporterName: undefined }));
}

async function forShipper({ app, tx, viewer, tender, lotJobs, now }, award) {
  const { request, seats } = tender;
  const winnerQuote = award && seats.get(award.transporterCompanyId).quote;
  const ranked = request.openedAt ? rankingOf(tender) : undefined;
  const ranking = ranked && isLot(request) ? withSpares(tender, ranked, lotJobs) : ranked;
  const takenBack = takenBackOf(tender);
  const unseenIds = [...seats].filter(([, seat]) => !seat.invitation.seenAt).map(([id]) => id);
  const [contact, priceViewers, facts, draftInvitees, blockedIds, notJoined, reach] =
    await Promise.all([
      award && findContact(tx, award.transporterCompanyId, winnerQuote.createdBy),
      can(viewer, 'seePriceViewers') ? findPriceViewers(tx, request.id) : undefined,
      decisionFacts({ tx, tender, now }, [...(ranking ?? []), ...takenBack]),
      request.state === 'draft' ? findDraftInvitees(tx, request) : undefined,
      findBlockedIds(tx, tender),
      notJoinedAmong({ app, tx, viewer, now }, [...seats.keys()]),
      unseenIds.length > 0 ? findReach(tx, request.id, unseenIds) : new Map(),
    ]);
  // By name: while quotes are sealed, even their order would tell.
  const invitees = [...seats].map(([id, seat]) =>
    merged(inviteeOf(seat), notJoined.get(id), reach.get(id), {
      isBlocked: blockedIds.has(id),
      offer: shownOfferOf(request, seat) ?? undefined,
    }),
  );
  invitees.sort((a, b) => a.transporterName.localeCompare(b.transporterName));
  return merged(shipperRecordOf(tender, now), facts, {
    draftInvitees,
    ranking,
    takenBack,
    invitees,
    canReopen: canReopen(tender),
    link: `${app.publicUrl}/requests/${request.id}`,
    contact,
    priceViewers,
  });
}

async function forTransporter(context, award) {
  const { tx, tender, now } = context;
  const seat = ownSeat(context);
  const { invitation } = seat;
  const isClosedToIt = invitation.isLeftOut && tender.request.state === 'open';
  const request = isClosedToIt ? { ...tender.request, state: 'closed' } : tender.request;
  const quoteUntil = quoteOpenUntil(request, seat);
  const [facts, contact, daysToPay, fleet] = await Promise.all([
    invitationFactsOf(context, seat),
    findContact(tx, request.companyId, request.createdBy),
    quoteUntil ? payingRecordOf(context, request.companyId) : undefined,
    isRunning(award) && !award.deliveredAt ? fleetForJob(context, award) : undefined,
  ]);
  // An auction's ranks stay in view after it ends; sealed ones are told only with the award.
  const showsRanks =
    !invitation.isLeftOut &&
    (isLive(request) || (request.auctionEndsAt && request.state === 'closed'));
  const liveRank = showsRanks && isRanked(seat.quote) ? await findRank(tx, seat.quote) : null;
  return merged(
    transporterRecordOf(request, award, now),
    facts,
    {
      myRank: showsRanks ? liveRank : invitation.finalRank,
      bidderCount: showsRanks ? request.quoteCount : undefined,
      myCost: await jobCostOf(context, award),
      myDecline: declineOf(invitation),
      outcome: invitation.outcome,
      tasks: invitation.tasks.filter(
        ({ type }) => type !== 'quote' || can(context.viewer, 'quote'),
      ),
      changed: invitation.changed,
      seenAt: invitation.seenAt,
      quoteUntil,
      contact,
      daysToPay,
    },
    fleet,
    { driverUrl: award && (await driverLinkOf(context, award)) },
  );
}

export async function describeRequest(call) {
  const { tx, viewer, id } = call;
  const context = {
    ...call,
    tender: await (isShipper(viewer) ? findTender(tx, id) : findOwnTender(tx, id, viewer)),
  };
  const awards = ownAwards(context);
  if (isShipper(viewer)) await tellSeatsApart(tx, context.tender);
  context.lotJobs = await withNamesApart(
    context,
    await findLotJobs(tx, context.tender.request.lotId),
  );
  const [record, records, names] = await Promise.all([
    (isShipper(viewer) ? forShipper : forTransporter)(context, awards.at(-1)),
    jobRecords(context, awards),
    findRequestNames(tx, id),
  ]);
  return merged(record, records, names, { linkedRequests: linkedRequestsOf(context) });
}

/** A phone that only fetches an invitation ahead of time has not shown it to anyone. */
export async function noteFirstLook({ app, viewer, id, input }, record) {
  if (input.prefetch) return;
  if (record.seenAt === null) await app.write({ action: markSeen, viewer, requestId: id });
  const mayBeMessaged = record.tasks?.some(({ type }) => type === 'quote' || type === 'confirm');
  if (!mayBeMessaged || !app.config.gateways.notice) return;
  // A message too many is better than a request that will not open.
  await dropSeen(app.db, viewer.companyId, id).catch(() => {});
}
