import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CueLabel } from './CueLabel';
import { getAssessmentCue } from './reviewCues';
import { formatPastDate } from './reviewDates';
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
  const cue = isOpen ? getAssessmentCue(review, assessment) : null;
  const hasCardsLeft = isOpen && assessment?.remainingRisks.length !== 0;
  const hasWorkLeft = isOpen && (!assessment || cue?.kind === 'incomplete');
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
      {cue && (
        <SplitRow>
          <AppText variant="secondary" color="secondaryText">
            Your answers
          </AppText>
          <CueLabel cue={cue} />
        </SplitRow>
      )}
      <ButtonRow>
        <PairedButton
          label="Results"
          icon="grid"
          variant={hasWorkLeft ? 'outline' : 'primary'}
          onPress={() => navigation.navigate('Results', params)}
        />
        <PairedButton
          label={hasCardsLeft ? 'Start swiping' : 'Your ratings'}
          icon={hasCardsLeft ? 'layers' : 'list'}
          variant={hasWorkLeft ? 'primary' : 'outline'}
          onPress={() => navigation.navigate(hasCardsLeft ? 'Deck' : 'Summary', params)}
        />
      </ButtonRow>
    </Card>
  );
}
