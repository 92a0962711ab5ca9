import * as Linking from 'expo-linking';

let waiting = null;

/** The link that the app was opened with. It waits here while its reader signs in. */
export const openingLink = {
  read: () => waiting,
  forget() {
    waiting = null;
  },
  async restore() {
    waiting = await Linking.getInitialURL();
  },
  /** Keeps links that arrive while nobody is signed in, and tells `handler` of them. */
  watch(handler) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      waiting = url;
      handler();
    });
    return () => subscription.remove();
  },
  /** Called once a navigator has opened the link. */
  markOpened() {
    waiting = null;
  },
};
