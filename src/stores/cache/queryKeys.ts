import type { DataTag, Query, QueryKey } from '@tanstack/react-query';

import type {
  Action,
  Invitation,
  Library,
  LibrarySummary,
  Member,
  OwnResponses,
  Results,
  Review,
  ReviewSummary,
  Risk,
  ScoreHistoryEntry,
} from '../../api/types';

/** A query key that tells `getQueryData` and `setQueryData` the type of its data. */
export type TypedKey<Data> = DataTag<QueryKey, Data, Error>;

function createKey<Data>(...parts: QueryKey): TypedKey<Data> {
  return parts as TypedKey<Data>;
}

/** Every key is its name in this table, then its ids. */
export const queryKeys = {
  libraries: () => createKey<LibrarySummary[]>('libraries'),
  library: (libraryId: string | undefined) => createKey<Library>('library', libraryId),
  invitations: () => createKey<Invitation[]>('invitations'),
  reviews: () => createKey<ReviewSummary[]>('reviews'),
  review: (reviewId: string) => createKey<Review>('review', reviewId),
  reviewRisks: (reviewId: string) => createKey<Risk[]>('reviewRisks', reviewId),
  actions: (reviewId: string) => createKey<Action[]>('actions', reviewId),
  scoreHistory: (reviewId: string, riskId: string) =>
    createKey<ScoreHistoryEntry[]>('scoreHistory', reviewId, riskId),
  members: (roundId: string) => createKey<Member[]>('members', roundId),
  deck: (roundId: string) => createKey<Risk[]>('deck', roundId),
  responses: (roundId: string) => createKey<OwnResponses>('responses', roundId),
  results: (roundId: string) => createKey<Results>('results', roundId),
};

export type ResourceName = keyof typeof queryKeys;

/** Returns a partial key, which matches every query of the resource that starts with `ids`. */
export function getKeyPrefix(resourceName: ResourceName, ...ids: string[]): QueryKey {
  return [resourceName, ...ids];
}

export function parseQueryKey({ queryKey }: Pick<Query, 'queryKey'>): {
  resourceName: ResourceName;
  id?: string;
} {
  const [resourceName, id] = queryKey as [ResourceName, string?];
  return { resourceName, id };
}
