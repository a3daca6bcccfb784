import axios, { type AxiosInstance } from 'axios';

import type { Services } from '../services';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The extra argument of every thunk. */
export interface ThunkExtra {
  services: Services;
  httpClient: AxiosInstance;
}

/** The client resolves for every HTTP status and rejects only when no response arrives. */
export function createHttpClient({ apiUrl, httpAdapter }: Services): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    // Keeps the bearer token from being sent to any host but the API's.
    allowAbsoluteUrls: false,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });
}

export function createAuthorizationHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}
