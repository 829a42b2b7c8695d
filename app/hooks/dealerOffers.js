import { keepPreviousData, useQuery } from '@tanstack/react-query';

import * as dealerOffers from '../services/dealerOffers';
import { useBlockingMutation, usePagedQuery } from './api';
import { DEAL_RESOURCES, useIntroductionMutation } from './introductions';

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
    placeholderData: keepPreviousData,
  });
}

export function useFirmOffers(status) {
  return usePagedQuery({
    queryKey: [RESOURCE, 'firm', status],
    fetchFirstPage: () => dealerOffers.fetchFirmOffers(status),
  });
}

export function useEnableDealerOffers() {
  return useBlockingMutation(dealerOffers.enableDealerOffers, [RESOURCE, 'my-listings']);
}

export function useDisableDealerOffers() {
  return useBlockingMutation(dealerOffers.disableDealerOffers, [RESOURCE, 'my-listings']);
}

export function useChooseDealerOffer() {
  return useIntroductionMutation(dealerOffers.chooseOffer, [
    ...DEAL_RESOURCES,
    RESOURCE,
    'consignments',
  ]);
}

export function useSubmitDealerOffer() {
  return useBlockingMutation(dealerOffers.submitOffer, [RESOURCE]);
}

export function useWithdrawDealerOffer() {
  return useBlockingMutation(dealerOffers.withdrawOffer, [RESOURCE]);
}
