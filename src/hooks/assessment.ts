import { useQueries, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useAccount } from './dataLayer';
import { useReview } from './reviews';
import { useDeck } from './rounds';
import type { Assessment, SubmissionStatus } from '../stores/assessment/assessment';
import type { AssessmentActions } from '../stores/assessment/assessmentActions';
import { getResponsesQuery } from '../stores/cache/offlineQueries';
import { getLastAnsweredRoundId } from '../stores/cache/reviewUpdates';

export type { Assessment, AssessmentActions, SubmissionStatus };

export interface AssessmentQuery {
  data: Assessment | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Fetches nothing, so a list can call it for every row. Undefined until the round is cached. */
export function useCachedAssessment(reviewId: string, roundId: string): Assessment | undefined {
  const { subscribe, getAssessment } = useAccount().getAssessmentStore({ id: roundId, reviewId });
  return useSyncExternalStore(subscribe, getAssessment);
}

/** The user's own deck and responses in a round, queued changes included. Works offline. */
export function useAssessment(reviewId: string, roundId: string): AssessmentQuery {
  const account = useAccount();
  const reviewQuery = useReview(reviewId);
  const deckQuery = useDeck(roundId);
  const responsesQuery = useQuery(getResponsesQuery(account, roundId));
  const requiredQueries = [reviewQuery, deckQuery, responsesQuery];

  const review = reviewQuery.data;
  const previousRoundId = review?.currentRound.id === roundId && getLastAnsweredRoundId(review);
  const optionalQueries = previousRoundId ? [getResponsesQuery(account, previousRoundId)] : [];
  useQueries({ queries: optionalQueries });

  // The queries above only fetch. The store reads the cache and the queue in one step, so no
  // render can miss a write on its way from one to the other.
  return {
    data: useCachedAssessment(reviewId, roundId),
    error: requiredQueries.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(requiredQueries.map(({ refetch }) => refetch())),
  };
}

/** The functions keep their identity. They need the round's `useAssessment` to have loaded. */
export function useAssessmentActions(reviewId: string, roundId: string): AssessmentActions {
  return useAccount().getAssessmentStore({ id: roundId, reviewId }).actions;
}
