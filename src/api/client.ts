import { onlineManager } from '@tanstack/react-query';
import { create, type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import {
  createConnectionError,
  createResponseError,
  hasErrorCode,
  isServerUnavailable,
} from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;
// A request is still attempted while offline, in case the connection is back, but fails sooner.
const OFFLINE_REQUEST_TIMEOUT_MS = 4_000;

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface ApiClient {
  /** Resolves to the response body, or rejects with an `ApiError`. */
  request: <Body>(method: HttpMethod, path: string, config?: AxiosRequestConfig) => Promise<Body>;
}

export interface ApiClientOptions {
  apiUrl: string;
  /** Replaces the network transport. */
  adapter?: AxiosAdapter;
  token?: string;
  /** Aborts every request of this client. */
  signal?: AbortSignal;
  onUnauthorized?: () => void;
}

function hasContentType(response: AxiosResponse, contentType: string): boolean {
  return String(response.headers['content-type']).startsWith(contentType);
}

function readErrorBody(response: AxiosResponse): unknown {
  const isEncodedJson =
    response.config.responseType === 'arraybuffer' && hasContentType(response, 'application/json');
  return isEncodedJson ? JSON.parse(new TextDecoder().decode(response.data)) : response.data;
}

function readBody<Body>(response: AxiosResponse<Body>): Body {
  if (response.status >= 300) throw createResponseError(response.status, readErrorBody(response));
  // A Wi-Fi portal answers any request with its own page, which is no acknowledgement.
  if (hasContentType(response, 'text/html')) throw createConnectionError(response.status);
  return response.data;
}

/** Creates a client for one token. Each request's outcome tells `onlineManager` if the server is up. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, adapter, token, signal, onUnauthorized } = options;
  const instance = create({
    baseURL: apiUrl,
    adapter,
    signal,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: () => true,
  });

  async function request<Body>(
    method: HttpMethod,
    path: string,
    config?: AxiosRequestConfig,
  ): Promise<Body> {
    const timeout = onlineManager.isOnline() ? REQUEST_TIMEOUT_MS : OFFLINE_REQUEST_TIMEOUT_MS;
    try {
      const response = await instance
        .request<Body>({ method, url: path, timeout, ...config })
        .catch(() => Promise.reject(createConnectionError()));
      const body = readBody(response);
      onlineManager.setOnline(true);
      return body;
    } catch (error) {
      if (signal?.aborted) throw error;
      onlineManager.setOnline(!isServerUnavailable(error));
      if (hasErrorCode(error, 'unauthorized')) onUnauthorized?.();
      throw error;
    }
  }

  return { request };
}
