import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeClosedRound, describeOpenRound } from './statusMessages';
import { useAssessmentNavigation } from './useAssessmentNavigation';
import { useAssessmentActions, type Assessment } from '../../hooks/assessment';
import { useIsOffline } from '../../hooks/connectivity';
import { useReview } from '../../hooks/reviews';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText } from '../Common/AppText';
import { Callout } from '../Common/Callout';
import { TitleBlock } from '../Common/TitleBlock';

function formatTitle({ responses, isLocked }: Assessment): string {
  if (responses.size === 0) return isLocked ? 'No answers' : 'No answers yet';
  const relevantCount = [...responses.values()].filter(({ relevant }) => relevant).length;
  return relevantCount === 0 ? 'No relevant risks' : formatCount(relevantCount, 'relevant risk');
}

/** The count of relevant risks, the state of the submission, and the remaining cards. */
export function SummaryHeader({ assessment }: { assessment: Assessment }): ReactElement {
  const { round, responses, remainingRisks, unratedRisks, copyableResponses, isLocked } =
    assessment;
  const { data: review } = useReview(round.reviewId);
  const { copyPreviousResponses } = useAssessmentActions(round.reviewId, round.id);
  const { openDeck } = useAssessmentNavigation(round.reviewId, round.id);
  const isOffline = useIsOffline();
  const isOpen = round.status === 'open';
  const status = isOpen
    ? describeOpenRound(assessment, isOffline)
    : describeClosedRound(assessment, review?.status === 'archived');

  return (
    <View style={styles.header}>
      <TitleBlock title={formatTitle(assessment)}>
        {isOpen && unratedRisks.length > 0 ? (
          <AppText variant="secondaryStrong" color="attention">
            {formatCount(unratedRisks.length, 'needs', 'need')} a rating before you submit
          </AppText>
        ) : (
          <AppText variant="secondary" color="secondaryText">
            {isLocked || responses.size === 0
              ? `${review?.title} · Round ${round.number}`
              : 'Tap an answer to change it. Submitting locks them.'}
          </AppText>
        )}
      </TitleBlock>
      {status && <Callout {...status} />}
      {isOpen && remainingRisks.length > 0 && (
        <Callout
          icon="layers"
          title={`${formatCount(remainingRisks.length, isLocked ? 'new card' : 'card')} to swipe`}
          message={isLocked ? 'Added since you submitted' : undefined}
          onPress={openDeck}
        />
      )}
      {copyableResponses.length > 0 && (
        <Callout
          icon="copy"
          title="Start from my last answers"
          message={`Fills in ${formatCount(copyableResponses.length, 'card')}`}
          onPress={copyPreviousResponses}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
