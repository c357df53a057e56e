import type { ApiClient } from './client';
import type { Review, ReviewInput, ReviewSummary, ReviewUpdate, Risk } from './types';

export function fetchReviews(client: ApiClient): Promise<ReviewSummary[]> {
  return client.request('GET', '/reviews');
}

export function fetchReview(client: ApiClient, reviewId: string): Promise<Review> {
  return client.request('GET', `/reviews/${reviewId}`);
}

export function createReview(client: ApiClient, input: ReviewInput): Promise<Review> {
  return client.request('POST', '/reviews', { data: input });
}

export function updateReview(
  client: ApiClient,
  reviewId: string,
  update: ReviewUpdate,
): Promise<Review> {
  return client.request('PATCH', `/reviews/${reviewId}`, { data: update });
}

export function archiveReview(client: ApiClient, reviewId: string): Promise<Review> {
  return client.request('POST', `/reviews/${reviewId}/archive`);
}

export function resetJoinCode(client: ApiClient, reviewId: string): Promise<Review> {
  return client.request('POST', `/reviews/${reviewId}/reset-join-code`);
}

export function fetchReviewRisks(client: ApiClient, reviewId: string): Promise<Risk[]> {
  return client.request('GET', `/reviews/${reviewId}/risks`);
}

export function retireRisk(client: ApiClient, reviewId: string, riskId: string): Promise<Review> {
  return client.request('POST', `/reviews/${reviewId}/risks/${riskId}/retire`);
}

export function restoreRisk(client: ApiClient, reviewId: string, riskId: string): Promise<Review> {
  return client.request('POST', `/reviews/${reviewId}/risks/${riskId}/restore`);
}
