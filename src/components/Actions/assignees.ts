import type { Member } from '../../api/types';

export function getAssigneeLabel(member: Member | null): string {
  if (!member?.displayName) return 'Unassigned';
  return member.isCurrentUser ? `${member.displayName} (you)` : member.displayName;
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
