import { can } from '#domain/access.js';
import { tally } from '#domain/lists.js';
import { JOB_KINDS } from '#domain/tasks.js';
import { findPartners } from '../accounts/index.js';
import { pageOf } from '../db/sql.js';
import { unreadOf } from '../notices/index.js';
import { searchCondition } from '../search/index.js';
import { countTasksByType, findOngoing, findTasks } from './jobs.sql.js';

const ofTypes = (types, rows) => rows.filter(({ type }) => types.includes(type));

/** Of every kind, whichever is asked for. A truck on the road is a trip, though it has no task. */
const countsOf = (byType, ongoing) => ({
  quoteCount: tally(ofTypes(JOB_KINDS.quotes, byType), 'count'),
  tripCount:
    tally(ofTypes(JOB_KINDS.trips, byType), 'count') + ofTypes(JOB_KINDS.trips, ongoing).length,
  paperCount: tally(ofTypes(JOB_KINDS.papers, byType), 'count'),
  overduePaperCount: tally(byType, 'overduePapers'),
});

export async function listJobs(context) {
  const { tx, viewer, input, now } = context;
  const { companyId } = viewer;
  const isTheirs = (type) => can(viewer, 'quote') || !JOB_KINDS.quotes.includes(type);
  const theirs = Object.values(JOB_KINDS).flat().filter(isTheirs);
  const types = JOB_KINDS[input.kind]?.filter(isTheirs) ?? theirs;
  const filter = { ...input, types, now, searched: await searchCondition(context) };
  const [tasks, byType, ongoing, unread] = await Promise.all([
    findTasks(tx, companyId, filter),
    countTasksByType(tx, companyId, filter),
    input.cursor ? undefined : findOngoing(tx, companyId, filter),
    unreadOf(context),
  ]);
  const count = tally(ofTypes(types, byType), 'count');
  const page = { ...pageOf(tasks, input.limit, ({ position }) => position), count, ...unread };
  if (input.cursor) return page;
  return {
    ...page,
    ...countsOf(ofTypes(theirs, byType), ongoing),
    ongoing: ofTypes(types, ongoing),
    shippers: count === 0 ? await findPartners(tx, companyId) : undefined,
  };
}
