import * as Notifications from 'expo-notifications';

import { notifications } from '../../app/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
}));

function setPermissionStatus(status) {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['undetermined', 1],
  ['denied', 0],
  ['granted', 0],
])('register with permission %s prompts %i times', async (status, expectedCount) => {
  setPermissionStatus(status);

  await notifications.register();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

test('send shows a local alert', async () => {
  setPermissionStatus('granted');

  await notifications.send('user-1', 'Nueva oferta', 'Respóndela.');

  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(content).toMatchObject({ title: 'Nueva oferta', body: 'Respóndela.' });
});

test('send shows nothing once permission is refused', async () => {
  setPermissionStatus('denied');

  await notifications.send('user-1', 'Nueva oferta', 'Respóndela.');

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
