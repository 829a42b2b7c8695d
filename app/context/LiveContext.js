import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { resolveServerUrl } from '../services/apiClient';
import { createLiveClient } from '../services/liveClient';
import { applyLiveEvent } from '../services/liveEvents';
import { useDevice } from './DeviceContext';
import { PROFILE_QUERY_KEY, useSession } from './SessionContext';

const TOKEN_REVOKED_CLOSE_CODE = 4401;

const LiveClientContext = createContext(null);
const IsLiveContext = createContext(false);

export function LiveProvider({ children }) {
  const { network } = useDevice();
  const { token } = useSession();
  const queryClient = useQueryClient();
  const [isLive, setIsLive] = useState(false);

  const client = useMemo(
    () =>
      createLiveClient({
        token,
        createSocket: () => network.createSocket(resolveServerUrl('/live').replace(/^http/, 'ws')),
        onEvent: (event) => applyLiveEvent(queryClient, event),
        onReady: ({ isReconnection }) => {
          setIsLive(true);
          if (isReconnection) queryClient.invalidateQueries();
        },
        onDisconnect: (closeCode) => {
          setIsLive(false);
          // The refetch gets the 401 that ends the session.
          if (closeCode === TOKEN_REVOKED_CLOSE_CODE) {
            queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
          }
        },
      }),
    [network, queryClient, token],
  );

  useEffect(() => {
    client.connect();
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') client.connect();
    });
    const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
      if (isOnline) client.connect();
      else setIsLive(false);
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      client.disconnect();
    };
  }, [client]);

  return (
    <LiveClientContext value={client}>
      <IsLiveContext value={isLive}>{children}</IsLiveContext>
    </LiveClientContext>
  );
}

export function useIsLive() {
  return use(IsLiveContext);
}

/** Keeps the bids, price and status of these listings current in every `listings` query. */
export function useLiveListings(listingIds) {
  const client = use(LiveClientContext);
  const joinedIds = listingIds.join();
  useEffect(() => {
    if (joinedIds) return client.watchListings(joinedIds.split(','));
  }, [client, joinedIds]);
}
