/** On the web the link waits in the address bar, which the navigator then keeps up to date. */
export const openingLink = {
  read: () => window.location.href,
  forget: () => window.history.replaceState(null, '', '/'),
  async restore() {},
  watch(handler) {
    window.addEventListener('popstate', handler);
    return () => window.removeEventListener('popstate', handler);
  },
  markOpened() {},
};
