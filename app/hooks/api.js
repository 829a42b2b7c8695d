import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { fetchPage } from '../services/pages';
import { invalidateResource } from '../services/queryCache';

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.results);
}

/** A query over a `{ next, results }` list, whose `data` is the rows of every loaded page. */
export function usePagedQuery({ fetchFirstPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => (pageParam ? fetchPage(pageParam) : fetchFirstPage()),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: flattenPages,
    ...options,
  });
}

/** A mutation that refetches the `resources` (query key roots) after it succeeds or is refused. */
export function useApiMutation(sendRequest, resources = []) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(variables),
    onSettled: (_, error) => {
      if (error?.code === 'no_connection') return;
      resources.forEach((resource) => invalidateResource(queryClient, resource));
    },
  });
}
