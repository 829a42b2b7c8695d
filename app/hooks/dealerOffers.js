import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import * as dealerOffers from '../services/dealerOffers';
import { useApiMutation, usePagedQuery } from './api';
import { DEAL_RESOURCES, useIntroductionMutation } from './introductions';

const RESOURCE = 'dealer-offers';

function getOptInQueryKey(listingId) {
  return [RESOURCE, 'opt-in', listingId];
}

export function useDealerOptIn(listingId) {
  return useQuery({
    queryKey: getOptInQueryKey(listingId),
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

/** Caches the response, so that the screen changes before the refetch ends. */
function useOptInMutation(sendRequest) {
  const queryClient = useQueryClient();
  return useApiMutation(
    async (listingId) => {
      queryClient.setQueryData(getOptInQueryKey(listingId), await sendRequest(listingId));
    },
    [RESOURCE, 'my-listings'],
  );
}

export function useEnableDealerOffers() {
  return useOptInMutation(dealerOffers.enableDealerOffers);
}

export function useDisableDealerOffers() {
  return useOptInMutation(dealerOffers.disableDealerOffers);
}

export function useChooseDealerOffer() {
  return useIntroductionMutation(dealerOffers.chooseOffer, [
    ...DEAL_RESOURCES,
    RESOURCE,
    'consignments',
  ]);
}

export function useSubmitDealerOffer() {
  return useApiMutation(dealerOffers.submitOffer, [RESOURCE]);
}

export function useWithdrawDealerOffer() {
  return useApiMutation(dealerOffers.withdrawOffer, [RESOURCE]);
}
