import { useState, type ReactElement } from 'react';

import { ActionForm } from '../../components/Actions/ActionForm';
import { ErrorState } from '../../components/Common/ErrorState';
import { Screen } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { Skeleton } from '../../components/Common/Skeleton';
import { useActions } from '../../hooks/actions';
import { useReview } from '../../hooks/reviews';
import type { ScreenProps } from '../../navigation/types';

export function ActionEditorScreen({ route }: ScreenProps<'ActionEditor'>): ReactElement {
  const { reviewId, riskId, riskTitle, actionId } = route.params;
  const { data: review, error, refetch } = useReview(reviewId);
  const { data: actions } = useActions(reviewId);
  // The list that opened this screen has cached the action. Holding on to it keeps the form and
  // its text in place if the action is deleted meanwhile.
  const [action] = useState(() => actions?.find(({ id }) => id === actionId));
  const title = action ? 'Edit action' : 'New action';

  if (!review) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
      </Screen>
    );
  }

  return (
    <ActionForm
      title={title}
      review={review}
      riskId={riskId}
      riskTitle={riskTitle}
      action={action}
    />
  );
}
