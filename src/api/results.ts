import type { ApiClient } from './client';
import type { Results, ScoreHistoryEntry } from './types';

export function fetchResults(client: ApiClient, roundId: string): Promise<Results> {
  return client.request('GET', `/rounds/${roundId}/results`);
}

export function fetchScoreHistory(
  client: ApiClient,
  reviewId: string,
  riskId: string,
): Promise<ScoreHistoryEntry[]> {
  return client.request('GET', `/reviews/${reviewId}/risks/${riskId}/history`);
}

export function emailMatrix(client: ApiClient, roundId: string): Promise<void> {
  return client.request('POST', `/rounds/${roundId}/email`);
}
