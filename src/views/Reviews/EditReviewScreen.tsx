import type { ReactElement } from 'react';

import { PlaceholderScreen } from '../../components/Common/PlaceholderScreen';
import { EditReviewForm } from '../../components/Reviews/EditReviewForm';
import { useReview } from '../../hooks/reviews';
import type { ScreenProps } from '../../navigation/types';

export function EditReviewScreen({ route }: ScreenProps<'EditReview'>): ReactElement {
  const reviewQuery = useReview(route.params.reviewId);
  if (!reviewQuery.data) return <PlaceholderScreen title="Edit review" query={reviewQuery} />;

  return <EditReviewForm review={reviewQuery.data} />;
}
