/** A NotificationService that records its alerts in memory. */
export function createRecordingNotifications({ statusAfterPrompt = 'granted' } = {}) {
  let status = 'undetermined';
  let tapListener = null;
  const alerts = [];
  return {
    alerts,
    async register() {
      status = statusAfterPrompt;
      return status === 'granted';
    },
    getPermissionStatus: async () => status,
    async send(userId, title, body, notification) {
      if (status === 'granted') alerts.push({ userId, title, body, notification });
    },
    watchTaps(listener) {
      tapListener = listener;
      return () => {};
    },
    tapAlert: (alert) => tapListener(alert),
    erasePrivateData: async () => alerts.splice(0),
  };
}
