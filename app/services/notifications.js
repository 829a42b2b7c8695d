import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PaginatedNotificationList']>} */
export function fetchNotifications() {
  return apiClient.get('/me/notifications');
}

/** @returns {Promise<Schemas['UnreadSummary']>} */
export function fetchUnreadSummary() {
  return apiClient.get('/me/notifications/summary');
}

export function markRead(notificationId) {
  return apiClient.post(`/me/notifications/${notificationId}/read`);
}

export function markAllRead() {
  return apiClient.post('/me/notifications/read-all');
}

/** @returns {Promise<Schemas['NotificationSettings']>} */
export function fetchSettings() {
  return apiClient.get('/me/notification-settings');
}

export function updateSettings(settings) {
  return apiClient.put('/me/notification-settings', settings);
}
