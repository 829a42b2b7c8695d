import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
// Android reads at most 2 MB from one AsyncStorage key.
const MAX_PERSISTED_QUERY_COUNT = 80;
const MAX_PERSISTED_PAGE_COUNT = 3;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 15_000,
        gcTime: CACHE_LIFETIME_MS,
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
      },
      // The default mode would queue a mutation while offline.
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: CACHE_LIFETIME_MS } },
    },
  });
}

/** Refetches the queries whose key starts with `resource`, or whose `meta.resources` names it. */
export function invalidateResource(queryClient, resource) {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey, meta }) => [queryKey[0], ...(meta?.resources ?? [])].includes(resource),
  });
}

/** Persists the queries that set `meta: { persist: true }`, also after a failed refetch. */
export function createPersistOptions(storage) {
  return {
    maxAge: CACHE_LIFETIME_MS,
    persister: createAsyncStoragePersister({
      storage,
      key: 'queries',
      serialize: trimPersistedClient,
      deserialize: (persistedClient) => persistedClient,
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.persist && query.state.data !== undefined,
    },
  };
}

function trimPersistedClient(persistedClient) {
  const getUpdateTime = (query) => (query.meta.isPinned ? Date.now() : query.state.dataUpdatedAt);
  const queries = [...persistedClient.clientState.queries]
    .sort((first, second) => getUpdateTime(second) - getUpdateTime(first))
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map(({ state, ...query }) => ({
      ...query,
      state: { ...state, status: 'success', error: null, data: trimPages(state.data) },
    }));
  return { ...persistedClient, clientState: { mutations: [], queries } };
}

function trimPages(data) {
  if (!data?.pages) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}
