import type { Query, QueryClient } from '@tanstack/react-query';

import { parseQueryKey, type ResourceName } from './queryKeys';
import { getCachedReviews, getLastAnsweredRoundId } from './reviewUpdates';

// AsyncStorage holds 6 MB on Android. The rest is left for the queue and SQLite's overhead.
const MAX_CACHE_BYTE_COUNT = 3_500_000;
// The storage key, its index entry and the fields stored beside the data.
const ENTRY_OVERHEAD_BYTE_COUNT = 400;

const ASSESSMENT_RESOURCES: ResourceName[] = ['review', 'deck', 'responses'];

// Cached data is immutable, so each value is measured once.
const byteCounts = new WeakMap<object, number>();

function getByteCount(data: object): number {
  const byteCount = byteCounts.get(data) ?? new TextEncoder().encode(JSON.stringify(data)).length;
  byteCounts.set(data, byteCount);
  return byteCount + ENTRY_OVERHEAD_BYTE_COUNT;
}

/** Orders the queries: the review list, then what open decks need, then the rest; newest first. */
function sortByPriority(queryClient: QueryClient): Query[] {
  const openIds = new Set<string | undefined>();
  const previousRoundIds = new Set<string | undefined>();
  for (const review of getCachedReviews(queryClient)) {
    if (review.currentRound.status !== 'open') continue;
    openIds.add(review.id).add(review.currentRound.id);
    previousRoundIds.add(getLastAnsweredRoundId(review));
  }

  function getRank(query: Query): number {
    const { resourceName, id } = parseQueryKey(query);
    if (resourceName === 'reviews') return 0;
    if (openIds.has(id) && ASSESSMENT_RESOURCES.includes(resourceName)) return 1;
    if (previousRoundIds.has(id) && resourceName === 'responses') return 2;
    return 3;
  }

  return queryClient
    .getQueryCache()
    .getAll()
    .map((query) => ({ query, rank: getRank(query), updatedAt: query.state.dataUpdatedAt }))
    .sort((first, second) => first.rank - second.rank || second.updatedAt - first.updatedAt)
    .map(({ query }) => query);
}

/** Returns the queries whose data fits in storage, most important first. */
export function selectQueriesToStore(queryClient: QueryClient): Query[] {
  const selectedQueries = [];
  let freeByteCount = MAX_CACHE_BYTE_COUNT;
  for (const query of sortByPriority(queryClient)) {
    if (!query.state.data) continue;
    const byteCount = getByteCount(query.state.data);
    if (byteCount > freeByteCount) continue;
    freeByteCount -= byteCount;
    selectedQueries.push(query);
  }
  return selectedQueries;
}
