import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { isAccessError } from '../../api/errors';

const DEFAULT_STALE_TIME_MS = 5_000;
// A finished mutation holds its input, such as a sign-in code or a whole library.
const MUTATION_GC_TIME_MS = 500;

/** The `meta` of a mutation whose screen shows the error itself, in place of a notice. */
export const FORM_MUTATION_META = { isErrorShownByForm: true };

export function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // networkMode "always" makes a request fail while offline; the default would pause it.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: DEFAULT_STALE_TIME_MS,
        // Unobserved data is what the app shows offline.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        // Otherwise the cached copy would still show offline.
        if (isAccessError(error)) query.setState({ data: undefined });
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.isErrorShownByForm) onMutationError(error);
      },
    }),
  });
}
