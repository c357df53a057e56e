import type { Member } from '../../api/types';

export type MemberItem =
  | { type: 'member'; id: string; member: Member }
  | { type: 'invitation'; id: string; member: Member; email: string }
  | { type: 'otherInvitations'; id: string; count: number };

function getSortRank({ isCurrentUser, status, inviteEmailStatus }: Member): number {
  if (isCurrentUser || inviteEmailStatus === 'failed') return 0;
  return status === 'submitted' ? 2 : 1;
}

function compareMembers(first: Member, second: Member): number {
  return getSortRank(first) - getSortRank(second);
}

/** The user, then the members who have yet to submit, then the rest. */
export function buildJoinedItems(members: readonly Member[]): MemberItem[] {
  return members
    .filter(({ status }) => status !== 'invited')
    .sort(compareMembers)
    .map((member) => ({ type: 'member', id: member.id, member }));
}

/** The invitations whose email failed, then the rest, then one item for those without `email`. */
export function buildInvitationItems(invitedMembers: readonly Member[]): MemberItem[] {
  const items = [...invitedMembers].sort(compareMembers).flatMap((member): MemberItem[] => {
    const { id, email } = member;
    return email === null ? [] : [{ type: 'invitation', id, member, email }];
  });
  const count = invitedMembers.length - items.length;
  return count > 0 ? [...items, { type: 'otherInvitations', id: 'other', count }] : items;
}
