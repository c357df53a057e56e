import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAssessmentStep } from './useAssessmentStep';
import type { Review } from '../../api/types';
import type { Assessment } from '../../hooks/assessment';
import { useNotices } from '../../hooks/notices';
import { useEmailMatrix } from '../../hooks/results';
import { useCurrentUser } from '../../hooks/session';
import type { RootNavigation } from '../../navigation/types';
import { Button } from '../Common/Button';
import { ScreenFooter } from '../Common/Screen';

interface TeamFooterProps {
  roundId: string;
  onShare: () => void;
}

export function TeamFooter({ roundId, onShare }: TeamFooterProps): ReactElement {
  const user = useCurrentUser();
  const emailMatrix = useEmailMatrix(roundId);
  const { showNotice } = useNotices();

  function sendEmail(): void {
    emailMatrix.mutate(undefined, { onSuccess: () => showNotice(`Matrix sent to ${user?.email}`) });
  }

  return (
    <ScreenFooter>
      <Button
        label="Email me this matrix"
        icon="mail"
        variant="text"
        isLoading={emailMatrix.isPending}
        onPress={sendEmail}
      />
      <Button label="Share" icon="share" variant="text" onPress={onShare} />
    </ScreenFooter>
  );
}

interface OwnFooterProps {
  review: Review;
  assessment: Assessment | undefined;
}

export function OwnFooter({ review, assessment }: OwnFooterProps): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const assessmentStep = useAssessmentStep(assessment);
  if (review.status === 'archived') return null;

  return (
    <ScreenFooter>
      {assessmentStep ? (
        <Button {...assessmentStep} />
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
