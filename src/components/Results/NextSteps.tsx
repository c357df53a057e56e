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
import { getCloseConfirmation } from '../Reviews/confirmations';
import { useConfirmedMutation } from '../Reviews/useConfirmedMutation';

interface NextStepsProps {
  review: Review;
  round: Round;
  assessment: Assessment | undefined;
  onShowOwnRatings: () => void;
}

function renderStep(icon: IconName, title: string, onPress: () => void): ReactElement {
  return (
    <ListRow
      leading={<Icon name={icon} size={22} color="link" />}
      title={title}
      hasChevron
      onPress={onPress}
    />
  );
}

/** What a member can do about an open round that has no team scores yet. */
export function NextSteps({
  review,
  round,
  assessment,
  onShowOwnRatings,
}: NextStepsProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const closeRound = useConfirmedMutation(useCloseRound(round.id), getCloseConfirmation(round));
  const assessmentStep = useAssessmentStep(assessment);
  const canClose = review.role === 'owner' && round.submittedCount > 0;

  return (
    <ListGroup>
      {assessmentStep
        ? renderStep(assessmentStep.icon, assessmentStep.label, assessmentStep.onPress)
        : renderStep('user', 'See your own matrix', onShowOwnRatings)}
      {renderStep('user-plus', 'Invite colleagues', () =>
        navigation.navigate('Invite', { reviewId: review.id }),
      )}
      {canClose && renderStep('lock', 'Close the round now', closeRound.requestRun)}
    </ListGroup>
  );
}
