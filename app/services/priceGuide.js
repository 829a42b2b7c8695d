import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PriceGuide']>} */
export function fetchPriceGuide(params) {
  return apiClient.get('/price-reference', { params });
}
