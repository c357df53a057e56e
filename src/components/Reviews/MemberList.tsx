import type { ReactElement, ReactNode } from 'react';

import { GroupedList, type ListFrameProps } from './GroupedList';
import { InvitedMemberRow } from './InvitedMemberRow';
import { listInvitedMembers, listJoinedMembers } from './memberOrder';
import { MemberRow } from './MemberRow';
import type { Member, Review } from '../../api/types';
import { formatCount } from '../../utils/text';

interface MemberListProps extends ListFrameProps {
  review: Review;
  members: readonly Member[];
  /** The buttons beside the heading of the joined members. */
  actions?: ReactNode;
}

/** The body of a screen that ends in the review's members and, apart, its invitations. */
export function MemberList({
  review,
  members,
  actions,
  ...listProps
}: MemberListProps): ReactElement {
  const joinedMembers = listJoinedMembers(members);
  // An invitation to an archived review can no longer be accepted.
  const invitedMembers = review.status === 'active' ? listInvitedMembers(members) : [];
  const rowProps = { reviewId: review.id, canRemove: review.role === 'owner' };

  return (
    <GroupedList
      sections={[
        {
          key: 'joined',
          title: formatCount(joinedMembers.length, 'member'),
          actions,
          items: joinedMembers,
        },
        {
          key: 'invited',
          title: formatCount(invitedMembers.length, 'invitation'),
          items: invitedMembers,
        },
      ]}
      renderItem={(member) =>
        member.status === 'invited' ? (
          <InvitedMemberRow member={member} {...rowProps} />
        ) : (
          <MemberRow member={member} {...rowProps} />
        )
      }
      {...listProps}
    />
  );
}
