import { can } from '#domain/access.js';
import { found } from '#domain/errors.js';
import { COST_PARTS, marginOf, NO_COST, spentOn } from '#domain/jobCost.js';
import { add, compare, ZERO } from '#domain/money.js';
import { daysOfPeriod } from '#domain/time.js';
import { joinSlices, plus } from '../db/slices.js';
import { pageOf, wholeList } from '../db/sql.js';
import { ownAwards } from '../writes/ownership.js';
import { nextRevision } from '../writes/revision.js';
import { findJobCost, findJobMargins, findMarginTotals } from './margins.sql.js';

/** The cost of the viewer's own award, if it has one and may see amounts. */
export async function jobCostOf({ tx, viewer }, award) {
  if (!award || !can(viewer, 'readEarnings')) return undefined;
  return (await findJobCost(tx, award.id)) ?? NO_COST;
}

/** It goes past the tender, so the shipper gets no event, and its entry is in the transporter's log. */
export async function noteJobCost(context) {
  const { unit, input } = context;
  const award = found(ownAwards(context).at(-1));
  const cost = await jobCostOf(context, award);
  const parts = Object.fromEntries(
    COST_PARTS.map((part) => [part, part in input ? (input[part] ?? null) : cost[part]]),
  );
  const values = { ...parts, spent: spentOn(parts), ...nextRevision(context, cost) };
  const audit = { action: 'jobCost.noted' };
  unit.companyChanged('costs');
  return cost === NO_COST
    ? unit.create('job_costs', { awardId: award.id, ...values }, audit)
    : unit.change('job_costs', cost, values, audit);
}

const JOINERS = { jobCount: plus, costedCount: plus, earned: add, spent: add };
const NO_JOBS = { jobCount: 0, costedCount: 0, earned: ZERO, spent: ZERO };
const GROUPS = {
  route: ({ routeKey, pickup, drop }) => ({ id: routeKey, pickup, drop }),
  shipper: ({ shipperCompanyId, shipperName }) => ({ id: shipperCompanyId, shipperName }),
};

const withMargin = (row) => ({ ...row, margin: marginOf(row) });

function groupsOf(parts, by) {
  const named = parts.map(({ jobCount, costedCount, earned, spent, ...part }) => ({
    ...GROUPS[by](part),
    ...{ jobCount, costedCount, earned, spent },
  }));
  return joinSlices(named, ({ id }) => id, JOINERS)
    .filter(({ costedCount }) => costedCount > 0)
    .map(withMargin)
    .sort((a, b) => compare(b.margin, a.margin) || a.id.localeCompare(b.id));
}

/** Of the jobs that Earnings counts in the period. Totals leave out those with no cost noted. */
export async function listMargins({ tx, viewer: { companyId }, input, now }) {
  const { by = 'job', cursor, limit } = input;
  const days = daysOfPeriod(input, now);
  const parts = cursor && by === 'job' ? undefined : await findMarginTotals(tx, companyId, days);
  const total = parts && withMargin(joinSlices([NO_JOBS, ...parts], () => 'all', JOINERS)[0]);
  if (by !== 'job') return { ...total, ...wholeList(groupsOf(parts, by)) };
  const jobs = await findJobMargins(tx, companyId, days, input);
  return {
    ...total,
    ...pageOf(jobs.map(withMargin), limit, (job) => `${job.earnedOn} ${job.seq}`),
  };
}
