import { create } from 'zustand';
import { BELL, topicOf } from '#domain/notifications.js';

/** The ids of the topics that the bell counts. */
export const useUnread = create(() => ({ ids: [] }));

/** Home lists carry them, which saves the bell a call on each visit. */
export function noteUnreadCount(reply) {
  const ids = (reply.pages?.[0] ?? reply).unreadIds;
  if (ids) useUnread.setState({ ids });
}

export function noteNews(notification) {
  if (BELL.never.includes(notification.type)) return;
  useUnread.setState(({ ids }) => ({ ids: [...new Set([...ids, topicOf(notification)])] }));
}
