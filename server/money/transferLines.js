import { ensure, found } from '#domain/errors.js';
import { ledgerOf, owedOn, totalOwedOn } from '#domain/ledger.js';
import { LIMITS } from '#domain/limits.js';
import { atLeastZero, compare, isPositive, sum } from '#domain/money.js';
import { awardsOf } from '#domain/tender.js';
import { dayOf } from '#domain/time.js';
import { spread } from '#domain/transfer.js';
import { fieldOf } from './entries.js';
import { awardNamed } from './payments.js';

const isOwed = (award) => isPositive(owedOn(award));

function namedLines(tenders, transporterId, entry) {
  const listed = new Set();
  const lines = entry.lines.map((line, index) => {
    const field = (name) => fieldOf(entry, `lines.${index}.${name}`);
    const tender = found(tenders.get(line.requestId), field('requestId'));
    const { number } = tender.request;
    const aboutRequest = { field: field('requestId'), params: { number } };
    const awards = awardsOf(tender, transporterId);
    ensure(awards.length > 0, 'other_transporter', aboutRequest);
    const award = awardNamed(awards, line, isOwed);
    ensure(!listed.has(award), 'listed_twice', aboutRequest);
    listed.add(award);

    const owed = atLeastZero(owedOn(award));
    const aboutAmount = { field: field('amount'), params: { number, owed } };
    ensure((line.owed ?? owed) === owed, 'owed_changed', aboutAmount);
    ensure(compare(line.amount, owed) <= 0, 'overpayment', aboutAmount);
    return { tender, award, amount: line.amount };
  });
  const total = sum(lines.map(({ amount }) => amount));
  ensure(total === entry.amount, 'lines_do_not_add_up', {
    field: fieldOf(entry, 'amount'),
    params: { total },
  });
  return lines;
}

function spreadLines(tenders, transporterId, entry, now) {
  const jobs = [...tenders.values()]
    .sort((a, b) => a.request.number - b.request.number)
    .flatMap((tender) => awardsOf(tender, transporterId).map((award) => ({ tender, award })));
  const ledgers = jobs.map(({ award }) => ledgerOf(award, dayOf(now)));
  const field = fieldOf(entry, 'amount');
  const owed = totalOwedOn(jobs.map(({ award }) => award));
  ensure(compare(entry.amount, owed) <= 0, 'overpayment', { field, params: { owed } });

  const lines = spread(entry.amount, ledgers)
    .map((share, index) => ({ ...jobs[index], amount: share }))
    .filter((line) => isPositive(line.amount));
  const limit = LIMITS.linesPerRecord;
  ensure(lines.length <= limit, 'too_many', { field, params: { limit } });
  return lines;
}

/** What a transfer pays on each of the locked `tenders`, as `{ tender, award, amount }`. */
export const linesOf = (tenders, transporterId, entry, now) =>
  (entry.lines ? namedLines : spreadLines)(tenders, transporterId, entry, now);
