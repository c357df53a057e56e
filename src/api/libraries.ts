import type { ApiClient } from './client';
import type { Library, LibraryInput, LibrarySummary } from './types';

export function fetchLibraries(client: ApiClient): Promise<LibrarySummary[]> {
  return client.request('GET', '/libraries');
}

export function fetchLibrary(client: ApiClient, libraryId: string): Promise<Library> {
  return client.request('GET', `/libraries/${libraryId}`);
}

export function createLibrary(client: ApiClient, input: LibraryInput): Promise<Library> {
  return client.request('POST', '/libraries', { data: input });
}

export function updateLibrary(
  client: ApiClient,
  libraryId: string,
  input: LibraryInput,
): Promise<Library> {
  return client.request('PUT', `/libraries/${libraryId}`, { data: input });
}

export function deleteLibrary(client: ApiClient, libraryId: string): Promise<void> {
  return client.request('DELETE', `/libraries/${libraryId}`);
}
