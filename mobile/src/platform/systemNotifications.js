import * as Notifications from 'expo-notifications';

const CHANNEL = 'freight';

// While the app is in front it shows its own banner, so the system only lists the notification.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const post = ({ id, title, body, path }, trigger) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path }, sound: true },
    trigger: { channelId: CHANNEL, ...trigger },
  });

export const systemNotifications = {
  async askPermission(channelName) {
    // Android asks the user only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    // Android 13 and later report 'denied' before the user has been asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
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
