import { useQuery } from '@tanstack/react-query';

import * as dealerOffers from '../services/dealerOffers';
import { useApiMutation, usePagedQuery } from './api';

const RESOURCE = 'dealer-offers';

export function useDealerOptIn(listingId) {
  return useQuery({
    queryKey: [RESOURCE, 'opt-in', listingId],
    queryFn: () => dealerOffers.fetchOptIn(listingId),
  });
}

export function useReceivedDealerOffers(listingId) {
  return usePagedQuery({
    queryKey: [RESOURCE, 'received', listingId],
    fetchFirstPage: () => dealerOffers.fetchReceivedOffers(listingId),
  });
}

export function useDealerListings(params) {
  return usePagedQuery({
    queryKey: [RESOURCE, 'listings', params],
    fetchFirstPage: () => dealerOffers.fetchDealerListings(params),
  });
}

export function useFirmOffers(status) {
  return usePagedQuery({
    queryKey: [RESOURCE, 'firm', status],
    fetchFirstPage: () => dealerOffers.fetchFirmOffers(status),
  });
}

export function useEnableDealerOffers() {
  return useApiMutation(dealerOffers.enableDealerOffers, [RESOURCE, 'my-listings']);
}

export function useDisableDealerOffers() {
  return useApiMutation(dealerOffers.disableDealerOffers, [RESOURCE, 'my-listings']);
}

export function useChooseDealerOffer() {
  const resources = [RESOURCE, 'my-listings', 'listings', 'bids', 'introductions', 'consignments'];
  return useApiMutation(dealerOffers.chooseOffer, resources);
}

export function useSubmitDealerOffer() {
  return useApiMutation(dealerOffers.submitOffer, [RESOURCE]);
}

export function useWithdrawDealerOffer() {
  return useApiMutation(dealerOffers.withdrawOffer, [RESOURCE]);
}
