// The queries that a deck needs offline. Screens and the prefetch share these definitions.

import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { invalidateChangedAssessment, invalidateSubmittedDrafts } from './reviewUpdates';
import type { ApiClient } from '../../api/client';
import { fetchOwnResponses } from '../../api/responses';
import { fetchReview } from '../../api/reviews';
import { fetchDeck } from '../../api/rounds';
import type { OwnResponses, Review, Risk } from '../../api/types';
import { getCurrentMember } from '../../utils/members';

// A deck is large, and is invalidated as soon as its round's riskCount changes.
const DECK_STALE_TIME_MS = 10 * 60_000;

/** One account's API client and query cache. */
export interface Clients {
  client: ApiClient;
  queryClient: QueryClient;
}

interface QueryDefinition<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  staleTime?: number;
}

export function getReviewQuery(
  { client, queryClient }: Clients,
  reviewId: string,
): QueryDefinition<Review> {
  return {
    queryKey: queryKeys.review(reviewId),
    async queryFn() {
      const review = await fetchReview(client, reviewId);
      invalidateChangedAssessment(queryClient, review.currentRound);
      if (getCurrentMember(review)?.status === 'submitted') {
        invalidateSubmittedDrafts(queryClient, review.currentRound.id);
      }
      return review;
    },
  };
}

export function getDeckQuery({ client }: Clients, roundId: string): QueryDefinition<Risk[]> {
  return {
    queryKey: queryKeys.deck(roundId),
    queryFn: () => fetchDeck(client, roundId),
    staleTime: DECK_STALE_TIME_MS,
  };
}

export function getResponsesQuery(
  { client }: Clients,
  roundId: string,
): QueryDefinition<OwnResponses> {
  return {
    queryKey: queryKeys.responses(roundId),
    queryFn: () => fetchOwnResponses(client, roundId),
  };
}
