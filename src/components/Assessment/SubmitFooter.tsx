import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAssessmentNavigation } from './useAssessmentNavigation';
import { useSubmission } from './useSubmission';
import type { Assessment } from '../../hooks/assessment';
import { useIsOffline } from '../../hooks/connectivity';
import { sizes, spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { ButtonRow } from '../Common/ButtonRow';
import { ErrorText } from '../Common/ErrorText';
import { Icon } from '../Common/Icon';
import { ScreenFooter } from '../Common/Screen';
import { useAnnouncement } from '../Common/useAnnouncement';

const OFFLINE_MESSAGE = 'Will submit when online';

interface SubmitFooterProps {
  assessment: Assessment;
  /** Called when Submit is pressed while a relevant risk has no rating. */
  onBlocked: () => void;
}

/** Summary's next step: the remaining cards, Submit, the wait for a connection, or Results. */
export function SubmitFooter({ assessment, onBlocked }: SubmitFooterProps): ReactElement {
  const { round, remainingRisks, submissionStatus, isLocked } = assessment;
  const { isBlocked, submitAnswers } = useSubmission(assessment, onBlocked);
  const { openDeck, openResults, openHome } = useAssessmentNavigation(round.reviewId, round.id);
  const isQueued = submissionStatus === 'queued';
  const isWaitingForConnection = useIsOffline() && isQueued;
  useAnnouncement(isWaitingForConnection ? OFFLINE_MESSAGE : undefined);

  if (round.status === 'closed' || (submissionStatus === 'submitted' && isLocked)) {
    return (
      <ScreenFooter>
        <Button label="Results" icon="grid" onPress={openResults} />
      </ScreenFooter>
    );
  }
  if (isWaitingForConnection) {
    return (
      <ScreenFooter>
        <View style={styles.offlineStatus}>
          <Icon name="clock" size={18} color="attention" />
          <AppText variant="bodyStrong" color="attention" style={styles.offlineMessage}>
            {OFFLINE_MESSAGE}
          </AppText>
        </View>
        <Button label="Done" variant="outline" onPress={openHome} />
      </ScreenFooter>
    );
  }
  const hasCardsToSwipe = remainingRisks.length > 0 && !isQueued;
  return (
    <ScreenFooter>
      <View style={styles.submit}>
        <ErrorText message={isBlocked ? 'Rate every relevant risk first.' : undefined} />
        <ButtonRow>
          <Button
            label={isQueued ? 'Submitting' : 'Submit'}
            icon="send"
            variant={hasCardsToSwipe ? 'outline' : 'primary'}
            isLoading={isQueued}
            onPress={submitAnswers}
          />
          {hasCardsToSwipe && <Button label="Keep swiping" icon="layers" onPress={openDeck} />}
        </ButtonRow>
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  offlineStatus: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
  },
  offlineMessage: { flexShrink: 1 },
  submit: { gap: spacing.sm },
});
