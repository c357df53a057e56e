import type { ApiClient } from './client';
import type { Action, ActionInput, ActionUpdate } from './types';

export function fetchActions(client: ApiClient, reviewId: string): Promise<Action[]> {
  return client.request('GET', `/reviews/${reviewId}/actions`);
}

export function createAction(
  client: ApiClient,
  reviewId: string,
  input: ActionInput,
): Promise<Action> {
  return client.request('POST', `/reviews/${reviewId}/actions`, { data: input });
}

export function updateAction(
  client: ApiClient,
  actionId: string,
  update: ActionUpdate,
): Promise<Action> {
  return client.request('PATCH', `/actions/${actionId}`, { data: update });
}

export function deleteAction(client: ApiClient, actionId: string): Promise<void> {
  return client.request('DELETE', `/actions/${actionId}`);
}
