import { useState, type ReactElement } from 'react';

import { QueryContent } from '../../components/Common/QueryContent';
import { Screen } from '../../components/Common/Screen';
import { ScreenHeader } from '../../components/Common/ScreenHeader';
import { Skeleton } from '../../components/Common/Skeleton';
import { canManageReview } from '../../components/Reviews/permissions';
import { ReviewMenu } from '../../components/Reviews/ReviewMenu';
import { ReviewOverview } from '../../components/Reviews/ReviewOverview';
import { RoundFooter } from '../../components/Reviews/RoundFooter';
import { useReview } from '../../hooks/reviews';
import type { ScreenProps } from '../../navigation/types';

export function ReviewDetailScreen({ route }: ScreenProps<'ReviewDetail'>): ReactElement {
  const reviewQuery = useReview(route.params.reviewId);
  const loadedReview = reviewQuery.data;
  // Null follows the current round, also when the next one starts.
  const [pastRoundId, setPastRoundId] = useState<string | null>(null);

  const header = (
    <ScreenHeader title="Review" trailing={loadedReview && <ReviewMenu review={loadedReview} />} />
  );
  const footer = loadedReview && canManageReview(loadedReview) && pastRoundId === null && (
    <RoundFooter review={loadedReview} />
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryContent query={reviewQuery} skeleton={<Skeleton cardHeights={[88, 170, 240]} />}>
        {(review) => (
          <ReviewOverview
            review={review}
            round={review.rounds.find(({ id }) => id === pastRoundId) ?? review.currentRound}
            onSelectRound={({ id }) => setPastRoundId(id === review.currentRound.id ? null : id)}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
