import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PaginatedListingCardList']>} */
export function fetchFavourites() {
  return apiClient.get('/me/favourites');
}

export function setFavourite({ listingId, isFavourite }) {
  const url = `/me/favourites/${listingId}`;
  return isFavourite ? apiClient.put(url) : apiClient.delete(url);
}
