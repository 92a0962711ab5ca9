import { msBetween, SECOND } from '#domain/time.js';
import { i18n } from '../locales';
import { systemNotifications } from '../platform/systemNotifications';
import { serverNow } from '../state/serverClock';
import { useSession } from '../state/session';
import { messageOf } from './notificationText';
import { onSocketEvent } from './socketEvents';

// iOS keeps only 64 scheduled notifications.
const MOST_REMINDERS = 60;

async function replaceReminders(reminders) {
  await systemNotifications.cancelScheduled();
  const coming = reminders
    .map((reminder) => ({
      reminder,
      seconds: Math.round(msBetween(serverNow(), reminder.at) / SECOND),
    }))
    .filter(({ seconds }) => seconds > 0)
    .sort((a, b) => a.seconds - b.seconds)
    .slice(0, MOST_REMINDERS);
  for (const { reminder, seconds } of coming) await systemNotifications.schedule(reminder, seconds);
}

let scheduling = Promise.resolve();

/**
 * Tells the user of news. A message is `{id, title, body, path}`. This version raises messages from
 * socket events; one for a push service would also send its token with `PATCH /me`.
 */
export const Notifier = {
  /** Asks for permission and starts raising system notifications. Returns the way to stop. */
  register() {
    systemNotifications.askPermission(i18n.t('inbox.title'));
    return Notifier.onMessage(systemNotifications.show);
  },

  onMessage: (handler) =>
    onSocketEvent('notification.new', ({ notification }) => handler(messageOf(notification))),

  /** Calls `handler(path)` when a system notification is tapped. */
  onTap: systemNotifications.onTap,

  /** Replaces all reminders. Each is a message with `at`, and rings with the app closed. */
  setReminders(reminders) {
    const replace = () => replaceReminders(reminders);
    scheduling = scheduling.then(replace, replace);
    return scheduling;
  },
};

// The next person to use this phone must not see or hear the last one's loads.
useSession.subscribe(({ user }, before) => {
  if (!before.user || user?.id === before.user.id) return;
  Notifier.setReminders([]);
  systemNotifications.dismissShown();
});
