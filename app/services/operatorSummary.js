import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['OperatorSummary']>} */
export function fetchOperatorSummary() {
  return apiClient.get('/operator/summary');
}
