import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import './unmountAfterEach';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The query persister is throttled, so its last write would otherwise land in the next test.
const mockOpenStorages = [];
jest.mock('../../app/services/privateStorage', () => ({
  createPrivateStorage() {
    const storage = jest.requireActual('../../app/services/privateStorage').createPrivateStorage();
    mockOpenStorages.push(storage);
    return storage;
  },
}));
afterEach(() => Promise.all(mockOpenStorages.splice(0).map((storage) => storage.erase())));

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

// The cache's garbage-collection timers would keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref?.(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref?.(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => AsyncStorage.clear());
