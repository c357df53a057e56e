import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MemberRowProps } from './MemberRow';
import { formatPastDate } from './reviewDates';
import { SplitRow } from './SplitRow';
import type { EmailStatus } from '../../api/types';
import { useResendInvite } from '../../hooks/invitations';
import { useRemoveMember } from '../../hooks/members';
import { useNotices } from '../../hooks/notices';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { Badge } from '../Common/Badge';
import { useConfirmation } from '../Common/ConfirmationProvider';
import { Icon } from '../Common/Icon';
import { LinkButton } from '../Common/LinkButton';
import { OverflowMenu } from '../Common/OverflowMenu';

const ICON_DISC_SIZE = 36;

function formatEmailStatus(status: EmailStatus | null, invitedAt: string | null): string {
  if (status === 'queued') return 'Sending…';
  if (status === 'failed') return 'Email not sent';
  return invitedAt ? `Sent ${formatPastDate(invitedAt)}` : 'Sent';
}

/** `member.email` is null unless the user owns the review or typed the address. */
export function InvitedMemberRow({ reviewId, member, canRemove }: MemberRowProps): ReactElement {
  const { email } = member;
  const requestConfirmation = useConfirmation();
  const { showNotice } = useNotices();
  const resendInvite = useResendInvite(reviewId);
  const removeMember = useRemoveMember(reviewId);
  // A recycled row may hold the pending request of another address.
  const isResending = resendInvite.isPending && resendInvite.variables.email === email;
  const emailStatus = isResending ? 'queued' : member.inviteEmailStatus;
  const hasFailed = emailStatus === 'failed';

  function sendAgain(): void {
    if (email) resendInvite.mutate({ email }, { onSuccess: () => showNotice('Invite sent.') });
  }

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Withdraw this invitation?',
      message: `${email} can still use the join code in their email, unless you reset it.`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) removeMember.mutate({ memberId: member.id });
  }

  return (
    <View style={[styles.row, email === null && styles.withoutMenu]}>
      <View style={styles.disc}>
        <Icon
          name={hasFailed ? 'alert-circle' : 'mail'}
          size={16}
          color={hasFailed ? 'error' : 'text'}
        />
      </View>
      {/* Unlike in a ListRow, the badge is below the title: an address needs the full width. */}
      <View accessible style={styles.text}>
        <AppText variant="secondaryStrong">{email ?? 'A colleague'}</AppText>
        <SplitRow>
          <AppText variant="secondary" color={hasFailed ? 'error' : 'secondaryText'}>
            {formatEmailStatus(emailStatus, member.invitedAt)}
          </AppText>
          {!hasFailed && <Badge label="Invited" tone="attentionOutline" />}
        </SplitRow>
      </View>
      {email !== null && hasFailed && (
        <LinkButton label="Retry" accessibilityLabel={`Retry ${email}`} onPress={sendAgain} />
      )}
      {email !== null && (
        <OverflowMenu
          label={`Options for ${email}`}
          placement="row"
          items={[
            { label: 'Send again', icon: 'send', onPress: sendAgain },
            canRemove && {
              label: 'Withdraw invitation',
              icon: 'user-x',
              isDestructive: true,
              onPress: confirmWithdrawal,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  withoutMenu: { paddingRight: spacing.lg },
  disc: {
    width: ICON_DISC_SIZE,
    height: ICON_DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.raisedCard,
  },
  text: { flex: 1, marginLeft: spacing.md },
});
