import type { ReactElement } from 'react';

import { getReminderConfirmation } from './confirmations';
import { hasRecentReminder } from './reviewDates';
import type { Review } from '../../api/types';
import { useNotices } from '../../hooks/notices';
import { useRemindMembers } from '../../hooks/rounds';
import { Badge } from '../Common/Badge';
import { LinkButton } from '../Common/LinkButton';
import { useConfirmedMutation } from '../Common/useConfirmedMutation';

/** Lets the owner email the participants who have not submitted in the open round. */
export function RemindButton({ review }: { review: Review }): ReactElement | null {
  const { currentRound, members } = review;
  const { showNotice } = useNotices();
  const recipientCount = members.filter(
    ({ role, status }) => role === 'participant' && status === 'joined',
  ).length;
  const remindMembers = useConfirmedMutation(
    useRemindMembers(currentRound.id),
    getReminderConfirmation(recipientCount),
    () => showNotice('Reminder sent.'),
  );

  if (review.role !== 'owner' || currentRound.status !== 'open' || recipientCount === 0)
    return null;
  if (remindMembers.isPending) return <Badge label="Sending…" icon="bell" />;
  if (hasRecentReminder(currentRound)) return <Badge label="Reminded" icon="bell" />;
  return (
    <LinkButton
      label={`Remind ${recipientCount}`}
      icon="bell"
      onPress={remindMembers.confirmAndMutate}
    />
  );
}
