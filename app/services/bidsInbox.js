import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PaginatedBidList']>} */
export function fetchInboxBids(listingId) {
  return apiClient.get(`/listings/${listingId}/bids`);
}

/** @returns {Promise<Schemas['Introduction']>} */
export function acceptBid(bidId) {
  return apiClient.post(`/bids/${bidId}/accept`);
}

export function declineBid(bidId) {
  return apiClient.post(`/bids/${bidId}/decline`);
}
