import { findPartners } from '../accounts/index.js';
import { pageOf } from '../db/sql.js';
import { countUnread } from '../notices/index.js';
import { countTasks, findOngoing, findTasks } from './jobs.sql.js';

export async function listJobs({ tx, viewer, input, now }) {
  const { companyId } = viewer;
  const [tasks, count, ongoing, unreadCount] = await Promise.all([
    findTasks(tx, companyId, { ...input, now }),
    countTasks(tx, companyId, now),
    input.cursor ? undefined : findOngoing(tx, companyId),
    countUnread(tx, viewer),
  ]);
  const shippers = count === 0 ? await findPartners(tx, companyId) : undefined;
  const page = pageOf(tasks, input.limit, ({ position }) => position);
  return { ...page, count, ongoing, shippers, unreadCount };
}
