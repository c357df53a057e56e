import { REQUEST_TIMEOUT_MS, type ApiClient } from './client';

/** Uses the full timeout even while offline, so that a slow connection counts as recovered. */
export function checkHealth(client: ApiClient): Promise<unknown> {
  return client.request('GET', '/health', { timeout: REQUEST_TIMEOUT_MS });
}
