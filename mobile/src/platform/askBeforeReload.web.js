const ask = (event) => event.preventDefault();

/** The browser asks before it reloads or closes the page, until the returned function is called. */
export function askBeforeReload() {
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
