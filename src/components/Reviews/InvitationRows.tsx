import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWithdrawalConfirmation } from './confirmations';
import { formatPastDate } from './reviewDates';
import { SavingSpinner } from './SavingSpinner';
import type { Member, Review } from '../../api/types';
import { useResendInvite } from '../../hooks/invitations';
import { useRemoveMember } from '../../hooks/members';
import { useNotices } from '../../hooks/notices';
import { colors, radii, sizes } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText } from '../Common/AppText';
import { Badge } from '../Common/Badge';
import { Icon } from '../Common/Icon';
import { ListRow } from '../Common/ListRow';
import { OverflowMenu } from '../Common/OverflowMenu';
import { useConfirmedMutation } from '../Common/useConfirmedMutation';

function InvitationIcon({ hasFailed = false }: { hasFailed?: boolean }): ReactElement {
  return (
    <View style={styles.disc}>
      <Icon
        name={hasFailed ? 'alert-circle' : 'mail'}
        size={16}
        color={hasFailed ? 'error' : 'text'}
      />
    </View>
  );
}

function InvitedStatus({ detail }: { detail: string }): ReactElement {
  return (
    <>
      <Badge label="Invited" tone="attentionOutline" />
      <AppText variant="secondary" color="secondaryText">
        {detail}
      </AppText>
    </>
  );
}

function FailedStatus(): ReactElement {
  return (
    <>
      <AppText variant="secondary" color="error">
        Email not sent
      </AppText>
      <AppText variant="secondaryStrong" color="link">
        Retry
      </AppText>
    </>
  );
}

interface InvitationRowProps {
  review: Review;
  member: Member;
  email: string;
}

export function InvitationRow({ review, member, email }: InvitationRowProps): ReactElement {
  const { showNotice } = useNotices();
  const resendInvite = useResendInvite(review.id, email);
  const withdrawInvitation = useConfirmedMutation(
    useRemoveMember(review.id, member.id),
    getWithdrawalConfirmation(email),
  );
  const emailStatus = resendInvite.isPending ? 'queued' : member.inviteEmailStatus;
  const hasFailed = emailStatus === 'failed';
  const sentLabel = member.invitedAt ? `Sent ${formatPastDate(member.invitedAt)}` : 'Sent';

  function sendAgain(): void {
    resendInvite.mutate(undefined, { onSuccess: () => showNotice('Invite sent.') });
  }

  const menu = (
    <OverflowMenu
      label={`Options for ${email}`}
      placement="row"
      items={[
        { label: 'Send again', icon: 'send', onPress: sendAgain },
        review.role === 'owner' && {
          label: 'Withdraw invitation',
          icon: 'user-x',
          isDestructive: true,
          onPress: withdrawInvitation.confirmAndMutate,
        },
      ]}
    />
  );

  return (
    <ListRow
      leading={<InvitationIcon hasFailed={hasFailed} />}
      title={email}
      titleVariant="secondaryStrong"
      onPress={hasFailed ? sendAgain : undefined}
      action={withdrawInvitation.isPending ? <SavingSpinner /> : menu}
    >
      {hasFailed ? (
        <FailedStatus />
      ) : (
        <InvitedStatus detail={emailStatus === 'queued' ? 'Sending…' : sentLabel} />
      )}
    </ListRow>
  );
}

/** One row for all the invitations whose address the server withholds from the user. */
export function OtherInvitationsRow({ count }: { count: number }): ReactElement {
  return (
    <ListRow leading={<InvitationIcon />} title={formatCount(count, 'colleague')}>
      <InvitedStatus detail="By other members" />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.raisedCard,
  },
});
