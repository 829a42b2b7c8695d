import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { useSession } from '../../context/SessionContext';
import { useOpenNotification, useUnreadSummary } from '../../hooks/notifications';

/** Raises a phone alert for each notification that arrives while the app runs. */
export function NotificationAlerts() {
  const { notifications } = useDevice();
  const userId = useSession().user.id;
  const alerts = useUnreadSummary().data?.alerts;
  const openNotification = useOpenNotification();
  const { dismissAll: dismissAllSheets } = useBottomSheetModal();
  const newestTimeRef = useRef(null);

  useEffect(() => {
    if (!alerts) return;
    const getTime = (notification) => Date.parse(notification.created_at);
    // What was already unread at start-up shows in the badge and raises no alert.
    const newAlerts = alerts.filter(
      (alert) => getTime(alert) > (newestTimeRef.current ?? Infinity),
    );
    newestTimeRef.current = Math.max(newestTimeRef.current ?? 0, ...alerts.map(getTime));
    newAlerts.forEach((alert) => notifications.send(userId, alert.title, alert.body, alert));
  }, [alerts, notifications, userId]);

  useEffect(
    () =>
      notifications.watchTaps((tap) => {
        if (tap.userId !== userId) return;
        dismissAllSheets();
        openNotification(tap.notification);
      }),
    [dismissAllSheets, notifications, openNotification, userId],
  );

  return null;
}
