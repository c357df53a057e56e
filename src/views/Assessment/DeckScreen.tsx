import { useState, type ReactElement } from 'react';

import type { Risk } from '../../api/types';
import { ClosedDeck } from '../../components/Assessment/ClosedDeck';
import { DeckFooter } from '../../components/Assessment/DeckFooter';
import { DeckSkeleton } from '../../components/Assessment/DeckSkeleton';
import { OpenDeck } from '../../components/Assessment/OpenDeck';
import { RatingSheet } from '../../components/Assessment/RatingSheet';
import { useAssessmentNavigation } from '../../components/Assessment/useAssessmentNavigation';
import { useLiveAssessment } from '../../components/Assessment/useLiveAssessment';
import { HeaderButton } from '../../components/Common/HeaderButton';
import { QueryContent } from '../../components/Common/QueryContent';
import { Screen } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { useAssessmentActions } from '../../hooks/assessment';
import { useReview } from '../../hooks/reviews';
import type { ScreenProps } from '../../navigation/types';

export function DeckScreen({ route }: ScreenProps<'Deck'>): ReactElement {
  const { reviewId, roundId } = route.params;
  const { data: review } = useReview(reviewId);
  const query = useLiveAssessment(reviewId, roundId);
  const { saveResponse } = useAssessmentActions(reviewId, roundId);
  const { openSummary } = useAssessmentNavigation(reviewId, roundId);
  const [riskToRate, setRiskToRate] = useState<Risk>();
  const openAssessment = query.data?.round.status === 'open' ? query.data : undefined;

  return (
    <Screen
      header={
        <ScreenHeader
          title={review?.title}
          trailing={openAssessment && <HeaderButton label="Summary" onPress={openSummary} />}
        />
      }
      footer={openAssessment && <DeckFooter assessment={openAssessment} />}
      sheet={
        riskToRate && (
          <RatingSheet
            key={riskToRate.id}
            risk={riskToRate}
            onSave={saveResponse}
            onClose={() => setRiskToRate(undefined)}
          />
        )
      }
    >
      <QueryContent query={query} skeleton={<DeckSkeleton />}>
        {(assessment) =>
          assessment.round.status === 'open' ? (
            <OpenDeck
              assessment={assessment}
              isSheetOpen={riskToRate !== undefined}
              onMarkRelevant={setRiskToRate}
            />
          ) : (
            <ClosedDeck assessment={assessment} isArchived={review?.status === 'archived'} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
