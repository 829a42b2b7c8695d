import * as Notifications from 'expo-notifications';

import { notifications } from '../../app/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const PERMISSIONS = {
  unaskedOnIos: { status: 'undetermined', granted: false, canAskAgain: true },
  unaskedOnAndroid13: { status: 'denied', granted: false, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: false },
  granted: { status: 'granted', granted: true, canAskAgain: true },
};

function setPermission(name) {
  Notifications.getPermissionsAsync.mockResolvedValue(PERMISSIONS[name]);
}

function setLaunchingTap(data) {
  const response = { notification: { request: { content: { data } } } };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['unaskedOnIos', 1],
  ['unaskedOnAndroid13', 1],
  ['denied', 0],
  ['granted', 0],
])('register with permission %s prompts %i times', async (name, expectedCount) => {
  setPermission(name);

  await notifications.register();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

test('the status is undetermined before the first prompt on Android 13', async () => {
  setPermission('unaskedOnAndroid13');

  expect(await notifications.getPermissionStatus()).toBe('undetermined');
});

test('send shows a local alert', async () => {
  setPermission('granted');

  await notifications.send('user-1', 'Nueva oferta', 'Respóndela.');

  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(content).toMatchObject({ title: 'Nueva oferta', body: 'Respóndela.' });
});

test('send shows nothing once permission is refused', async () => {
  setPermission('denied');

  await notifications.send('user-1', 'Nueva oferta', 'Respóndela.');

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('send creates the channel when register never ran', async () => {
  setPermission('granted');

  await notifications.send('user-1', 'Nueva oferta', 'Respóndela.');

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('alerts', {
    name: 'Trato',
    importance: 6,
  });
});

test('the tap that launched the app is reported once', () => {
  setLaunchingTap({ userId: 'user-1' });
  const listener = jest.fn();

  notifications.watchTaps(listener);
  notifications.watchTaps(listener);

  expect(listener.mock.calls).toEqual([[{ userId: 'user-1' }]]);
});
