import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { canRetireRisks } from './permissions';
import { SavingSpinner } from './SavingSpinner';
import type { Review, Risk } from '../../api/types';
import { useSetRiskRetired } from '../../hooks/reviews';
import { spacing } from '../../theme';
import { Badge } from '../Common/Badge';
import { LinkButton } from '../Common/LinkButton';
import { RiskPreviewRow } from '../Common/RiskPreviewRow';
import { useIsNarrowScreen } from '../Common/useIsNarrowScreen';

// Fits "Restore", so that the text beside the button keeps its width when the label changes.
const BUTTON_COLUMN_WIDTH = 72;

interface ReviewRiskRowProps {
  review: Review;
  risk: Risk;
  isInCurrentDeck: boolean;
}

export function ReviewRiskRow({ review, risk, isInCurrentDeck }: ReviewRiskRowProps): ReactElement {
  const isStacked = useIsNarrowScreen();
  const setRiskRetired = useSetRiskRetired(review.id);
  // A recycled row may hold the pending request of another risk.
  const isSaving = setRiskRetired.isPending && setRiskRetired.variables.riskId === risk.id;
  const isRetired = review.retiredRiskIds.includes(risk.id);
  const buttonLabel = isRetired ? 'Restore' : 'Retire';
  const nextRoundNumber = review.currentRound.number + 1;

  return (
    <View style={!isStacked && styles.row}>
      <View style={!isStacked && styles.risk}>
        <RiskPreviewRow risk={risk} />
        {isInCurrentDeck && isRetired && (
          <View style={styles.badge}>
            <Badge label={`Retired from round ${nextRoundNumber}`} tone="attentionOutline" />
          </View>
        )}
        {!isInCurrentDeck && !isRetired && (
          <View style={styles.badge}>
            <Badge label={`Returns in round ${nextRoundNumber}`} tone="success" />
          </View>
        )}
      </View>
      {canRetireRisks(review) && (
        <View style={[styles.button, isStacked && styles.stackedButton]}>
          {isSaving ? (
            <SavingSpinner />
          ) : (
            <LinkButton
              label={buttonLabel}
              accessibilityLabel={`${buttonLabel} ${risk.title}`}
              onPress={() => setRiskRetired.mutate({ riskId: risk.id, isRetired: !isRetired })}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  risk: { flex: 1 },
  badge: { alignItems: 'flex-start', paddingLeft: spacing.lg, paddingBottom: spacing.md },
  button: { alignItems: 'flex-end', minWidth: BUTTON_COLUMN_WIDTH, paddingRight: spacing.lg },
  stackedButton: { marginTop: -spacing.md },
});
