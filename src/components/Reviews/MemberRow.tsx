import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../../api/types';
import { useRemoveMember } from '../../hooks/members';
import { sizes } from '../../theme';
import { Avatar } from '../Common/Avatar';
import { Badge } from '../Common/Badge';
import { useConfirmation } from '../Common/ConfirmationProvider';
import { ListRow } from '../Common/ListRow';
import { OverflowMenu } from '../Common/OverflowMenu';

function StatusBadge({ member }: { member: Member }): ReactElement {
  if (member.status === 'submitted') return <Badge label="Submitted" tone="success" />;
  if (member.isFacilitator) return <Badge label="Facilitating" />;
  return <Badge label="Joined" tone="attention" />;
}

export interface MemberRowProps {
  reviewId: string;
  member: Member;
  canRemove: boolean;
}

export function MemberRow({ reviewId, member, canRemove }: MemberRowProps): ReactElement {
  const requestConfirmation = useConfirmation();
  const removeMember = useRemoveMember(reviewId);
  const name = member.displayName ?? '';

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${name}?`,
      message: `${member.email} loses access at once. Anything they submitted still counts. To stop them joining again, also reset the join code.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeMember.mutate({ memberId: member.id });
  }

  const menu = (
    <View style={styles.menu}>
      {!member.isCurrentUser && (
        <OverflowMenu
          label={`Options for ${name}`}
          placement="row"
          items={[
            {
              label: 'Remove from review',
              icon: 'user-x',
              isDestructive: true,
              onPress: confirmRemoval,
            },
          ]}
        />
      )}
    </View>
  );

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={member.isCurrentUser ? `${name} (you)` : name}
      subtitle={member.role === 'owner' ? 'Owner' : undefined}
      trailing={<StatusBadge member={member} />}
      action={canRemove && menu}
    />
  );
}

const styles = StyleSheet.create({
  // The owner's own row has no menu, and keeps the width so that the badges line up.
  menu: { width: sizes.touchTarget },
});
