import * as Crashlytics from '@react-native-firebase/crashlytics';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';

import { createCrashReporter } from '../../app/device/crashReporter';
import { network } from '../../app/device/network';
import { tokenStore } from '../../app/device/tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('tokenStore', () => {
  test('keeps the token in the secure store', async () => {
    await tokenStore.setToken('token-1');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'token-1');
  });

  test('has no token after erasing', async () => {
    await tokenStore.setToken('token-1');

    await tokenStore.erasePrivateData();

    expect(await tokenStore.getToken()).toBeNull();
  });
});

describe('network', () => {
  test.each([
    [false, false],
    [undefined, true],
  ])('reports isConnected %s as online %s', (isConnected, expected) => {
    const listener = jest.fn();
    network.watchConnection(listener);

    Network.addNetworkStateListener.mock.lastCall[0]({ isConnected });

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('crashReporter', () => {
  test('never loads Crashlytics without a Firebase configuration', () => {
    createCrashReporter({ hasFirebase: false }).recordError(new Error('Failure'));

    expect(Crashlytics.getCrashlytics).not.toHaveBeenCalled();
  });

  test("reports an error without its message's personal data", () => {
    createCrashReporter({ hasFirebase: true }).recordError(new TypeError('laura@example.com'));

    const [, { message, stack }] = Crashlytics.recordError.mock.lastCall;
    expect(message).toBe('TypeError');
    expect(stack).not.toContain('laura');
  });

  test('an uncaught error loses its message too', () => {
    const crashlyticsHandler = jest.fn();
    global.ErrorUtils.setGlobalHandler(crashlyticsHandler);
    createCrashReporter({ hasFirebase: true });

    global.ErrorUtils.getGlobalHandler()(new TypeError('laura@example.com'), true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
  });
});
