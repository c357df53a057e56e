import { useState, type ReactElement } from 'react';

import { ActionForm } from '../../components/Actions/ActionForm';
import { PlaceholderScreen } from '../../components/Common/PlaceholderScreen';
import { useActions } from '../../hooks/actions';
import { useReview } from '../../hooks/reviews';
import type { ScreenProps } from '../../navigation/types';

export function ActionEditorScreen({ route }: ScreenProps<'ActionEditor'>): ReactElement {
  const { reviewId, riskId, riskTitle, actionId } = route.params;
  const reviewQuery = useReview(reviewId);
  const review = reviewQuery.data;
  const { data: actions } = useActions(reviewId);
  // The list that opened this screen has cached the action. This snapshot keeps the form and
  // its text mounted if the action is deleted meanwhile.
  const [action] = useState(() => actions?.find(({ id }) => id === actionId));
  const title = action ? 'Edit action' : 'New action';

  if (!review) return <PlaceholderScreen title={title} query={reviewQuery} />;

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
