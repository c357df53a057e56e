import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HintLabel } from './HintLabel';
import { formatPastDate } from './reviewDates';
import { getAssessmentHint } from './reviewHints';
import { formatSubmittedCount } from './reviewLabels';
import { SplitRow } from './SplitRow';
import type { Review, Round } from '../../api/types';
import { useAssessment } from '../../hooks/assessment';
import type { RootNavigation } from '../../navigation/types';
import { AppText } from '../Common/AppText';
import { ButtonRow } from '../Common/ButtonRow';
import { Card } from '../Common/Card';
import { PairedButton } from '../Common/PairedButton';
import { ProgressBar } from '../Common/ProgressBar';

function formatLatestEvent({ openedAt, reopenedAt, closedAt }: Round): string {
  if (closedAt) return `Closed ${formatPastDate(closedAt)}`;
  if (reopenedAt) return `Reopened ${formatPastDate(reopenedAt)}`;
  return `Opened ${formatPastDate(openedAt)}`;
}

interface RoundCardProps {
  review: Review;
  round: Round;
}

/** A round's progress, with the user's next step as the filled button. */
export function RoundCard({ review, round }: RoundCardProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  // Only the current round can be open, so paging through past rounds loads no decks.
  const { data: assessment } = useAssessment(review.id, review.currentRound.id);
  const isOpen = round.status === 'open';
  const hint = isOpen ? getAssessmentHint(review, assessment) : null;
  const hasRemainingCards = isOpen && assessment?.remainingRisks.length !== 0;
  const hasRemainingWork = isOpen && (!assessment || hint?.kind === 'incomplete');
  const params = { reviewId: review.id, roundId: round.id };

  return (
    <Card>
      <SplitRow>
        <AppText variant="heading">{formatSubmittedCount(round)}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {formatLatestEvent(round)}
        </AppText>
      </SplitRow>
      <ProgressBar label="Submissions" value={round.submittedCount} total={round.memberCount} />
      {hint && (
        <SplitRow>
          <AppText variant="secondary" color="secondaryText">
            Your answers
          </AppText>
          <HintLabel hint={hint} />
        </SplitRow>
      )}
      <ButtonRow>
        <PairedButton
          label="Results"
          icon="grid"
          variant={hasRemainingWork ? 'outline' : 'primary'}
          onPress={() => navigation.navigate('Results', params)}
        />
        <PairedButton
          label={hasRemainingCards ? 'Start swiping' : 'Your ratings'}
          icon={hasRemainingCards ? 'layers' : 'list'}
          variant={hasRemainingWork ? 'primary' : 'outline'}
          onPress={() => navigation.navigate(hasRemainingCards ? 'Deck' : 'Summary', params)}
        />
      </ButtonRow>
    </Card>
  );
}
