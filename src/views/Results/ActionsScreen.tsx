import type { ReactElement } from 'react';

import { ReviewActions } from '../../components/Actions/ReviewActions';
import { QueryContent } from '../../components/Common/QueryContent';
import { Screen } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { useReview } from '../../hooks/reviews';
import type { ScreenProps } from '../../navigation/types';

export function ActionsScreen({ route }: ScreenProps<'Actions'>): ReactElement {
  const reviewQuery = useReview(route.params.reviewId);

  return (
    <Screen header={<ScreenHeader title="Actions" />}>
      <QueryContent query={reviewQuery}>
        {(review) => <ReviewActions review={review} />}
      </QueryContent>
    </Screen>
  );
}
