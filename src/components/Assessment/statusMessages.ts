import type { Assessment, SubmissionStatus } from '../../hooks/assessment';
import type { ColorName } from '../../theme';
import type { IconName } from '../Common/Icon';

interface StatusMessage {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
}

const CLOSED_ROUND_OUTCOMES: Record<SubmissionStatus, string> = {
  draft: 'You didn’t submit in this round, so the results don’t include you.',
  queued: 'It closed while your answers were waiting to be sent.',
  submitted: 'Your answers were counted, and can no longer be changed.',
  changed: 'Your last submission was counted. The changes you made after it were not.',
};

const OPEN_ROUND_MESSAGES = {
  queued: {
    icon: 'upload-cloud',
    title: 'Ready to send',
    message: 'Your answers are safe on this phone. They go as soon as the app is open and online.',
  },
  changed: {
    icon: 'edit-3',
    iconColor: 'attention',
    title: 'You have changes to submit',
    message: 'Your earlier answers count until you submit again.',
  },
  submitted: {
    icon: 'check-circle',
    iconColor: 'success',
    title: 'Submitted',
    message: 'Your answers are locked, unless the owner reopens the round.',
  },
  reopened: {
    icon: 'unlock',
    title: 'Round reopened',
    message: 'Your answers still count. You can change them and submit again.',
  },
} satisfies Record<string, StatusMessage>;

export function describeClosedRound(
  { submissionStatus }: Assessment,
  isArchived: boolean,
): StatusMessage {
  const message = CLOSED_ROUND_OUTCOMES[submissionStatus];
  return isArchived
    ? { icon: 'archive', title: 'Review archived', message }
    : { icon: 'lock', title: 'Round closed', message };
}

/** Returns undefined for a draft, and for a Submit that is being sent. */
export function describeOpenRound(
  { submissionStatus, isLocked }: Assessment,
  isOffline: boolean,
): StatusMessage | undefined {
  switch (submissionStatus) {
    case 'draft':
      return undefined;
    case 'queued':
      return isOffline ? OPEN_ROUND_MESSAGES.queued : undefined;
    case 'changed':
      return OPEN_ROUND_MESSAGES.changed;
    case 'submitted':
      return isLocked ? OPEN_ROUND_MESSAGES.submitted : OPEN_ROUND_MESSAGES.reopened;
  }
}
