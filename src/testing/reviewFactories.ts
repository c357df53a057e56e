import { createCurrentMember, createMember, createReview } from './factories';
import type { Member, Review } from '../api/types';

export function createInvitedMember(overrides: Partial<Member> = {}) {
  return createMember({
    id: 'member-3',
    displayName: null,
    email: 'mei@example.com',
    status: 'invited',
    invitedAt: new Date().toISOString(),
    inviteEmailStatus: 'sent',
    ...overrides,
  });
}

/** Priya Nair's review, as the user sees it. */
export function createParticipantReview(overrides: Partial<Review> = {}) {
  const members = [
    createMember({ role: 'owner', email: null }),
    createCurrentMember({ role: 'participant' }),
  ];
  return createReview({ role: 'participant', members, ...overrides });
}
