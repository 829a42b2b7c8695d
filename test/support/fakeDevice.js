import { createRecordingNotifications } from '../../dev/recordingNotifications';

function createFakeTokenStore(initialToken) {
  let token = initialToken;
  return {
    getToken: async () => token,
    setToken: async (newToken) => {
      token = newToken;
    },
    erasePrivateData: async () => {
      token = null;
    },
  };
}

function createFakeNetwork(isOnline) {
  const sockets = [];
  return {
    sockets,
    watchConnection(listener) {
      listener(isOnline);
      return () => {};
    },
    createSocket() {
      const socket = { send: jest.fn(), close: jest.fn() };
      sockets.push(socket);
      return socket;
    },
  };
}

export function createFakeDevice({ token = null, isOnline = true } = {}) {
  return {
    tokenStore: createFakeTokenStore(token),
    network: createFakeNetwork(isOnline),
    notifications: createRecordingNotifications(),
    crashReporter: { recordError: jest.fn() },
  };
}
