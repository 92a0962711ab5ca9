export { useIsLive } from '../state/connection';
export { useCan, useUser } from '../state/session';
export { afterDrawing } from './afterDrawing';
export { useIsOnScreen } from './useIsOnScreen';
export { useLastKnown } from './useLastKnown';
export { useNow } from './useNow';
export { useServerData, useServerList } from './useServerData';
export { useSocketEvent } from './useSocketEvent';
export { REPEATABLE, useWrite } from './useWrite';
