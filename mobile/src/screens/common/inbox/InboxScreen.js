import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../../components';
import { REPEATABLE, useIsOnScreen, useServerList, useWrite } from '../../../hooks';
import { NotificationRow } from './NotificationRow';

/** Opening the inbox marks it read. What was unread keeps its tint for the rest of the visit. */
function useNewInThisVisit(items) {
  const [newIds, setNewIds] = useState(() => new Set());
  const markRead = useWrite('POST', '/notifications/read', REPEATABLE);
  const unread = items.filter((item) => !item.read);
  if (unread.some(({ id }) => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unread.map(({ id }) => id)]));
  }

  const upTo = useIsOnScreen() ? unread[0]?.seq : undefined;
  const send = useEffectEvent(() => markRead.send({ upTo }));
  useEffect(() => {
    if (upTo !== undefined) send();
  }, [upTo]);
  return newIds;
}

export function InboxScreen() {
  const { t } = useTranslation();
  const list = useServerList('/notifications');
  const newIds = useNewInThisVisit(list.items);
  return (
    <Screen title={t('inbox.title')} scroll={false}>
      <PagedList
        list={list}
        skeleton="rows"
        empty={{ icon: 'bell-outline', title: t('inbox.emptyTitle'), hint: t('inbox.emptyHint') }}
        renderItem={(item) => <NotificationRow notification={item} isNew={newIds.has(item.id)} />}
      />
    </Screen>
  );
}
