import type { ReactElement } from 'react';

import { ErrorState } from '../../components/Common/ErrorState';
import { Screen } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { Skeleton } from '../../components/Common/Skeleton';
import { EditReviewForm } from '../../components/Reviews/EditReviewForm';
import { useReview } from '../../hooks/reviews';
import type { ScreenProps } from '../../navigation/types';

export function EditReviewScreen({ route }: ScreenProps<'EditReview'>): ReactElement {
  const { data: review, error, refetch } = useReview(route.params.reviewId);
  if (review) return <EditReviewForm review={review} />;

  return (
    <Screen header={<ScreenHeader title="Edit review" />}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}
