import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

const UPLOAD_TIMEOUT_MS = 120_000;

/** @returns {Promise<Schemas['PaginatedOwnListingList']>} */
export function fetchMyListings() {
  return apiClient.get('/me/listings');
}

/** @returns {Promise<Schemas['OwnListingDetail']>} */
export function fetchMyListing(listingId) {
  return apiClient.get(`/me/listings/${listingId}`);
}

/** @returns {Promise<Schemas['PlateAvailability']>} */
export function fetchPlateAvailability(plate) {
  return apiClient.get('/plate-availability', { params: { plate } });
}

/** @returns {Promise<Schemas['OwnListingDetail']>} */
export function createListing(body) {
  return apiClient.post('/listings', body);
}

/** @returns {Promise<Schemas['OwnListingDetail']>} */
export function updateListing(listingId, body) {
  return apiClient.put(`/me/listings/${listingId}`, body);
}

/** @returns {Promise<Schemas['OwnListingDetail']>} */
export function setListingPaused({ listingId, isPaused }) {
  return apiClient.post(`/me/listings/${listingId}/${isPaused ? 'pause' : 'resume'}`);
}

export function deleteListing(listingId) {
  return apiClient.delete(`/me/listings/${listingId}`);
}

/** @returns {Promise<Schemas['Photo']>} */
export function uploadPhoto(file, { signal, onProgress }) {
  const body = new FormData();
  body.append('file', file);
  return apiClient.postForm('/photos', body, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
