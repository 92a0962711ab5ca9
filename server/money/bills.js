import { fitsOnBill, nextBillNumber, splitBillNumber } from '#domain/billNumbers.js';
import { ensure, found } from '#domain/errors.js';
import { owedOn } from '#domain/ledger.js';
import { LIMITS } from '#domain/limits.js';
import { atLeastZero, min, sum, typedFigureOf } from '#domain/money.js';
import { awardsOf } from '#domain/tender.js';
import { addDays, dayOf, financialYearOf } from '#domain/time.js';
import { panOfGstin } from '#domain/typed/billing.js';
import { billingOf, isOtherAccount } from './billing.js';
import {
  countUnbilled,
  findBill,
  findBilledAwards,
  findBillFacts,
  findLastBill,
  findLastBilledBank,
  findLastOfSeries,
  findUnbilled,
} from './bills.sql.js';
import { entryFor, ofEitherSide, partnerOf, tellOtherSide } from './bothSides.js';
import { lockJobs } from './manyJobs.sql.js';
import { accountOf } from './parts.sql.js';

/** A job that was paid in full longer ago than this is no longer offered for a bill. */
const OFFERED_FOR_DAYS = 90;

const numberAfterLast = async ({ tx, viewer, now }) =>
  nextBillNumber(await findLastBill(tx, accountOf(viewer)), financialYearOf(dayOf(now)));

/** The shippers that there is something to bill, or one shipper's jobs. */
export async function billChoices(context) {
  const { tx, viewer, input, now } = context;
  const since = addDays(dayOf(now), -OFFERED_FOR_DAYS);
  const account = accountOf(viewer, input.shipperId);
  if (!input.shipperId) return { shippers: await countUnbilled(tx, account, since) };
  const [shipper, items, nextNumber, details] = await Promise.all([
    partnerOf(context, input.shipperId, 'shipperId'),
    findUnbilled(tx, account, since, LIMITS.linesPerRecord),
    numberAfterLast(context),
    billingOf(tx, viewer.companyId),
  ]);
  return { shipper, items, nextNumber, hasDetails: Boolean(details.address && details.bank) };
}

/** A typed number starts a series, or is the next of one that has begun this year. */
async function numberFor(context) {
  const { tx, viewer, input, now } = context;
  const year = financialYearOf(dayOf(now));
  const number = input.number ?? (await numberAfterLast(context));
  ensure(fitsOnBill(number), 'bill_number_not_understood', { field: 'number' });
  const { series, serial } = splitBillNumber(number, year);
  const last = await findLastOfSeries(tx, viewer.companyId, { year, series });
  ensure(!last || serial === last.serial + 1, 'bill_number_gap', {
    field: 'number',
    params: { suggestion: last && nextBillNumber(last, year) },
  });
  return { number, year, series, serial };
}

async function jobsToBill(context) {
  const { tx, viewer, input } = context;
  const tenders = await lockJobs(context, input.requestIds, viewer.companyId);
  const field = 'requestIds';
  const listed = input.requestIds.map((id) => found(tenders.get(id), field));
  const jobs = [];
  for (const tender of listed) {
    const { number, companyId } = tender.request;
    const details = { field, params: { number } };
    ensure(companyId === listed[0].request.companyId, 'other_shipper', details);
    const earned = awardsOf(tender, viewer.companyId).filter((one) => one.earnedOn);
    ensure(earned.length > 0, 'not_delivered', details);
    const unbilled = earned.filter(({ billId }) => !billId);
    if (unbilled.length === 0)
      details.params.billNumber = (await findBill(tx, earned[0].billId)).number;
    ensure(unbilled.length > 0, 'already_billed', details);
    jobs.push(...unbilled.map((award) => ({ tender, award })));
  }
  return jobs;
}

const townOf = ({ town, townHi }) => ({ town, townHi });

function lineOf({ tender: { request }, award }, facts) {
  const { basis, productName, consigneeName, adjustments } = facts;
  return {
    ...{ requestId: request.id, awardId: award.id, number: request.number },
    day: award.loadedAt ? dayOf(award.loadedAt) : request.loadDate,
    lrNumber: award.lrNumber ?? null,
    truckNumber: award.truckNumber,
    ...{ pickup: townOf(request.pickup), drop: townOf(request.drop), consigneeName, productName },
    ...{ weightKg: request.weightKg, basis, rate: typedFigureOf(facts) },
    ...{ amount: award.amount, adjustments, cost: award.cost },
    received: min(award.paid, award.cost),
    balance: atLeastZero(owedOn(award)),
  };
}

