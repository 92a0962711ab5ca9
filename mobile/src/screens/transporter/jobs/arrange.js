import { hasAuctionStarted } from '#domain/requests.js';
import { dueGroupOf, hasLapsed, isOverduePaper, kindOf } from '#domain/tasks.js';

/** Rows with their `group`. A live auction comes first, and what needs no action yet comes last. */
export function arrange({ tasks, ongoing }, now) {
  const isLive = (job) => job.type === 'auction' && hasAuctionStarted(job, now);
  const inGroup = (group) => (job) => ({ ...job, group });
  return [
    ...ongoing.filter(isLive).map(inGroup('live')),
    ...tasks
      .filter((task) => !hasLapsed(task, now))
      .map((task) => ({ ...task, group: dueGroupOf(task, now) })),
    ...ongoing.filter((job) => !isLive(job)).map(inGroup('underWay')),
  ];
}

/** With no kind chosen, overdue papers are folded into a row of their own. */
export const rowsOfKind = (rows, kind, now) =>
  rows.filter((row) => (kind ? kindOf(row) === kind : !isOverduePaper(row, now)));

/** The rows on the phone, which follow the clock and the outbox, and those on pages not yet loaded. */
export function countsOf(rows, { items, summary }, now) {
  const countOf = (onServer, isCounted) => {
    const loaded = [...items, ...summary.ongoing].filter(isCounted).length;
    return rows.filter(isCounted).length + Math.max(0, (onServer ?? 0) - loaded);
  };
  return {
    quotes: countOf(summary.quoteCount, (job) => kindOf(job) === 'quotes' && job.dueAt),
    trips: countOf(summary.tripCount, (job) => kindOf(job) === 'trips'),
    papers: countOf(summary.paperCount, (job) => kindOf(job) === 'papers'),
    overduePapers: countOf(summary.overduePaperCount, (job) => isOverduePaper(job, now)),
  };
}
