import { keepPreviousData, useQueries, useQuery } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';

import { useSession } from '../context/SessionContext';
import * as dealerOffers from '../services/dealerOffers';
import { useBlockingMutation, usePagedQuery } from './api';
import { DEAL_RESOURCES, useIntroductionMutation } from './introductions';

const RESOURCE = 'dealer-offers';
// A list's page size, so that loading the next page repeats no request.
const LISTING_BATCH_SIZE = 20;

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

/**
 * `openListings[id]` is `{ id, firm_offer }` for each of `listingIds` on which the user's firm can
 * offer. It is empty, with no request, for anyone but a dealer.
 */
export function useOpenListings(listingIds) {
  const isDealer = useSession().user?.role === 'dealer';
  return useQueries({
    queries: chunk(isDealer ? listingIds : [], LISTING_BATCH_SIZE).map((batchIds) => ({
      queryKey: [RESOURCE, 'open-listings', batchIds],
      queryFn: () => dealerOffers.fetchOpenListings(batchIds),
    })),
    combine: (queries) => ({
      openListings: keyBy(
        queries.flatMap(({ data }) => data?.results ?? []),
        'id',
      ),
      isLoading: queries.some((query) => query.isLoading),
      refetch: () => Promise.all(queries.map((query) => query.refetch())),
    }),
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
