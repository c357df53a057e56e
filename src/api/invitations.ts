import type { ApiClient } from './client';
import type { Invitation, Review } from './types';

export function sendInvites(
  client: ApiClient,
  reviewId: string,
  emails: string[],
): Promise<Review> {
  return client.request('POST', `/reviews/${reviewId}/invites`, { data: { emails } });
}

export function fetchInvitations(client: ApiClient): Promise<Invitation[]> {
  return client.request('GET', '/invitations');
}

export function acceptInvitation(client: ApiClient, invitationId: string): Promise<Review> {
  return client.request('POST', `/invitations/${invitationId}/accept`);
}

export function declineInvitation(client: ApiClient, invitationId: string): Promise<void> {
  return client.request('POST', `/invitations/${invitationId}/decline`);
}
