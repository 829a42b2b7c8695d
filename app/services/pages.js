import { apiClient } from './apiClient';

/** Fetches the page at a list's `next` URL. */
export function fetchPage(url) {
  return apiClient.get(url);
}
