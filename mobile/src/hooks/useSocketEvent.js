import { useEffect, useEffectEvent } from 'react';
import { onSocketEvent } from '../services/socketEvents';

/** Calls `handler(event)` for each socket event of that type while the component is mounted. */
export function useSocketEvent(type, handler) {
  const onEvent = useEffectEvent(handler);
  useEffect(() => onSocketEvent(type, (event) => onEvent(event)), [type]);
}
