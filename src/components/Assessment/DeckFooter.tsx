import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAssessmentNavigation } from './useAssessmentNavigation';
import type { Assessment } from '../../hooks/assessment';
import { sizes } from '../../theme';
import { Button } from '../Common/Button';
import { ScreenFooter } from '../Common/Screen';

export function DeckFooter({ assessment }: { assessment: Assessment }): ReactElement {
  const { round, remainingRisks } = assessment;
  const { openAddRisk, openSummary } = useAssessmentNavigation(round.reviewId, round.id);

  return (
    <ScreenFooter>
      {remainingRisks.length > 0 ? (
        <Button
          label="Add a risk of your own"
          icon="plus-circle"
          variant="text"
          maxFontScale="compact"
          onPress={openAddRisk}
        />
      ) : (
        <Button
          label="Check your answers"
          icon="list"
          maxFontScale="compact"
          onPress={openSummary}
          style={styles.summaryButton}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  // As high as the text button that it replaces, so the cards keep their size on the last swipe.
  summaryButton: { minHeight: sizes.touchTarget },
});
