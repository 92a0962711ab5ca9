import { SECOND } from '#domain/time.js';

const LONGEST_TIMER_MS = 2 ** 31 - 1;
// Phone browsers show notifications only for a push service, which this product does without.
const isOffered = 'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);

const timers = new Set();
const shown = new Set();
const tapHandlers = new Set();

async function show({ id, title, body, path }) {
  if (!isOffered || Notification.permission !== 'granted' || document.hasFocus()) return;
  const notification = new Notification(title, { body, tag: id });
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapHandlers.forEach((handler) => handler(path));
  };
}

/** A browser can notify only while the app's tab is open. */
export const systemNotifications = {
  async askPermission() {
    if (!isOffered || Notification.permission !== 'default') return;
    // Browsers ignore the question unless it follows a click.
    window.addEventListener('click', () => Notification.requestPermission(), { once: true });
  },
  show,
  async schedule(message, seconds) {
    const delay = seconds * SECOND;
    if (delay <= LONGEST_TIMER_MS) timers.add(setTimeout(show, delay, message));
  },
  async cancelScheduled() {
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
  },
  dismissShown: async () => shown.forEach((notification) => notification.close()),
  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
};
