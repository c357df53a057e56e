import type { Assessment, SubmissionStatus } from '../../hooks/assessment';
import type { ColorName } from '../../theme';
import type { IconName } from '../Common/Icon';

export interface StatusMessage {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
}

type StatusSource = Pick<Assessment, 'round' | 'submissionStatus' | 'isLocked'>;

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
  { submissionStatus }: StatusSource,
  isArchived: boolean,
): StatusMessage {
  const message = CLOSED_ROUND_OUTCOMES[submissionStatus];
  return isArchived
    ? { icon: 'archive', title: 'Review archived', message }
    : { icon: 'lock', title: 'Round closed', message };
}

/** Returns undefined for a draft in an open round, which needs no explanation. */
export function describeStatus(
  source: StatusSource,
  isArchived: boolean,
): StatusMessage | undefined {
  const { round, submissionStatus, isLocked } = source;
  if (round.status === 'closed') return describeClosedRound(source, isArchived);
  if (submissionStatus === 'draft') return undefined;
  if (submissionStatus === 'submitted' && !isLocked) return OPEN_ROUND_MESSAGES.reopened;
  return OPEN_ROUND_MESSAGES[submissionStatus];
}
