import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { lookUpAccount } from '../services/reports';

function createLookupOptions(contact) {
  return queryOptions({
    queryKey: ['reports', 'account', contact],
    queryFn: () => lookUpAccount(contact),
  });
}

/**
 * `query` is the latest search's, or null before one. `searchAccount` rejects when the contact is
 * malformed, for the form to show; any other error stays in `query`.
 */
export function useAccountLookup() {
  const queryClient = useQueryClient();
  const [contact, setContact] = useState(null);
  const query = useQuery({ ...createLookupOptions(contact), enabled: contact !== null });

  async function searchAccount(nextContact) {
    setContact(nextContact);
    try {
      await queryClient.fetchQuery({ ...createLookupOptions(nextContact), staleTime: 0 });
    } catch (error) {
      if (error.code !== 'invalid_contact') return;
      setContact((latestContact) => (latestContact === nextContact ? null : latestContact));
      throw error;
    }
  }

  return { query: contact === null ? null : query, searchAccount };
}
