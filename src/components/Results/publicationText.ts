import type { Results, Round } from '../../api/types';
import { formatCount } from '../../utils/text';

interface PublicationNotice {
  title: string;
  message: string;
  /** Whether the cause is that figures are published in batches. */
  isAwaitingUpdate?: boolean;
}

export function hasScores(results: Results): boolean {
  return results.risks.some(({ score }) => score !== null);
}

/** Tells a screen-reader user that the figures have changed, as the moving dots tell others. */
export function getResultsAnnouncement(round: Round, results: Results): string | undefined {
  const count = results.publishedSubmissionCount;
  if (count === 0) return undefined;
  return `Round ${round.number} results, from ${formatCount(count, 'submission')}`;
}

/** When the figures of an open round change next. */
export function describeNextUpdate(round: Round, results: Results): string {
  const subject = results.publishedSubmissionCount === 0 ? 'Team results appear' : 'Next update';
  if (round.submissionsUntilUpdate !== null) {
    return `${subject} after ${formatCount(round.submissionsUntilUpdate, 'more submission')}.`;
  }
  return round.memberCount > 1
    ? `${subject} when the round closes.`
    : `${subject} when colleagues submit or the round closes.`;
}

function describeCoverage(round: Round, results: Results): string {
  const publishedCount = results.publishedSubmissionCount;
  // Progress and results arrive separately, so either can be ahead for a moment.
  const submittedCount = Math.max(round.submittedCount, publishedCount);
  if (submittedCount === 0) return 'No submissions yet';
  if (publishedCount === round.submittedCount && round.unpublishedSubmissionCount > 0) {
    return `Excludes recent changes to ${formatCount(round.unpublishedSubmissionCount, 'submission')}`;
  }
  return `Includes ${publishedCount} of ${formatCount(submittedCount, 'submission')}`;
}

function getClosedRoundNotice(results: Results): PublicationNotice | null {
  if (hasScores(results)) return null;
  return {
    title: 'No scores in this round',
    message:
      results.publishedSubmissionCount === 0
        ? 'It closed before anyone submitted.'
        : 'Nobody marked a risk as relevant.',
  };
}

/** Says what the team's figures leave out, or why there are none. Null when they are complete. */
export function getPublicationNotice(round: Round, results: Results): PublicationNotice | null {
  if (round.status === 'closed') return getClosedRoundNotice(results);

  // The notice stays between batches too. Otherwise the matrix would jump at each update.
  const isComplete =
    results.publishedSubmissionCount >= Math.max(1, round.memberCount) &&
    round.unpublishedSubmissionCount === 0;
  if (!isComplete) {
    return {
      title: describeCoverage(round, results),
      message: describeNextUpdate(round, results),
      isAwaitingUpdate: true,
    };
  }
  if (hasScores(results)) return null;
  return { title: 'No scores yet', message: 'A risk gets a score once two people have rated it.' };
}
