import { CONSENT_VERSION } from '../domain/credit';
import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Lender'][]>} */
export async function fetchLenders() {
  const { results } = await apiClient.get('/credit/lenders');
  return results;
}

/** @returns {Promise<Schemas['PaginatedCreditApplicationList']>} */
export function fetchApplications() {
  return apiClient.get('/credit/applications');
}

/** @returns {Promise<Schemas['CreditApplication']>} */
export function fetchApplication(applicationId) {
  return apiClient.get(`/credit/applications/${applicationId}`);
}

/**
 * `lenders` are those that the consent text named.
 * @returns {Promise<Schemas['CreditApplication']>}
 */
export function submitApplication({ application, lenders }) {
  return apiClient.post('/credit/applications', {
    ...application,
    consent_version: CONSENT_VERSION,
    lender_ids: lenders.map((lender) => lender.id),
  });
}

export function cancelApplication(applicationId) {
  return apiClient.post(`/credit/applications/${applicationId}/cancel`);
}

export function replyToLender({ responseId, text }) {
  return apiClient.post(`/lender-responses/${responseId}/reply`, { text });
}

export function chooseApproval(responseId) {
  return apiClient.post(`/lender-responses/${responseId}/choose`);
}

/** @returns {Promise<Schemas['PaginatedAdvisorQueueRowList']>} */
export function fetchAdvisorQueue(filters) {
  return apiClient.get('/advisor/lender-responses', { params: filters });
}

/** @returns {Promise<Schemas['AdvisorQueueCounts']>} */
export function fetchAdvisorQueueCounts() {
  return apiClient.get('/advisor/lender-responses/counts');
}

/** @returns {Promise<Schemas['AdvisorResponse']>} */
export function fetchAdvisorResponse(responseId) {
  return apiClient.get(`/lender-responses/${responseId}`);
}

/** @returns {Promise<Schemas['AdvisorResponse']>} */
export function answerApplication({ responseId, ...answer }) {
  return apiClient.put(`/lender-responses/${responseId}`, answer);
}

/** @returns {Promise<Schemas['PaginatedLenderDeliveryList']>} */
export function fetchLenderDeliveries() {
  return apiClient.get('/operator/lender-deliveries');
}
