import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAssessmentStep } from './useAssessmentStep';
import type { Review } from '../../api/types';
import type { Assessment } from '../../hooks/assessment';
import { useEmailMatrix } from '../../hooks/results';
import type { RootNavigation } from '../../navigation/types';
import { Button } from '../Common/Button';
import { ScreenFooter } from '../Common/Screen';

interface TeamFooterProps {
  roundId: string;
  onShare: () => void;
}

export function TeamFooter({ roundId, onShare }: TeamFooterProps): ReactElement {
  const emailMatrix = useEmailMatrix(roundId);

  return (
    <ScreenFooter>
      <Button
        label="Email me this matrix"
        icon="mail"
        variant="text"
        maxFontScale="compact"
        isLoading={emailMatrix.isPending}
        onPress={emailMatrix.mutate}
      />
      <Button label="Share" icon="share" variant="text" maxFontScale="compact" onPress={onShare} />
    </ScreenFooter>
  );
}

interface OwnFooterProps {
  review: Review;
  assessment: Assessment | undefined;
}

export function OwnFooter({ review, assessment }: OwnFooterProps): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const assessmentStep = useAssessmentStep(review, assessment);
  if (review.status === 'archived') return null;

  return (
    <ScreenFooter>
      {assessmentStep ? (
        <Button
          label={assessmentStep.label}
          icon={assessmentStep.icon}
          onPress={assessmentStep.onPress}
        />
      ) : (
        <Button
          label="Invite colleagues"
          icon="user-plus"
          variant="outline"
          onPress={() => navigation.navigate('Invite', { reviewId: review.id })}
        />
      )}
    </ScreenFooter>
  );
}
