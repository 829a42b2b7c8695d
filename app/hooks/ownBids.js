import { fetchOwnBids, placeBid, withdrawBid } from '../services/bids';
import { useApiMutation, usePagedQuery } from './api';

const BID_RESOURCES = ['bids', 'listings'];

export function useOwnBids() {
  return usePagedQuery({
    queryKey: ['bids', 'own'],
    fetchFirstPage: fetchOwnBids,
    meta: { persist: true },
  });
}

export function usePlaceBid() {
  return useApiMutation(placeBid, BID_RESOURCES);
}

export function useWithdrawBid() {
  return useApiMutation(withdrawBid, BID_RESOURCES);
}
