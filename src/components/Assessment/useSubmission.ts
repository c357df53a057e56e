import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { playSuccessHaptic, playWarningHaptic } from './haptics';
import { useAssessmentNavigation } from './useAssessmentNavigation';
import { useAssessmentActions, type Assessment } from '../../hooks/assessment';
import { formatCount } from '../../utils/text';
import type { Confirmation } from '../Common/ConfirmationDialog';
import { useConfirmation } from '../Common/ConfirmationProvider';

interface SubmissionState {
  /** Whether Submit was pressed with unrated risks, and some are still unrated. */
  isBlocked: boolean;
  submitAnswers: () => Promise<void>;
}

function createUnswipedConfirmation(cardCount: number): Confirmation {
  return {
    title: `Submit with ${formatCount(cardCount, 'card')} left?`,
    message: 'Cards you haven’t swiped will count as not relevant.',
    confirmLabel: 'Submit anyway',
    cancelLabel: 'Not yet',
  };
}

/** Checks and queues Submit, then opens Results once the server has accepted it. */
export function useSubmission(assessment: Assessment, onBlocked: () => void): SubmissionState {
  const { round, unratedRisks, remainingRisks, refusedAnswers, submissionStatus } = assessment;
  const { submitResponses } = useAssessmentActions(round.reviewId, round.id);
  const { openResults } = useAssessmentNavigation(round.reviewId, round.id);
  const requestConfirmation = useConfirmation();
  const [lastOutcome, setLastOutcome] = useState<'blocked' | 'queued'>();

  // A refused second Submit also ends as `submitted`, because the first submission remains.
  const isAccepted = submissionStatus === 'submitted' && refusedAnswers.length === 0;
  const shouldOpenResults = useIsFocused() && lastOutcome === 'queued' && isAccepted;
  useEffect(() => {
    if (!shouldOpenResults) return;
    playSuccessHaptic();
    openResults();
  }, [shouldOpenResults, openResults]);

  async function submitAnswers(): Promise<void> {
    if (unratedRisks.length > 0) {
      setLastOutcome('blocked');
      playWarningHaptic();
      onBlocked();
      return;
    }

    const isConfirmed =
      remainingRisks.length === 0 ||
      (await requestConfirmation(createUnswipedConfirmation(remainingRisks.length)));
    if (isConfirmed && submitResponses()) setLastOutcome('queued');
  }

  return { isBlocked: lastOutcome === 'blocked' && unratedRisks.length > 0, submitAnswers };
}
