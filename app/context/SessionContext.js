import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchProfile, updateLanguage } from '../services/account';
import { setCredentials } from '../services/apiClient';
import { useDevice } from './DeviceContext';

export const USER_STORAGE_KEY = 'user';
export const PROFILE_QUERY_KEY = ['me'];

const SessionContext = createContext(null);

/** Returns `{ user, token, storage, startSession, endSession }`; `user` is null for a guest. */
export function useSession() {
  return use(SessionContext);
}

export function SessionProvider({ restoredSession, storage, endSession, children }) {
  const { tokenStore } = useDevice();
  const { i18n } = useTranslation();
  const queryClient = useQueryClient();
  const [token, setToken] = useState(restoredSession?.token ?? null);

  const { data: user = null } = useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: fetchProfile,
    enabled: token !== null,
    initialData: restoredSession?.user,
    initialDataUpdatedAt: 0,
  });

  useEffect(() => {
    if (user) storage.setItem(USER_STORAGE_KEY, user);
  }, [storage, user]);

  // Notifications are written in the account's language. A failed update runs again next start.
  const accountLanguage = user?.language;
  useEffect(() => {
    if (!accountLanguage || accountLanguage === i18n.language) return;
    updateLanguage(i18n.language).then(
      () => queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }),
      () => {},
    );
  }, [accountLanguage, i18n.language, queryClient]);

  const session = useMemo(() => {
    async function startSession(newSession) {
      await tokenStore.setToken(newSession.token);
      setCredentials({ token: newSession.token, onRevoked: endSession });
      // A resumed action needs the member's view of the screen, such as `is_owner`.
      await queryClient.invalidateQueries();
      queryClient.setQueryData(PROFILE_QUERY_KEY, newSession.user);
      setToken(newSession.token);
    }
    return { user, token, storage, startSession, endSession };
  }, [user, token, storage, endSession, tokenStore, queryClient]);

  return <SessionContext value={session}>{children}</SessionContext>;
}
