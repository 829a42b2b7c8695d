import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PaginatedIntroductionList']>} */
export function fetchIntroductions() {
  return apiClient.get('/introductions');
}

/** @returns {Promise<Schemas['PaginatedIntroductionList']>} */
export function fetchOperatorIntroductions(status) {
  return apiClient.get('/operator/introductions', { params: { status } });
}

/** @returns {Promise<Schemas['Introduction']>} */
export function fetchIntroduction(introductionId) {
  return apiClient.get(`/introductions/${introductionId}`);
}

/** `action` is "contacted", "close" or "fail". */
export function changeIntroductionStatus(introductionId, action) {
  return apiClient.post(`/introductions/${introductionId}/${action}`);
}

export function setIdNumberSharing(introductionId, isShared) {
  return apiClient.put(`/introductions/${introductionId}/id-number-sharing`, {
    is_shared: isShared,
  });
}

export function setStepCompletion(introductionId, { step, isCompleted }) {
  return apiClient.post(`/introductions/${introductionId}/checklist`, {
    step,
    is_completed: isCompleted,
  });
}

export function reopenListing(listingId) {
  return apiClient.post(`/listings/${listingId}/reopen`);
}
