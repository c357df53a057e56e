import type { ApiClient } from './client';
import type { OwnResponses, RiskResponse, Round } from './types';

export function fetchOwnResponses(client: ApiClient, roundId: string): Promise<OwnResponses> {
  return client.request('GET', `/rounds/${roundId}/responses`);
}

export function saveResponses(
  client: ApiClient,
  roundId: string,
  responses: RiskResponse[],
): Promise<void> {
  return client.request('PUT', `/rounds/${roundId}/responses`, { data: { responses } });
}

export function deleteResponse(client: ApiClient, roundId: string, riskId: string): Promise<void> {
  return client.request('DELETE', `/rounds/${roundId}/responses/${riskId}`);
}

export function submitResponses(client: ApiClient, roundId: string): Promise<Round> {
  return client.request('POST', `/rounds/${roundId}/submit`);
}
