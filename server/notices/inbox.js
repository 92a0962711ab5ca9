import { pageOf } from '../db/sql.js';
import { countUnread, findNewestSeq, findNotifications } from './inbox.sql.js';

export async function listNotifications({ tx, viewer, input }) {
  const [rows, unreadCount] = await Promise.all([
    findNotifications(tx, viewer, input),
    countUnread(tx, viewer),
  ]);
  return { ...pageOf(rows, input.limit, ({ seq }) => seq), unreadCount };
}

export async function markRead({ unit, tx, viewer, input }) {
  const newest = await findNewestSeq(tx, viewer);
  const upTo = Math.min(input.upTo ?? newest, newest);
  const readNotificationsTo = Math.max(viewer.readNotificationsTo, upTo);
  const reader = unit.change('users', { ...viewer }, { readNotificationsTo });
  return { unreadCount: await countUnread(tx, reader) };
}
