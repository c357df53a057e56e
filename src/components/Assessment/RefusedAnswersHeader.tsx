import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAssessmentActions, type Assessment } from '../../hooks/assessment';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { Button } from '../Common/Button';
import { Icon } from '../Common/Icon';
import { ListRow } from '../Common/ListRow';

/** The header of the answers that the server refused with "Round closed". */
export function RefusedAnswersHeader({ assessment }: { assessment: Assessment }): ReactElement {
  const { round, refusedAnswers, isLocked } = assessment;
  const { restoreRefusedAnswers } = useAssessmentActions(round.reviewId, round.id);
  const countText = formatCount(refusedAnswers.length, 'answer');

  return (
    <>
      <ListRow
        leading={<Icon name="alert-circle" size={22} color="attention" />}
        title={`${countText} not counted`}
        subtitle="Sent after the round had closed, and kept only on this phone."
      />
      {!isLocked && (
        <Button
          label={`Restore ${countText}`}
          icon="rotate-ccw"
          variant="outline"
          onPress={restoreRefusedAnswers}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
