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

/** An amount that is sent counts as a look at its request's prices, and no bell or banner shows one. */
const withoutAmount = (row) => ({ ...row, params: { ...row.params, amount: undefined } });

export async function listNotifications(context) {
  const { tx, viewer, input } = context;
  const [rows, unread] = await Promise.all([
    findNotifications(tx, viewer, input),
    unreadOf(context),
  ]);
  const shown = input.brief ? rows.map(withoutAmount) : rows;
  return { ...pageOf(shown, input.limit, ({ seq }) => seq), ...unread };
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
