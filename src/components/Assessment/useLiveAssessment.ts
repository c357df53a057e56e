import { isAccessError } from '../../api/errors';
import { useAssessment, type AssessmentQuery } from '../../hooks/assessment';
import { useLiveRound } from '../../hooks/liveRound';

/**
 * `useAssessment`, updated when a colleague adds a risk or the owner closes or reopens the round.
 * A member who has lost access gets no data, so the screen offers no action on it.
 */
export function useLiveAssessment(reviewId: string, roundId: string): AssessmentQuery {
  const query = useAssessment(reviewId, roundId);
  useLiveRound(reviewId, roundId);
  return isAccessError(query.error) ? { ...query, data: undefined } : query;
}
