import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import * as consignments from '../services/consignments';
import { useApiMutation, usePagedQuery } from './api';

const CHANGED_RESOURCES = ['consignments', 'my-listings', 'listings', 'dealer-offers'];
// The server sends no live event to a visitor of the showroom.
const SHOWROOM_REFETCH_INTERVAL_MS = 30_000;

/** Refetches while its screen is focused, and on returning to it. */
export function useShowroom() {
  return usePagedQuery({
    queryKey: ['consignments', 'showroom'],
    fetchFirstPage: consignments.fetchShowroom,
    subscribed: useIsFocused(),
    refetchInterval: SHOWROOM_REFETCH_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function useConsignmentOverview(listingId) {
  return useQuery({
    queryKey: ['consignments', 'overview', listingId],
    queryFn: () => consignments.fetchConsignmentOverview(listingId),
  });
}

export function useOperatorConsignments(status) {
  return usePagedQuery({
    queryKey: ['consignments', 'operator', status],
    fetchFirstPage: () => consignments.fetchOperatorConsignments(status),
  });
}

export function useRequestConsignment() {
  return useApiMutation(consignments.requestConsignment, CHANGED_RESOURCES);
}

export function useCancelConsignment() {
  return useApiMutation(consignments.cancelConsignment, CHANGED_RESOURCES);
}

export function useDecideConsignment() {
  return useApiMutation(consignments.decideConsignment, CHANGED_RESOURCES);
}

/** Stays pending until the list is refetched, so that no second move starts from a stale index. */
export function useMoveInShowroom() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (move) => consignments.moveInShowroom(move),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['consignments'] }),
  });
}
