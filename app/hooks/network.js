import { onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

export function useNetworkMonitor(network) {
  useEffect(() => onlineManager.setEventListener(network.watchConnection), [network]);
}

export function useIsOffline() {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}
