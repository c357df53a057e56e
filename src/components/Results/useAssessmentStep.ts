import { useNavigation } from '@react-navigation/native';

import type { Review } from '../../api/types';
import type { Assessment } from '../../hooks/assessment';
import type { RootNavigation } from '../../navigation/types';
import type { IconName } from '../Common/Icon';
import { getAssessmentHint } from '../Reviews/reviewHints';

interface AssessmentStep {
  label: string;
  icon: IconName;
  /** For example "12 cards to go". */
  remainingWork: string;
  onPress: () => void;
}

/** The way back to the user's unfinished assessment. Null when there is nothing to submit. */
export function useAssessmentStep(
  review: Review,
  assessment: Assessment | undefined,
): AssessmentStep | null {
  const navigation = useNavigation<RootNavigation>();
  const hint = getAssessmentHint(review, assessment);
  if (assessment?.round.status !== 'open' || hint?.kind !== 'incomplete') return null;

  const hasRemainingCards = assessment.remainingRisks.length > 0;
  const params = { reviewId: review.id, roundId: assessment.round.id };
  return {
    label: hasRemainingCards ? 'Start swiping' : 'Check your answers',
    icon: hasRemainingCards ? 'layers' : 'send',
    remainingWork: hint.label,
    // Submit leads to a new Results screen, so this one leaves the stack.
    onPress: () => navigation.replace(hasRemainingCards ? 'Deck' : 'Summary', params),
  };
}
