import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';

const CHANNEL = 'freight';

// While the app is in front it shows news in a banner of its own, so the system only lists that.
// A reminder has no other banner, and on Android one with no sound does not drop down.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const rings = Boolean(request.content.data?.isReminder) || AppState.currentState !== 'active';
    return {
      shouldShowBanner: rings,
      shouldShowList: true,
      shouldPlaySound: rings,
      shouldSetBadge: false,
    };
  },
});

async function post({ id, title, body, path }, trigger) {
  // iOS drops what is scheduled before the user has allowed it.
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path, isReminder: Boolean(trigger) }, sound: true },
    trigger: { channelId: CHANNEL, ...trigger },
  });
}

export const systemNotifications = {
  /** Resolves to true if the user has just allowed them. */
  async askPermission(channelName) {
    // Android asks the user only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    // Android 13 and later report 'denied' before the user has been asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return !granted && canAskAgain && (await Notifications.requestPermissionsAsync()).granted;
  },
  show: (message) => post(message),
  schedule: (message, seconds) =>
    post(message, { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds }),
  cancelScheduled: () => Notifications.cancelAllScheduledNotificationsAsync(),
  dismissShown: () => Notifications.dismissAllNotificationsAsync(),
  /** Also reports the tap that started the app. */
  onTap(handler) {
    const report = (response) => {
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data.path);
    };
    const startingTap = Notifications.getLastNotificationResponse();
    if (startingTap) report(startingTap);
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
