export function onNetworkChange(handler) {
  const listening = new AbortController();
  window.addEventListener('online', () => handler(true), { signal: listening.signal });
  window.addEventListener('offline', () => handler(false), { signal: listening.signal });
  return () => listening.abort();
}

export const isOffline = () => !navigator.onLine;
