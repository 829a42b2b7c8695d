import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DealerOptIn']>} */
export function fetchOptIn(listingId) {
  return apiClient.get(`/listings/${listingId}/dealer-opt-in`);
}

/** @returns {Promise<Schemas['DealerOptIn']>} */
export function enableDealerOffers(listingId) {
  return apiClient.put(`/listings/${listingId}/dealer-opt-in`);
}

/** @returns {Promise<Schemas['DealerOptIn']>} */
export function disableDealerOffers(listingId) {
  return apiClient.delete(`/listings/${listingId}/dealer-opt-in`);
}

/** @returns {Promise<Schemas['PaginatedReceivedDealerOfferList']>} */
export function fetchReceivedOffers(listingId) {
  return apiClient.get(`/listings/${listingId}/dealer-offers`);
}

/** @returns {Promise<Schemas['Introduction']>} */
export function chooseOffer(offerId) {
  return apiClient.post(`/dealer-offers/${offerId}/choose`);
}

/** @returns {Promise<Schemas['PaginatedDealerListingList']>} */
export function fetchDealerListings(params) {
  return apiClient.get('/dealer/listings', { params });
}

/** @returns {Promise<Schemas['PaginatedOpenListingList']>} */
export function fetchOpenListings(listingIds) {
  return apiClient.get('/dealer/open-listings', {
    params: { id: listingIds },
    paramsSerializer: { indexes: null },
  });
}

/** @returns {Promise<Schemas['PaginatedFirmOfferList']>} */
export function fetchFirmOffers(status) {
  return apiClient.get('/dealer/offers', { params: { status } });
}

/** @returns {Promise<Schemas['DealerOffer']>} */
export function submitOffer({ listingId, amount, validUntil }) {
  const body = { amount, valid_until: validUntil };
  return apiClient.post(`/listings/${listingId}/dealer-offers`, body);
}

/** @returns {Promise<Schemas['DealerOffer']>} */
export function withdrawOffer(offerId) {
  return apiClient.post(`/dealer-offers/${offerId}/withdraw`);
}
