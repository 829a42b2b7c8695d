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

/** The app's NotificationService: local alerts while the app runs. */
export const notifications = {
  /** Asks for permission unless the user has already decided. Resolves to whether it is granted. */
  async register() {
    // Android 13 shows its permission prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Trato',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const permission = await Notifications.getPermissionsAsync();
    if (permission.status !== 'undetermined') return permission.granted;
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  /** Resolves to "granted", "denied" or "undetermined". */
  async getPermissionStatus() {
    return (await Notifications.getPermissionsAsync()).status;
  },

  async send(userId, title, body, notification) {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { userId, notification } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  /** Calls `listener({ userId, notification })` for a tapped alert. Returns the unsubscriber. */
  watchTaps(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
      listener(response.notification.request.content.data),
    );
    return () => subscription.remove();
  },

  erasePrivateData: () => Notifications.dismissAllNotificationsAsync(),
};
