import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PaginatedQuestionList']>} */
export function fetchQuestions(listingId) {
  return apiClient.get(`/listings/${listingId}/questions`);
}

export function askQuestion({ listingId, text }) {
  return apiClient.post(`/listings/${listingId}/questions`, { text });
}

export function answerQuestion({ questionId, answer }) {
  return apiClient.put(`/questions/${questionId}/answer`, { answer });
}
