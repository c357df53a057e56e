import { getOverdueRoundAge } from './reviewDates';
import type { ReviewSummary } from '../../api/types';
import type { Assessment } from '../../hooks/assessment';
import { formatCount } from '../../utils/text';

/** A few words on what needs the user's attention in a review. */
export interface ReviewCue {
  kind: 'queued' | 'overdue' | 'incomplete' | 'extreme' | 'submitted';
  label: string;
}

function describeRemainingWork({
  remainingRisks,
  unratedRisks,
  submissionStatus,
}: Assessment): string {
  const isDraft = submissionStatus === 'draft';
  const cardCount = remainingRisks.length;
  if (cardCount > 0) {
    return isDraft ? `${formatCount(cardCount, 'card')} to go` : formatCount(cardCount, 'new card');
  }
  if (unratedRisks.length > 0) return `${formatCount(unratedRisks.length, 'risk')} to rate`;
  return isDraft ? 'Ready to submit' : 'Changes to submit';
}

/** The user's own progress in an open round. A facilitator has none until they answer a card. */
export function getAssessmentCue(
  { role, isOwnerFacilitating }: Pick<ReviewSummary, 'role' | 'isOwnerFacilitating'>,
  assessment: Assessment | undefined,
): ReviewCue | null {
  if (!assessment) return null;
  const { submissionStatus, remainingRisks, responses } = assessment;
  if (role === 'owner' && isOwnerFacilitating && responses.size === 0) return null;
  if (submissionStatus === 'queued') return { kind: 'queued', label: 'Will submit when online' };
  if (submissionStatus === 'submitted' && remainingRisks.length === 0) {
    return { kind: 'submitted', label: 'You’ve submitted' };
  }
  return { kind: 'incomplete', label: describeRemainingWork(assessment) };
}

/** The one cue on a Home card, most urgent first. */
export function getReviewCue(
  review: ReviewSummary,
  assessment: Assessment | undefined,
): ReviewCue | null {
  const ownCue =
    review.currentRound.status === 'open' ? getAssessmentCue(review, assessment) : null;
  const overdueRoundAge = getOverdueRoundAge(review);

  if (ownCue?.kind === 'queued') return ownCue;
  if (overdueRoundAge !== null) return { kind: 'overdue', label: `Open ${overdueRoundAge} days` };
  if (ownCue?.kind === 'incomplete') return ownCue;
  if (review.extremeRiskCount > 0) {
    return { kind: 'extreme', label: `${review.extremeRiskCount} extreme` };
  }
  return ownCue;
}
