import { useEffect } from 'react';
import { AppState } from 'react-native';
import { afterDrawing, useIsLive, useIsOnScreen } from '../../../hooks';
import { readTopic } from '../../../services/readTopic';
import { useUnread } from '../../../state/unread';

/** A request's own screen shows its news, so the bell stops counting it. A saved copy may not show it. */
export function useNewsRead(requestId) {
  const hasNews = useUnread(({ ids }) => ids.includes(requestId));
  const isOnScreen = useIsOnScreen();
  const isLive = useIsLive();
  useEffect(() => {
    const isSeen = isOnScreen && isLive && AppState.currentState !== 'background';
    if (hasNews && isSeen) afterDrawing(() => readTopic(requestId));
  }, [hasNews, isOnScreen, isLive, requestId]);
}
