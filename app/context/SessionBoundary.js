import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import once from 'lodash/once';
import { useEffect, useState } from 'react';

import { setCredentials } from '../services/apiClient';
import { createPrivateStorage } from '../services/privateStorage';
import { createPersistOptions, createQueryClient } from '../services/queryCache';
import { useDevice } from './DeviceContext';
import { SessionProvider, USER_STORAGE_KEY } from './SessionContext';

/**
 * Owns everything that belongs to one user: storage, query cache and the mounted screens.
 * Ending the session discards all three, so the next user sees nothing of the last.
 */
export function SessionBoundary({ children }) {
  const device = useDevice();
  const [scope, setScope] = useState(null);

  useEffect(() => {
    async function openScope() {
      const storage = createPrivateStorage();
      const queryClient = createQueryClient();

      // Deleting the account ends the session twice: by its response and by the socket's 401.
      const endSession = once(async () => {
        setCredentials(null);
        setScope(null);
        await erasePrivateData(device, storage);
        queryClient.clear();
        await openScope();
      });

      const restoredSession = await restoreSession(device, storage);
      setCredentials(restoredSession && { token: restoredSession.token, onRevoked: endSession });
      const persistOptions = createPersistOptions(storage);
      setScope({ storage, queryClient, persistOptions, restoredSession, endSession });
    }
    openScope();
  }, [device]);

  if (!scope) return null;
  const { queryClient, persistOptions, ...sessionProps } = scope;
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <SessionProvider {...sessionProps}>{children}</SessionProvider>
    </PersistQueryClientProvider>
  );
}

async function restoreSession(device, storage) {
  const [token, user] = await Promise.all([
    device.tokenStore.getToken(),
    storage.getItem(USER_STORAGE_KEY),
  ]);
  if (token && user) return { token, user };
  // Half a session is left by an uninstall, which the iOS keychain outlives, or by a restore.
  if (token || user) await erasePrivateData(device, createPrivateStorage());
  return null;
}

/** Every adapter that keeps user data has `erasePrivateData`. */
function erasePrivateData(device, storage) {
  const adapterErasures = Object.values(device).map(async (adapter) =>
    adapter.erasePrivateData?.(),
  );
  return Promise.allSettled([storage.erase(), ...adapterErasures]);
}
