import type { Member } from '../../api/types';
import { formatMemberName } from '../../utils/members';

export function getAssigneeLabel(member: Member | null): string {
  return member?.displayName ? formatMemberName(member) : 'Unassigned';
}

/** The members who have joined: the current user first, then by name. */
export function listAssignableMembers(members: readonly Member[]): Member[] {
  const collator = new Intl.Collator();
  return members
    .filter(({ status }) => status !== 'invited')
    .sort(
      (first, second) =>
        Number(second.isCurrentUser) - Number(first.isCurrentUser) ||
        collator.compare(getAssigneeLabel(first), getAssigneeLabel(second)),
    );
}
