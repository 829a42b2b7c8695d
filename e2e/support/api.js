import { randomInt, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LOGINS } from '../../dev/logins';
import { apiUrl } from './stack';

export const PHOTO_PATH = path.join(__dirname, '../../assets/icon.png');

/** Calls the real API, as `session` if given, and returns the JSON body. */
export async function callApi(method, url, { session, body } = {}) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(apiUrl + url, {
    method,
    headers: {
      ...(session && { Authorization: `Bearer ${session.token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

export function createEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export function createPlate() {
  const letters = Array.from({ length: 3 }, () => String.fromCharCode(65 + randomInt(26)));
  return `${letters.join('')}${randomInt(100, 1000)}`;
}

/** Creates a user with a complete profile. Takes `full_name`, `phone`, `role`, `partner_name`. */
export function createSession(profile = {}) {
  return callApi('POST', '/dev/sessions', { body: { contact: createEmail(), ...profile } });
}

/** Signs in as the seeded "seller", "buyer", "dealer", "advisor" or "operator". */
export function createSeededSession(login) {
  return createSession({ contact: LOGINS[login].contact });
}

export async function fetchMessages(recipient) {
  return (await callApi('GET', `/dev/messages?recipient=${encodeURIComponent(recipient)}`)).results;
}

async function findCatalogRow(url, name) {
  const { results } = await callApi('GET', url);
  return results.find((row) => row.name === name);
}

/** Publishes a Nissan Kicks at 40,000,000. `fields` overrides the body of POST /listings. */
export async function createListing(session, { make = 'Nissan', model = 'Kicks', ...fields } = {}) {
  const makeRow = await findCatalogRow('/catalog/makes', make);
  const modelRow = await findCatalogRow(`/catalog/models?make_id=${makeRow.id}`, model);
  const form = new FormData();
  form.append('file', new Blob([readFileSync(PHOTO_PATH)]), 'photo.png');
  const photo = await callApi('POST', '/photos', { session, body: form });
  const body = {
    plate: createPlate(),
    model_id: modelRow.id,
    year: 2021,
    km: 48_300,
    owner_count: 1,
    accident_count: 0,
    fuel: 'gasoline',
    transmission: 'automatic',
    city_id: session.user.city.id,
    description: 'Mantenimientos al día.',
    photo_ids: [photo.id],
    asking_price: 40_000_000,
    price_band: 'custom',
    ...fields,
  };
  return callApi('POST', '/listings', { session, body });
}

export function placeBid(session, listing, amount) {
  return callApi('POST', `/listings/${listing.id}/bids`, { session, body: { amount } });
}
