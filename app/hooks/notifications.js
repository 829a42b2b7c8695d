import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { openRoute } from '../navigation/openRoute';
import * as notifications from '../services/notifications';
import { useApiMutation, usePagedQuery } from './api';

const SETTINGS_QUERY_KEY = ['notification-settings'];

export function useNotifications() {
  return usePagedQuery({
    queryKey: ['notifications', 'inbox'],
    fetchFirstPage: notifications.fetchNotifications,
    meta: { persist: true },
  });
}

export function useUnreadSummary() {
  const { user } = useSession();
  return useQuery({
    queryKey: ['notifications', 'summary'],
    queryFn: notifications.fetchUnreadSummary,
    enabled: Boolean(user),
  });
}

export function useMarkAllRead() {
  return useApiMutation(notifications.markAllRead, ['notifications']);
}

/** Returns the function that marks a notification read and opens its screen. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const { mutate: markRead } = useApiMutation(notifications.markRead, ['notifications']);
  return useCallback(
    (notification) => {
      if (!notification.read_at) markRead(notification.id);
      openRoute(navigation, notification.target_screen, notification.target_params);
    },
    [markRead, navigation],
  );
}

export function useNotificationSettings() {
  return useQuery({ queryKey: SETTINGS_QUERY_KEY, queryFn: notifications.fetchSettings });
}

/** Shows the new settings at once, and the previous ones again if the server refuses. */
export function useUpdateNotificationSettings() {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'notification-settings' },
    mutationFn: notifications.updateSettings,
    onMutate(settings) {
      const previousSettings = queryClient.getQueryData(SETTINGS_QUERY_KEY);
      queryClient.setQueryData(SETTINGS_QUERY_KEY, settings);
      return previousSettings;
    },
    onError: (_error, _settings, previousSettings) =>
      queryClient.setQueryData(SETTINGS_QUERY_KEY, previousSettings),
  });
}

/** The phone's permission. It is read again on reconnection, which follows each foregrounding. */
export function useAlertPermission() {
  const device = useDevice();
  return useQuery({
    queryKey: ['alert-permission'],
    queryFn: device.notifications.getPermissionStatus,
    staleTime: 0,
  });
}
