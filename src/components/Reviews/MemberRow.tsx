import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRemovalConfirmation } from './confirmations';
import { SavingSpinner } from './SavingSpinner';
import type { Member, Review } from '../../api/types';
import { useRemoveMember } from '../../hooks/members';
import { sizes } from '../../theme';
import { formatMemberName } from '../../utils/members';
import { AppText } from '../Common/AppText';
import { Avatar } from '../Common/Avatar';
import { Badge } from '../Common/Badge';
import { ListRow } from '../Common/ListRow';
import { OverflowMenu } from '../Common/OverflowMenu';
import { useConfirmedMutation } from '../Common/useConfirmedMutation';
import { useIsNarrowScreen } from '../Common/useIsNarrowScreen';

function StatusBadge({ member }: { member: Member }): ReactElement {
  if (member.status === 'submitted') return <Badge label="Submitted" tone="success" />;
  if (member.isFacilitator) return <Badge label="Facilitating" />;
  return <Badge label="Joined" tone="attention" />;
}

interface MemberMenuProps {
  review: Review;
  member: Member;
}

function MemberMenu({ review, member }: MemberMenuProps): ReactElement {
  const removeMember = useConfirmedMutation(
    useRemoveMember(review.id, member.id),
    getRemovalConfirmation(review, member),
  );
  if (removeMember.isPending) return <SavingSpinner />;

  return (
    <OverflowMenu
      label={`Options for ${member.displayName}`}
      placement="row"
      items={[
        {
          label: 'Remove from review',
          icon: 'user-x',
          isDestructive: true,
          onPress: removeMember.confirmAndMutate,
        },
      ]}
    />
  );
}

interface MemberRowProps extends MemberMenuProps {
  /** The user's own row leaves the column empty, so that the badges line up. */
  hasMenuColumn: boolean;
}

export function MemberRow({ review, member, hasMenuColumn }: MemberRowProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
  const roleLabel = member.role === 'owner' ? 'Owner' : undefined;
  const rowProps = {
    leading: <Avatar name={member.displayName ?? ''} />,
    title: formatMemberName(member),
    action: hasMenuColumn && (
      <View style={styles.menu}>
        {!member.isCurrentUser && <MemberMenu review={review} member={member} />}
      </View>
    ),
  };

  if (!isNarrowScreen) {
    return (
      <ListRow {...rowProps} subtitle={roleLabel} trailing={<StatusBadge member={member} />} />
    );
  }
  return (
    <ListRow {...rowProps}>
      <StatusBadge member={member} />
      <AppText variant="secondary" color="secondaryText">
        {roleLabel}
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  menu: { width: sizes.touchTarget },
});
