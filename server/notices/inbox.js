import { pageOf } from '../db/sql.js';
import {
  findNewestSeq,
  findNotifications,
  findUnreadTopics,
  forgetTopicsRead,
  noteTopicRead,
} from './inbox.sql.js';

/** What the bell counts: the topics with news that is still worth a look. */
export async function unreadOf({ tx, viewer, now }) {
  const unreadIds = await findUnreadTopics(tx, viewer, now);
  return { unreadCount: unreadIds.length, unreadIds };
}

export async function listNotifications(context) {
  const { tx, viewer, input } = context;
  const [rows, unread] = await Promise.all([
    findNotifications(tx, viewer, input),
    unreadOf(context),
  ]);
  return { ...pageOf(rows, input.limit, ({ seq }) => seq), ...unread };
}

export async function markRead(context) {
  const { unit, tx, viewer, input } = context;
  if (input.topicId) {
    await noteTopicRead(tx, viewer, input.topicId);
    return unreadOf(context);
  }
  const newest = await findNewestSeq(tx, viewer);
  const upTo = Math.min(input.upTo ?? newest, newest);
  const readNotificationsTo = Math.max(viewer.readNotificationsTo, upTo);
  const reader = unit.change('users', { ...viewer }, { readNotificationsTo });
  await forgetTopicsRead(tx, reader);
  return unreadOf({ ...context, viewer: reader });
}
