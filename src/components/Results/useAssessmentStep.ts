import { useNavigation } from '@react-navigation/native';

import type { Assessment } from '../../hooks/assessment';
import type { RootNavigation } from '../../navigation/types';
import type { IconName } from '../Common/Icon';

interface AssessmentStep {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** The way back to the user's unfinished assessment. Null when there is nothing to submit. */
export function useAssessmentStep(assessment: Assessment | undefined): AssessmentStep | null {
  const navigation = useNavigation<RootNavigation>();
  if (!assessment) return null;

  const { round, submissionStatus, remainingRisks } = assessment;
  const isUnsubmitted = submissionStatus === 'draft' || submissionStatus === 'changed';
  if (round.status === 'closed' || !isUnsubmitted) return null;

  // Submit leads to a new Results screen, so this one leaves the stack.
  const params = { reviewId: round.reviewId, roundId: round.id };
  return remainingRisks.length > 0
    ? { label: 'Start swiping', icon: 'layers', onPress: () => navigation.replace('Deck', params) }
    : {
        label: 'Check and submit',
        icon: 'send',
        onPress: () => navigation.replace('Summary', params),
      };
}
