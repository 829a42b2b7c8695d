import MockAdapter from 'axios-mock-adapter';

import { apiClient, setServerUrl } from '../../app/services/apiClient';

setServerUrl('https://api.test');

/** The mocked API. An unmocked call is a 404. */
export const server = new MockAdapter(apiClient);

afterEach(() => server.reset());

export function createPage(results, next = null) {
  return { next, results };
}

export function createErrorBody(code, attr = null) {
  return { type: 'client_error', errors: [{ code, detail: `Detail of ${code}.`, attr }] };
}

/** Returns the JSON bodies that were sent to `url` with `method`. */
export function getRequestBodies(method, url) {
  return server.history[method]
    .filter((request) => request.url === url)
    .map((request) => (request.data ? JSON.parse(request.data) : null));
}

export function createUser(fields = {}) {
  return {
    id: 'user-1',
    role: 'user',
    partner: null,
    email: 'laura@example.com',
    phone: '+573000000001',
    unverified_phone: '',
    full_name: 'Laura Gómez',
    id_type: 'CC',
    id_number: '1020304050',
    city: { id: 1, name: 'Medellín', department: 'Antioquia' },
    language: 'es',
    is_profile_complete: true,
    suspended_at: null,
    suspension_reason: '',
    ...fields,
  };
}
