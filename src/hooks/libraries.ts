import {
  skipToken,
  useMutation,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from './dataLayer';
import { useFormMutation, type FormMutation, type Mutation } from './mutation';
import { previewImport, type ImportRequest } from '../api/imports';
import {
  createLibrary,
  deleteLibrary,
  fetchLibraries,
  fetchLibrary,
  updateLibrary,
} from '../api/libraries';
import type { ImportPreview, Library, LibraryInput, LibrarySummary } from '../api/types';
import { queryKeys } from '../stores/cache/queryKeys';
import { applyServerChange, removeListItem, replaceQueryData } from '../stores/cache/queryUpdates';

/** The user's own libraries, then the built-in ones. */
export function useLibraries(): UseQueryResult<LibrarySummary[]> {
  const { client } = useAccount();
  return useQuery({ queryKey: queryKeys.libraries(), queryFn: () => fetchLibraries(client) });
}

/** Fetches nothing while `libraryId` is undefined. */
export function useLibrary(libraryId: string | undefined): UseQueryResult<Library> {
  const { client } = useAccount();
  return useQuery({
    queryKey: queryKeys.library(libraryId),
    queryFn: libraryId ? () => fetchLibrary(client, libraryId) : skipToken,
  });
}

/** Loads a library to edit. It refetches if it can, since saving replaces the whole library. */
export function useLoadLibrary(): Mutation<{ libraryId: string }, Library> {
  const { client, queryClient } = useAccount();
  return useMutation({
    async mutationFn({ libraryId }) {
      const queryKey = queryKeys.library(libraryId);
      try {
        return await queryClient.query({
          queryKey,
          queryFn: () => fetchLibrary(client, libraryId),
        });
      } catch (error) {
        const cachedLibrary = queryClient.getQueryData(queryKey);
        if (!cachedLibrary) throw error;
        return cachedLibrary;
      }
    },
  });
}

async function storeLibrary(queryClient: QueryClient, library: Library): Promise<void> {
  const { risks, ...summary } = library;
  await replaceQueryData(queryClient, queryKeys.library(library.id), library);
  // The server lists the most recently saved library first.
  await applyServerChange(queryClient, queryKeys.libraries(), (summaries) => [
    summary,
    ...summaries.filter(({ id }) => id !== library.id),
  ]);
}

/** Replaces the library `libraryId`, or creates one if that is undefined. */
export function useSaveLibrary(libraryId?: string): FormMutation<LibraryInput, Library> {
  const { client, queryClient } = useAccount();
  return useFormMutation({
    mutationFn: (input) =>
      libraryId ? updateLibrary(client, libraryId, input) : createLibrary(client, input),
    onSuccess: (library) => storeLibrary(queryClient, library),
  });
}

export function useDeleteLibrary(libraryId: string): Mutation {
  const { client, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => deleteLibrary(client, libraryId),
    onSuccess: () => removeListItem(queryClient, queryKeys.libraries(), libraryId),
  });
}

/** Saves nothing. Call it again with a `layout` when the user changes a sheet, row or column. */
export function usePreviewImport(): FormMutation<ImportRequest, ImportPreview> {
  const { client } = useAccount();
  return useFormMutation({ mutationFn: (request) => previewImport(client, request) });
}
