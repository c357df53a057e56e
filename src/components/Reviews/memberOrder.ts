import type { Member } from '../../api/types';

function getSortRank({ isCurrentUser, status }: Member): number {
  if (isCurrentUser) return 0;
  return status === 'submitted' ? 2 : 1;
}

/** The user, then the members who have yet to submit, then the rest. */
export function listJoinedMembers(members: readonly Member[]): Member[] {
  return members
    .filter(({ status }) => status !== 'invited')
    .sort((first, second) => getSortRank(first) - getSortRank(second));
}

/** The invitations whose email failed, then the rest. */
export function listInvitedMembers(members: readonly Member[]): Member[] {
  const invitedMembers = members.filter(({ status }) => status === 'invited');
  return [
    ...invitedMembers.filter(({ inviteEmailStatus }) => inviteEmailStatus === 'failed'),
    ...invitedMembers.filter(({ inviteEmailStatus }) => inviteEmailStatus !== 'failed'),
  ];
}
