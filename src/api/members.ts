import type { ApiClient } from './client';
import type { Member, Review } from './types';

export function fetchRoundMembers(client: ApiClient, roundId: string): Promise<Member[]> {
  return client.request('GET', `/rounds/${roundId}/members`);
}

export function joinReview(client: ApiClient, code: string): Promise<Review> {
  return client.request('POST', '/reviews/join', { data: { code } });
}

export function leaveReview(client: ApiClient, reviewId: string): Promise<void> {
  return client.request('POST', `/reviews/${reviewId}/leave`);
}

export function removeMember(
  client: ApiClient,
  reviewId: string,
  memberId: string,
): Promise<Review> {
  return client.request('DELETE', `/reviews/${reviewId}/members/${memberId}`);
}
