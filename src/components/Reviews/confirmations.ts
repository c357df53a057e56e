import type { Member, Review, Round } from '../../api/types';
import { formatCount } from '../../utils/text';
import type { Confirmation } from '../Common/ConfirmationDialog';

export const RESET_CODE_CONFIRMATION: Confirmation = {
  title: 'Reset the join code?',
  message: 'The current code, link and QR code stop working. Members keep their access.',
  confirmLabel: 'Reset code',
  isDestructive: true,
};

export const ARCHIVE_CONFIRMATION: Confirmation = {
  title: 'Archive this review?',
  message:
    'Nobody can answer or join any more. Members can still read the results. This cannot be undone.',
  confirmLabel: 'Archive',
  isDestructive: true,
};

export function getLeaveConfirmation({ status }: Review): Confirmation {
  const rejoinNote =
    status === 'active'
      ? 'You’ll need the join code to come back.'
      : 'It is archived, so you cannot join again.';
  return {
    title: 'Leave this review?',
    message: `${rejoinNote} Anything you submitted still counts.`,
    confirmLabel: 'Leave',
    isDestructive: true,
  };
}

export function getRemovalConfirmation({ status }: Review, member: Member): Confirmation {
  const rejoinNote =
    status === 'active'
      ? 'They can rejoin until you reset the join code.'
      : 'The review is archived, so they cannot rejoin.';
  return {
    title: `Remove ${member.displayName}?`,
    message: `${member.email} loses access at once. Anything they submitted still counts. ${rejoinNote}`,
    confirmLabel: 'Remove',
    isDestructive: true,
  };
}

export function getWithdrawalConfirmation(email: string): Confirmation {
  return {
    title: 'Withdraw this invitation?',
    message: `${email} can still use the join code in their email, until you reset it.`,
    confirmLabel: 'Withdraw',
    isDestructive: true,
  };
}

export function getDeclineConfirmation(reviewTitle: string): Confirmation {
  return {
    title: 'Decline this invitation?',
    message: `You can still join “${reviewTitle}” later with its join code.`,
    confirmLabel: 'Decline',
    isDestructive: true,
  };
}

function describePendingMembers(count: number): string {
  return `the ${formatCount(count, 'member who has', 'members who have')} not submitted`;
}

function describeClosing({ memberCount, submittedCount }: Round): string {
  const pendingCount = memberCount - submittedCount;
  if (pendingCount === 0) return 'Its results become final, and nobody can change an answer.';
  return `Its results become final, without ${describePendingMembers(pendingCount)}.`;
}

export function getCloseConfirmation(round: Round): Confirmation {
  return {
    title: `Close round ${round.number}?`,
    message: describeClosing(round),
    confirmLabel: 'Close round',
  };
}

export function getReopenConfirmation(round: Round): Confirmation {
  return {
    title: `Reopen round ${round.number}?`,
    message:
      'Everyone can change their answers. What they submitted counts until they submit again.',
    confirmLabel: 'Reopen round',
  };
}

export function getNextRoundConfirmation(round: Round): Confirmation {
  const nextNumber = round.number + 1;
  const isOpen = round.status === 'open';
  const consequence = isOpen
    ? `This closes round ${round.number}. ${describeClosing(round)}`
    : `Round ${round.number} can then no longer be reopened.`;
  return {
    title: `Start round ${nextNumber}?`,
    message: `${consequence} Members get an email about the new round.`,
    confirmLabel: isOpen ? `Close and start round ${nextNumber}` : `Start round ${nextNumber}`,
  };
}

export function getReminderConfirmation(recipientCount: number): Confirmation {
  return {
    title: 'Send a reminder?',
    message: `We’ll email ${describePendingMembers(recipientCount)}. You can do this once a day.`,
    confirmLabel: 'Send reminder',
  };
}
