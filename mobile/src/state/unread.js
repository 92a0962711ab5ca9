import { create } from 'zustand';

/** How many notifications the bell shows. */
export const useUnread = create(() => ({ count: 0 }));

/** Home lists carry the count, which saves the bell a call on each visit. */
export function noteUnreadCount(reply) {
  const count = (reply.pages?.[0] ?? reply).unreadCount;
  if (count !== undefined) useUnread.setState({ count });
}
