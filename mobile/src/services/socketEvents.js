const listeners = new Set();

/** Calls `handler(event)` for each event of that type, until the returned function is called. */
export function onSocketEvent(type, handler) {
  const listener = { type, handler };
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function announceSocketEvent(event) {
  for (const { type, handler } of [...listeners]) if (type === event.type) handler(event);
}
