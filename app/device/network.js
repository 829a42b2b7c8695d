import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
  /** Calls `listener(isOnline)` now and on each change. Returns the unsubscribe function. */
  watchConnection(listener) {
    const reportState = ({ isConnected }) => listener(isConnected !== false);
    getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },

  createSocket: (url) => new WebSocket(url),
};
