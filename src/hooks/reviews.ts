import { useIsFocused } from '@react-navigation/native';
import { noop, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from './dataLayer';
import { useFormMutation, type FormMutation, type Mutation } from './mutation';
import {
  archiveReview,
  createReview,
  fetchReviewRisks,
  fetchReviews,
  resetJoinCode,
  restoreRisk,
  retireRisk,
  updateReview,
} from '../api/reviews';
import type { Review, ReviewInput, ReviewSummary, ReviewUpdate, Risk } from '../api/types';
import { getReviewQuery } from '../stores/cache/offlineQueries';
import { prefetchReview } from '../stores/cache/prefetch';
import { queryKeys } from '../stores/cache/queryKeys';
import { storeReview } from '../stores/cache/reviewUpdates';

/** Refetches whenever its screen gains focus. Each fetch also prefetches the open decks. */
export function useReviews(): UseQueryResult<ReviewSummary[]> {
  const { client } = useAccount();
  return useQuery({
    queryKey: queryKeys.reviews(),
    queryFn: () => fetchReviews(client),
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}

export function useReview(reviewId: string): UseQueryResult<Review> {
  return useQuery(getReviewQuery(useAccount(), reviewId));
}

/** All of the review's risks, including those that were retired before the current round. */
export function useReviewRisks({ id, currentRound }: Review): UseQueryResult<Risk[]> {
  const { client } = useAccount();
  return useQuery({
    queryKey: queryKeys.reviewRisks(id),
    queryFn: () => fetchReviewRisks(client, id),
    // The deck of round 1 already holds every risk.
    enabled: currentRound.number > 1,
  });
}

/** Returns the `onSuccess` handler of every mutation that answers with the review. */
export function useReviewResultHandler(): (review: Review) => Promise<void> {
  const account = useAccount();
  return async (review) => {
    await storeReview(account.queryClient, review);
    prefetchReview(account, review.id).catch(noop);
  };
}

export function useCreateReview(): FormMutation<ReviewInput, Review> {
  const { client } = useAccount();
  return useFormMutation({
    mutationFn: (input) => createReview(client, input),
    onSuccess: useReviewResultHandler(),
  });
}

export function useUpdateReview(reviewId: string): FormMutation<ReviewUpdate, Review> {
  const { client } = useAccount();
  return useFormMutation({
    mutationFn: (update) => updateReview(client, reviewId, update),
    onSuccess: useReviewResultHandler(),
  });
}

export function useArchiveReview(reviewId: string): Mutation<void, Review> {
  const { client } = useAccount();
  return useMutation({
    mutationFn: () => archiveReview(client, reviewId),
    onSuccess: useReviewResultHandler(),
  });
}

export function useResetJoinCode(reviewId: string): Mutation<void, Review> {
  const { client } = useAccount();
  return useMutation({
    mutationFn: () => resetJoinCode(client, reviewId),
    onSuccess: useReviewResultHandler(),
  });
}

/** Retires a risk from later rounds, or restores it. */
export function useSetRiskRetired(
  reviewId: string,
): Mutation<{ riskId: string; isRetired: boolean }, Review> {
  const { client } = useAccount();
  return useMutation({
    mutationFn: ({ riskId, isRetired }) =>
      isRetired ? retireRisk(client, reviewId, riskId) : restoreRisk(client, reviewId, riskId),
    onSuccess: useReviewResultHandler(),
  });
}
