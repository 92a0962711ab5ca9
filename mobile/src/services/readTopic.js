import { useUnread } from '../state/unread';
import { call } from './api';

/** Takes a load's news off the bell. If the call is lost, the next list puts it back. */
export function readTopic(topicId) {
  const { ids } = useUnread.getState();
  if (!ids.includes(topicId)) return;
  const takeOff = () =>
    useUnread.setState((unread) => ({ ids: unread.ids.filter((id) => id !== topicId) }));
  takeOff();
  // Again, because a list that was on its way meanwhile still has it.
  call('/notifications/read', { method: 'POST', data: { topicId } }).then(takeOff, () => {});
}
