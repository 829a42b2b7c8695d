import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { fetchPage } from '../services/pages';
import { invalidateResource } from '../services/queryCache';

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.results);
}

/** Returns the infinite query's options for a `usePagedQuery` or its prefetch. */
export function createPagedQueryOptions({ fetchFirstPage, ...options }) {
  return {
    queryFn: ({ pageParam }) => (pageParam ? fetchPage(pageParam) : fetchFirstPage()),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: flattenPages,
    ...options,
  };
}

/** A query over a `{ next, results }` list, whose `data` is the rows of every loaded page. */
export function usePagedQuery(options) {
  return useInfiniteQuery(createPagedQueryOptions(options));
}

/** A mutation that refetches the `resources` (query key roots) after it succeeds or is refused. */
export function useApiMutation(sendRequest, resources = [], { isBlocking = false } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(variables),
    onSettled: async (_, error) => {
      if (error?.code === 'no_connection') return;
      const refetches = resources.map((resource) => invalidateResource(queryClient, resource));
      if (isBlocking && !error) await refetches[0];
    },
  });
}

/**
 * A mutation that stays pending until the first of `resources` is refetched, so that on a slow
 * connection its screen does not offer the finished action again.
 */
export function useBlockingMutation(sendRequest, resources) {
  return useApiMutation(sendRequest, resources, { isBlocking: true });
}
