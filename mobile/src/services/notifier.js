import { BELL, topicOf } from '#domain/notifications.js';
import { msBetween, SECOND } from '#domain/time.js';
import { i18n } from '../locales';
import { systemNotifications } from '../platform/systemNotifications';
import { serverNow } from '../state/serverClock';
import { useSession } from '../state/session';
import { messageOf } from './notificationText';
import { onSocketEvent } from './socketEvents';
import { forgetTold, takeUntold } from './toldNews';

// iOS keeps only 64 scheduled notifications.
const MOST_REMINDERS = 60;
const MOST_AT_ONCE = 10;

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
let wantedReminders;

/** Of one load only the newest news is shown. `notifications` come newest first. */
async function raise(notifications) {
  const { user } = useSession.getState();
  const untold = await takeUntold(notifications);
  const newest = untold.filter(
    (one) => one === untold.find((other) => topicOf(other) === topicOf(one)),
  );
  for (const notification of newest.slice(0, MOST_AT_ONCE).reverse()) {
    if (useSession.getState().user?.id !== user?.id) return;
    await systemNotifications.show(messageOf(notification));
  }
}

const isOthersDoing = ({ params }) =>
  !params.actorId || params.actorId !== useSession.getState().user?.id;

const onNews = (handler) =>
  onSocketEvent('notification.new', ({ notification }) => {
    if (isOthersDoing(notification)) handler(notification);
  });

/**
 * Tells the user of news. A message is `{id, title, body, path}`. This version raises messages from
 * socket events and from the background task's looks; one for a push service would also send its token with `PATCH /me`.
 */
export const Notifier = {
  /** Asks for permission and starts raising system notifications. Returns the way to stop. */
  register() {
    systemNotifications.askPermission(i18n.t('inbox.title')).then((isNewlyAllowed) => {
      if (isNewlyAllowed && wantedReminders) Notifier.setReminders(wantedReminders);
    });
    return onNews((notification) => raise([notification]));
  },

  onMessage: (handler) => onNews((notification) => handler(messageOf(notification))),

  /** Raises what is still news in a page of the inbox, for an app that was closed when it came. */
  tellMissed({ items, unreadIds }) {
    const isCurrent = (one) => unreadIds.includes(topicOf(one)) || BELL.never.includes(one.type);
    return raise(items.filter((one) => !one.read && isCurrent(one) && isOthersDoing(one)));
  },

  /** Calls `handler(path)` when a system notification is tapped. */
  onTap: systemNotifications.onTap,

  /** Replaces all reminders. Each is a message with `at`, and rings with the app closed. */
  setReminders(reminders) {
    wantedReminders = reminders;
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
  forgetTold();
});
