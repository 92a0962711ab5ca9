import { ensure } from '#domain/errors.js';
import { isLot, linesNeedReason, spareOf, trucksIn, trucksOn, trucksUsedBy } from '#domain/lots.js';
import { hasActiveQuote } from '#domain/quoting.js';
import { REQUEST_FIELDS } from '#domain/schemas/request.js';
import { finalRankOf, rankingOf, takenBackOf } from '#domain/tender.js';
import { lockCompany } from '../accounts/index.js';
import { findRecord } from '../db/records.js';
import { shipperRecordOf } from '../views/requestRecord.js';
import { ownTender } from '../writes/ownership.js';
import { changedMeanwhile } from '../writes/revision.js';
import { award, ensureAwardable } from './awards.js';
import { carrySeat } from './lotSeats.js';
import { findLotJobs } from './lots.sql.js';

const SHARED_BY_LINKED = [
  ...REQUEST_FIELDS,
  ...['companyId', 'lotId', 'routeKey', 'state', 'draftInvitedIds', 'draftGroupIds', 'revision'],
  ...['createdBy', 'createdAt', 'publishedAt', 'openedAt', 'closedAt'],
];

/** Ranking rows with the trucks that each offered and can still be given, and its rank among all. */
export const withSpares = ({ request, seats }, rows, jobs) =>
  rows.map((row) => {
    const { quote, invitation } = seats.get(row.transporterCompanyId);
    const offer = { ...row, truckCount: Math.min(quote.truckCount, request.truckCount) };
    const toldRank = invitation.finalRank ?? finalRankOf({ seats }, row);
    // An accepted offer moves the ranking that the shipper sees, and no rank that is told.
    const hasOffers = rows.some(({ isOffer }) => isOffer);
    const lotRank = hasOffers ? finalRankOf({ seats }, row, (one) => one) : toldRank;
    return { ...offer, lotRank, toldRank, spareCount: spareOf(offer, jobs) };
  });

/** A new request for one of the lot's trucks. */
function splitOff({ unit, adopt }, lot, company) {
  const { request } = lot;
  unit.change('companies', company, { lastRequestNumber: company.lastRequestNumber + 1 });
  const row = unit.create('requests', {
    ...Object.fromEntries(SHARED_BY_LINKED.map((name) => [name, request[name]])),
    number: company.lastRequestNumber,
    trucksElsewhere: request.truckCount - 1,
    quoteCount: 0,
    lastTurn: 0,
    version: 0,
  });
  const tender = adopt({
    request: { ...row, shipperName: company.name },
    seats: new Map(),
    awards: [],
  });
  unit.audit('requests', row.id, {
    ...tender.entry('request.split'),
    subject: `#${request.number}`,
  });
  // Unannounced, so that those still in the running cannot follow the awards to their rivals.
  unit.change('requests', request, { trucksElsewhere: request.trucksElsewhere + 1 });
  return tender;
}

/** One ranking row for each truck to award, the lowest first. */
function winnersOf({ input: { lines, reason } }, request, rows) {
  const field = 'lines';
  const limit = trucksOn(request);
  ensure(trucksIn(lines) <= limit, 'too_many_trucks', { field, params: { limit } });
  const isKnown = ({ quoteId }) => rows.some((row) => row.quoteId === quoteId);
  ensure(lines.every(isKnown), 'quote_not_active', { field: 'quoteId' });
  const winners = rows.flatMap((row) => {
    const count = trucksIn(lines.filter(({ quoteId }) => quoteId === row.quoteId));
    ensure(count <= row.spareCount, 'no_truck_to_spare', { params: { name: row.transporterName } });
    return Array(count).fill(row);
  });
  ensure(reason || !linesNeedReason(rows, lines), 'reason_required', { field: 'reason' });
  return winners;
}

/** The ranking, with any taken-back quote that the lines name in its place. */
function rowsToAward(tender, lines, jobs) {
  const named = takenBackOf(tender).filter((row) => lines.some((l) => l.quoteId === row.quoteId));
  const rows = [...named, ...rankingOf(tender)].sort((a, b) => a.rank - b.rank);
  return withSpares(tender, rows, jobs);
}

async function awardOne(context, tender, seat, finalRank) {
  await award({ ...context, tender, input: { ...context.input, quoteId: seat.quote.id } });
  tender.changeAward(tender.awards.at(-1), { lotId: tender.request.lotId });
  tender.changeInvitation(seat, { finalRank });
}

/** Awards some or all of the trucks that a request stands for; see domain/lots.js. */
export async function awardTrucks(context) {
  const { unit, tx, input, now } = context;
  const lot = ownTender(context);
  const { request } = lot;
  ensureAwardable(lot);
  if ((input.unawardedCount ?? trucksOn(request)) !== trucksOn(request)) {
    throw changedMeanwhile(context, shipperRecordOf(lot, now));
  }
  // It guards the next request numbers, and makes awards on linked requests take turns.
  await lockCompany(tx, request.companyId);
  const [company, jobs] = await Promise.all([
    findRecord(tx, 'companies', request.companyId),
    findLotJobs(tx, request.lotId),
  ]);
  const winners = winnersOf(context, request, rowsToAward(lot, input.lines, jobs));
  const last = winners.length === trucksOn(request) ? winners.pop() : undefined;
  if (isLot(request)) unit.change('requests', request, { lotId: request.lotId ?? request.id });

  for (const winner of winners) {
    const linked = splitOff(context, lot, company);
    await awardOne(context, linked, carrySeat(linked, lot.seatOf(winner)), winner.toldRank);
    jobs.push({ transporterCompanyId: winner.transporterCompanyId });
  }
  // Nobody who has won a truck is told that it lost.
  for (const [companyId, seat] of lot.seats) {
    if (!hasActiveQuote(seat) || seat.quote.id === last?.quoteId) continue;
    const isDone = last || spareOf(seat.quote, jobs) === 0;
    if (isDone && trucksUsedBy(jobs, companyId) > 0) lot.changeQuote(seat, { status: 'allotted' });
  }
  if (last) await awardOne(context, lot, lot.seatOf(last), last.toldRank);
  else winners.forEach((winner) => lot.refresh(lot.seatOf(winner)));
  return shipperRecordOf(lot, now);
}

/** The award of one truck. On a lot it counts against what the winner said that it can give. */
export function awardTruck(context) {
  if (!isLot(ownTender(context).request)) return award(context);
  const lines = [{ quoteId: context.input.quoteId, truckCount: 1 }];
  return awardTrucks({ ...context, input: { ...context.input, lines } });
}
