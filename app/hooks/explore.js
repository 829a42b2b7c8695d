import { useIsRestoring, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useLiveListings } from '../context/LiveContext';
import { fetchListingDetail, fetchListings } from '../services/explore';
import { createPagedQueryOptions, usePagedQuery } from './api';

const LIVE_BLOCK_SIZE = 20;

function createExploreQuery(params) {
  return {
    queryKey: ['listings', 'explore', params],
    fetchFirstPage: () => fetchListings(params),
    meta: { persist: true, isPinned: Object.keys(params).length === 0 },
  };
}

export function useExploreListings(params) {
  return usePagedQuery(createExploreQuery(params));
}

/** Requests the unfiltered Explore list once the stored cache is restored. */
export function usePrefetchExplore() {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  useEffect(() => {
    if (isRestoring) return;
    queryClient.prefetchInfiniteQuery(createPagedQueryOptions(createExploreQuery({})));
  }, [isRestoring, queryClient]);
}

export function useListingDetail(listingId) {
  useLiveListings([listingId]);
  return useQuery({
    queryKey: ['listings', 'detail', listingId],
    queryFn: () => fetchListingDetail(listingId),
    meta: { persist: true },
  });
}

/** Returns the listing's card from any loaded Explore page, or undefined. */
export function useCachedListingCard(listingId) {
  return useQueryClient()
    .getQueriesData({ queryKey: ['listings', 'explore'] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.results)
    .find((card) => card.id === listingId);
}

/**
 * Watches the block of `listings` in view and the block on each side, so that the subscription
 * changes once a block and not at every scrolled card. Returns the list's `onViewableItemsChanged`.
 */
export function useLiveListingWindow(listings = []) {
  const [blockIndex, setBlockIndex] = useState(0);
  const startIndex = Math.max(0, blockIndex - 1) * LIVE_BLOCK_SIZE;
  useLiveListings(listings.slice(startIndex, startIndex + 3 * LIVE_BLOCK_SIZE).map(({ id }) => id));

  return useCallback(({ viewableItems }) => {
    setBlockIndex(Math.floor((viewableItems[0]?.index ?? 0) / LIVE_BLOCK_SIZE));
  }, []);
}
