import type { ReactElement } from 'react';

import { describeClosedRound } from './statusMessages';
import { useAssessmentNavigation } from './useAssessmentNavigation';
import type { Assessment } from '../../hooks/assessment';
import { Button } from '../Common/Button';
import { EmptyState } from '../Common/EmptyState';
import { ScreenScrollView } from '../Common/ScreenScrollView';

interface ClosedDeckProps {
  assessment: Assessment;
  isArchived: boolean;
}

export function ClosedDeck({ assessment, isArchived }: ClosedDeckProps): ReactElement {
  const { round } = assessment;
  const { openResults, openSummary } = useAssessmentNavigation(round.reviewId, round.id);
  const { icon, title, message } = describeClosedRound(assessment, isArchived);

  return (
    <ScreenScrollView>
      <EmptyState icon={icon} title={title} message={message}>
        <Button label="Results" icon="grid" onPress={openResults} />
        <Button label="Your ratings" variant="outline" onPress={openSummary} />
      </EmptyState>
    </ScreenScrollView>
  );
}
