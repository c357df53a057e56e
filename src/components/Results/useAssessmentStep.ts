import { useNavigation } from '@react-navigation/native';

import type { Review } from '../../api/types';
import type { Assessment } from '../../hooks/assessment';
import type { RootNavigation } from '../../navigation/types';
import type { IconName } from '../Common/Icon';
import { getAssessmentCue } from '../Reviews/reviewCues';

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
  const cue = getAssessmentCue(review, assessment);
  if (assessment?.round.status !== 'open' || cue?.kind !== 'incomplete') return null;

  const hasCardsLeft = assessment.remainingRisks.length > 0;
  const params = { reviewId: review.id, roundId: assessment.round.id };
  return {
    label: hasCardsLeft ? 'Start swiping' : 'Check your answers',
    icon: hasCardsLeft ? 'layers' : 'send',
    remainingWork: cue.label,
    // Submit leads to a new Results screen, so this one leaves the stack.
    onPress: () => navigation.replace(hasCardsLeft ? 'Deck' : 'Summary', params),
  };
}
