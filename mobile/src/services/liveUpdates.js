import { AppState } from 'react-native';
import { onNetworkChange } from '../platform/network';
import { useConnection } from '../state/connection';
import { updateUser, useSession } from '../state/session';
import { noteNews, noteUnreadCount } from '../state/unread';
import { call } from './api';
import { applyEvent } from './cacheUpdates';
import { refetchOnScreen } from './queryClient';
import { openSocket } from './socket';
import { announceSocketEvent } from './socketEvents';
import { noteToldUpTo } from './toldNews';

function noteInbox(inbox) {
  noteUnreadCount(inbox);
  // The bell has told of these now, unless the socket came back behind a closed app.
  const [newest] = inbox.items;
  const isInView = AppState.currentState !== 'background' && useSession.getState().user;
  if (newest && isInView) noteToldUpTo(newest.seq);
}

// Both may have changed while no events could arrive. With no answer, the next return asks again.
const checkAccess = () => call('/me').then(updateUser, () => {});
const countUnread = () =>
  call('/notifications', { params: { limit: 1, brief: true } }).then(noteInbox, () => {});

/** Keeps the signed-in user's screens current, until the returned function is called. */
export function startLiveUpdates() {
  let drops = 0;
  const catchUp = () => Promise.all([checkAccess(), refetchOnScreen()]);

  const socket = openSocket({
    async onReady() {
      const dropsBefore = drops;
      countUnread();
      await catchUp();
      if (drops === dropsBefore) useConnection.setState({ isLive: true });
    },
    onDown() {
      drops += 1;
      useConnection.setState({ isLive: false });
    },
    onEvent(event) {
      if (event.type === 'access.changed') updateUser(event.user);
      if (event.type === 'notification.new') noteNews(event.notification);
      applyEvent(event);
      announceSocketEvent(event);
    },
  });

  // A socket that slept can look open for minutes after it has died, so it is not trusted.
  function resume() {
    socket.reconnect();
    catchUp();
  }

  const appState = AppState.addEventListener('change', (state) => state === 'active' && resume());
  const stopWatchingNetwork = onNetworkChange((isConnected) =>
    isConnected ? resume() : socket.retryLater(),
  );
  checkAccess();

  return () => {
    appState.remove();
    stopWatchingNetwork();
    socket.close();
  };
}
