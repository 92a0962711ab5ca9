import { leastAutoStep, playAutoBids } from '#domain/autoBid.js';
import { ensure } from '#domain/errors.js';
import { compare, priceOf } from '#domain/money.js';
import { canQuote, hasActiveQuote, highestNextBid } from '#domain/quoting.js';
import { closesAt, isAuction, isLive } from '#domain/requests.js';
import { rankedQuotes } from '#domain/tender.js';
import { ownSeat } from '../writes/ownership.js';
import { findAutoBid } from './autoBids.sql.js';
import { extendIfLate, recordQuote } from './recordQuote.js';

// An auto-bid is its company's secret. Its row is changed past the tender, whose version and events
// would show the others that something happened, and its audit entries go to that company's own log.

const isOn = ({ state }) => state === 'on';
const runningFor = (tender, seat) =>
  tender.autoBids.find((one) => isOn(one) && tender.seatOf(one) === seat);

const tellColleagues = (unit, { transporterCompanyId, requestId }) =>
  unit.signal(transporterCompanyId, 'request.changed', { requestId });

function end({ unit, tender }, autoBid, state) {
  unit.change('auto_bids', autoBid, { state });
  tender.tell(tender.seatOf(autoBid), `auto_bid_${state}`);
  tellColleagues(unit, autoBid);
}

export function stopAutoBid(context, seat) {
  const autoBid = runningFor(context.tender, seat);
  if (autoBid) end(context, autoBid, 'stopped');
}

/** The bid is in every way one that its owner tapped. */
function bidFor({ unit, tender, now }, autoBid, amount) {
  const { actor } = unit;
  const { setBy: id, setByName: name, transporterCompanyId: companyId } = autoBid;
  const price = priceOf({ basis: 'truck', amount }, tender.request.weightKg);
  unit.actor = { id, name, companyId };
  recordQuote(tender, tender.seatOf(autoBid), { basis: 'truck', ...price }, { senderId: id, now });
  extendIfLate(tender, now);
  unit.actor = actor;
}

/** Answers whatever a transaction has done to an auction, before it commits. */
export function runAutoBids(context) {
  const { tender, now } = context;
  const { request } = tender;
  if (request.state !== 'open') return;
  for (const autoBid of tender.autoBids.filter(isOn)) {
    if (!autoBid.ownerMayQuote || !hasActiveQuote(tender.seatOf(autoBid)))
      end(context, autoBid, 'stopped');
  }
  const running = tender.autoBids.filter(isOn);
  if (running.length === 0 || !isLive(request) || now >= closesAt(request)) return;

  const ofCompany = new Map(running.map((autoBid) => [autoBid.transporterCompanyId, autoBid]));
  const { bids, atFloor } = playAutoBids(
    rankedQuotes(tender).map(({ amountTotal, transporterCompanyId }) => ({
      amountTotal,
      autoBid: ofCompany.get(transporterCompanyId),
    })),
  );
  for (const { entry, amountTotal } of bids) bidFor(context, entry.autoBid, amountTotal);
  for (const { autoBid } of atFloor) end(context, autoBid, 'at_floor');
}

function ensureStepWillDo({ floor, step }, request, bid) {
  const field = 'step';
  const highest = highestNextBid(request, bid);
  ensure(compare(step, request.minStep) >= 0, 'step_too_small', { field, params: { highest } });
  const limit = leastAutoStep(bid.amountTotal, floor);
  ensure(compare(step, limit) >= 0, 'too_small', { field, params: { limit } });
}

export async function setAutoBid(context) {
  const { unit, tx, tender, viewer, input, now } = context;
  const seat = ownSeat(context);
  const { request } = tender;
  ensure(request.state === 'open' && canQuote(request, seat, now), 'quoting_closed');
  ensure(isAuction(request) && hasActiveQuote(seat), 'bid_first');
  ensureStepWillDo(input, request, seat.quote);

  const owner = { requestId: request.id, transporterCompanyId: viewer.companyId };
  const values = { floor: input.floor, step: input.step, state: 'on', setBy: viewer.id };
  const audit = { action: 'autoBid.set' };
  const stored = await findAutoBid(tx, request.id, viewer.companyId);
  const row = stored
    ? unit.change('auto_bids', stored, values, audit)
    : unit.create('auto_bids', { ...owner, ...values }, audit);
  const autoBid = { ...row, setByName: viewer.name, ownerMayQuote: true };
  tender.autoBids = [...tender.autoBids.filter(({ id }) => id !== row.id), autoBid];
  tellColleagues(unit, autoBid);
  runAutoBids(context);
  return autoBid;
}

export async function turnOffAutoBid(context) {
  const { unit, tx, tender, viewer } = context;
  ownSeat(context);
  const stored = await findAutoBid(tx, tender.request.id, viewer.companyId);
  if (!stored || stored.state === 'off') return;
  unit.change('auto_bids', stored, { state: 'off' }, { action: 'autoBid.turned_off' });
  tender.autoBids = tender.autoBids.filter(({ id }) => id !== stored.id);
  tellColleagues(unit, stored);
}