/** All that the bill prints, as it stands today. */
async function contentOf({ tx, viewer }, jobs) {
  const { companyId: shipperId, shipperName } = jobs[0].tender.request;
  const awardIds = jobs.map(({ award }) => award.id);
  const [own, theirs, last, facts] = await Promise.all([
    billingOf(tx, viewer.companyId),
    billingOf(tx, shipperId),
    findLastBilledBank(tx, accountOf(viewer, shipperId)),
    findBillFacts(tx, awardIds),
  ]);
  const factsOf = new Map(facts.map((row) => [row.id, row]));
  const lines = jobs
    .map((job) => lineOf(job, factsOf.get(job.award.id)))
    .sort((a, b) => a.day.localeCompare(b.day) || a.number - b.number);
  const { address, gstin, bank } = own;
  const pan = own.pan ?? (gstin && panOfGstin(gstin)) ?? null;
  return {
    transporter: { name: viewer.companyName, address, gstin, pan, bank },
    shipper: { name: shipperName, address: theirs.address, gstin: theirs.gstin },
    isBankChanged: Boolean(bank && last && own.bankChangedAt) && isOtherAccount(bank, last.bank),
    lines,
  };
}

const tell = (context, bill, type, reason) =>
  tellOtherSide(context, bill, type, { billId: bill.id, amount: bill.total, reason });

const entryOf = ({ viewer }, bill, verb) => entryFor(bill, `bill.${verb}`, viewer.companyName);

export async function issueBill(context) {
  const { unit, viewer, now } = context;
  const jobs = await jobsToBill(context);
  const [numbering, content] = [await numberFor(context), await contentOf(context, jobs)];
  const { content: _content, ...bill } = unit.create('bills', {
    ...numbering,
    shipperCompanyId: jobs[0].award.shipperCompanyId,
    transporterCompanyId: viewer.companyId,
    issuedOn: dayOf(now),
    total: sum(content.lines.map(({ cost }) => cost)),
    lineCount: content.lines.length,
    content,
    createdBy: viewer.id,
    createdAt: now,
  });
  unit.audit('bills', bill.id, { ...entryOf(context, bill, 'issued'), after: bill });
  for (const { tender, award } of jobs) tender.changeAward(award, { billId: bill.id });
  tell(context, bill, 'bill_issued');
  return bill;
}

/** Its number stays used, and its jobs can be billed again. */
export async function cancelBill(context) {
  const { tx, unit, viewer, id, input, now } = context;
  const { content, ...bill } = ofEitherSide(context, await findBill(tx, id));
  ensure(!bill.cancelledAt, 'bill_cancelled');
  const requestIds = content.lines.map(({ requestId }) => requestId);
  for (const tender of (await lockJobs(context, requestIds, viewer.companyId)).values()) {
    for (const award of tender.awards.filter(({ billId }) => billId === id)) {
      tender.changeAward(award, { billId: null });
    }
  }
  const patch = {
    number: bill.number,
    cancelledBy: viewer.id,
    cancelledAt: now,
    cancelReason: input.reason,
  };
  unit.change('bills', bill, patch, entryOf(context, bill, 'cancelled'));
  tell(context, bill, 'bill_cancelled', input.reason);
  return { ...bill, owed: undefined };
}

/** The bill as it was issued, with what is owed on it today and whether any freight or delivery has changed since. */
export async function describeBill(context) {
  const { tx, id, input } = context;
  const { content, ...bill } = ofEitherSide(context, await findBill(tx, id));
  const costs = new Map(
    (await findBilledAwards(tx, id)).map((award) => [award.id, award.earnedOn && award.cost]),
  );
  const totalOf = (figure) => sum(content.lines.map((line) => line[figure]));
  return {
    ...bill,
    ...content,
    received: totalOf('received'),
    balance: totalOf('balance'),
    isOutdated:
      !bill.cancelledAt && content.lines.some(({ awardId, cost }) => costs.get(awardId) !== cost),
    language: input.language ?? 'en',
  };
}
