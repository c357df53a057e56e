import type { ReactElement } from 'react';

import { getOverdueRoundAgeDays } from './reviewDates';
import type { Review } from '../../api/types';
import { Callout } from '../Common/Callout';

/** Says that the review is archived, or tells its owner that the round is ready to close. */
export function ReviewCallout({ review }: { review: Review }): ReactElement | null {
  const { status, submittedCount, memberCount } = review.currentRound;
  const overdueRoundAgeDays = getOverdueRoundAgeDays(review);
  const isComplete = memberCount > 1 && submittedCount === memberCount;

  if (review.status === 'archived') {
    return (
      <Callout
        icon="archive"
        title="This review is archived"
        message="You can still read and share its results."
      />
    );
  }
  if (overdueRoundAgeDays !== null) {
    return (
      <Callout
        icon="clock"
        iconColor="attention"
        title={`Open for ${overdueRoundAgeDays} days`}
        message={`This review is ${review.cadence}. It’s time to start the next round.`}
      />
    );
  }
  if (review.role === 'owner' && status === 'open' && isComplete) {
    return (
      <Callout
        icon="check-circle"
        iconColor="success"
        title="Every member has answered"
        message="Close the round to make its results final."
      />
    );
  }
  return null;
}
