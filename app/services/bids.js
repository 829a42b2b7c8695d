import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PaginatedOwnBidList']>} */
export function fetchOwnBids() {
  return apiClient.get('/me/bids');
}

/** @returns {Promise<Schemas['OwnBid']>} */
export function placeBid({ listingId, amount }) {
  return apiClient.post(`/listings/${listingId}/bids`, { amount });
}

/** @returns {Promise<Schemas['OwnBid']>} */
export function withdrawBid(bidId) {
  return apiClient.post(`/bids/${bidId}/withdraw`);
}
