/** Applies a live event to the cache: a listing's changes in place, anything else by refetch. */
export function applyLiveEvent(queryClient, { resource, id, changes }) {
  if (!changes) {
    queryClient.invalidateQueries({ queryKey: [resource] });
    return;
  }
  const patchRow = (row) => (row?.id === id ? { ...row, ...changes } : row);
  const patchPage = (page) => ({ ...page, results: page.results.map(patchRow) });

  for (const query of queryClient.getQueryCache().findAll({ queryKey: [resource] })) {
    const { data, dataUpdatedAt } = query.state;
    const patchedData = data?.pages
      ? { ...data, pages: data.pages.map(patchPage) }
      : patchRow(data);
    queryClient.setQueryData(query.queryKey, patchedData, { updatedAt: dataUpdatedAt });

    // The event lacks what the server derives from the price and the status.
    const isDetail = data?.id === id;
    if (
      isDetail &&
      (data.asking_price !== changes.asking_price || data.status !== changes.status)
    ) {
      queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }
  }
}
