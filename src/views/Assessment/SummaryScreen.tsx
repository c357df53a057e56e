import { useRef, useState, type ReactElement } from 'react';

import { RatingSheet } from '../../components/Assessment/RatingSheet';
import { SubmitFooter } from '../../components/Assessment/SubmitFooter';
import type { Answer } from '../../components/Assessment/summaryItems';
import { SummaryList, type SummaryListHandle } from '../../components/Assessment/SummaryList';
import { useLiveAssessment } from '../../components/Assessment/useLiveAssessment';
import { QueryContent } from '../../components/Common/QueryContent';
import { Screen } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { useAssessmentActions } from '../../hooks/assessment';
import type { ScreenProps } from '../../navigation/types';

export function SummaryScreen({ route }: ScreenProps<'Summary'>): ReactElement {
  const { reviewId, roundId } = route.params;
  const query = useLiveAssessment(reviewId, roundId);
  const { saveResponse } = useAssessmentActions(reviewId, roundId);
  const listRef = useRef<SummaryListHandle>(null);
  const [answerToEdit, setAnswerToEdit] = useState<Answer>();

  return (
    <Screen
      header={<ScreenHeader title="Your ratings" />}
      footer={
        query.data && (
          <SubmitFooter
            assessment={query.data}
            onBlocked={() => listRef.current?.revealUnratedRisks()}
          />
        )
      }
      sheet={
        answerToEdit && (
          <RatingSheet
            key={answerToEdit.risk.id}
            risk={answerToEdit.risk}
            savedResponse={answerToEdit.response}
            onSave={saveResponse}
            onClose={() => setAnswerToEdit(undefined)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(assessment) => (
          <SummaryList
            ref={listRef}
            assessment={assessment}
            onEdit={setAnswerToEdit}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
