import type { ApiClient } from './client';
import type { SignInInput, SignInResult, User, UserUpdate } from './types';

export function requestSignInCode(client: ApiClient, email: string): Promise<void> {
  return client.request('POST', '/auth/code', { data: { email } });
}

export function verifySignInCode(client: ApiClient, input: SignInInput): Promise<SignInResult> {
  return client.request('POST', '/auth/verify', { data: input });
}

/** Has its own abort signal, since the client's is aborted when the user signs out. */
export function revokeSession(client: ApiClient): Promise<void> {
  return client.request('POST', '/auth/sign-out', { signal: new AbortController().signal });
}

export function fetchCurrentUser(client: ApiClient): Promise<User> {
  return client.request('GET', '/me');
}

export function updateCurrentUser(client: ApiClient, update: UserUpdate): Promise<User> {
  return client.request('PATCH', '/me', { data: update });
}

export function deleteCurrentUser(client: ApiClient): Promise<void> {
  return client.request('DELETE', '/me');
}
