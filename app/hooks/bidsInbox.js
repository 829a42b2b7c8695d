import { acceptBid, declineBid, fetchInboxBids } from '../services/bidsInbox';
import { useBlockingMutation, usePagedQuery } from './api';
import { DEAL_RESOURCES, useIntroductionMutation } from './introductions';

export function useInboxBids(listingId) {
  return usePagedQuery({
    queryKey: ['bids', 'inbox', listingId],
    fetchFirstPage: () => fetchInboxBids(listingId),
  });
}

export function useAcceptBid() {
  return useIntroductionMutation(acceptBid, DEAL_RESOURCES);
}

export function useDeclineBid() {
  return useBlockingMutation(declineBid, ['bids', 'my-listings', 'listings']);
}
