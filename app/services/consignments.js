import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PaginatedShowroomEntryList']>} */
export function fetchShowroom() {
  return apiClient.get('/showroom');
}

/** @returns {Promise<Schemas['ConsignmentOverview']>} */
export function fetchConsignmentOverview(listingId) {
  return apiClient.get(`/listings/${listingId}/consignment`);
}

/** @returns {Promise<Schemas['Consignment']>} */
export function requestConsignment(listingId) {
  return apiClient.post(`/listings/${listingId}/consignment`);
}

/** @returns {Promise<Schemas['Consignment']>} */
export function cancelConsignment(consignmentId) {
  return apiClient.post(`/consignments/${consignmentId}/cancel`);
}

/** @returns {Promise<Schemas['PaginatedOperatorConsignmentList']>} */
export function fetchOperatorConsignments(status) {
  return apiClient.get('/operator/consignments', { params: { status } });
}

/**
 * `decision` is "approve", "reject" or "remove" (with `note`), or "close" (with `sale_price`).
 * @returns {Promise<Schemas['Consignment']>}
 */
export function decideConsignment({ consignmentId, decision, ...body }) {
  return apiClient.post(`/operator/consignments/${consignmentId}/${decision}`, body);
}

export function moveInShowroom({ consignmentId, index }) {
  return apiClient.put(`/operator/consignments/${consignmentId}/position`, { index });
}
