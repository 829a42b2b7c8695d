import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'alerts';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Trato',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Resolves to "granted", "denied" or "undetermined", which means that a prompt can be shown. */
async function getPermissionStatus() {
  // `status` is not used: Android 13 reports "denied" before its first prompt.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** The app's NotificationService: local alerts while the app runs. */
export const notifications = {
  /** Asks for permission if the phone allows a prompt. Resolves to whether it is granted. */
  async register() {
    const status = await getPermissionStatus();
    if (status !== 'undetermined') return status === 'granted';
    // Android 13 shows its permission prompt only after a channel exists.
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  getPermissionStatus,

  async send(userId, title, body, notification) {
    if ((await getPermissionStatus()) !== 'granted') return;
    // Android 12 and the phone's settings grant the permission without `register`.
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { userId, notification } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  /**
   * Calls `listener({ userId, notification })` once for each tapped alert, including one that
   * launched the app. Returns the unsubscribe function.
   */
  watchTaps(listener) {
    function reportTap(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },

  erasePrivateData: () => Notifications.dismissAllNotificationsAsync(),
};
