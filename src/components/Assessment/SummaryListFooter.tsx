import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAssessmentNavigation } from './useAssessmentNavigation';
import type { Round } from '../../api/types';
import { spacing } from '../../theme';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Icon } from '../Common/Icon';

export function SummaryListFooter({ round }: { round: Round }): ReactElement {
  const { openAddRisk } = useAssessmentNavigation(round.reviewId, round.id);

  return (
    <View style={styles.footer}>
      <View style={styles.privacyNote}>
        <Icon name="eye-off" size={16} color="secondaryText" />
        <AppText variant="secondary" color="secondaryText" style={styles.privacyText}>
          Your name is never shown with your ratings.
        </AppText>
      </View>
      {round.status === 'open' && (
        <Button
          label="Add a risk of your own"
          icon="plus-circle"
          variant="text"
          onPress={openAddRisk}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.md },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
