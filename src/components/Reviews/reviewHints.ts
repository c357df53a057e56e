import { getOverdueRoundAgeDays } from './reviewDates';
import type { ReviewSummary } from '../../api/types';
import type { Assessment } from '../../hooks/assessment';
import { formatCount } from '../../utils/text';

/** A few words on what needs the user's attention in a review. */
export interface ReviewHint {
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
export function getAssessmentHint(
  { role, isOwnerFacilitating }: Pick<ReviewSummary, 'role' | 'isOwnerFacilitating'>,
  assessment: Assessment | undefined,
): ReviewHint | null {
  if (!assessment) return null;
  const { submissionStatus, remainingRisks, responses } = assessment;
  if (role === 'owner' && isOwnerFacilitating && responses.size === 0) return null;
  if (submissionStatus === 'queued') return { kind: 'queued', label: 'Will submit when online' };
  if (submissionStatus === 'submitted' && remainingRisks.length === 0) {
    return { kind: 'submitted', label: 'You’ve submitted' };
  }
  return { kind: 'incomplete', label: describeRemainingWork(assessment) };
}

/** The one hint on a Home card, most urgent first. */
export function getReviewHint(
  review: ReviewSummary,
  assessment: Assessment | undefined,
): ReviewHint | null {
  const assessmentHint =
    review.currentRound.status === 'open' ? getAssessmentHint(review, assessment) : null;
  const overdueRoundAgeDays = getOverdueRoundAgeDays(review);

  if (assessmentHint?.kind === 'queued') return assessmentHint;
  if (overdueRoundAgeDays !== null)
    return { kind: 'overdue', label: `Open ${overdueRoundAgeDays} days` };
  if (assessmentHint?.kind === 'incomplete') return assessmentHint;
  if (review.extremeRiskCount > 0) {
    return { kind: 'extreme', label: `${review.extremeRiskCount} extreme` };
  }
  return assessmentHint;
}
