import type { ReactElement } from 'react';

import { hasRecentReminder } from './reviewDates';
import type { Review } from '../../api/types';
import { useNotices } from '../../hooks/notices';
import { useRemindMembers } from '../../hooks/rounds';
import { formatCount } from '../../utils/text';
import { Badge } from '../Common/Badge';
import { useConfirmation } from '../Common/ConfirmationProvider';
import { LinkButton } from '../Common/LinkButton';

/** Lets the owner email the participants who have not submitted in the open round. */
export function RemindButton({ review }: { review: Review }): ReactElement | null {
  const { currentRound, members } = review;
  const requestConfirmation = useConfirmation();
  const { showNotice } = useNotices();
  const remindMembers = useRemindMembers(currentRound.id);
  const recipientCount = members.filter(
    ({ role, status }) => role === 'participant' && status === 'joined',
  ).length;

  async function confirmReminder(): Promise<void> {
    const recipients = formatCount(recipientCount, 'member who has', 'members who have');
    const isConfirmed = await requestConfirmation({
      title: 'Send a reminder?',
      message: `We’ll email the ${recipients} not submitted. You can do this once a day.`,
      confirmLabel: 'Send reminder',
    });
    if (!isConfirmed) return;
    remindMembers.mutate(undefined, { onSuccess: () => showNotice('Reminder sent.') });
  }

  if (review.role !== 'owner' || currentRound.status !== 'open' || recipientCount === 0)
    return null;
  if (remindMembers.isPending) return <Badge label="Sending…" icon="bell" />;
  if (hasRecentReminder(currentRound)) return <Badge label="Reminded" icon="bell" />;
  return <LinkButton label={`Remind ${recipientCount}`} icon="bell" onPress={confirmReminder} />;
}
