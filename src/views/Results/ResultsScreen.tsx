import type { ReactElement } from 'react';

import { PlaceholderScreen } from '../../components/Common/PlaceholderScreen';
import { ResultsSkeleton } from '../../components/Results/ResultsSkeleton';
import { ReviewResults } from '../../components/Results/ReviewResults';
import { useReview } from '../../hooks/reviews';
import type { ScreenProps } from '../../navigation/types';

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>): ReactElement {
  const { reviewId, roundId } = route.params;
  const reviewQuery = useReview(reviewId);
  const review = reviewQuery.data;

  if (!review) {
    return <PlaceholderScreen title="Results" query={reviewQuery} skeleton={<ResultsSkeleton />} />;
  }

  return (
    <ReviewResults
      review={review}
      round={review.rounds.find(({ id }) => id === roundId) ?? review.currentRound}
      onSelectRound={({ id }) => navigation.setParams({ roundId: id })}
    />
  );
}
