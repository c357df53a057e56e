import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAssessmentStep } from './useAssessmentStep';
import type { Review, Round } from '../../api/types';
import type { Assessment } from '../../hooks/assessment';
import { useCloseRound } from '../../hooks/rounds';
import type { RootNavigation } from '../../navigation/types';
import { Icon, type IconName } from '../Common/Icon';
import { ListGroup } from '../Common/ListGroup';
import { ListRow } from '../Common/ListRow';
import { useConfirmedMutation } from '../Common/useConfirmedMutation';
import { getCloseConfirmation } from '../Reviews/confirmations';

interface NextStepsProps {
  review: Review;
  round: Round;
  assessment: Assessment | undefined;
  hasTeamScores: boolean;
  onShowOwnRatings: () => void;
}

interface Step {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** The user's unfinished assessment in an open round and, until there are scores, ways to get some. */
export function NextSteps({
  review,
  round,
  assessment,
  hasTeamScores,
  onShowOwnRatings,
}: NextStepsProps): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const closeRound = useConfirmedMutation(useCloseRound(round.id), getCloseConfirmation(round));
  const assessmentStep = useAssessmentStep(review, assessment);

  const steps: Step[] = [];
  if (assessmentStep) {
    const { icon, label, remainingWork, onPress } = assessmentStep;
    steps.push({ icon, title: label, subtitle: remainingWork, onPress });
  } else if (!hasTeamScores && assessment?.responses.size) {
    steps.push({
      icon: 'user',
      title: 'See your own matrix',
      subtitle: 'Only you can see it',
      onPress: onShowOwnRatings,
    });
  }
  if (!hasTeamScores) {
    steps.push({
      icon: 'user-plus',
      title: 'Invite colleagues',
      subtitle: 'Share the join code',
      onPress: () => navigation.navigate('Invite', { reviewId: review.id }),
    });
  }
  if (!hasTeamScores && review.role === 'owner' && round.submittedCount > 0) {
    steps.push({
      icon: 'lock',
      title: 'Close the round now',
      subtitle: 'Score the answers so far',
      onPress: closeRound.confirmAndMutate,
    });
  }
  if (steps.length === 0) return null;

  return (
    <ListGroup>
      {steps.map(({ icon, ...rowProps }) => (
        <ListRow
          key={rowProps.title}
          leading={<Icon name={icon} size={22} color="link" />}
          hasChevron
          {...rowProps}
        />
      ))}
    </ListGroup>
  );
}
