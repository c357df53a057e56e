import type { ReactElement } from 'react';

import { describeNextUpdate, getPublicationNotice } from './publicationText';
import type { Results, Round } from '../../api/types';
import type { Assessment } from '../../hooks/assessment';
import { useIsOffline } from '../../hooks/connectivity';
import { useIsSubmitQueued } from '../../hooks/pendingWrites';
import { Callout } from '../Common/Callout';

export function QueuedSubmitNotice({ roundId }: { roundId: string }): ReactElement | null {
  const isSubmitQueued = useIsSubmitQueued(roundId);
  const isOffline = useIsOffline();
  if (!isSubmitQueued) return null;

  return (
    <Callout
      icon="upload-cloud"
      iconColor="attention"
      title={isOffline ? 'Will submit when online' : 'Sending your ratings'}
      message="Your answers are saved on this phone."
    />
  );
}

interface PublicationNoticeProps {
  round: Round;
  results: Results;
  onExplain: () => void;
}

export function PublicationNotice({
  round,
  results,
  onExplain,
}: PublicationNoticeProps): ReactElement | null {
  const notice = getPublicationNotice(round, results);
  if (!notice) return null;

  const { title, message, isAwaitingUpdate } = notice;
  return (
    <Callout
      icon={isAwaitingUpdate ? 'clock' : 'info'}
      title={title}
      message={message}
      onPress={isAwaitingUpdate ? onExplain : undefined}
    />
  );
}

interface OwnRatingsNoticeProps {
  assessment: Assessment;
  results: Results | undefined;
}

function describeOwnRatings({ assessment, results }: OwnRatingsNoticeProps): string {
  const { round, submissionStatus } = assessment;
  if (submissionStatus === 'draft') return 'They are not submitted, so they do not count.';
  if (submissionStatus === 'changed') return 'Your latest changes are not submitted.';
  if (round.status === 'open' && results?.publishedSubmissionCount === 0) {
    return describeNextUpdate(round, results);
  }
  return 'Your name is never shown with your ratings.';
}

export function OwnRatingsNotice(props: OwnRatingsNoticeProps): ReactElement {
  if (props.assessment.responses.size === 0) {
    return (
      <Callout
        icon="eye-off"
        title="No answers in this round"
        message="Your own ratings show here, only to you."
      />
    );
  }
  return (
    <Callout icon="eye-off" title="Only you can see these" message={describeOwnRatings(props)} />
  );
}
