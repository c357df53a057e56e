import type { QueryClient } from '@tanstack/react-query';

import { getKeyPrefix, queryKeys } from './queryKeys';
import {
  applyServerChange,
  invalidateKeys,
  patchQueryData,
  replaceQueryData,
  upsertItem,
} from './queryUpdates';
import type { Review, ReviewSummary, Round } from '../../api/types';

export type RoundIds = Pick<Round, 'id' | 'reviewId'>;

export function getCachedReviews(queryClient: QueryClient): Review[] {
  return queryClient
    .getQueriesData<Review>({ queryKey: getKeyPrefix('review') })
    .flatMap(([, review]) => review ?? []);
}

/** The round that "Start from my last answers" copies: the last submitted, else the previous. */
export function getLastAnsweredRoundId(review: Review): string | undefined {
  return review.lastSubmittedRoundId ?? review.rounds.at(-2)?.id;
}

/** Invalidates the deck and responses if `round` shows that they changed. Call before storing it. */
export function invalidateChangedAssessment(queryClient: QueryClient, round: Round): void {
  // Within a round, the deck only ever grows.
  const deckKey = queryKeys.deck(round.id);
  const deck = queryClient.getQueryData(deckKey);
  if (deck && deck.length < round.riskCount) {
    void queryClient.invalidateQueries({ queryKey: deckKey }, { cancelRefetch: false });
  }

  const review = queryClient.getQueryData(queryKeys.review(round.reviewId));
  const cachedRound = review?.rounds.find(({ id }) => id === round.id);
  if (!cachedRound) return;
  if (cachedRound.status !== round.status || cachedRound.reopenedAt !== round.reopenedAt) {
    void invalidateKeys(queryClient, [queryKeys.responses(round.id)]);
  }
}

/** Invalidates responses that are cached as drafts although another device has submitted them. */
export function invalidateSubmittedDrafts(queryClient: QueryClient, roundId: string): void {
  const responsesKey = queryKeys.responses(roundId);
  if (queryClient.getQueryData(responsesKey)?.isSubmitted === false) {
    void invalidateKeys(queryClient, [responsesKey]);
  }
}

export function patchReviewSummary(
  queryClient: QueryClient,
  reviewId: string,
  patch: (summary: ReviewSummary) => ReviewSummary,
): void {
  patchQueryData(queryClient, queryKeys.reviews(), (summaries) =>
    summaries.map((summary) => (summary.id === reviewId ? patch(summary) : summary)),
  );
}

function applyRoundToSummary(summary: ReviewSummary, round: Round): ReviewSummary {
  if (round.number < summary.currentRound.number) return summary;
  if (round.id === summary.currentRound.id) return { ...summary, currentRound: round };
  return { ...summary, currentRound: round, isSubmitted: false, extremeRiskCount: 0 };
}

/** Writes `round` into its review and into the review list. */
export function storeRound(queryClient: QueryClient, round: Round): void {
  invalidateChangedAssessment(queryClient, round);
  patchQueryData(queryClient, queryKeys.review(round.reviewId), (review) => ({
    ...review,
    currentRound: round.number < review.currentRound.number ? review.currentRound : round,
    rounds: upsertItem(review.rounds, round).sort((first, second) => first.number - second.number),
    // A new round makes the cached id stale. With null, the previous round is used until a refetch.
    lastSubmittedRoundId:
      round.number > review.currentRound.number ? null : review.lastSubmittedRoundId,
  }));
  patchReviewSummary(queryClient, round.reviewId, (summary) => applyRoundToSummary(summary, round));
}

/** The figures that only the list's route returns keep their cached values until it is refetched. */
function createSummary(review: Review, cachedSummary?: ReviewSummary): ReviewSummary {
  return {
    isSubmitted: false,
    extremeRiskCount: 0,
    assignedActionCount: 0,
    ...(cachedSummary && applyRoundToSummary(cachedSummary, review.currentRound)),
    id: review.id,
    title: review.title,
    type: review.type,
    cadence: review.cadence,
    status: review.status,
    role: review.role,
    isOwnerFacilitating: review.isOwnerFacilitating,
    currentRound: review.currentRound,
    createdAt: review.createdAt,
  };
}

/** The server's order: active reviews first, then newest first. */
function compareSummaries(first: ReviewSummary, second: ReviewSummary): number {
  if (first.status !== second.status) return first.status === 'active' ? -1 : 1;
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** Stores a review that a mutation returned, and updates its entry in the review list. */
export async function storeReview(queryClient: QueryClient, review: Review): Promise<void> {
  invalidateChangedAssessment(queryClient, review.currentRound);
  await Promise.all([
    replaceQueryData(queryClient, queryKeys.review(review.id), review),
    applyServerChange(queryClient, queryKeys.reviews(), (summaries) => {
      const cachedSummary = summaries.find(({ id }) => id === review.id);
      return upsertItem(summaries, createSummary(review, cachedSummary)).sort(compareSummaries);
    }),
  ]);
}

/** Refreshes the parts of a review that no stream event carries. */
export function refreshReview(queryClient: QueryClient, round: RoundIds): Promise<void> {
  return invalidateKeys(queryClient, [
    queryKeys.review(round.reviewId),
    queryKeys.actions(round.reviewId),
    getKeyPrefix('scoreHistory', round.reviewId),
  ]);
}

export function refreshReviewAndResults(queryClient: QueryClient, round: RoundIds): void {
  void refreshReview(queryClient, round);
  void invalidateKeys(queryClient, [queryKeys.results(round.id)]);
}
