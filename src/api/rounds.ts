import type { ApiClient } from './client';
import type { Risk, Round } from './types';

export function startNextRound(client: ApiClient, reviewId: string): Promise<Round> {
  return client.request('POST', `/reviews/${reviewId}/rounds`);
}

export function closeRound(client: ApiClient, roundId: string): Promise<Round> {
  return client.request('POST', `/rounds/${roundId}/close`);
}

export function reopenRound(client: ApiClient, roundId: string): Promise<Round> {
  return client.request('POST', `/rounds/${roundId}/reopen`);
}

export function remindMembers(client: ApiClient, roundId: string): Promise<Round> {
  return client.request('POST', `/rounds/${roundId}/remind`);
}

export function fetchDeck(client: ApiClient, roundId: string): Promise<Risk[]> {
  return client.request('GET', `/rounds/${roundId}/risks`);
}

export function addRisk(client: ApiClient, roundId: string, risk: Risk): Promise<Risk> {
  return client.request('POST', `/rounds/${roundId}/risks`, { data: risk });
}
