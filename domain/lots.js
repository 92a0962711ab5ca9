import { tally } from './lists.js';
import { awardNeedsReason } from './ranking.js';

// A lot is a sealed request for several trucks. It is one request, with one deadline and one seat
// for each transporter, until it is awarded. Each truck but the last is then split off as a linked
// request with its winner's quote, and the last is awarded on the request itself. From there every
// truck is an ordinary job. A quote whose trucks all went to linked requests is `allotted`.
//
// A line of an award is `{ quoteId, truckCount }`, and a row of a lot's ranking has `spareCount`:
// how many more trucks that transporter can be given.

export const isLot = ({ truckCount }) => truckCount > 1;

export const isWantedTogether = (request) =>
  isLot(request) && ['draft', 'open'].includes(request.state);

/** The trucks that this request stands for. */
export const trucksOn = ({ truckCount, trucksElsewhere }) => truckCount - trucksElsewhere;

export const trucksIn = (lines) => tally(lines, 'truckCount');

/** A truck that its transporter backed out of is not asked of it again. */
export const trucksUsedBy = (jobs, companyId) =>
  jobs.filter(
    ({ transporterCompanyId, endKind }) =>
      transporterCompanyId === companyId && (!endKind || endKind === 'backed_out'),
  ).length;

export const spareOf = ({ truckCount, transporterCompanyId }, jobs) =>
  Math.max(0, truckCount - trucksUsedBy(jobs, transporterCompanyId));

/** A line for each row: the lowest gives all that it can, then the next, until there are enough. */
export function downTheRanking(rows, wanted) {
  let left = wanted;
  return rows.map(({ quoteId, spareCount }) => {
    const truckCount = Math.min(spareCount, left);
    left -= truckCount;
    return { quoteId, truckCount };
  });
}

/** As for one truck: passing over a lower quote that has one to spare, or taking a revised one. */
export function linesNeedReason(rows, lines) {
  let passedOver = 0;
  for (const { quoteId, spareCount, ...row } of rows) {
    const given = trucksIn(lines.filter((line) => line.quoteId === quoteId));
    if (given > 0 && awardNeedsReason({ ...row, rank: passedOver + 1 })) return true;
    if (given < spareCount) passedOver += 1;
  }
  return false;
}
