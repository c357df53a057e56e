import type { ReactElement, ReactNode } from 'react';

import { InvitationRow, OtherInvitationsRow } from './InvitationRows';
import { buildInvitationItems, buildJoinedItems, type MemberItem } from './memberItems';
import { MemberRow } from './MemberRow';
import type { Member, Review } from '../../api/types';
import { formatCount } from '../../utils/text';
import { ScreenSectionList, type ListContainerProps } from '../Common/ScreenSectionList';

interface MemberListProps extends ListContainerProps {
  review: Review;
  members: readonly Member[];
  /** The buttons beside the heading of the joined members. */
  actions?: ReactNode;
}

/** A screen's body: `header`, a section of joined members, a section of invitations, `footer`. */
export function MemberList({
  review,
  members,
  actions,
  ...listProps
}: MemberListProps): ReactElement {
  const joinedItems = buildJoinedItems(members);
  // An invitation to an archived review can no longer be accepted.
  const invitedMembers =
    review.status === 'active' ? members.filter(({ status }) => status === 'invited') : [];
  const hasMenuColumn = review.role === 'owner' && joinedItems.length > 1;

  // The keys stop a recycled row from keeping another member's open menu or pending request.
  function renderItem(item: MemberItem): ReactElement {
    if (item.type === 'otherInvitations') return <OtherInvitationsRow count={item.count} />;
    const { id, member } = item;
    return item.type === 'invitation' ? (
      <InvitationRow key={id} review={review} member={member} email={item.email} />
    ) : (
      <MemberRow key={id} review={review} member={member} hasMenuColumn={hasMenuColumn} />
    );
  }

  return (
    <ScreenSectionList
      sections={[
        {
          key: 'joined',
          title: formatCount(joinedItems.length, 'member'),
          actions,
          items: joinedItems,
        },
        {
          key: 'invited',
          title: formatCount(invitedMembers.length, 'invitation'),
          items: buildInvitationItems(invitedMembers),
        },
      ]}
      renderItem={renderItem}
      {...listProps}
    />
  );
}
