import { create as createAxios, isCancel } from 'axios';

const TIMEOUT_MS = 20_000;

/** `errors` is the server's list of `{ code, detail, attr }`; `code` is the first one's. */
export class ApiError extends Error {
  constructor({ status, errors }) {
    super(errors[0].detail);
    this.name = 'ApiError';
    this.status = status;
    this.errors = errors;
    this.code = errors[0].code;
  }
}

export const apiClient = createAxios({ timeout: TIMEOUT_MS, adapter: 'xhr' });

let credentials = null;

/** Takes `{ token, onRevoked }`, or null for a guest. */
export function setCredentials(nextCredentials) {
  credentials = nextCredentials;
}

function getAuthorizationHeaders() {
  return credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
}

export function setServerUrl(serverUrl) {
  apiClient.defaults.baseURL = serverUrl;
}

export function resolveServerUrl(url) {
  return url.startsWith('/') ? `${apiClient.defaults.baseURL}${url}` : url;
}

apiClient.interceptors.request.use(
  (request) => {
    request.headers.set(getAuthorizationHeaders());
    return request;
  },
  null,
  { synchronous: true },
);

apiClient.interceptors.response.use(
  (response) => response.data,
  (error) => {
    if (isCancel(error)) throw error;
    const { response, config } = error;
    // A late 401 for a previous token must not end the current session.
    const usedCurrentToken =
      config?.headers?.Authorization === getAuthorizationHeaders().Authorization;
    if (response?.status === 401 && usedCurrentToken) credentials?.onRevoked();
    throw createApiError(response);
  },
);

function createApiError(response) {
  if (!response) {
    return new ApiError({ errors: [{ code: 'no_connection', detail: 'No response.' }] });
  }
  // A proxy answers 413 and 502 with its own page.
  const proxyCode = response.status === 413 ? 'body_too_large' : 'service_unavailable';
  const errors = response.data?.errors ?? [{ code: proxyCode, detail: `HTTP ${response.status}` }];
  return new ApiError({ status: response.status, errors });
}
