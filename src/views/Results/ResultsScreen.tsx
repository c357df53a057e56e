import type { ReactElement } from 'react';

import { ErrorState } from '../../components/Common/ErrorState';
import { Screen } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { Skeleton } from '../../components/Common/Skeleton';
import { RESULTS_SKELETON_HEIGHTS } from '../../components/Results/ResultsOverview';
import { ReviewResults } from '../../components/Results/ReviewResults';
import { useReview } from '../../hooks/reviews';
import type { ScreenProps } from '../../navigation/types';

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>): ReactElement {
  const { reviewId, roundId } = route.params;
  const { data: review, error, refetch } = useReview(reviewId);

  if (!review) {
    return (
      <Screen header={<ScreenHeader title="Results" />}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton cardHeights={RESULTS_SKELETON_HEIGHTS} />
        )}
      </Screen>
    );
  }

  return (
    <ReviewResults
      review={review}
      round={review.rounds.find(({ id }) => id === roundId) ?? review.currentRound}
      onSelectRound={({ id }) => navigation.setParams({ roundId: id })}
    />
  );
}
