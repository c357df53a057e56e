import createClient, { type Client } from 'openapi-fetch';

import { getApiUrl } from './environment';
import type { components, paths } from '../../src/api/schema';

export type Schemas = components['schemas'];
export type ApiClient = Client<paths>;

/** The client throws when the API refuses a request, so a test's set-up cannot fail silently. */
export function createApiClient(token?: string): ApiClient {
  const client = createClient<paths>({
    baseUrl: getApiUrl(),
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.use({
    async onResponse({ request, response, schemaPath }) {
      if (!response.ok) {
        const body = await response.text();
        throw new Error(`${request.method} ${schemaPath} returned ${response.status}: ${body}`);
      }
    },
  });
  return client;
}

export async function readData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  if (data === undefined) {
    throw new Error('The response has no body.');
  }
  return data;
}
