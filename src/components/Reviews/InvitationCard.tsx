import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDeclineConfirmation } from './confirmations';
import { formatPastDate } from './reviewDates';
import { REVIEW_TYPES } from './reviewLabels';
import type { Invitation } from '../../api/types';
import { useAcceptInvitation, useDeclineInvitation } from '../../hooks/invitations';
import type { RootNavigation } from '../../navigation/types';
import { colors, spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { Avatar } from '../Common/Avatar';
import { Button } from '../Common/Button';
import { ButtonRow } from '../Common/ButtonRow';
import { Card } from '../Common/Card';
import { useConfirmedMutation } from '../Common/useConfirmedMutation';

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactElement {
  const { id, reviewTitle, reviewType, inviterName, invitedAt } = invitation;
  const navigation = useNavigation<RootNavigation>();
  const acceptInvitation = useAcceptInvitation(id);
  const declineInvitation = useConfirmedMutation(
    useDeclineInvitation(id),
    getDeclineConfirmation(reviewTitle),
  );

  async function handleAccept(): Promise<void> {
    // Accepting unmounts this card, and `mutate` would then skip its `onSuccess`.
    const review = await acceptInvitation.mutateAsync().catch(() => null);
    if (review) navigation.navigate('ReviewDetail', { reviewId: review.id });
  }

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="badge" color="link">
          {REVIEW_TYPES[reviewType].label} review
        </AppText>
        <AppText role="heading" variant="heading">
          {reviewTitle}
        </AppText>
      </View>
      <View style={styles.inviter}>
        {inviterName !== null && <Avatar name={inviterName} size={28} />}
        <AppText variant="secondary" color="secondaryText" style={styles.inviterText}>
          {inviterName ?? 'A colleague'} invited you · {formatPastDate(invitedAt)}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          label="Decline"
          variant="outline"
          isLoading={declineInvitation.isPending}
          isDisabled={acceptInvitation.isPending}
          onPress={declineInvitation.confirmAndMutate}
        />
        <Button
          label="Accept"
          isLoading={acceptInvitation.isPending}
          isDisabled={declineInvitation.isPending}
          onPress={handleAccept}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.primary },
  inviter: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inviterText: { flex: 1 },
});
