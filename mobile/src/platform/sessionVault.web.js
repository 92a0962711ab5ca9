const KEY = 'session';

export const storedSession = () => JSON.parse(localStorage.getItem(KEY));

/** The session is shared by all the tabs of one browser profile. */
export const sessionVault = {
  read: async () => storedSession(),
  write: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
  // Browsers offer locks only on HTTPS and localhost.
  exclusively: (task) => (navigator.locks ? navigator.locks.request(KEY, task) : task()),
  onOutsideChange(handler) {
    window.addEventListener('storage', ({ key }) => {
      if (key === KEY || key === null) handler();
    });
  },
};
