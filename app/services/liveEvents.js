import { invalidateResource } from './queryCache';

/** Merges `changes` into the row `id` of every cached list and detail under `resource`. */
export function patchCachedRow(queryClient, { resource, id, changes }) {
  const patchRow = (row) => (row?.id === id ? { ...row, ...changes } : row);
  const patchPage = (page) => ({ ...page, results: page.results.map(patchRow) });

  for (const query of queryClient.getQueryCache().findAll({ queryKey: [resource] })) {
    const { data } = query.state;
    const patchedData = data?.pages
      ? { ...data, pages: data.pages.map(patchPage) }
      : patchRow(data);
    // `setQueryData` would also reset the query's age, error and invalidation.
    query.setState({ data: patchedData });
  }
}

/** Applies a live event to the cache: a listing's changes in place, anything else by refetch. */
export function applyLiveEvent(queryClient, { resource, id, changes }) {
  if (!changes) {
    invalidateResource(queryClient, resource);
    return;
  }
  // The event lacks what the server derives from the price and the status.
  const outdatedDetails = queryClient
    .getQueriesData({ queryKey: [resource] })
    .filter(
      ([, data]) =>
        data?.id === id &&
        (data.asking_price !== changes.asking_price || data.status !== changes.status),
    );
  patchCachedRow(queryClient, { resource, id, changes });
  outdatedDetails.forEach(([queryKey]) => queryClient.invalidateQueries({ queryKey, exact: true }));
}
