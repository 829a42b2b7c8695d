import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

const DECISION_PATHS = { dismiss: 'dismiss', takeDown: 'take-down', suspend: 'suspend-seller' };

export function reportListing({ listingId, category, details }) {
  return apiClient.post(`/listings/${listingId}/reports`, { category, details });
}

export function claimPlate({ plate, details }) {
  return apiClient.post('/plate-claims', { plate, details });
}

/** @returns {Promise<Schemas['PaginatedReportList']>} */
export function fetchReports({ isResolved }) {
  return apiClient.get('/operator/reports', { params: { is_resolved: isResolved } });
}

/** @returns {Promise<Schemas['ReportDetail']>} */
export function fetchReport(reportId) {
  return apiClient.get(`/operator/reports/${reportId}`);
}

/** @returns {Promise<Schemas['ReportDetail']>} */
export function decideReport({ reportId, decision, reason }) {
  return apiClient.post(`/operator/reports/${reportId}/${DECISION_PATHS[decision]}`, { reason });
}

/** @returns {Promise<Schemas['PaginatedOperatorAccountList']>} */
export function fetchSuspendedUsers() {
  return apiClient.get('/operator/suspensions');
}

/** @returns {Promise<Schemas['AccountLookup']>} */
export function lookUpAccount(contact) {
  return apiClient.post('/operator/account-lookup', { contact });
}

export function suspendAccount({ userId, reason }) {
  return apiClient.put(`/operator/suspensions/${userId}`, { reason });
}

export function liftSuspension(userId) {
  return apiClient.delete(`/operator/suspensions/${userId}`);
}
