import type { Member, Review } from '../api/types';

export function getCurrentMember(review: Review): Member | undefined {
  return review.members.find(({ isCurrentUser }) => isCurrentUser);
}

/** "Priya Nair", or "Alex Morgan (you)". */
export function formatMemberName({ displayName, isCurrentUser }: Member): string {
  const name = displayName ?? '';
  return isCurrentUser ? `${name} (you)` : name;
}
