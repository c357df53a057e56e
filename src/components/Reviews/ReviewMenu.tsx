import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  ARCHIVE_CONFIRMATION,
  getLeaveConfirmation,
  getReopenConfirmation,
  RESET_CODE_CONFIRMATION,
} from './confirmations';
import { canManageReview } from './permissions';
import { SavingSpinner } from './SavingSpinner';
import type { Review } from '../../api/types';
import { useLeaveReview } from '../../hooks/members';
import { useNotices } from '../../hooks/notices';
import { useArchiveReview, useResetJoinCode } from '../../hooks/reviews';
import { useReopenRound } from '../../hooks/rounds';
import type { RootNavigation } from '../../navigation/types';
import { OverflowMenu } from '../Common/OverflowMenu';
import { useConfirmedMutation } from '../Common/useConfirmedMutation';

export function ReviewMenu({ review }: { review: Review }): ReactElement {
  const { id: reviewId, currentRound: round } = review;
  const navigation = useNavigation<RootNavigation>();
  const { showNotice } = useNotices();

  const reopenRound = useConfirmedMutation(
    useReopenRound(round.id),
    getReopenConfirmation(round),
    () => showNotice('Everyone can change their answers again.'),
  );
  const resetJoinCode = useConfirmedMutation(
    useResetJoinCode(reviewId),
    RESET_CODE_CONFIRMATION,
    () => {
      showNotice('Here is the new join code.');
      navigation.navigate('Invite', { reviewId });
    },
  );
  const archiveReview = useConfirmedMutation(useArchiveReview(reviewId), ARCHIVE_CONFIRMATION);
  const leaveReview = useConfirmedMutation(
    useLeaveReview(reviewId),
    getLeaveConfirmation(review),
    () => navigation.popToTop(),
  );

  const mutations = [reopenRound, resetJoinCode, archiveReview, leaveReview];
  if (mutations.some(({ isPending }) => isPending)) return <SavingSpinner />;

  const canManage = canManageReview(review);
  // Reopening an open round unlocks its submissions. For a closed round, the footer has the button.
  const canUnlockSubmissions = canManage && round.status === 'open' && round.submittedCount > 0;

  return (
    <OverflowMenu
      label="Review options"
      placement="header"
      items={[
        {
          label: 'Actions',
          icon: 'check-square',
          onPress: () => navigation.navigate('Actions', { reviewId }),
        },
        {
          label: 'Risks',
          icon: 'layers',
          onPress: () => navigation.navigate('ReviewRisks', { reviewId }),
        },
        canManage && {
          label: 'Edit review',
          icon: 'edit-2',
          onPress: () => navigation.navigate('EditReview', { reviewId }),
        },
        canUnlockSubmissions && {
          label: 'Reopen round',
          icon: 'unlock',
          onPress: reopenRound.confirmAndMutate,
        },
        canManage && {
          label: 'Reset join code',
          icon: 'hash',
          onPress: resetJoinCode.confirmAndMutate,
        },
        canManage && {
          label: 'Archive review',
          icon: 'archive',
          isDestructive: true,
          onPress: archiveReview.confirmAndMutate,
        },
        review.role === 'participant' && {
          label: 'Leave review',
          icon: 'log-out',
          isDestructive: true,
          onPress: leaveReview.confirmAndMutate,
        },
      ]}
    />
  );
}
