import { randomUUID } from 'node:crypto';

import { callApi } from './api';

/** Appends a random suffix, to tell a test's row from those of parallel tests. */
export function makeUnique(text) {
  return `${text} ${randomUUID().slice(0, 4).toUpperCase()}`;
}

/** Returns the first row of the operator's list at `path` that `isMatch` accepts. */
export async function findOperatorRow(operator, path, isMatch) {
  const { results, next } = await callApi('GET', path, { session: operator });
  const row = results.find(isMatch);
  if (row || !next) return row;
  const { pathname, search } = new URL(next);
  return findOperatorRow(operator, pathname + search, isMatch);
}

export function findReport(operator, listing) {
  return findOperatorRow(operator, '/operator/reports', (row) => row.listing.id === listing.id);
}

export function reportListing(session, listing, details) {
  const body = { category: 'fraud', details };
  return callApi('POST', `/listings/${listing.id}/reports`, { session, body });
}
