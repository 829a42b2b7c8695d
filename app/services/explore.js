import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PaginatedListingCardList']>} */
export function fetchListings(params) {
  return apiClient.get('/listings', { params });
}

/** @returns {Promise<Schemas['ListingDetail']>} */
export function fetchListingDetail(listingId) {
  return apiClient.get(`/listings/${encodeURIComponent(listingId)}`);
}
