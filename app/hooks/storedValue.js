import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useSession } from '../context/SessionContext';

/** A JSON value in the user's private device storage. `value` is null until one is saved. */
export function useStoredValue(key) {
  const { storage } = useSession();
  const queryClient = useQueryClient();
  const { data = null, isPending } = useQuery({
    queryKey: ['stored', key],
    queryFn: () => storage.getItem(key),
    staleTime: 'static',
  });

  const saveValue = useCallback(
    async (value) => {
      await storage.setItem(key, value);
      queryClient.setQueryData(['stored', key], value);
    },
    [key, queryClient, storage],
  );

  return { value: data, isLoading: isPending, saveValue };
}
