import { noop, onlineManager, type QueryClient } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

import type { ReviewSummary } from '../../api/types';
import { createSerialTask } from '../scheduling';
import { getDeckQuery, getResponsesQuery, getReviewQuery, type Clients } from './offlineQueries';
import { parseQueryKey, queryKeys } from './queryKeys';
import { invalidateKeys } from './queryUpdates';
import {
  getCachedReviews,
  getLastAnsweredRoundId,
  invalidateChangedAssessment,
  invalidateSubmittedDrafts,
} from './reviewUpdates';

// Phones open 4 or 5 connections to a host. This leaves some for what the user is doing.
const PREFETCH_CONCURRENCY = 2;
// The review list does not reveal drafts saved on another device.
const RESPONSES_MAX_AGE_MS = 24 * 60 * 60_000;

/** Loads whatever the review's open round needs offline and is missing or invalidated. */
export async function prefetchReview(clients: Clients, reviewId: string): Promise<void> {
  const { queryClient } = clients;
  const review = await queryClient.query({
    ...getReviewQuery(clients, reviewId),
    staleTime: Infinity,
  });
  const { id: roundId, status } = review.currentRound;
  if (status !== 'open') return;

  await queryClient.query({ ...getDeckQuery(clients, roundId), staleTime: Infinity });
  await queryClient.query({
    ...getResponsesQuery(clients, roundId),
    staleTime: RESPONSES_MAX_AGE_MS,
  });
  const previousRoundId = getLastAnsweredRoundId(review);
  if (!previousRoundId) return;
  await queryClient.query({ ...getResponsesQuery(clients, previousRoundId), staleTime: Infinity });
}

function invalidateChangedReview(queryClient: QueryClient, summary: ReviewSummary): void {
  const { currentRound } = summary;
  invalidateChangedAssessment(queryClient, currentRound);

  const reviewKey = queryKeys.review(summary.id);
  const review = queryClient.getQueryData(reviewKey);
  if (review && (review.title !== summary.title || !shallow(review.currentRound, currentRound))) {
    void invalidateKeys(queryClient, [reviewKey]);
  }

  if (summary.isSubmitted) invalidateSubmittedDrafts(queryClient, currentRound.id);
}

/** Removes the data of reviews that the user has left or was removed from. */
function removeUnlistedReviews(queryClient: QueryClient, summaries: ReviewSummary[]): void {
  const listedIds = new Set(summaries.map(({ id }) => id));
  const unlistedIds = new Set<string | undefined>(
    getCachedReviews(queryClient)
      .filter((review) => !listedIds.has(review.id))
      .flatMap((review) => [review.id, ...review.rounds.map(({ id }) => id)]),
  );
  queryClient.removeQueries({
    type: 'inactive',
    predicate: (query) => unlistedIds.has(parseQueryKey(query).id),
  });
}

async function prefetchOpenReviews(clients: Clients): Promise<void> {
  const { queryClient } = clients;
  const summaries = queryClient.getQueryData(queryKeys.reviews()) ?? [];
  removeUnlistedReviews(queryClient, summaries);
  summaries.forEach((summary) => invalidateChangedReview(queryClient, summary));

  const pendingSummaries = summaries.filter(({ currentRound }) => currentRound.status === 'open');
  async function runWorker(): Promise<void> {
    while (onlineManager.isOnline()) {
      const summary = pendingSummaries.shift();
      if (!summary) return;
      // A review that fails is tried again after the next fetch of the list.
      await prefetchReview(clients, summary.id).catch(noop);
    }
  }
  await Promise.all(Array.from({ length: PREFETCH_CONCURRENCY }, runWorker));
}

/** Prefetches the open reviews after each fetch of the list. Returns the function that stops it. */
export function startPrefetching(clients: Clients): () => void {
  const runPrefetch = createSerialTask(() => prefetchOpenReviews(clients));

  return clients.queryClient.getQueryCache().subscribe((event) => {
    const isFetchResult =
      event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    if (isFetchResult && parseQueryKey(event.query).resourceName === 'reviews') void runPrefetch();
  });
}
