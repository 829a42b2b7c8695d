/** @typedef {import('./schema').components['schemas']} Schemas */
import { apiClient } from './apiClient';
import { fetchPage } from './pages';

const TRANSFER_TIMEOUT_MS = 120_000;

/**
 * Reads every page: an account has at most 200 sets, and the history needs all of them to tell
 * which sets on this phone are backed up.
 * @returns {Promise<Schemas['DocumentSet'][]>}
 */
export async function fetchDocumentSets(url = '/documents') {
  const { results, next } = await fetchPage(url);
  return next ? [...results, ...(await fetchDocumentSets(next))] : results;
}

/**
 * `fileParts` maps each document kind to its PDF.
 * @returns {Promise<Schemas['DocumentSet']>}
 */
export function uploadDocumentSet({ id, generated_at, details }, fileParts) {
  const parts = { id, generated_at, details: JSON.stringify(details), ...fileParts };
  const body = new FormData();
  Object.entries(parts).forEach(([name, part]) => body.append(name, part));
  return apiClient.post('/documents', body, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

/** @returns {Promise<ArrayBuffer>} */
export function downloadDocument(documentSetId, kind) {
  return apiClient.get(`/documents/${documentSetId}/files/${kind}`, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

export function deleteDocumentSet(documentSetId) {
  return apiClient.delete(`/documents/${documentSetId}`);
}
