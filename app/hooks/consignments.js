import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import * as consignments from '../services/consignments';
import { useBlockingMutation, usePagedQuery } from './api';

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
  return useBlockingMutation(consignments.requestConsignment, CHANGED_RESOURCES);
}

export function useCancelConsignment() {
  return useBlockingMutation(consignments.cancelConsignment, CHANGED_RESOURCES);
}

export function useDecideConsignment() {
  return useBlockingMutation(consignments.decideConsignment, CHANGED_RESOURCES);
}

export function useMoveInShowroom() {
  return useBlockingMutation(consignments.moveInShowroom, ['consignments']);
}
