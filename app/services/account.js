import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Config']>} */
export function fetchConfig() {
  return apiClient.get('/config');
}

export function requestCode({ contact, language }) {
  return apiClient.post('/auth/request', { contact, language });
}

/** @returns {Promise<Schemas['Session']>} */
export function verifyCode({ contact, code }) {
  return apiClient.post('/auth/verify', { contact, code });
}

export function revokeToken() {
  return apiClient.post('/auth/sign-out');
}

/** @returns {Promise<Schemas['User']>} */
export function fetchProfile() {
  return apiClient.get('/me');
}

/** @returns {Promise<Schemas['User']>} */
export function updateProfile({ city, ...profile }) {
  return apiClient.put('/me', { ...profile, city_id: city.id });
}

export function updateLanguage(language) {
  return apiClient.put('/me/language', { language });
}

/** @returns {Promise<Schemas['User']>} */
export function linkContact({ contact, code }) {
  return apiClient.post('/me/contacts', { contact, code });
}

export function deleteAccount() {
  return apiClient.delete('/me');
}
