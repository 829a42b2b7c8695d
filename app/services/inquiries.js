import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Inquiry']>} */
export function createInquiry({ listingId, message }) {
  return apiClient.post(`/listings/${listingId}/inquiries`, { message });
}

/** @returns {Promise<Schemas['PaginatedInquiryList']>} */
export function fetchOwnInquiries() {
  return apiClient.get('/me/inquiries');
}

/** @returns {Promise<Schemas['PaginatedOperatorInquiryList']>} */
export function fetchOperatorInquiries({ isAnswered }) {
  return apiClient.get('/operator/inquiries', { params: { is_answered: isAnswered } });
}

/** @returns {Promise<Schemas['OperatorInquiry']>} */
export function answerInquiry({ inquiryId, answer }) {
  return apiClient.post(`/operator/inquiries/${inquiryId}/answer`, { answer });
}
